import { waitUntil } from '../../../dev/waitUntil';
import { runKeyJob } from '../../../src/lib/bulk/runKeyJob';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import { recordChanges } from '../../support/recordChanges';
import { setUpServer } from '../../support/setUpServer';
import { createTtlAction, listNames } from './support';

const server = setUpServer();
const KEYS = ['persistent', 'expiring', 'absent'].map(asBytes);

beforeEach(() =>
  server.runAll([
    ['SET', 'persistent', 'x'],
    ['SET', 'expiring', 'x', 'EX', 600],
  ]),
);

test('sets the TTL of every existing key', async () => {
  const { session } = await openTestSession(server);

  const { counts } = await applyWrite(
    session,
    runKeyJob,
    createTtlAction(7200),
    KEYS,
  );

  expect(counts).toMatchObject({ succeeded: 2, unchanged: 0, missing: 1 });
  expect(await server.run('TTL', 'persistent')).toBeGreaterThan(7000);
  expect(await server.run('TTL', 'expiring')).toBeGreaterThan(7000);
});

test('no TTL runs PERSIST and deletes nothing', async () => {
  const { session } = await openTestSession(server);

  const { counts } = await applyWrite(
    session,
    runKeyJob,
    createTtlAction(null),
    KEYS,
  );

  expect(counts).toMatchObject({ succeeded: 1, unchanged: 1, missing: 1 });
  expect(await server.run('TTL', 'expiring')).toBe(-1);
  expect(await server.run('DBSIZE')).toBe(2);
});

test('"only keys without a TTL" keeps an existing TTL', async () => {
  const { session } = await openTestSession(server);
  const action = createTtlAction(7200, true);

  const { counts } = await applyWrite(session, runKeyJob, action, KEYS);

  expect(counts).toMatchObject({ succeeded: 1, unchanged: 1, missing: 1 });
  expect(await server.run('TTL', 'persistent')).toBeGreaterThan(7000);
  expect(await server.run('TTL', 'expiring')).toBeLessThanOrEqual(600);
});

test('"only keys without a TTL" reaches the keys of every batch', async () => {
  await server.seedKeys(1200, (index) => ['SET', `k:${index}`, 'x']);
  const { session } = await openTestSession(server);
  const action = createTtlAction(7200, true);

  const { counts } = await applyWrite(
    session,
    runKeyJob,
    action,
    listNames('k:', 1200),
  );

  expect(counts.succeeded).toBe(1200);
  expect(await server.run('TTL', 'k:1199')).toBeGreaterThan(7000);
});

test('"only keys without a TTL" keeps a TTL that is set during the job', async () => {
  const { session, recorder } = await openTestSession(server);
  recorder.holdReplies('EXISTS');
  const job = applyWrite(session, runKeyJob, createTtlAction(7200, true), KEYS);
  await waitUntil(() => recorder.commandNames.includes('EXISTS'));

  await server.run('EXPIRE', 'persistent', 60);
  recorder.releaseReplies();
  await job;

  expect(recorder.commandNames).not.toContain('TTL');
  expect(await server.run('TTL', 'persistent')).toBeLessThanOrEqual(60);
});

test('lists the counts of a job in Changes', async () => {
  const { session } = await openTestSession(server);
  const { write } = recordChanges(session);

  const { change } = await write(runKeyJob, createTtlAction(null), KEYS);

  expect(change.counts).toMatchObject({ applied: 1, skipped: 2, notRun: 0 });
});

test('sets 500 TTLs per round trip', async () => {
  const { session, recorder } = await openTestSession(server);

  await applyWrite(
    session,
    runKeyJob,
    createTtlAction(60),
    listNames('k:', 1200),
  );

  expect(recorder.roundTripCount).toBe(3);
});

test('a forbidden key fails alone', async () => {
  const user = await server.createUser('~persistent +@all');
  const { session } = await openTestSession(server, user);

  const report = await applyWrite(
    session,
    runKeyJob,
    createTtlAction(7200),
    KEYS.slice(0, 2),
  );

  expect(report.counts).toMatchObject({ succeeded: 1, failed: 1 });
  expect(report.failures).toMatchObject([{ key: 'expiring' }]);
});
