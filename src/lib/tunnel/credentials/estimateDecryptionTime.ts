import { parsePemBlocks } from './pem';

/** bcrypt-pbkdf runs in JavaScript. On Hermes, 16 rounds take 6 to 8 s. */
const SECONDS_PER_ROUND = 0.5;
const MAGIC_LENGTH = 'openssh-key-v1\0'.length;

/** Reads the header that OpenSSH's PROTOCOL.key defines. Throws if it is truncated. */
function readRoundCount(file: string): number {
  const bytes = Uint8Array.from(file, (character) => character.charCodeAt(0));
  const view = new DataView(bytes.buffer);
  const skipString = (offset: number) => offset + 4 + view.getUint32(offset);
  const kdfNameOffset = skipString(MAGIC_LENGTH);
  const kdfOptionsOffset = skipString(kdfNameOffset);
  const kdfName = file.slice(kdfNameOffset + 4, kdfOptionsOffset);
  if (kdfName !== 'bcrypt') return 0;
  const saltOffset = kdfOptionsOffset + 4;
  return view.getUint32(skipString(saltOffset));
}

/**
 * The seconds for which decrypting the key in `text` blocks JavaScript on a
 * phone. It is 0 unless that is an encrypted OpenSSH key. Loads no cryptography.
 */
export function estimateDecryptionTime(text: string): number {
  const block = parsePemBlocks(text).find(
    ({ label }) => label === 'OPENSSH PRIVATE KEY',
  );
  const base64 = block?.text?.split('\n').slice(1, -2).join('') ?? '';
  try {
    return Math.ceil(readRoundCount(atob(base64)) * SECONDS_PER_ROUND);
  } catch {
    // `readPrivateKey` names the cause.
    return 0;
  }
}
