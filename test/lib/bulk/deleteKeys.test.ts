import { waitUntil } from '../../../dev/waitUntil';
import { getUnsentCount } from '../../../src/lib/bulk/JobReport';
import { MAX_LISTED_FAILURE_COUNT } from '../../../src/lib/bulk/KeyOutcomeCounter';
import { runKeyJob } from '../../../src/lib/bulk/runKeyJob';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { formatPrefixPattern } from '../../../src/lib/scan/pattern';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';
import { countPattern, DELETE, listNames } from './support';

const server = setUpServer();

async function seedNames(prefix: string, count: number) {
  await server.seedKeys(count, (index) => ['SET', `${prefix}${index}`, 'x']);
  return listNames(prefix, count);
}

const waitForKeyCount = (keyCount: number) =>
  waitUntil(async () => (await server.run('DBSIZE')) === keyCount);

describe('counting', () => {
  test('an empty pattern is an error and sends nothing', async () => {
    const { session, recorder } = await openTestSession(server);

    await expect(countPattern(session, '  ')).rejects.toMatchObject({
      code: 'bulk.emptyPattern',
    });
    expect(recorder.commands).toEqual([]);
  });

  test('stops at the key limit and says that more remain', async () => {
    await seedNames('tmp:', 30);
    const { session } = await openTestSession(server);

    const count = await countPattern(session, 'tmp:*', 10);

    expect(count.keys).toHaveLength(10);
    expect(count.hasMore).toBe(true);
  });
});

test('counts and deletes 1,200 of 100,000 keys in at most 5 round trips beyond the scan’s', async () => {
  await seedNames('other:', 98_800);
  await seedNames('tmp:', 1200);
  const { session, recorder } = await openTestSession(server);

  const { keys } = await countPattern(session, 'tmp:*');
  const report = await applyWrite(session, runKeyJob, DELETE, keys);

  expect(report.counts.succeeded).toBe(1200);
  expect(await server.run('DBSIZE')).toBe(98_800);
  const scanCount = recorder.commandNames.filter(
    (name) => name === 'SCAN',
  ).length;
  // Three batches, the last sizes, and one more if the server refuses the script for them.
  expect(recorder.roundTripCount - scanCount).toBeLessThanOrEqual(5);
});

test('sends UNLINK in batches of 500, one at a time', async () => {
  const keys = await seedNames('tmp:', 1200);
  const { session, recorder } = await openTestSession(server);

  await applyWrite(session, runKeyJob, DELETE, keys);

  expect(recorder.commandNames).toEqual(['UNLINK', 'UNLINK', 'UNLINK']);
  expect(recorder.commands.map((args) => args.length - 1)).toEqual([
    500, 500, 200,
  ]);
  expect(recorder.roundTripCount).toBe(3);
});

test('keeps a matching key that was created after the count', async () => {
  await seedNames('tmp:', 3);
  const { session } = await openTestSession(server);
  const { keys } = await countPattern(session, 'tmp:*');
  await server.run('SET', 'tmp:new', 'x');

  await applyWrite(session, runKeyJob, DELETE, keys);

  expect(await server.run('KEYS', '*')).toEqual(['tmp:new']);
});

test('deleting the prefix a[1] deletes only the keys under it', async () => {
  await server.run('MSET', 'a[1]:x', 1, 'a1:y', 2);
  const { session } = await openTestSession(server);
  const patternText = formatPrefixPattern(asBytes('a[1]'));

  const { keys } = await countPattern(session, patternText);
  await applyWrite(session, runKeyJob, DELETE, keys);

  expect(await server.run('KEYS', '*')).toEqual(['a1:y']);
});

test('deletes binary names by their exact bytes', async () => {
  await server.run('MSET', '\xac\xedid', 1, '\xac\xeeid', 2);
  const { session } = await openTestSession(server);

  const { keys } = await countPattern(session, '\\xac\\xed*');
  await applyWrite(session, runKeyJob, DELETE, keys);

  expect(await server.run('KEYS', '*')).toEqual(['\xac\xeeid']);
});

test('counts keys that no longer exist as missing', async () => {
  const keys = await seedNames('tmp:', 5);
  await server.run('DEL', 'tmp:0', 'tmp:1');
  const { session } = await openTestSession(server);

  const report = await applyWrite(session, runKeyJob, DELETE, keys);

  expect(report.status).toBe('finished');
  expect(report.counts).toMatchObject({ succeeded: 3, missing: 2, failed: 0 });
});

