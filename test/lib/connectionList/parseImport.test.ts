import * as fc from 'fast-check';
import * as v from 'valibot';
import { connectionSchema } from '../../../src/lib/connection/Connection';
import {
  exportConnections,
  toExportEntry,
} from '../../../src/lib/connectionList/exportConnections';
import {
  MAX_IMPORT_CONNECTION_COUNT,
  MAX_IMPORT_LENGTH,
} from '../../../src/lib/connectionList/import/ImportSource';
import { listSecretRefs } from '../../../src/lib/connectionList/secretRefs';
import { AppError } from '../../../src/lib/errors';
import { readConnections, readImport } from '../../support/readImport';
import {
  CERTIFICATE,
  createConnection,
  FULL_SETTINGS,
  PROPERTY_OPTIONS,
} from './support';

const connections = [
  createConnection({ name: '“Zürich” {EU}' }),
  createConnection(FULL_SETTINGS),
];
const exportText = exportConnections(connections);

function createDocument(entries: unknown, version = 1): string {
  const format = 'keyloupe-connections';
  return JSON.stringify({ format, version, connections: entries });
}

function getImportError(text: string) {
  return readImport(text).then(
    () => undefined,
    (error) => error.info,
  );
}

test.each([
  ['as it is', exportText],
  ['with a BOM', `\ufeff${exportText}`],
  ['with CRLF', exportText.replace(/\n/g, '\r\n')],
  ['with curly quotes', exportText.replace(/"([^"]*)"/g, '“$1”')],
  ['indented with no-break spaces', exportText.replace(/ {2}/g, '\u00a0 ')],
  ['in a code fence', `\`\`\`json\n${exportText}\n\`\`\``],
  ['inside a message', `Hi {team}, here:\n${exportText}\nSent from {phone}`],
])('reads an export %s', async (_description, text) => {
  expect((await readConnections(text)).map(toExportEntry)).toEqual(
    connections.map(toExportEntry),
  );
});

test('restores every setting but the trusted host key', async () => {
  const [, imported] = await readConnections(exportText);

  expect(imported).toMatchObject({
    ...FULL_SETTINGS,
    secretRef: expect.any(String),
    tlsClientKeyRef: expect.any(String),
    sshSecretRef: expect.any(String),
    sentinelSecretRef: expect.any(String),
    sshHostKeyFingerprint: undefined,
  });
});

test('gives the connections of version 1 unused colors and the default separators', async () => {
  const text = createDocument([{ host: 'a' }, { host: 'b' }], 1);

  expect(
    await readConnections(text, [createConnection({ color: 'violet' })]),
  ).toMatchObject([
    { color: 'blue', separators: [':', '::'] },
    { color: 'green', separators: [':', '::'] },
  ]);
});

test('avoids the color that a later connection of the export has', async () => {
  const text = createDocument([{ host: 'a' }, { host: 'b', color: 'violet' }]);

  expect((await readConnections(text))[0].color).toBe('blue');
});

test('makes a name one line with plain spaces', async () => {
  const text = createDocument([{ host: 'a', name: 'EU\u00a0cache\n\t2\0' }]);

  expect((await readConnections(text))[0].name).toBe('EU cache 2');
});

test('reads a number that is written as text', async () => {
  const text = createDocument(
    [{ host: 'a', port: '6380', dbIndex: ' 2' }],
    '2',
  );

  expect(await readConnections(text)).toMatchObject([
    { port: 6380, dbIndex: 2 },
  ]);
});

test('gives the line and column of a syntax error', async () => {
  const text = 'Here:\r\n{"format": "keyloupe-connections",\r\n  "version" 2}';

  expect(await getImportError(text)).toEqual({
    code: 'connections.importSyntax',
    params: { line: 3, column: 13 },
  });
});

test('refuses a connection whose CA is truncated', async () => {
  const ca = CERTIFICATE.slice(0, 200);

  const result = await readImport(createDocument([{ host: 'a', tls: { ca } }]));

  expect(result).toEqual({
    connections: [],
    rejected: [
      { label: 'a', error: { code: 'connections.importCertificate' } },
    ],
  });
});

