import * as fc from 'fast-check';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { sortClients } from '../../../src/lib/clients/groupClients';
import { AppError } from '../../../src/lib/errors';
import type { RespReply } from '../../../src/lib/resp/reply';
import {
  listClientFields,
  parseClientList,
} from '../../../src/lib/server/clients';
import { parseConfiguration } from '../../../src/lib/server/configuration';
import { sumMetrics } from '../../../src/lib/server/metrics';
import { parseInfo } from '../../../src/lib/server/parseInfo';
import { parseSlowLog } from '../../../src/lib/server/slowLog';
import { runTask } from '../../../src/lib/task';

const PROPERTY_OPTIONS = { seed: 6379, numRuns: 2000 };

const joinTokens = (...tokens: string[]) =>
  fc
    .array(fc.constantFrom(...tokens), { maxLength: 40, size: 'max' })
    .map((parts) => asBytes(parts.join('')));

const anyBytes = joinTokens(
  'CONFIG',
  'SET',
  'AUTH',
  'requirepass',
  '\xff',
  '"',
);
const { reply: anyReply } = fc.letrec<{ reply: RespReply }>((tie) => ({
  reply: fc.oneof(
    { maxDepth: 3 },
    fc.oneof(anyBytes, fc.integer(), fc.constant(null)),
    fc.array(tie('reply'), { maxLength: 6 }),
  ),
}));

function returnsListOrThrowsAppError(parse: () => unknown): boolean {
  try {
    return Array.isArray(parse());
  } catch (error) {
    return error instanceof AppError;
  }
}

test('any CLIENT LIST text gives clients with an id, and figures that are finite or unknown', async () => {
  const text = joinTokens(
    ...['id=', ' id=7', ' age=', ' idle=', ' tot-mem=', ' name=', ' cmd='],
    ...['\n', '\r\n', ' ', '=', '12', '-', 'NULL', '\xff', '__proto__'],
  );

  await fc.assert(
    fc.property(text, (reply) =>
      runTask(parseClientList(reply)).every(
        (client) =>
          client.id !== '' &&
          listClientFields(client).length > 0 &&
          [client.ageSeconds, client.idleSeconds, client.memoryBytes].every(
            (value) => value === undefined || Number.isFinite(value),
          ),
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('any SLOWLOG reply gives entries or a typed error', async () => {
  const nearEntry = fc.tuple(
    fc.nat(),
    fc.nat(),
    fc.nat(),
    fc.oneof(fc.array(anyBytes), anyReply),
    fc.oneof(anyBytes, anyReply),
  );

  await fc.assert(
    fc.property(fc.oneof(anyReply, fc.array(nearEntry)), (reply) =>
      returnsListOrThrowsAppError(() => runTask(parseSlowLog(reply, []))),
    ),
    PROPERTY_OPTIONS,
  );
});

test('any CONFIG GET reply gives parameters or a typed error', async () => {
  await fc.assert(
    fc.property(fc.oneof(anyReply, fc.array(anyBytes)), (reply) =>
      returnsListOrThrowsAppError(() => parseConfiguration(reply)),
    ),
    PROPERTY_OPTIONS,
  );
});

test('any INFO text gives metrics that are finite or unknown', async () => {
  const text = joinTokens(
    ...['\n# Stats\n', '\n# Memory\n', '\nkeyspace_hits:', '\nmaxmemory:'],
    ...['\nkeyspace_misses:', '\nused_memory:', '0', '7', '-', 'e999', 'x'],
  );

  await fc.assert(
    fc.property(text, (reply) =>
      Object.values(sumMetrics([parseInfo(reply)])).every(
        (value) => value === undefined || Number.isFinite(value),
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('a field is not mistaken for one whose name ends the same', () => {
  const reply = asBytes('id=1 laddr=b:2 addr=a:1 lib-name=lib name= age=3\n');

  expect(runTask(parseClientList(reply))).toMatchObject([
    { address: 'a:1', name: '', ageSeconds: 3 },
  ]);
});

test('a slow log entry masks a password that the server did not redact', () => {
  const args = ['CONFIG', 'SET', 'requirepass', 'hunter2'].map(asBytes);

  expect(runTask(parseSlowLog([[1, 2, 3, args]], []))).toMatchObject([
    { commandLine: 'CONFIG SET requirepass ••••••' },
  ]);
});

test('the configuration of KeyDB, which has array values, is read whole', () => {
  const reply = ['tls-allowlist', [], 'bind', ['a', 'b'], 'maxmemory', '0'];

  expect(parseConfiguration(reply as RespReply)).toMatchObject([
    { name: 'bind', displayValue: 'a b' },
    { name: 'maxmemory', displayValue: '0' },
    { name: 'tls-allowlist', displayValue: '' },
  ]);
});

test('a slow log entry of Redis Enterprise is listed', () => {
  const reply = [
    [1, 1700000000, 12000, 'Complexity info: N:3', ['KEYS', '*'], '', ''],
  ];

  expect(runTask(parseSlowLog(reply as RespReply, []))).toMatchObject([
    { commandLine: 'KEYS *', durationMs: 12 },
  ]);
});

test('a slow log entry of an unknown shape costs only its own row', () => {
  const reply = [['x'], [2, 1700000000, 12000, ['KEYS', '*']]];

  expect(runTask(parseSlowLog(reply as RespReply, []))).toMatchObject([
    { id: 2 },
  ]);
});

test('the memory of a client is unknown if the server does not report it', () => {
  const [client] = runTask(parseClientList(asBytes('id=1 addr=a:1 age=3\n')));

  expect(client.memoryBytes).toBeUndefined();
});

test.each([
  ['memory', ['2', '3', '1']],
  ['idle', ['3', '1', '2']],
  ['oldest', ['1', '2', '3']],
  ['newest', ['3', '2', '1']],
] as const)('the client order %s gives the ids %j', (order, expectedIds) => {
  const reply = asBytes(
    'id=1 age=100 idle=5 tot-mem=9\nid=2 age=20 idle=0 tot-mem=100\nid=3 age=9 idle=8 tot-mem=20\n',
  );

  const clients = sortClients(runTask(parseClientList(reply)), order);

  expect(clients.map(({ id }) => id)).toEqual(expectedIds);
});
