import type { KeyObject } from 'crypto';
import { formatPem } from './pem';

const BLOCK_SIZE = 8;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value, 0);
  return bytes;
}

/** Encodes each value as an SSH string: its length, then its bytes. */
function encodeStrings(...values: (Buffer | string)[]): Buffer {
  return Buffer.concat(
    values.flatMap((value) => {
      const bytes = Buffer.from(value);
      return [encodeUint32(bytes.length), bytes];
    }),
  );
}

/**
 * Encodes an unencrypted openssh-key-v1 file (OpenSSH's PROTOCOL.key), the only
 * format in which ssh2 reads an Ed25519 key.
 */
export function encodeEd25519Key(key: KeyObject): string {
  const { d = '', x = '' } = key.export({ format: 'jwk' });
  const seed = Buffer.from(d, 'base64');
  const publicKey = Buffer.from(x, 'base64');
  const publicSection = encodeStrings('ssh-ed25519', publicKey);
  const checkInteger = encodeUint32(0);
  const comment = '';
  const privateSection = Buffer.concat([
    checkInteger,
    checkInteger,
    publicSection,
    encodeStrings(Buffer.concat([seed, publicKey]), comment),
  ]);
  const paddingLength =
    (BLOCK_SIZE - (privateSection.length % BLOCK_SIZE)) % BLOCK_SIZE;
  const padding = Buffer.from(
    Array.from({ length: paddingLength }, (_, index) => index + 1),
  );
  const [cipherName, kdfName, kdfOptions, keyCount] = ['none', 'none', '', 1];
  const file = Buffer.concat([
    Buffer.from('openssh-key-v1\0'),
    encodeStrings(cipherName, kdfName, kdfOptions),
    encodeUint32(keyCount),
    encodeStrings(publicSection, Buffer.concat([privateSection, padding])),
  ]);
  return formatPem('OPENSSH PRIVATE KEY', file.toString('base64'));
}
