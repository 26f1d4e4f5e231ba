import { generateKeyPairSync, type KeyObject, verify } from 'node:crypto';
import { type ParsedKey, utils } from 'ssh2';
import { nodeCredentialParser } from '../../../../dev/transport/nodeCredentialParser';
import { createCertificate } from '../../../support/transport/createCertificate';

const { parseSshKey } = nodeCredentialParser;
const PASSPHRASE = ' correct hörse ';
const keyPairs = {
  ed25519: generateKeyPairSync('ed25519'),
  rsa: generateKeyPairSync('rsa', { modulusLength: 2048 }),
  ecdsa: generateKeyPairSync('ec', { namedCurve: 'P-384' }),
};
const openSshKey = utils.generateKeyPairSync('ecdsa', { bits: 256 });
const encryptedOpenSshKey = utils.generateKeyPairSync('ecdsa', {
  bits: 256,
  passphrase: PASSPHRASE,
  cipher: 'aes256-ctr',
  rounds: 1,
});

type Encoding = 'pkcs1' | 'pkcs8' | 'sec1';

function exportKey(
  key: KeyObject,
  type: Encoding,
  passphrase?: string,
): string {
  const cipher = passphrase && 'aes-128-cbc';
  return String(key.export({ format: 'pem', type, cipher, passphrase }));
}

const encryptedKeys = [
  ['OpenSSH', encryptedOpenSshKey.private],
  ['PKCS#1', exportKey(keyPairs.rsa.privateKey, 'pkcs1', PASSPHRASE)],
  ['PKCS#8', exportKey(keyPairs.ed25519.privateKey, 'pkcs8', PASSPHRASE)],
];

describe.each([
  ['without a passphrase', undefined],
  ['with a passphrase', PASSPHRASE],
])('%s', (_case, passphrase) => {
  test.each([
    ['ed25519', 'pkcs8', undefined],
    ['rsa', 'pkcs1', 'sha256'],
    ['rsa', 'pkcs8', 'sha256'],
    ['ecdsa', 'sec1', 'sha384'],
    ['ecdsa', 'pkcs8', 'sha384'],
  ] as const)(
    'returns an %s key in %s as a key that ssh2 signs with',
    async (type, encoding, hash) => {
      const { privateKey, publicKey } = keyPairs[type];
      const message = Buffer.from('challenge');

      const parsed = await parseSshKey(
        exportKey(privateKey, encoding, passphrase),
        passphrase,
      );

      const signature = (utils.parseKey(parsed) as ParsedKey).sign(
        message,
        hash,
      );
      expect(verify(hash, message, publicKey, signature)).toBe(true);
    },
  );
});

describe.each(encryptedKeys)('an encrypted %s key', (_format, text) => {
  test.each([
    ['CRLF line ends', text.replace(/\n/g, '\r\n')],
    ['indentation and blank lines', `\n\n  ${text.replace(/\n/g, ' \n  ')}\n`],
    ['its lines joined by spaces', text.replace(/\n/g, ' ')],
    ['text around it', `Bag Attributes: none\n${text}$ exit`],
  ])('is the same key with %s', async (_case, pasted) => {
    expect(await parseSshKey(pasted, PASSPHRASE)).toBe(
      await parseSshKey(text, PASSPHRASE),
    );
  });

  test('parses again without its passphrase once decrypted', async () => {
    const decrypted = await parseSshKey(text, PASSPHRASE);

    expect(await parseSshKey(decrypted)).toBe(decrypted);
  });

  test('asks for a missing passphrase', async () => {
    await expect(parseSshKey(text, '')).rejects.toMatchObject({
      code: 'transport.passphraseRequired',
    });
  });

  test('names a wrong passphrase', async () => {
    await expect(parseSshKey(text, 'wrong')).rejects.toMatchObject({
      code: 'transport.wrongPassphrase',
    });
  });
});

test('ignores a passphrase for a key that has none', async () => {
  expect(await parseSshKey(openSshKey.private, 'unused')).toBe(
    await parseSshKey(openSshKey.private),
  );
});

test.each([
  ['an OpenSSH public key', openSshKey.public, 'publicKeyGiven'],
  [
    'a PEM public key',
    String(keyPairs.rsa.publicKey.export({ format: 'pem', type: 'spki' })),
    'publicKeyGiven',
  ],
  [
    'an RFC 4716 public key',
    '---- BEGIN SSH2 PUBLIC KEY ----\nAAAA\n---- END SSH2 PUBLIC KEY ----',
    'publicKeyGiven',
  ],
  [
    'a PuTTY key',
    'PuTTY-User-Key-File-3: ssh-ed25519\nEncryption: none\n',
    'puttyKey',
  ],
  [
    'a certificate',
    createCertificate({ name: 'phone' }).certificate,
    'certificateGiven',
  ],
  [
    'a key without its END line',
    openSshKey.private.slice(0, 200),
    'invalidPrivateKey',
  ],
  [
    'a key with a line missing',
    openSshKey.private.replace(/\n.*\n.*\n/, '\n'),
    'invalidPrivateKey',
  ],
  [
    'a key with no content',
    '-----BEGIN PRIVATE KEY-----\n-----END PRIVATE KEY-----',
    'invalidPrivateKey',
  ],
  ['empty text', '', 'invalidPrivateKey'],
  [
    'an Ed448 key',
    exportKey(generateKeyPairSync('ed448').privateKey, 'pkcs8'),
    'unsupportedSshKey',
  ],
  [
    'a secp256k1 key',
    exportKey(
      generateKeyPairSync('ec', { namedCurve: 'secp256k1' }).privateKey,
      'sec1',
    ),
    'unsupportedSshKey',
  ],
])('refuses %s and names the cause', async (_case, text, name) => {
  await expect(parseSshKey(text)).rejects.toMatchObject({
    code: `transport.${name}`,
  });
});
