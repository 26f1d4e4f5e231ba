import type { CredentialParser } from '../../src/lib/connection/Connector';

const rejectCredential = () => Promise.reject(new Error('Not supported'));

export const nodeCredentialParser: CredentialParser = {
  parseSshKey: rejectCredential,
  parseCertificates: rejectCredential,
  parseClientIdentity: rejectCredential,
};
