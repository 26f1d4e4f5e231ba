import path from 'node:path';
import fc from 'fast-check';
import { findServerBinary } from '../../../dev/server/startServer';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';
import {
  exportAll,
  importFile,
  previewFile,
  readDatabase,
} from './transferActions';

const peerBinaries = process.env.TEST_PEER_BINARIES?.split(path.delimiter);
const ownBinary = findServerBinary();
const servers = [ownBinary, ...(peerBinaries ?? [ownBinary])].map((binary) => ({
  name: binary,
  server: setUpServer({ binary }),
}));
const pairs = servers.flatMap((source) =>
  servers
    .filter((target) => target !== source)
    .map((target) => ({ source, target })),
);

const bytes = fc.oneof(
  fc.string(),
  fc.integer().map(String),
  fc.uint8Array().map((array) => Buffer.from(array).toString('latin1')),
  fc
    .string({ unit: 'binary' })
    .map((text) => Buffer.from(text).toString('latin1')),
);
const score = fc
  .double({ noNaN: true })
  // Redis 6.2 refuses a subnormal score.
  .filter((number) => number === 0 || Math.abs(number) > 1e-300)
  .map((number) => String(number).replace('Infinity', 'inf'));

/** Mostly a few elements, and sometimes enough for several parts. */
function listElements(element) {
  const createPadding = (index) => `${index}`.padEnd(300, '\xff');
  return fc
    .tuple(
      fc.array(element, { minLength: 1 }),
      fc.constantFrom(0, 0, 0, 0, 0, 200, 1300),
    )
    .map(([elements, count]) => [
      ...elements,
      ...Array.from({ length: count }, (_, index) => [
        ...elements[0].slice(0, -1),
        createPadding(index),
      ]),
    ]);
}

const toWrites = (name) => (elements) => (key) =>
  elements.map((element) => [name, key, ...element]);

const stream = fc
  .record({
    entries: listElements(fc.tuple(bytes, bytes)),
    groups: fc.uniqueArray(fc.tuple(bytes, bytes, fc.nat(1200)), {
      maxLength: 2,
      selector: ([name]) => name,
    }),
    isEmptied: fc.boolean(),
  })
  .map(({ entries, groups, isEmptied }) => (key) => [
    ...entries.map((entry, index) => ['XADD', key, `${index + 1}-7`, ...entry]),
    ['XTRIM', key, 'MAXLEN', isEmptied ? 0 : entries.length],
    ...groups.flatMap(([name, consumer, count]) => [
      ['XGROUP', 'CREATE', key, name, 0],
      [
        'XREADGROUP',
        'GROUP',
        name,
        consumer,
        'COUNT',
        count + 1,
        'STREAMS',
        key,
        '>',
      ],
      ['XCLAIM', key, name, consumer, 0, '1-7', 'IDLE', 7_200_000],
    ]),
  ]);

const value = fc.oneof(
  fc
    .tuple(bytes, fc.constantFrom(0, 0, 0, 0, 1_300_000))
    .map(([text, size]) => (key) => [
      ['SET', key, text.padEnd(size, `${text}é`)],
    ]),
  listElements(fc.tuple(bytes)).map(toWrites('RPUSH')),
  listElements(fc.tuple(bytes)).map(toWrites('SADD')),
  listElements(fc.tuple(score, bytes)).map(toWrites('ZADD')),
  listElements(fc.tuple(bytes, bytes)).map(
    (fields) => (key) =>
      fields.map(([field, text]) => ['HSET', key, field + text, text]),
  ),
  stream,
);

const database = fc
  .uniqueArray(
    fc.tuple(
      bytes,
      value,
      fc.option(fc.integer({ min: 1, max: 999 }), { freq: 2 }),
    ),
    {
      minLength: 8,
      selector: ([key]) => key,
    },
  )
  .map((keys) =>
    keys.flatMap(([key, listWrites, hours]) => [
      ...listWrites(key),
      hours === null ? ['PERSIST', key] : ['EXPIRE', key, hours * 3600],
    ]),
  );

test.each(pairs.map((pair, index) => ({ ...pair, seed: 20 + index })))(
  'random keys arrive with equal content and TTLs, from $source.name to $target.name',
  async ({ source, target, seed }) => {
    const { session: sourceSession } = await openTestSession(source.server);
    const { session: targetSession } = await openTestSession(target.server);

    const property = fc.asyncProperty(
      database,
      fc.boolean(),
      async (writes, shouldReplace) => {
        await source.server.runAll([['FLUSHALL'], ...writes]);
        const expected = await readDatabase(source.server);
        const replacedKeys = shouldReplace ? expected : [];
        await target.server.runAll([
          ['FLUSHALL'],
          ...replacedKeys.map(({ key }) => ['HSET', key, 'an old', 'version']),
        ]);

        const { file } = await exportAll(sourceSession);
        const report = await importFile(targetSession, file, { shouldReplace });

        expect(report.failures).toEqual([]);
        expect(await readDatabase(target.server)).toEqual(expected);
        const { counts } = await previewFile(targetSession, file);
        expect(counts.identical).toBe(expected.length);
      },
    );
    await fc.assert(property, { seed, numRuns: 6, endOnFailure: true });
  },
);
