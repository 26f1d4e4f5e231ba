import { strToU8, zipSync } from 'fflate';
import { generateKeyPairSync } from 'node:crypto';
import { fromUint8Array } from '../../../src/lib/bytes/byteString';
import { listMissingSecrets } from '../../../src/lib/connection/connectionSecrets';
import { toExportEntry } from '../../../src/lib/connectionList/exportConnections';
import { decodeImportFile } from '../../../src/lib/connectionList/import/decodeImportFile';
import { MAX_IMPORT_LENGTH } from '../../../src/lib/connectionList/import/ImportSource';
import { readImport, readSampleExport } from '../../support/readImport';
import { captureError } from './support';

const readSample = (fileName) => decodeImportFile(readSampleExport(fileName));
const redisInsightText = readSample('redis-insight.json');
const anotherRdmText = readSample('another-rdm.ano');
const tinyRdmText = readSample('tiny-rdm.zip');
const urlListText =
  '# Ours\nrediss://:one@a:6380/2\nb:7000\nvalkey-cli -h c -a two\n';

async function findImported(text, name) {
  const { connections } = await readImport(text);
  return connections.find(({ connection }) => connection.name === name);
}

async function readOnlyEntry(text) {
  return (await readImport(text)).connections[0];
}

const createRedisInsightText = (fields) =>
  JSON.stringify([{ connectionType: 'STANDALONE', host: 'a', ...fields }]);

const SHOP_CACHE = {
  host: 'cache.example.com',
  port: 6380,
  username: 'shop',
  tls: true,
  tlsVerify: true,
  tlsServerName: 'cache.example.com',
};
const CERTIFICATE_PATHS = {
  tlsCa: 'certs/ca.crt',
  tlsClientCertificate: 'certs/client.crt',
  tlsClientKey: 'certs/client.key',
};
const SSH_TUNNEL = {
  sshEnabled: true,
  sshHost: 'bastion.example.com',
  sshPort: 22,
  sshUser: 'deploy',
};

describe('Redis Insight', () => {
  test('carries over the server, its password and its CA', async () => {
    expect(await findImported(redisInsightText, 'Shop cache')).toMatchObject({
      connection: {
        ...SHOP_CACHE,
        group: 'production',
        dbIndex: 2,
        tlsCa: expect.stringContaining('BEGIN CERTIFICATE'),
      },
      secrets: { secretRef: 'test-password-1' },
    });
  });

  test('carries over an SSH password', async () => {
    expect(
      await findImported(redisInsightText, 'Staging Zürich'),
    ).toMatchObject({
      connection: { ...SSH_TUNNEL, sshAuth: 'password' },
      secrets: { sshSecretRef: 'test-ssh-password' },
    });
  });

  test.each([
    ['right', expect.stringContaining('BEGIN OPENSSH PRIVATE KEY')],
    ['wrong', undefined],
  ])(
    'stores an SSH key only if it can be decrypted (%s passphrase)',
    async (passphrase, expected) => {
      const privateKey = generateKeyPairSync('ed25519').privateKey.export({
        format: 'pem',
        type: 'pkcs8',
        cipher: 'aes-256-cbc',
        passphrase: 'right',
      });
      const sshOptions = { host: 'b', username: 'u', privateKey, passphrase };

      const { secrets } = await readOnlyEntry(
        createRedisInsightText({ ssh: true, sshOptions }),
      );

      expect(secrets.sshSecretRef).toEqual(expected);
    },
  );

  test.each([
    [{}, ['secretRef']],
    [{ password: null }, []],
  ])(
    'for the password %j, the first connect asks for %j',
    async (fields, expected) => {
      const { connection, secrets } = await readOnlyEntry(
        createRedisInsightText(fields),
      );

      expect(listMissingSecrets(connection, secrets)).toEqual(expected);
    },
  );
});

describe('Another Redis Desktop Manager', () => {
  test('carries over the group, color, read-only mode and certificate paths', async () => {
    expect(await findImported(anotherRdmText, 'Shop cache')).toMatchObject({
      connection: {
        ...SHOP_CACHE,
        group: 'Production',
        color: 'red',
        isReadOnly: true,
        missingFiles: CERTIFICATE_PATHS,
      },
      secrets: { secretRef: 'test-password-1' },
    });
  });

  test('carries over a separator and an SSH password', async () => {
    expect(await findImported(anotherRdmText, 'Staging Zürich')).toMatchObject({
      connection: { ...SSH_TUNNEL, separators: ['/'] },
      secrets: { sshSecretRef: 'test-ssh-password' },
    });
  });

  test.each([
    ['#409EFF', 'blue'],
    ['#67C23A', 'green'],
    ['#E6A23C', 'orange'],
    ['#9B59B6', 'violet'],
    ['#909399', 'gray'],
  ])('maps the color %s to %s', async (color, expected) => {
    const text = btoa(JSON.stringify([{ host: 'a', auth: '', color }]));

    expect((await readOnlyEntry(text)).connection.color).toBe(expected);
  });

  test('refuses a file that is cut short', async () => {
    await expect(
      readImport(anotherRdmText.slice(0, 401)),
    ).rejects.toMatchObject({ code: 'connections.importBase64' });
  });
});

