import { gzipSync } from 'node:zlib';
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
  connection: { name: 'Cache', host: 'db.example.com', port: 6379 },
  dbIndex: 2,
  nowMs: Date.UTC(2027, 0, 10),
};

async function fetchText(metadata) {
  const { session } = await openTestSession(server);
  return decodeUtf8(
    await fetchKeyText(createKeySource(session, KEY), metadata, ORIGIN),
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
