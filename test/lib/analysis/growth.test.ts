import {
  createSnapshot,
  MAX_SNAPSHOT_COUNT,
  saveSnapshot,
} from '../../../src/lib/analysis/analysisHistory';
import { compareSnapshots } from '../../../src/lib/analysis/compareSnapshots';
import { KeyStatistics } from '../../../src/lib/analysis/KeyStatistics';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { removeConnectionDocuments } from '../../../src/lib/storage/connectionDocuments';
import { DocumentStore } from '../../../src/lib/storage/DocumentStore';

/** `keyCounts` maps a name, in which `#` stands for an ID, to its number of keys of 100 bytes. */
function analyzeNames(
  keyCounts: Record<string, number>,
  { fraction = 1, status = 'finished', ...scope } = {},
) {
  const statistics = new KeyStatistics([]);
  for (const [name, keyCount] of Object.entries(keyCounts)) {
    for (let id = 0; id < keyCount; id++) {
      const key = asBytes(name.replace('#', String(id)));
      statistics.addKey({ key, type: 'set', ttlSeconds: -1, byteCount: 100 });
    }
  }
  const coverage = {
    scannedKeyCount: fraction * 1e6,
    totalKeyCount: 1e6,
    unreachableNodes: [],
  };
  return createSnapshot(
    {
      ...statistics.createFinalReport(),
      status: fraction < 1 ? 'limitReached' : status,
      coverage,
    },
    { startedAt: 0, address: 'a:1', dbIndex: 0, pattern: '*', ...scope },
  );
}

function createDocuments() {
  const texts = new Map<string, string>();
  const documents = new DocumentStore({
    get: (key) => texts.get(key),
    set: (key, text) => void texts.set(key, text),
    remove: (key) => void texts.delete(key),
  });
  return { documents, texts };
}

test('a pattern has the difference of its sizes', () => {
  const { patterns } = compareSnapshots(
    analyzeNames({ 'a:#': 30 }),
    analyzeNames({ 'a:#': 10 }),
  );

  expect(patterns.get('a:*')).toMatchObject({
    difference: 2000,
    isEstimate: false,
  });
});

test('a pattern that a complete analysis lacked is new', () => {
  const { patterns } = compareSnapshots(
    analyzeNames({ 'a:#': 10, 'b:#': 5 }),
    analyzeNames({ 'a:#': 10 }),
  );

  expect(patterns.get('b:*')).toMatchObject({ difference: 500, isNew: true });
});

test('a sample is extrapolated, as an estimate', () => {
  const { total } = compareSnapshots(
    analyzeNames({ 'a:#': 1000 }, { fraction: 0.1 }),
    analyzeNames({ 'a:#': 1000 }),
  );

  expect(total).toMatchObject({ difference: 900_000, isEstimate: true });
});

test('a difference that sampling explains is none', () => {
  const { total } = compareSnapshots(
    analyzeNames({ 'a:#': 105 }, { fraction: 0.1 }),
    analyzeNames({ 'a:#': 1000 }),
  );

  expect(total.difference).toBe(0);
});

test('keys that were grouped differently are not new', () => {
  const { patterns } = compareSnapshots(
    analyzeNames({ 'a:1:#': 10 }),
    analyzeNames({ 'a:x:#': 10 }),
  );

  expect(patterns.has('a:*:*')).toBe(false);
});

const createLocks = (letters: string) =>
  Object.fromEntries([...letters].map((letter) => [`lock:${letter}`, 1]));

test('keys that had a row each are not new once they form a pattern', () => {
  const { patterns } = compareSnapshots(
    analyzeNames(createLocks('ghijklmnopqrst')),
    analyzeNames(createLocks('ghijklmnop')),
  );

  expect(patterns.has('lock:*')).toBe(false);
});

test('a pattern is new beside keys that keep a row each', () => {
  const { patterns } = compareSnapshots(
    analyzeNames({ config: 1, 'a:#': 5 }),
    analyzeNames({ config: 1 }),
  );

  expect(patterns.get('a:*')).toMatchObject({ difference: 500, isNew: true });
});

test('a stopped analysis is not kept', () => {
  expect(analyzeNames({ 'a:#': 1 }, { status: 'cancelled' })).toBeUndefined();
});

test('the name of a single key is not stored', () => {
  const { documents, texts } = createDocuments();

  saveSnapshot(documents, 'id', analyzeNames({ 'a:#': 2, 'secret:name': 1 }));

  expect([...texts.values()].join()).not.toContain('secret');
});

test('only analyses of the same server, database and pattern are baselines', () => {
  const { documents } = createDocuments();
  for (const scope of [
    { startedAt: 1 },
    { address: 'b:1' },
    { dbIndex: 1 },
    { pattern: 'a*' },
  ]) {
    saveSnapshot(documents, 'id', analyzeNames({}, scope));
  }

  const baselines = saveSnapshot(documents, 'id', analyzeNames({}));

  expect(baselines.map(({ startedAt }) => startedAt)).toEqual([1]);
});

test('many reruns keep the analysis of long ago', () => {
  const { documents } = createDocuments();
  saveSnapshot(documents, 'id', analyzeNames({}, { startedAt: 1 }));
  for (let startedAt = 1e9; startedAt < 1e9 + 50; startedAt++) {
    saveSnapshot(documents, 'id', analyzeNames({}, { startedAt }));
  }

  const baselines = saveSnapshot(documents, 'id', analyzeNames({}));

  expect(baselines).toHaveLength(MAX_SNAPSHOT_COUNT);
  expect(baselines.at(-1).startedAt).toBe(1);
});

test('analyses are deleted with their connection', () => {
  const { documents, texts } = createDocuments();
  saveSnapshot(documents, 'id', analyzeNames({ 'a:#': 2 }));

  removeConnectionDocuments(documents, 'id');

  expect(texts.size).toBe(0);
});
