import { utils } from 'ssh2';
import { readPrivateKey } from '../../../../src/lib/tunnel/credentials/readPrivateKey';

jest.mock('ssh2/lib/protocol/keyParser.js', () => ({
  ...jest.requireActual('ssh2/lib/protocol/keyParser.js'),
  parseKey: () => new Error('Cipher.final(...): Cipher final failed: error:0'),
}));

test("reads quick-crypto's error for a wrong GCM tag as a wrong passphrase", () => {
  const key = utils.generateKeyPairSync('ecdsa', { bits: 256 });

  expect(() => readPrivateKey(key.private, 'wrong')).toThrow(
    'transport.wrongPassphrase',
  );
});