test('a forbidden key is listed, and the rest of its batch is deleted', async () => {
  const keys = await seedNames('app:', 10);
  await server.run('SET', 'secret', 'x');
  const user = await server.createUser('~app:* +@all');
  const { session } = await openTestSession(server, user);

  const report = await applyWrite(session, runKeyJob, DELETE, [
    asBytes('secret'),
    ...keys,
  ]);

  expect(report.counts).toMatchObject({ succeeded: 10, failed: 1 });
  expect(report.failures).toMatchObject([
    { key: 'secret', error: { code: 'connection.denied' } },
  ]);
  expect(await server.run('KEYS', '*')).toEqual(['secret']);
});

test('counts every failure and lists a bounded number', async () => {
  const keys = await seedNames('tmp:', 1200);
  const user = await server.createUser('~* +@all -unlink');
  const { session } = await openTestSession(server, user);

  const report = await applyWrite(session, runKeyJob, DELETE, keys);

  expect(report.status).toBe('finished');
  expect(report.counts.failed).toBe(1200);
  expect(report.failures).toHaveLength(MAX_LISTED_FAILURE_COUNT);
});

test('cancelling stops after the batch in flight', async () => {
  const keys = await seedNames('tmp:', 1200);
  const { session, recorder } = await openTestSession(server);

  const controller = new AbortController();
  recorder.holdReplies('UNLINK');
  const job = applyWrite(session, runKeyJob, DELETE, keys, {
    signal: controller.signal,
  });
  await waitUntil(() => recorder.commandNames.includes('UNLINK'));

  controller.abort();
  recorder.releaseReplies();
  const report = await job;

  expect(report.status).toBe('cancelled');
  expect(report.counts.succeeded).toBe(500);
  expect(await server.run('DBSIZE')).toBe(700);
});

test('a drop leaves the unanswered batch unknown and the rest unsent', async () => {
  const keys = await seedNames('tmp:', 1200);
  const { session, recorder } = await openTestSession(server);
  recorder.holdReplies('UNLINK');
  const job = applyWrite(session, runKeyJob, DELETE, keys);
  await waitForKeyCount(700);

  recorder.dropSockets();
  const report = await job;

  expect(report.error?.code).toBe('connection.outcomeUnknown');
  expect(report.counts).toMatchObject({ succeeded: 0, unknown: 500 });
  expect(getUnsentCount(report)).toBe(700);
});

test('a server restart ends the job with exact counts and resends nothing', async () => {
  const keys = await seedNames('tmp:', 1700);
  const { session, recorder } = await openTestSession(server);
  const countBatches = () =>
    recorder.commandNames.filter((name) => name === 'UNLINK').length;
  recorder.holdReplies('UNLINK');
  const job = applyWrite(session, runKeyJob, DELETE, keys);
  await waitUntil(async () => (await server.run('DBSIZE')) === 1200);
  // After another round trip the first batch's reply has left, so only the second is unanswered.
  await server.run('PING');
  server.process.sendSignal('SIGSTOP');
  recorder.releaseReplies();
  await waitUntil(() => countBatches() === 2);

  await server.process.kill();
  await server.process.restart();
  const report = await job;
  await waitUntil(() => session.state.connectCount === 2);

  expect(report.status).toBe('failed');
  expect(report.counts).toMatchObject({ succeeded: 500, unknown: 500 });
  expect(getUnsentCount(report)).toBe(700);
  expect(countBatches()).toBe(2);
});

test('a job without a connection reports every key as unsent', async () => {
  const keys = await seedNames('tmp:', 3);
  const { session } = await openTestSession(server);

  const report = await applyWrite(session, (writer) => {
    session.close();
    return runKeyJob(writer, DELETE, keys);
  });

  expect(report.error?.code).toBe('connection.notConnected');
  expect(getUnsentCount(report)).toBe(3);
});

test('announces the deleted keys to other screens', async () => {
  const keys = await seedNames('tmp:', 3);
  const { session } = await openTestSession(server);
  const listener = jest.fn();
  session.keyChanges.subscribe(listener);

  await applyWrite(session, runKeyJob, DELETE, keys);

  expect(listener.mock.calls).toEqual([[{ kind: 'removed', keys }]]);
});

test('does not announce a forbidden key as removed', async () => {
  const keys = await seedNames('tmp:', 3);
  const user = await server.createUser('~tmp:0 +@all');
  const { session } = await openTestSession(server, user);
  const listener = jest.fn();
  session.keyChanges.subscribe(listener);

  await applyWrite(session, runKeyJob, DELETE, keys);

  expect(listener.mock.calls).toEqual([
    [{ kind: 'removed', keys: ['tmp:0'] }],
    [{ kind: 'written', keys: ['tmp:1', 'tmp:2'] }],
  ]);
});
