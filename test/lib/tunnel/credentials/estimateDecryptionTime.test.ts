import { utils } from 'ssh2';
import { estimateDecryptionTime } from '../../../../src/lib/tunnel/credentials/estimateDecryptionTime';

const plainKey = utils.generateKeyPairSync('ecdsa', { bits: 256 }).private;
const fourRoundKey = utils.generateKeyPairSync('ecdsa', {
  bits: 256,
  passphrase: 'secret',
  cipher: 'aes256-ctr',
  rounds: 4,
}).private;

test.each([
  ['a key with 4 rounds', fourRoundKey, 2],
  ['the same key with CRLF', fourRoundKey.replace(/\n/g, '\r\n'), 2],
  ['an unencrypted key', plainKey, 0],
  ['a key without its first line', fourRoundKey.replace(/\n.*\n/, '\n'), 0],
  ['text that is no key', 'id_ed25519', 0],
])('estimates the seconds for %s', (_case, text, expectedSeconds) => {
  expect(estimateDecryptionTime(text)).toBe(expectedSeconds);
});
