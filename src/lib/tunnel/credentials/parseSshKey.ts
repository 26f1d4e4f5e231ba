import type { KeyObject } from 'crypto';
import { parseKey } from 'ssh2/lib/protocol/keyParser.js';
import { AppError } from '../../errors';
import { encodeEd25519Key } from './encodeEd25519Key';
import { readPrivateKey } from './readPrivateKey';

/** ssh2 cannot read PKCS#8, so each type has its own format. */
function encodeKey(key: KeyObject): string | undefined {
  switch (key.asymmetricKeyType) {
    case 'ed25519':
      return encodeEd25519Key(key);
    case 'rsa':
      return String(key.export({ format: 'pem', type: 'pkcs1' }));
    case 'ec':
      return String(key.export({ format: 'pem', type: 'sec1' }));
    default:
      return undefined;
  }
}

/** Returns the key unencrypted, in a format that ssh2 reads. */
export function parseSshKey(text: string, passphrase?: string): string {
  const key = readPrivateKey(text, passphrase);
  const pem = encodeKey(key);
  // parseKey refuses the curves that SSH does not define.
  if (pem === undefined || parseKey(pem) instanceof Error) {
    throw new AppError(
      'transport.unsupportedSshKey',
      `Key of type ${key.asymmetricKeyType} cannot be used for SSH`,
    );
  }
  return pem;
}
