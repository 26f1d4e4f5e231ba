import { asBytes } from '../../../src/lib/bytes/byteString';
import { getSlot } from '../../../src/lib/cluster/getSlot';
import { hasCommand } from '../../../src/lib/connection/serverProfile';
import { deleteBackedUpKeys } from '../../../src/lib/transfer/deleteBackedUpKeys';
import { fetchKeyVersions } from '../../../src/lib/transfer/fetchKeyVersions';
import { importKeys } from '../../../src/lib/transfer/importKeys';
import { createStagingName } from '../../../src/lib/transfer/write/createStagingName';
import { listPartWrites } from '../../../src/lib/transfer/write/listPartWrites';
import { waitUntil } from '../../../dev/waitUntil';
import { applyWrite } from '../../support/applyWrite';
import { dropReply } from '../../support/dropReply';
import { limitMemory } from '../../support/limitMemory';
import { openTestSession } from '../../support/openTestSession';
import { recordChanges } from '../../support/recordChanges';
import { setUpCluster } from '../../support/setUpCluster';
import { setUpJsonServer, setUpServer } from '../../support/setUpServer';
import {
  createKeyFile,
  exportAll,
  importFile,
  listFailures,
  previewFile,
  readDatabase,
  seedLargeList,
  writeFile,
} from './transferActions';

const source = setUpServer();
const target = setUpServer();

