import type { CredentialParser } from '../connection/Connector';
import type * as cryptography from './cryptography';

export type LoadCryptography = () => Promise<typeof cryptography>;

export function createCredentialParser(
  loadCryptography: LoadCryptography,
): CredentialParser {
  return {
    parseSshKey: async (text, passphrase) =>
      (await loadCryptography()).parseSshKey(text, passphrase),
    parseCertificates: async (text) =>
      (await loadCryptography()).parseCertificates(text),
    parseClientIdentity: async (identity, passphrase) =>
      (await loadCryptography()).parseClientIdentity(identity, passphrase),
  };
}
