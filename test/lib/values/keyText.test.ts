import { gzipSync } from 'node:zlib';
import { CONNECTION_DEFAULTS } from '../../../src/lib/connection/Connection';
import { MAX_LOADED_BYTE_COUNT } from '../../../src/lib/values/stringLimits';
import '../../../src/translations';
import {
  asBytes,
  decodeUtf8,
  fromUint8Array,
} from '../../../src/lib/bytes/byteString';
import { createKeySource } from '../../../src/lib/keys/ValueReader';
import { fetchKeyText } from '../../../src/lib/values/keyText';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const KEY = asBytes('k');
const ORIGIN = {
  connection: {
    ...CONNECTION_DEFAULTS,
    name: 'Cache',
    host: 'db.example.com',
    port: 6379,
  },
  dbIndex: 2,
  nowMs: Date.UTC(2027, 0, 10),
};

async function fetchText(metadata, origin = ORIGIN) {
  const { session } = await openTestSession(server);
  return decodeUtf8(
    await fetchKeyText(createKeySource(session, KEY), metadata, origin),
  );
}

async function fetchBody(type: string) {
  const text = await fetchText({ type });
  return text.slice(text.indexOf('\n\n') + 2, -1);
}

it('starts with the name, the server and the time', async () => {
  await server.run('SET', KEY, 'a\r\nb');

  expect(await fetchText({ type: 'string', expiresAt: null })).toBe(
    [
      'Key: k',
      'Type: string',
      'Expires: never',
      'Server: Cache (db.example.com:6379), db 2',
      'Time: 2027-01-10T00:00:00.000Z',
      '',
      'a\r\nb',
      '',
    ].join('\n'),
  );
});

it('names the primary of a Sentinel connection', async () => {
  await server.run('SET', KEY, 'v');
  const connection = {
    ...ORIGIN.connection,
    sentinelEnabled: true,
    sentinelAddresses: [{ host: 's1', port: 26379 }],
    sentinelPrimaryName: 'main',
  };

  const text = await fetchText({ type: 'string' }, { ...ORIGIN, connection });

  expect(text).toContain('Server: Cache (main@s1:26379), db 2');
});

it.each([
  ['hash', ['HSET', KEY, 'f', 'two\nlines'], 'f\ttwo\\nlines'],
  ['list', ['RPUSH', KEY, 'a', 'a'], '0\ta\n1\ta'],
  ['set', ['SADD', KEY, fromUint8Array(gzipSync('[1]'))], '(gzip › JSON) [1]'],
  ['zset', ['ZADD', KEY, '1.5', 'm'], 'm\t1.5'],
  ['stream', ['XADD', KEY, '1-0', 'f', 'v'], '1-0\tf: v'],
])('has a line for each element of a %s', async (type, command, expected) => {
  await server.run(...command);

  expect(await fetchBody(type)).toBe(expected);
});

it('holds every page of a collection, and all of a large element', async () => {
  const members = Array.from({ length: 2500 }, (_, index) => `m${index}`);
  members.push('x'.repeat(600_000));
  await server.run('SADD', KEY, ...members);

  const lines = (await fetchBody('set')).split('\n');

  expect(lines.sort().join() === members.sort().join()).toBe(true);
});

it('refuses a key above the limit', async () => {
  await expect(
    fetchText({ type: 'string', memoryBytes: 2 ** 30 }),
  ).rejects.toMatchObject({ code: 'value.keyTooLarge' });
});

it.each([
  ['string', "redis.call('SET', KEYS[1], string.rep('x', ARGV[1]))"],
  ['hash', "redis.call('HSET', KEYS[1], 'f', string.rep('x', ARGV[1]))"],
])(
  'refuses a %s of unknown size that is above the limit, without reading it',
  async (type, script) => {
    await server.run('EVAL', script, 1, KEY, MAX_LOADED_BYTE_COUNT + 1);
    await server.run('CONFIG', 'RESETSTAT');

    await expect(fetchText({ type })).rejects.toMatchObject({
      code: 'value.keyTooLarge',
    });

    const stats = await server.run('INFO', 'stats');
    const [, sentByteCount] = /total_net_output_bytes:(\d+)/.exec(stats);
    expect(Number(sentByteCount)).toBeLessThan(1024 * 1024);
  },
);
