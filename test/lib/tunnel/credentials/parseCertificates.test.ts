import { createPrivateKey, generateKeyPairSync } from 'node:crypto';
import { nodeCredentialParser } from '../../../../dev/transport/nodeCredentialParser';
import { createCertificate } from '../../../support/transport/createCertificate';

const { parseCertificates, parseClientIdentity } = nodeCredentialParser;
const ca = createCertificate({ name: 'Test CA', isCa: true });
const client = createCertificate({ name: 'phone', issuer: ca, keyType: 'rsa' });

test('normalizes a bundle with CRLF and comments', async () => {
  const pasted =
    ` # Root\n${ca.certificate}\n# Leaf\n${client.certificate}`.replace(
      /\n/g,
      '\r\n',
    );

  expect(await parseCertificates(pasted)).toBe(
    ca.certificate + client.certificate,
  );
});

test('drops a private key pasted with the certificate', async () => {
  expect(await parseCertificates(client.privateKey + client.certificate)).toBe(
    client.certificate,
  );
});

test.each([
  ['plain text', 'ca.pem', 'invalidCertificate'],
  [
    'a bundle whose last certificate is cut off',
    ca.certificate + client.certificate.slice(0, 200),
    'invalidCertificate',
  ],
  [
    'a certificate with a line missing',
    ca.certificate.replace(/\n.*\n/, '\n'),
    'invalidCertificate',
  ],
  ['a private key', client.privateKey, 'privateKeyGiven'],
])('refuses %s and names the cause', async (_case, text, name) => {
  await expect(parseCertificates(text)).rejects.toMatchObject({
    code: `transport.${name}`,
  });
});

test('converts an encrypted PKCS#1 client key to plain PKCS#8', async () => {
  const privateKey = String(
    createPrivateKey(client.privateKey).export({
      format: 'pem',
      type: 'pkcs1',
      cipher: 'aes-256-cbc',
      passphrase: 'secret',
    }),
  );

  const identity = await parseClientIdentity(
    { ...client, privateKey },
    'secret',
  );

  expect(identity.privateKey).toBe(client.privateKey);
});

test.each(['P-256', 'P-384', 'P-521'] as const)(
  'converts a SEC 1 client key on %s to PKCS#8',
  async (keyType) => {
    const ecClient = createCertificate({ name: 'phone', issuer: ca, keyType });
    const privateKey = String(
      createPrivateKey(ecClient.privateKey).export({
        format: 'pem',
        type: 'sec1',
      }),
    );

    const identity = await parseClientIdentity({ ...ecClient, privateKey });

    expect(identity.privateKey).toBe(ecClient.privateKey);
  },
);

test.each([
  ['Ed25519', generateKeyPairSync('ed25519')],
  ['secp256k1', generateKeyPairSync('ec', { namedCurve: 'secp256k1' })],
])('refuses a client key on %s', async (_curve, keyPair) => {
  const privateKey = String(
    keyPair.privateKey.export({ format: 'pem', type: 'pkcs8' }),
  );

  await expect(
    parseClientIdentity({ ...client, privateKey }),
  ).rejects.toMatchObject({ code: 'transport.unsupportedClientKey' });
});

test('refuses a client key that belongs to another certificate', async () => {
  await expect(
    parseClientIdentity({
      certificate: ca.certificate,
      privateKey: client.privateKey,
    }),
  ).rejects.toMatchObject({ code: 'transport.clientKeyMismatch' });
});
