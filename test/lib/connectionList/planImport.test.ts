import { planImport } from '../../../src/lib/connectionList/import/planImport';
import { createConnection } from './support';

const saved = [createConnection()];

function createImported(fields) {
  return { connection: createConnection(fields), secrets: {} };
}

function summarizePlan(...imported) {
  return planImport(imported.map(createImported), saved).map(
    ({ action, connection }) => `${action} ${connection.name}`,
  );
}

test('adds a connection with an unused name', () => {
  expect(summarizePlan({ name: 'Queue' })).toEqual(['add Queue']);
});

test('skips a connection that is already saved', () => {
  expect(summarizePlan({})).toEqual(['skip Cache']);
});

test('renames each connection whose name is in use with other settings', () => {
  expect(summarizePlan({ port: 1 }, { port: 2 })).toEqual([
    'rename Cache 2',
    'rename Cache 3',
  ]);
});

test.each([
  { group: 'other' },
  { color: 'red' },
  { isReadOnly: true },
  { tls: true, secretRef: 'ref' },
] as const)('skips a saved connection that differs by %j', (changes) => {
  expect(summarizePlan(changes)).toEqual(['skip Cache']);
});

test('skips a connection that an earlier import renamed', () => {
  const imported = [createImported({ port: 1 })];
  const [renamed] = planImport(imported, saved);

  const [item] = planImport(imported, [...saved, renamed.connection]);

  expect(item.action).toBe('skip');
});

test('adds a repeated entry once', () => {
  expect(summarizePlan({ name: 'Queue' }, { name: 'Queue' })).toEqual([
    'add Queue',
    'skip Queue',
  ]);
});