test('reads a null field as absent', async () => {
  const text = createDocument([{ host: 'a', name: null, port: null }]);

  expect(await readConnections(text)).toMatchObject([
    { name: 'a', port: 6379 },
  ]);
});

test('an export names no secret ref', () => {
  const refs = listSecretRefs(FULL_SETTINGS);

  expect(refs.filter((ref) => exportText.includes(ref))).toEqual([]);
});

test('a connection without a password needs none after import', async () => {
  expect(listSecretRefs((await readConnections(exportText))[0])).toEqual([]);
});

test.each(['secretRef', 'id', 'password', 'sshHostKeyFingerprint', 'TLS'])(
  'refuses an entry with the field %s',
  async (field) => {
    const text = createDocument([{ host: 'a' }, { host: 'b', [field]: 'x' }]);

    expect(await getImportError(text)).toEqual({
      code: 'connections.importUnknownField',
      params: { number: 2, field },
    });
  },
);

test.each([
  ['host', {}],
  ['host', null],
  ['port', { host: 'a', port: 70000 }],
  ['port', { host: 'a', port: '1e3' }],
  ['dbIndex', { host: 'a', dbIndex: 16 }],
  ['tls', { host: 'a', tls: true }],
  ['tls.ca', { host: 'a', tls: { ca: 'BEGIN CERTIFICATE BEGIN PRIVATE KEY' } }],
  ['ssh.user', { host: 'a', ssh: { host: 'b', user: '', auth: 'key' } }],
  ['sentinel.addresses', { sentinel: { addresses: [], primaryName: 'main' } }],
])('names the invalid field %s of %j', async (field, entry) => {
  expect(await getImportError(createDocument([entry]))).toEqual({
    code: 'connections.importInvalidField',
    params: { number: 1, field },
  });
});

test.each([
  ['notExport', 'hello'],
  ['notExport', '{"connections": []}'],
  ['importSyntax', exportText.slice(0, -20)],
  ['importNoVersion', exportText.replace('"version": 2', '"version": "two"')],
  ['importSeveral', exportText + exportText],
  ['importVersion', createDocument({ renamed: true }, 3)],
  ['importEmpty', createDocument([])],
  [
    'importTooMany',
    createDocument(Array(MAX_IMPORT_CONNECTION_COUNT + 1).fill({})),
  ],
  ['importTooLarge', exportText.padEnd(MAX_IMPORT_LENGTH + 1)],
])('refuses with %s (case %#)', async (errorName, text) => {
  expect((await getImportError(text))?.code).toBe(`connections.${errorName}`);
});

test('refuses deep nesting with a typed error', async () => {
  const nested = '['.repeat(500_000) + ']'.repeat(500_000);
  const text = createDocument(['nested']).replace('"nested"', nested);

  expect((await getImportError(text))?.code).toMatch(/^connections\.import/);
});

test('reads back any username, also after its quotes were restyled', async () => {
  const usernameArbitrary = fc
    .string({ unit: 'binary' })
    .map((text) => `a${text}z`);

  await fc.assert(
    fc.asyncProperty(usernameArbitrary, async (username) => {
      const text = exportConnections([createConnection({ username })]);

      expect((await readConnections(text.replace(/"/g, '”')))[0].username).toBe(
        username,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

/** Passes for a typed error, and for connections that can be stored and loaded again. */
async function expectTypedOutcome(text: string): Promise<void> {
  await readConnections(text).then(
    (imported) => expect(v.is(v.array(connectionSchema), imported)).toBe(true),
    (error) => expect(error).toBeInstanceOf(AppError),
  );
}

test('gives valid connections or a typed error for any edit of an export', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(exportText.length),
      fc.nat(8),
      fc.string({ maxLength: 4 }),
      (index, removedLength, insertion) =>
        expectTypedOutcome(
          exportText.slice(0, index) +
            insertion +
            exportText.slice(index + removedLength),
        ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('gives valid connections or a typed error for any value of any field', async () => {
  const entry = toExportEntry(connections[1]);

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(entry)),
      fc.jsonValue(),
      (field, value) =>
        expectTypedOutcome(createDocument([{ ...entry, [field]: value }])),
    ),
    PROPERTY_OPTIONS,
  );
});
