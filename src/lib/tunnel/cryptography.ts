// Everything that needs ssh2, `crypto` or Buffer. The phone loads it on first
// use, so no module outside ssh/ and credentials/ may import those.
export {
  parseCertificates,
  parseClientIdentity,
} from './credentials/parseCertificates';
export { parseSshKey } from './credentials/parseSshKey';
export { createSshClient } from './ssh/createSshClient';
