import { generateKeyPairSync } from 'node:crypto';
import { nodeCredentialParser } from '../../../dev/transport/nodeCredentialParser';
import {
  cacheSshKeys,
  parseCredentials,
} from '../../../src/lib/connectionList/parseCredentials';
import { createCertificate } from '../../support/transport/createCertificate';
import { createValues } from './support';

const { privateKey: encryptedKey, publicKey } = generateKeyPairSync('ed25519', {
  publicKeyEncoding: { format: 'pem', type: 'spki' },
  privateKeyEncoding: {
    format: 'pem',
    type: 'pkcs8',
    cipher: 'aes-256-cbc',
    passphrase: 'right',
  },
});
const { certificate, privateKey } = createCertificate({ name: 'client' });
const SSH = {
  sshEnabled: true,
  sshAuth: 'key',
  sshPrivateKey: encryptedKey,
} as const;
const IDENTITY = {
  tls: true,
  tlsClientCertificate: certificate,
  tlsClientKey: privateKey,
};

test.each([
  ['sshPassphrase', 'passphraseRequired', SSH],
  ['sshPassphrase', 'wrongPassphrase', { ...SSH, sshPassphrase: 'wrong' }],
  ['sshPrivateKey', 'publicKeyGiven', { ...SSH, sshPrivateKey: publicKey }],
  ['tlsCa', 'privateKeyGiven', { tls: true, tlsCa: privateKey }],
  [
    'tlsClientKey',
    'unsupportedClientKey',
    {
      ...IDENTITY,
      tlsClientKey: encryptedKey,
      tlsClientKeyPassphrase: 'right',
    },
  ],
  [
    'tlsClientKeyPassphrase',
    'passphraseRequired',
    { ...IDENTITY, tlsClientKey: encryptedKey },
  ],
  [
    'tlsClientCertificate',
    'invalidCertificate',
    { ...IDENTITY, tlsClientCertificate: 'x' },
  ],
])('reports at %s the cause %s', async (field, errorName, changes) => {
  const values = createValues(changes);

  expect(await parseCredentials(values, nodeCredentialParser)).toEqual({
    isValid: false,
    errors: { [field]: { code: `transport.${errorName}` } },
  });
});

test('drops a private key that was pasted with a CA', async () => {
  const values = createValues({ tls: true, tlsCa: privateKey + certificate });

  expect(await parseCredentials(values, nodeCredentialParser)).toMatchObject({
    values: { tlsCa: certificate },
  });
});

test('decrypts an SSH key once for Test and Save', async () => {
  const parseSshKey = jest.fn(nodeCredentialParser.parseSshKey);
  const parser = cacheSshKeys({ ...nodeCredentialParser, parseSshKey });
  const values = createValues({ ...SSH, sshPassphrase: 'right' });

  await parseCredentials(values, parser);
  await parseCredentials(values, parser);

  expect(parseSshKey).toHaveBeenCalledTimes(1);
});
