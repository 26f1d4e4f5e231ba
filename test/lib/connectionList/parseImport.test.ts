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
  parseImport,
} from '../../../src/lib/connectionList/parseImport';
import { listSecretRefs } from '../../../src/lib/connectionList/secretRefs';
import {
  captureError,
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
  return captureError(() => parseImport(text))?.info;
}

test.each([
  ['as it is', exportText],
  ['with a BOM', `\ufeff${exportText}`],
  ['with CRLF', exportText.replace(/\n/g, '\r\n')],
  ['with curly quotes', exportText.replace(/"([^"]*)"/g, '“$1”')],
  ['indented with no-break spaces', exportText.replace(/ {2}/g, '\u00a0 ')],
  ['in a code fence', `\`\`\`json\n${exportText}\n\`\`\``],
  ['inside a message', `Hi {team}, here:\n${exportText}\nSent from {phone}`],
])('reads an export %s', (_description, text) => {
  expect(parseImport(text).map(toExportEntry)).toEqual(
    connections.map(toExportEntry),
  );
});

test('restores every setting but the trusted host key', () => {
  const [, imported] = parseImport(exportText);

  expect(imported).toMatchObject({
    ...FULL_SETTINGS,
    secretRef: expect.any(String),
    tlsClientKeyRef: expect.any(String),
    sshSecretRef: expect.any(String),
    sentinelSecretRef: expect.any(String),
    sshHostKeyFingerprint: undefined,
  });
});

test('gives the connections of version 1 unused colors and the default separators', () => {
  const text = createDocument([{ host: 'a' }, { host: 'b' }], 1);

  expect(
    parseImport(text, [createConnection({ color: 'violet' })]),
  ).toMatchObject([
    { color: 'blue', separators: [':', '::'] },
    { color: 'green', separators: [':', '::'] },
  ]);
});

test('makes a name one line with plain spaces', () => {
  const text = createDocument([{ host: 'a', name: 'EU\u00a0cache\n\t2\0' }]);

  expect(parseImport(text)[0].name).toBe('EU cache 2');
});

test('reads a null field as absent', () => {
  const text = createDocument([{ host: 'a', name: null, port: null }]);

  expect(parseImport(text)).toMatchObject([{ name: 'a', port: 6379 }]);
});

test('an export names no secret ref', () => {
  const refs = listSecretRefs(FULL_SETTINGS);

  expect(refs.filter((ref) => exportText.includes(ref))).toEqual([]);
});

test('a connection without a password needs none after import', () => {
  expect(listSecretRefs(parseImport(exportText)[0])).toEqual([]);
});

test.each(['secretRef', 'id', 'password', 'sshHostKeyFingerprint', 'TLS'])(
  'refuses an entry with the field %s',
  (field) => {
    const text = createDocument([{ host: 'a' }, { host: 'b', [field]: 'x' }]);

    expect(getImportError(text)).toEqual({
      code: 'connections.importUnknownField',
      params: { number: 2, field },
    });
  },
);

test.each([
  ['host', {}],
  ['host', null],
  ['port', { host: 'a', port: 70000 }],
  ['port', { host: 'a', port: '6379' }],
  ['dbIndex', { host: 'a', dbIndex: 16 }],
  ['tls', { host: 'a', tls: true }],
  ['tls.ca', { host: 'a', tls: { ca: 'BEGIN CERTIFICATE BEGIN PRIVATE KEY' } }],
  ['ssh.user', { host: 'a', ssh: { host: 'b', user: '', auth: 'key' } }],
  ['sentinel.addresses', { sentinel: { addresses: [], primaryName: 'main' } }],
])('names the invalid field %s of %j', (field, entry) => {
  expect(getImportError(createDocument([entry]))).toEqual({
    code: 'connections.importInvalidField',
    params: { number: 1, field },
  });
});

test.each([
  ['notExport', 'hello'],
  ['notExport', '{"connections": []}'],
  ['importDamaged', exportText.slice(0, -20)],
  ['importDamaged', exportText.replace('"version": 2', '"version": "two"')],
  ['importSeveral', exportText + exportText],
  ['importVersion', createDocument({ renamed: true }, 3)],
  ['importEmpty', createDocument([])],
  [
    'importTooMany',
    createDocument(Array(MAX_IMPORT_CONNECTION_COUNT + 1).fill({})),
  ],
  ['importTooLarge', exportText.padEnd(MAX_IMPORT_LENGTH + 1)],
])('refuses with %s (case %#)', (errorName, text) => {
  expect(getImportError(text)?.code).toBe(`connections.${errorName}`);
});

test('refuses deep nesting with a typed error', () => {
  const nested = '['.repeat(500_000) + ']'.repeat(500_000);
  const text = createDocument(['nested']).replace('"nested"', nested);

  expect(getImportError(text)?.code).toMatch(/^connections\.import/);
});

test('reads back any username, also after its quotes were restyled', async () => {
  const usernameArbitrary = fc
    .string({ unit: 'binary' })
    .map((text) => `a${text}z`);

  await fc.assert(
    fc.property(usernameArbitrary, (username) => {
      const text = exportConnections([createConnection({ username })]);

      expect(parseImport(text.replace(/"/g, '”'))[0].username).toBe(username);
    }),
    PROPERTY_OPTIONS,
  );
});

/** Passes for a typed error, and for connections that can be stored and loaded again. */
function expectTypedOutcome(text: string): void {
  expect(() =>
    captureError(() => v.parse(v.array(connectionSchema), parseImport(text))),
  ).not.toThrow();
}

test('gives valid connections or a typed error for any edit of an export', async () => {
  await fc.assert(
    fc.property(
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
    fc.property(
      fc.constantFrom(...Object.keys(entry)),
      fc.jsonValue(),
      (field, value) =>
        expectTypedOutcome(createDocument([{ ...entry, [field]: value }])),
    ),
    PROPERTY_OPTIONS,
  );
});
