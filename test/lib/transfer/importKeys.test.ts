import { hasCommand } from '../../../src/lib/connection/serverProfile';
import { importKeys } from '../../../src/lib/transfer/importKeys';
import { listPartWrites } from '../../../src/lib/transfer/write/listPartWrites';
import { dropReply } from '../../support/dropReply';
import { openTestSession } from '../../support/openTestSession';
import { recordChanges } from '../../support/recordChanges';
import { setUpJsonServer, setUpServer } from '../../support/setUpServer';
import {
  ALL_TYPES,
  createKeyFile,
  exportAll,
  importFile,
  listFailures,
  openSession,
  previewFile,
  readDatabase,
  seedAndExport,
  seedLargeList,
  writeFile,
} from './transferActions';

const source = setUpServer();
const target = setUpServer();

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
      await seedAndExport(source, [['SET', 'flag', 'on']]),
    );
    expect(await target.run('GET', 'flag')).toBe('off');
  });

  test('never replaces a key that was created after the preview', async () => {
    await seedLargeList(source);
    const file = await seedAndExport(source, ALL_TYPES);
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
    const file = await seedAndExport(source, ALL_TYPES);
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
      const file = await seedAndExport(source, ALL_TYPES);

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
    const file = await seedAndExport(source, ALL_TYPES);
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
    const file = await seedAndExport(source, [['MSET', 'a', 1, 'b', 2]]);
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