const ALL_TYPES = [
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

async function openSession(server, aclRules?: string) {
  const user = aclRules && (await server.createUser(aclRules));
  return (await openTestSession(server, user)).session;
}

async function exportSource(commands = []) {
  await source.runAll(commands);
  return (await exportAll(await openSession(source))).file;
}

describe('export', () => {
  test('writes text as text, and other bytes as base64', async () => {
    const file = await exportSource([['HSET', 'user', 'n\xc3\xa9', '\xff']]);
    const [, line] = (await file.read(0, file.byteCount)).split('\n');
    expect(line).toBe(
      '{"key":"user","type":"hash","value":[["n\xc3\xa9",{"base64":"/w=="}]]}',
    );
  });

  test.each(['~* +@all', '~* +@all -watch'])(
    'names a key that changes between its parts, with the ACL %s',
    async (aclRules) => {
      await seedLargeList(source);
      const session = await openSession(source, aclRules);
      const writes = [];

      const { file, report } = await exportAll(session, {
        onProgress: () =>
          writes.push(source.run('LSET', 'large', 0, writes.length)),
      });

      await Promise.all(writes);
      expect(listFailures(report)).toEqual([['large', 'transfer.keyChanged']]);
      const preview = await previewFile(await openSession(target), file);
      expect(listFailures(preview)).toEqual([
        ['large', 'transfer.incompleteKey'],
      ]);
    },
  );

  test('names a key that the user may not read', async () => {
    await source.runAll(ALL_TYPES);
    const { report } = await exportAll(
      await openSession(source, '~* +@all -smembers'),
    );
    expect(report.keyCount).toBe(5);
    expect(listFailures(report)).toEqual([['k:set', 'connection.denied']]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'reads an element over 1 MB only if the answer is yes: %s',
    async (answer, keyCount) => {
      await source.run('RPUSH', 'blobs', 'small', 'x'.repeat(3_000_000));
      const ask = jest.fn(async () => answer);
      const { report } = await exportAll(await openSession(source), { ask });
      expect(ask.mock.calls).toMatchObject([
        [{ kind: 'largeRead', key: 'blobs' }],
      ]);
      expect(report).toMatchObject({ keyCount, failureCount: 1 - keyCount });
    },
  );

  test('works without scripts and MEMORY USAGE', async () => {
    await source.runAll(ALL_TYPES);
    const session = await openSession(source, '~* +@all -@scripting -memory');
    await importFile(
      await openSession(target),
      (await exportAll(session)).file,
    );
    expect(await readDatabase(target)).toEqual(await readDatabase(source));
  });
});

describe('preview', () => {
  test('counts the keys and summarizes each difference', async () => {
    await target.runAll([
      ['MSET', 'same', 1, 'flag', 'off', 'lasting', 1, 'retyped', 1],
      ['HSET', 'limits', 'a', 1, 'b', 1, 'c', 1],
    ]);
    const file = await exportSource([
      ['MSET', 'same', 1, 'flag', 'on', 'new', 1],
      ['SET', 'lasting', 1, 'EX', 3600],
      ['SADD', 'retyped', 1],
      ['HSET', 'limits', 'a', 1, 'b', 2],
    ]);

    const preview = await previewFile(await openSession(target), file);

    expect(preview.counts).toEqual({
      new: 1,
      different: 4,
      identical: 1,
      expired: 0,
    });
    expect(
      preview.differences.map(({ key, summary }) => [key, summary]),
    ).toEqual([
      ['flag', { kind: 'text', before: 'off', after: 'on' }],
      ['lasting', { kind: 'expiry' }],
      ['limits', { kind: 'elements', type: 'hash', count: 2 }],
      ['retyped', { kind: 'text', before: 'string', after: 'set' }],
    ]);
  });

  test('gives both versions of a key that differs', async () => {
    await target.run('HSET', 'limits', 'b', 1, 'a', 1);
    const file = await exportSource([['HSET', 'limits', 'a', 2]]);
    const session = await openSession(target);
    const [difference] = (await previewFile(session, file)).differences;

    expect(await fetchKeyVersions(session, file, difference)).toMatchObject({
      current: { value: '{"a":"1","b":"1"}' },
      stored: { value: '{"a":"2"}' },
    });
  });

  test('leaves out a key that has expired since its export', async () => {
    const file = await createKeyFile({
      key: 'a',
      type: 'string',
      value: '',
      expiresAt: 1,
    });
    const { counts } = await previewFile(await openSession(target), file);
    expect(counts).toMatchObject({ new: 0, expired: 1 });
  });
});

describe('import', () => {
  test('previews and copies 10,000 small keys in at most 50 round trips', async () => {
    await source.seedKeys(10_000, (index) =>
      index % 2 ? ['SET', `k:${index}`, 'on'] : ['HSET', `k:${index}`, 'a', 1],
    );
    const reading = await openTestSession(source);
    const writing = await openTestSession(target);

    await importFile(writing.session, (await exportAll(reading.session)).file);

    expect(await target.run('DBSIZE')).toBe(10_000);
    expect(
      reading.recorder.roundTripCount + writing.recorder.roundTripCount,
    ).toBeLessThanOrEqual(50);
  });

  test('previews and replaces 10,000 small keys in at most 50 round trips', async () => {
    await source.seedKeys(10_000, (index) => ['HSET', `k:${index}`, 'a', 1]);
    await target.seedKeys(10_000, (index) => ['HSET', `k:${index}`, 'a', 0]);
    const reading = await openTestSession(source);
    const writing = await openTestSession(target);
    const { file } = await exportAll(reading.session);

    const { counts } = await importFile(writing.session, file, {
      shouldReplace: true,
    });

    expect(counts.succeeded).toBe(10_000);
    expect(
      reading.recorder.roundTripCount + writing.recorder.roundTripCount,
    ).toBeLessThanOrEqual(50);
  });

  test('keeps a key that differs', async () => {
    await target.run('SET', 'flag', 'off');
    await importFile(
      await openSession(target),
      await exportSource([['SET', 'flag', 'on']]),
    );
    expect(await target.run('GET', 'flag')).toBe('off');
  });

  test('never replaces a key that was created after the preview', async () => {
    await seedLargeList(source);
    const file = await exportSource(ALL_TYPES);
    const session = await openSession(target);
    const preview = await previewFile(session, file);
    const keys = await source.run('KEYS', '*');
    await target.run('MSET', ...keys.flatMap((key) => [key, 'newer']));
    const expected = await readDatabase(target);

    const { counts } = await writeFile(session, file, preview, {
      shouldReplace: true,
    });

    expect(counts).toMatchObject({ succeeded: 0, unchanged: 7 });
    expect(await readDatabase(target)).toEqual(expected);
  });

  test('carries a field TTL, or names the key if the server has none', async () => {
    const session = await openSession(target);
    const hasFieldTtl = hasCommand(session.state.profile, 'HTTL');
    const expiresAt = Date.now() + 3_600_000;
    const file = await createKeyFile({
      key: 'cart',
      type: 'hash',
      value: [
        ['a', '1'],
        ['b', '2'],
      ],
      fieldsExpireAt: [['b', expiresAt]],
    });

    const preview = await previewFile(session, file);
    await writeFile(session, file, preview);

    const { file: exported } = await exportAll(session);
    const [, line] = (await exported.read(0, exported.byteCount)).split('\n');
    expect([listFailures(preview), JSON.parse(line).fieldsExpireAt]).toEqual(
      hasFieldTtl
        ? [[], [['b', expect.closeTo(expiresAt, -5)]]]
        : [[['cart', 'transfer.noFieldTtl']], undefined],
    );
  });

  test('works without scripts, under an ACL for one prefix', async () => {
    await seedLargeList(source, 'k:large');
    const file = await exportSource(ALL_TYPES);
    await importFile(await openSession(target, '~k:* +@all -@scripting'), file);
    expect(await readDatabase(target)).toEqual(await readDatabase(source));
  });

  test.each([
    ['~* +@all -pexpire', ['k:hash', 'large']],
    ['~* +@all -xclaim', ['k:stream']],
    ['~* +@all -multi', ['large']],
    ['~* +@all -renamenx', ['large']],
    ['~k:* ~large +@all', ['large']],
  ])(
    'with the ACL %s, names %j and leaves nothing of them',
    async (aclRules, keys) => {
      await seedLargeList(source);
      const file = await exportSource(ALL_TYPES);

      const { failures } = await importFile(
        await openSession(target, aclRules),
        file,
      );

      await source.run('DEL', ...keys);
      expect(failures.map(({ key }) => key)).toEqual(keys);
      expect(await readDatabase(target)).toEqual(await readDatabase(source));
    },
  );

  test('lists its true counts in Changes', async () => {
    const file = await exportSource(ALL_TYPES);
    const session = await openSession(target, '~* +@all -sadd');
    const preview = await previewFile(session, file);

    const { change } = await recordChanges(session).write(
      importKeys,
      file,
      preview,
      {},
    );

    expect(change).toMatchObject({
      status: 'partial',
      counts: { applied: 5, failed: 1 },
    });
  });

  test('counts keys as unknown if their replies are lost', async () => {
    const file = await exportSource([['MSET', 'a', 1, 'b', 2]]);
    const { session, recorder } = await openTestSession(target);

    const report = await dropReply(
      recorder,
      'SET',
      () => importFile(session, file),
      () => target.run('EXISTS', 'b'),
    );

    expect(report).toMatchObject({
      status: 'failed',
      counts: { succeeded: 0, unknown: 2 },
    });
  });
});

describe('a replacement', () => {
  async function previewReplacements(aclRules?: string) {
    await seedLargeList(source);
    const file = await exportSource([['MSET', 'flag', 'on', 'other', 'on']]);
    await target.run('MSET', 'flag', 'off', 'other', 'off', 'large', 'off');
    const user = aclRules && (await target.createUser(aclRules));
    const { session, recorder } = await openTestSession(target, user);
    const preview = await previewFile(session, file);
    const replaceKeys = () =>
      writeFile(session, file, preview, { shouldReplace: true });
    return { recorder, replaceKeys };
  }

  test.each(['~* +@all', '~* +@all -@scripting'])(
    'keeps and names a key that changed after the preview, with the ACL %s',
    async (aclRules) => {
      const { replaceKeys } = await previewReplacements(aclRules);
      await target.run('MSET', 'flag', 'new', 'large', 'new');

      const report = await replaceKeys();

      expect(listFailures(report)).toEqual([
        ['flag', 'transfer.changedSincePreview'],
        ['large', 'transfer.changedSincePreview'],
      ]);
      expect(await readDatabase(target)).toMatchObject([
        { key: 'flag', value: 'new' },
        { key: 'large', value: 'new' },
        { key: 'other', value: 'on' },
      ]);
    },
  );

  test('keeps a key that changes just after its last comparison', async () => {
    const { recorder, replaceKeys } = await previewReplacements();
    await target.run('CONFIG', 'RESETSTAT');
    recorder.holdReplies('GETRANGE');
    const report = replaceKeys();
    await waitUntil(async () =>
      /getrange:calls=2/.test(await target.run('INFO', 'commandstats')),
    );
    await target.run('SET', 'flag', 'late');
    recorder.releaseReplies();

    expect(listFailures(await report)).toEqual([
      ['flag', 'transfer.changedSincePreview'],
    ]);
    expect(await target.run('MGET', 'flag', 'other')).toEqual(['late', 'on']);
    expect(await target.run('DBSIZE')).toBe(3);
  });

  test('writes a key that was deleted after the preview', async () => {
    const { replaceKeys } = await previewReplacements();
    await target.run('DEL', 'flag');

    await replaceKeys();

    expect(await readDatabase(target)).toEqual(await readDatabase(source));
  });
});

describe('a hash field that has expired since its export', () => {
  test('is not written', async () => {
    const part = {
      type: 'hash',
      rows: [
        ['old', '1'],
        ['kept', '2'],
      ],
      fieldExpiries: [['old', 1]],
    };
    expect(listPartWrites({ name: 'cart', isNew: true }, part)).toEqual([
      ['HSET', 'cart', 'kept', '2'],
    ]);
  });

  test('makes its key count as expired if it is the only one', async () => {
    const file = await createKeyFile({
      key: 'cart',
      type: 'hash',
      value: [['old', '1']],
      fieldsExpireAt: [['old', 1]],
    });
    const { counts } = await previewFile(await openSession(target), file);
    expect(counts).toMatchObject({ new: 0, expired: 1 });
  });
});

describe('a large key that is interrupted', () => {
  /** Starts to replace `large`, and holds the replies once its staging key exists. */
  async function startReplacement() {
    await target.run('SET', 'large', 'old');
    await seedLargeList(source);
    const file = await exportSource();
    const { session, recorder } = await openTestSession(target);
    const preview = await previewFile(session, file);
    const controller = new AbortController();
    recorder.holdReplies('RPUSH');
    const { signal } = controller;
    const report = writeFile(session, file, preview, {
      shouldReplace: true,
      signal,
    });
    await waitUntil(async () => (await target.run('DBSIZE')) === 2);
    const [stagingName] = await target.run('KEYS', 'large:*');
    return { recorder, controller, report, stagingName };
  }

  test('leaves only the old key after a cancel', async () => {
    const { recorder, controller, report } = await startReplacement();
    controller.abort();
    recorder.releaseReplies();

    expect((await report).status).toBe('cancelled');
    expect(await readDatabase(target)).toMatchObject([
      { key: 'large', value: 'old' },
    ]);
  });

  test('leaves the old key and an expiring staging key after a drop', async () => {
    const { recorder, report, stagingName } = await startReplacement();
    recorder.dropSockets();

    expect(await report).toMatchObject({
      status: 'failed',
      counts: { unknown: 0 },
    });
    expect(await target.run('GET', 'large')).toBe('old');
    expect(await target.run('TTL', stagingName)).toBeGreaterThan(0);
  });

  test('keeps the old key if the staging key is evicted', async () => {
    const { recorder, report, stagingName } = await startReplacement();
    await target.run('DEL', stagingName);
    recorder.releaseReplies();

    expect(listFailures(await report)).toEqual([
      ['large', 'transfer.stagingLost'],
    ]);
    expect(await readDatabase(target)).toMatchObject([
      { key: 'large', value: 'old' },
    ]);
  });
});

describe('memory', () => {
  const exportFiveMegabytes = async () => {
    await source.seedKeys(500, (index) => [
      'SET',
      `k:${index}`,
      'x'.repeat(10_000),
    ]);
    return exportSource();
  };

  test('asks before it would evict, and writes nothing if declined', async () => {
    const file = await exportFiveMegabytes();
    const session = await openSession(target);
    await limitMemory(target, 'allkeys-lru', 2_000_000);
    const ask = jest.fn(async () => false);

    const report = await importFile(session, file, { ask });

    expect(ask.mock.calls).toMatchObject([
      [{ shortage: { status: 'evicts' } }],
    ]);
    expect(report.status).toBe('cancelled');
    expect(await target.run('DBSIZE')).toBe(0);
  });

  test('asks between batches if the memory runs short meanwhile', async () => {
    const file = await exportFiveMegabytes();
    const { session, recorder } = await openTestSession(target);
    recorder.holdReplies('SET');
    const report = importFile(session, file, { ask: async () => false });
    await waitUntil(async () => (await target.run('DBSIZE')) > 0);
    await limitMemory(target, 'allkeys-lru', 2_000_000);
    recorder.releaseReplies();

    const { status, counts } = await report;
    expect(status).toBe('cancelled');
    expect(await target.run('DBSIZE')).toBe(counts.succeeded);
  });

  test('stops once a full server refuses writes', async () => {
    await source.seedKeys(500, (index) => [
      'HSET',
      `k:${index}`,
      'a',
      'x'.repeat(10_000),
    ]);
    await source.seedKeys(500, (index) => ['EXPIRE', `k:${index}`, 3600]);
    const file = await exportSource();
    const session = await openSession(target);
    await limitMemory(target, 'noeviction', 2_000_000);

    const { error, counts } = await importFile(session, file);

    expect(error.code).toBe('connection.outOfMemory');
    expect(await target.run('DBSIZE')).toBe(counts.succeeded);
  });
});

describe.each(['~* +@all', '~* +@all -@scripting'])(
  'deleting after a backup, with the ACL %s',
  (aclRules) => {
    async function backUp() {
      await seedLargeList(source);
      await source.runAll(ALL_TYPES);
      const opened = await openTestSession(
        source,
        await source.createUser(aclRules),
      );
      const backup = await exportAll(opened.session);
      const deleteKeys = () =>
        applyWrite(opened.session, deleteBackedUpKeys, backup, 7, {});
      return { ...opened, deleteKeys };
    }

    test('deletes the unchanged keys and names the others', async () => {
      const { deleteKeys } = await backUp();
      await source.runAll([
        ['HSET', 'k:hash', 'a', 9],
        ['LSET', 'large', 1500, 'changed'],
        ['DEL', 'k:set'],
      ]);

      const report = await deleteKeys();

      expect(report.counts).toMatchObject({
        succeeded: 4,
        missing: 1,
        failed: 2,
      });
      expect(listFailures(report).sort()).toEqual([
        ['k:hash', 'transfer.changedSinceBackup'],
        ['large', 'transfer.changedSinceBackup'],
      ]);
      expect((await source.run('KEYS', '*')).sort()).toEqual([
        'k:hash',
        'large',
      ]);
    });

    test('keeps a key that changes just after its comparison', async () => {
      const { deleteKeys, recorder } = await backUp();
      await source.run('CONFIG', 'RESETSTAT');
      recorder.holdReplies('SMEMBERS');
      const report = deleteKeys();
      await waitUntil(
        async () =>
          /smembers/.test(await source.run('INFO', 'commandstats')) &&
          recorder.commandNames.includes('XINFO'),
      );
      await source.run('ZADD', 'k:zset', 2, 'late');
      recorder.releaseReplies();

      expect(listFailures(await report)).toEqual([
        ['k:zset', 'transfer.changedSinceBackup'],
      ]);
      expect(await source.run('KEYS', '*')).toEqual(['k:zset']);
    });
  },
);

describe('a cluster', () => {
  const cluster = setUpCluster();

  test.each(['a', 'a{b}c', 'a{b', 'a}b', ''])(
    'the staging name of %j is in its slot',
    (key) => {
      expect(getSlot(createStagingName(asBytes(key), true))).toBe(
        getSlot(asBytes(key)),
      );
    },
  );

  test('receives and gives back keys of every type and size', async () => {
    await seedLargeList(source);
    const session = await openSession(cluster);

    await importFile(session, await exportSource(ALL_TYPES));
    await importFile(
      await openSession(target),
      (await exportAll(session)).file,
    );

    expect(await readDatabase(target)).toEqual(await readDatabase(source));
  });

  test('has its keys replaced on every node', async () => {
    const session = await openSession(cluster);
    await importFile(session, await exportSource(ALL_TYPES));
    const keys = await source.run('KEYS', '*');
    const file = await exportSource(keys.map((key) => ['SET', key, 'new']));

    const { counts } = await importFile(session, file, { shouldReplace: true });

    expect(counts.succeeded).toBe(6);
  });

  test('deletes backed-up keys on every node', async () => {
    await seedLargeList(source);
    const session = await openSession(cluster);
    await importFile(session, await exportSource(ALL_TYPES));

    const report = await applyWrite(
      session,
      deleteBackedUpKeys,
      await exportAll(session),
      7,
      {},
    );

    expect(report.counts.succeeded).toBe(7);
  });
});

describe('JSON', () => {
  const jsonServer = setUpJsonServer();

  test('a document survives an export and an import', async () => {
    await jsonServer.run('JSON.SET', 'doc', '$', '{"a":[1,"b"]}');
    const session = await openSession(jsonServer);
    const { file } = await exportAll(session);
    await jsonServer.run('DEL', 'doc');

    await importFile(session, file);

    expect(await jsonServer.run('JSON.GET', 'doc')).toBe('{"a":[1,"b"]}');
  });
});
