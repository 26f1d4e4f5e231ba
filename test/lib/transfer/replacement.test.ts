import { waitUntil } from '../../../dev/waitUntil';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';
import {
  listFailures,
  previewFile,
  readDatabase,
  seedAndExport,
  seedLargeList,
  writeFile,
} from './transferActions';

const source = setUpServer();
const target = setUpServer();

describe('a replacement', () => {
  async function previewReplacements(aclRules?: string) {
    await seedLargeList(source);
    const file = await seedAndExport(source, [
      ['MSET', 'flag', 'on', 'other', 'on'],
    ]);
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

describe('a large key that is interrupted', () => {
  /** Starts to replace `large`, and holds the replies once its staging key exists. */
  async function startReplacement() {
    await target.run('SET', 'large', 'old');
    await seedLargeList(source);
    const file = await seedAndExport(source);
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
