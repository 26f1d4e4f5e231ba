import type { AdminClient } from '../../../dev/server/AdminClient';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { exportKeys } from '../../../src/lib/transfer/exportKeys';
import { importKeys } from '../../../src/lib/transfer/importKeys';
import { previewImport } from '../../../src/lib/transfer/previewImport';
import { splitPairs } from '../../../src/lib/values/rows/plainRead';
import { FakeFileService } from '../../fakes/FakeFileService';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';

export const HEADER = '{"format":"keyloupe-keys","version":1}';
export const END = '{"end":true}';

export const ALL_TYPES = [
  ['SET', 'k:string', 'on', 'EX', 7200],
  ['HSET', 'k:hash', 'a', 1, 'b', 2],
  ['EXPIRE', 'k:hash', 3600],
  ['RPUSH', 'k:list', 'a', 'a'],
  ['SADD', 'k:set', 'a', 'b'],
  ['ZADD', 'k:zset', 0.1, 'a'],
  ['XADD', 'k:stream', '1-1', 'a', 1],
  ['XGROUP', 'CREATE', 'k:stream', 'workers', 0],
  ['XREADGROUP', 'GROUP', 'workers', 'w1', 'STREAMS', 'k:stream', '>'],
];

const ask = async () => true;

export const createFile = (content = '') =>
  new FakeFileService().create('keys.jsonl', asBytes(content));

export const createKeyFile = (...records: object[]) =>
  createFile(
    [HEADER, ...records.map((record) => JSON.stringify(record)), END].join(
      '\n',
    ),
  );

export async function exportAll(session, options = {}) {
  const file = await createFile();
  const selection = { pattern: asBytes('*') };
  const report = await exportKeys(session, selection, file, {
    ask,
    ...options,
  });
  return { file, report };
}

export async function openSession(server, aclRules?: string) {
  const user = aclRules && (await server.createUser(aclRules));
  return (await openTestSession(server, user)).session;
}

export async function seedAndExport(server, commands = []) {
  await server.runAll(commands);
  return (await exportAll(await openSession(server))).file;
}

export const previewFile = (session, file) =>
  previewImport(session, file, { ask });

export const writeFile = (session, file, preview, options = {}) =>
  applyWrite(session, importKeys, file, preview, {
    ask,
    shouldReplace: false,
    ...options,
  });

export async function importFile(session, file, options = {}) {
  return writeFile(session, file, await previewFile(session, file), options);
}

export const listFailures = ({ failures }) =>
  failures.map(({ key, error }) => [key, error.code]);

const toObject = (reply) => Object.fromEntries(splitPairs(reply));

async function readStream(server: AdminClient, key: string) {
  const info = toObject(
    await server.run('XINFO', 'STREAM', key, 'FULL', 'COUNT', 0),
  );
  const groups = info.groups.map(toObject).map((group) => ({
    name: group.name,
    lastId: group['last-delivered-id'],
    pending: group.pending.map(([id, consumer, deliveredAt, count]) => [
      id,
      consumer,
      Math.round((Date.now() - deliveredAt) / 3_600_000),
      count,
    ]),
    consumers: group.consumers.map((consumer) => toObject(consumer).name),
  }));
  return { entries: info.entries, lastId: info['last-generated-id'], groups };
}

const READ_BY_TYPE = {
  string: (server, key) => server.run('GET', key),
  list: (server, key) => server.run('LRANGE', key, 0, -1),
  set: async (server, key) => (await server.run('SMEMBERS', key)).sort(),
  hash: async (server, key) =>
    new Map(splitPairs(await server.run('HGETALL', key))),
  zset: async (server, key) =>
    splitPairs(await server.run('ZRANGE', key, 0, -1, 'WITHSCORES')).map(
      ([member, score]) => [
        member,
        Number(score.replace('inf', 'Infinity')) + 0,
      ],
    ),
  stream: readStream,
};

/** Reads every key with plain commands. TTLs and idle times are rounded to hours. */
export async function readDatabase(server: AdminClient) {
  const keys = (await server.run('KEYS', '*')).sort();
  return Promise.all(
    keys.map(async (key) => {
      const [type, ttl] = await server.runAll([
        ['TYPE', key],
        ['TTL', key],
      ]);
      const value = await READ_BY_TYPE[type](server, key);
      return {
        key,
        type,
        hours: ttl < 0 ? null : Math.round(ttl / 3600),
        value,
      };
    }),
  );
}

/** Creates a list that is read and written in several parts. */
export function seedLargeList(server: AdminClient, key = 'large') {
  return server.seedKeys(3000, (index) => [
    'RPUSH',
    key,
    String(index).padEnd(600, 'x'),
  ]);
}
