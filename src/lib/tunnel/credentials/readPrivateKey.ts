import { createPrivateKey, type KeyObject } from 'crypto';
import { parseKey } from 'ssh2/lib/protocol/keyParser.js';
import { AppError, type ErrorCode } from '../../errors';
import { parsePemBlocks } from './pem';

const PUBLIC_KEY =
  /PUBLIC KEY-{4}|PUBLIC KEY -{4}|(^|\s)(sk-)?(ssh|ecdsa)-\S+\s+AAAA/;

/** ssh2's parser reports causes only as messages. The first match wins. */
const OPENSSH_ERROR_CODES: [RegExp, ErrorCode][] = [
  [/no passphrase given/, 'transport.passphraseRequired'],
  // A wrong GCM tag is "unable to authenticate" on Node and "Cipher final failed" in quick-crypto.
  [
    /bad passphrase|unable to authenticate|Cipher final failed/i,
    'transport.wrongPassphrase',
  ],
  [/Unsupported (cipher|kdf)/, 'transport.unsupportedKeyCipher'],
  [/Unsupported OpenSSH private key type/, 'transport.unsupportedSshKey'],
];

/** Carries no library message, since one could quote the key. */
function createKeyError(code: ErrorCode): AppError {
  return new AppError(code, `Private key refused: ${code}`);
}

function getMissingKeyCode(text: string): ErrorCode {
  if (text.includes('PuTTY-User-Key-File')) return 'transport.puttyKey';
  if (PUBLIC_KEY.test(text)) return 'transport.publicKeyGiven';
  if (text.includes('BEGIN CERTIFICATE')) return 'transport.certificateGiven';
  return 'transport.invalidPrivateKey';
}

/** Runs bcrypt-pbkdf in JavaScript, which takes seconds on a phone. */
function convertOpenSshKey(pem: string, passphrase?: string): string {
  const key = parseKey(pem, passphrase || undefined);
  if (!(key instanceof Error)) return key.getPrivatePEM();
  const match = OPENSSH_ERROR_CODES.find(([pattern]) =>
    pattern.test(key.message),
  );
  throw createKeyError(match?.[1] ?? 'transport.invalidPrivateKey');
}

/** Reads the first private key in `text`: OpenSSH, PKCS#1, SEC 1 or PKCS#8. */
export function readPrivateKey(text: string, passphrase?: string): KeyObject {
  const block = parsePemBlocks(text).find(({ label }) =>
    label.endsWith('PRIVATE KEY'),
  );
  if (!block) throw createKeyError(getMissingKeyCode(text));
  if (!block.text) throw createKeyError('transport.invalidPrivateKey');
  if (block.isEncrypted && !passphrase) {
    throw createKeyError('transport.passphraseRequired');
  }
  const pem =
    block.label === 'OPENSSH PRIVATE KEY'
      ? convertOpenSshKey(block.text, passphrase)
      : block.text;
  try {
    return createPrivateKey({
      key: pem,
      format: 'pem',
      passphrase: block.isEncrypted ? passphrase : undefined,
    });
  } catch {
    throw createKeyError(
      block.isEncrypted
        ? 'transport.wrongPassphrase'
        : 'transport.invalidPrivateKey',
    );
  }
}