describe('Tiny RDM', () => {
  test('carries over the group, color, database and certificate paths', async () => {
    expect(await findImported(tinyRdmText, 'Shop cache')).toMatchObject({
      connection: {
        ...SHOP_CACHE,
        group: 'Production',
        color: 'red',
        dbIndex: 2,
        missingFiles: CERTIFICATE_PATHS,
      },
      secrets: { secretRef: 'test: password #1' },
    });
  });

  test('asks on the first connect for an SSH key that is a path', async () => {
    const { connection, secrets } = await findImported(
      tinyRdmText,
      'Staging Zürich',
    );

    expect(listMissingSecrets(connection, secrets)).toEqual(['sshSecretRef']);
  });

  test('keeps the digits of an unquoted password', async () => {
    const { secrets } = await readOnlyEntry(
      '- name: A\n  addr: a\n  password: 0012',
    );

    expect(secrets.secretRef).toBe('0012');
  });

  test('names a proxy, which it does not apply', async () => {
    const entry = await readOnlyEntry(
      '- name: A\n  addr: a\n  proxy:\n    type: 2',
    );

    expect(entry.unusedOptions).toEqual(['proxy']);
  });

  test('names the connections that it cannot import, and imports the others', async () => {
    const text = `${tinyRdmText}\n- name: A\n  network: unix\n- name: B\n  addr: b\n  last_db: 16`;

    const { connections, rejected } = await readImport(text);

    expect(connections).toHaveLength(4);
    expect(rejected).toMatchObject([
      { label: 'A', error: { code: 'connections.importUnixSocket' } },
      { label: 'B', error: { code: 'connections.invalidDbIndex' } },
    ]);
  });

  test('locates a syntax error without quoting the file', async () => {
    const error = await readImport('- name: A\n  password: a: b').catch(
      (thrown) => thrown,
    );

    expect(error.info).toEqual({
      code: 'connections.importSyntax',
      params: { line: 2, column: 14 },
    });
  });

  test.each([
    ['is truncated', readSampleExport('tiny-rdm.zip').slice(0, 300)],
    [
      'expands beyond the limit',
      fromUint8Array(
        zipSync({
          'connections.yaml': strToU8(' '.repeat(MAX_IMPORT_LENGTH + 1)),
        }),
      ),
    ],
  ])('refuses a zip file that %s', (_description, bytes) => {
    expect(captureError(() => decodeImportFile(bytes))?.code).toBe(
      'connections.importZip',
    );
  });
});

describe('a list of URLs', () => {
  test('gives one connection per line', async () => {
    expect((await readImport(urlListText)).connections).toMatchObject([
      {
        connection: { name: 'a', port: 6380, dbIndex: 2, tls: true },
        secrets: { secretRef: 'one' },
      },
      { connection: { name: 'b', port: 7000 }, secrets: {} },
      { connection: { name: 'c', port: 6379 }, secrets: { secretRef: 'two' } },
    ]);
  });

  test('names the line that it cannot read', async () => {
    const { rejected } = await readImport('redis://a\n\nredis://b:0');

    expect(rejected).toMatchObject([
      { label: 3, error: { code: 'connections.urlAddress' } },
    ]);
  });

  test('reads the variables of a .env file as one connection', async () => {
    const { connections } = await readImport(
      'APP_URL=https://b\nREDIS_HOST=a\nREDIS_PORT=1',
    );

    expect(connections).toMatchObject([{ connection: { host: 'a', port: 1 } }]);
  });
});

test.each([
  ['Redis Insight', redisInsightText],
  ['Another Redis Desktop Manager', anotherRdmText],
  ['its older array format', readSample('another-rdm-array.ano')],
  ['Tiny RDM', tinyRdmText],
])(
  'gives the sentinel and the primary their own passwords from %s',
  async (_source, text) => {
    expect(await findImported(text, 'Sessions')).toMatchObject({
      connection: {
        sentinelEnabled: true,
        sentinelAddresses: [{ host: 'sentinel.example.com', port: 26379 }],
        sentinelPrimaryName: 'sessions',
      },
      secrets: {
        secretRef: 'test-primary-password',
        sentinelSecretRef: 'test-sentinel-password',
      },
    });
  },
);

test.each([
  createRedisInsightText({ tls: true }),
  btoa(JSON.stringify([{ host: 'a', auth: '', sslOptions: {} }])),
  '- name: A\n  addr: a\n  ssl:\n    enable: true\n    allow_insecure: true',
  'rediss://a#insecure',
])('keeps verification on, and notes that %j had it off', async (text) => {
  expect(await readOnlyEntry(text)).toMatchObject({
    connection: { tls: true, tlsVerify: true },
    wasUnverified: true,
  });
});

describe.each([
  ['Redis Insight', redisInsightText],
  ['Another Redis Desktop Manager', anotherRdmText.replace(/.{76}/g, '$&\n')],
  ['Tiny RDM', tinyRdmText],
  ['a list of URLs', urlListText],
])('the text of %s', (_source, text) => {
  const summarizeImport = async (input) => {
    const { connections, rejected } = await readImport(input);
    return [
      rejected,
      ...connections.map(({ connection, secrets }) => [
        toExportEntry(connection),
        secrets,
      ]),
    ];
  };

  test.each([
    ['CRLF', text.replace(/\n/g, '\r\n')],
    ['a byte order mark', `\ufeff${text}`],
    ['a code fence', `\`\`\`text\n${text}\n\`\`\``],
    ['blank lines', `\n${text.replace(/\n/g, '\n\n')}\n`],
  ])('gives the same result with %s', async (_variant, variantText) => {
    expect(await summarizeImport(variantText)).toEqual(
      await summarizeImport(text),
    );
  });
});
