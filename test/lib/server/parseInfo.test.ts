import * as fc from 'fast-check';
import { sumKeyspaces } from '../../../src/lib/server/keyspace';
import { parseInfo } from '../../../src/lib/server/parseInfo';

test('a value keeps its colons', () => {
  const info = parseInfo('# Server\r\nbind:::1\r\n');

  expect(info.get('server').get('bind')).toBe('::1');
});

test('a repeated field keeps every value', () => {
  const info = parseInfo('# Modules\r\nmodule:name=a\r\nmodule:name=b\r\n');

  expect(info.get('modules').get('module')).toBe('name=a\nname=b');
});

test('keyspaces of several primaries add up, with a weighted average TTL', () => {
  const infos = [
    '# Keyspace\r\ndb0:keys=10,expires=1,avg_ttl=1000,subexpiry=0\r\n',
    '# Keyspace\r\ndb0:keys=5,expires=3,avg_ttl=5000\r\n',
  ].map(parseInfo);

  expect(sumKeyspaces(infos)).toEqual([
    { dbIndex: 0, keyCount: 15, expiringKeyCount: 4, averageTtlMs: 4000 },
  ]);
});

test('the keyspace is unknown, not empty, without its section', () => {
  expect(sumKeyspaces([parseInfo('# Memory\r\n')])).toBeUndefined();
});

test('a keyspace section without databases is empty', () => {
  expect(sumKeyspaces([parseInfo('# Keyspace\r\n')])).toEqual([]);
});

test('the expiry figures that a server omits are unknown', () => {
  expect(sumKeyspaces([parseInfo('# Keyspace\r\ndb0:keys=3')])).toEqual([
    { dbIndex: 0, keyCount: 3 },
  ]);
});

test('any text gives keyspace figures that are numbers', async () => {
  const token = fc.constantFrom(
    ...['# Keyspace\n', '#', '\r\n', 'db0:', ':', 'keys=', 'expires=', ','],
    ...['avg_ttl=', '7', '-', 'x', '__proto__'],
  );

  await fc.assert(
    fc.property(fc.array(token, { maxLength: 40, size: 'max' }), (tokens) => {
      const databases = sumKeyspaces([parseInfo(tokens.join(''))]);
      expect((databases ?? []).flatMap(Object.values)).not.toContain(NaN);
    }),
    { seed: 20270110, numRuns: 2000 },
  );
});
