import { waitUntil } from '../../../dev/waitUntil';
import {
  BatchResults,
  MAX_REPLY_LENGTH,
} from '../../../src/lib/bulk/BatchResults';
import type { JobOptions } from '../../../src/lib/bulk/JobReport';
import { parseBatch } from '../../../src/lib/bulk/parseBatch';
import {
  type BatchReport,
  runCommandBatch,
} from '../../../src/lib/bulk/runCommandBatch';
import { summarizeBatch } from '../../../src/lib/bulk/summarizeBatch';
import { fetchCommandCatalog } from '../../../src/lib/cli/commandCatalog';
import { runTask } from '../../../src/lib/task';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import { recordChanges } from '../../support/recordChanges';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

async function prepareBatch(text: string) {
  const { session, recorder } = await openTestSession(server);
  const catalog = await fetchCommandCatalog(session);
  const batch = runTask(parseBatch(text, catalog));
  if (batch.kind === 'invalid') throw new Error('text is not a valid batch');
  recorder.reset();
  return {
    recorder,
    changeLog: recordChanges(session).log,
    summary: runTask(summarizeBatch(batch.lines, catalog)),
    runBatch: (options?: JobOptions<BatchReport>) =>
      applyWrite(session, (writer) =>
        runCommandBatch(
          session,
          batch.lines,
          { catalog, knownSecrets: [] },
          { ...options, writer },
        ),
      ),
  };
}

const listStatuses = ({ results }: BatchReport) =>
  results.map(({ status }) => status);

test('gives one result per line, and goes on after an error reply', async () => {
  const { runBatch } = await prepareBatch('SET a x\n# note\nINCR a\nGET a');

  const report = await runBatch();

  expect(report.status).toBe('finished');
  expect(report.results).toMatchObject([
    { line: { lineNumber: 1 }, status: 'succeeded', reply: { text: 'OK' } },
    { line: { lineNumber: 3 }, status: 'failed' },
    { line: { lineNumber: 4 }, status: 'succeeded', reply: { text: '"x"' } },
  ]);
});

test('runs 10,000 lines in order, 500 per round trip', async () => {
  const { runBatch, recorder } = await prepareBatch('INCR n\n'.repeat(10_000));

  const { results } = await runBatch();

  expect(results[9999].reply.text).toBe('(integer) 10000');
  expect(recorder.roundTripCount).toBe(20);
});

test('cancelling marks the later lines as not run', async () => {
  const { runBatch } = await prepareBatch('INCR n\n'.repeat(600));

  const report = await runBatch({ signal: AbortSignal.abort() });

  expect(report.status).toBe('cancelled');
  expect(listStatuses(report).slice(499, 501)).toEqual(['succeeded', 'notRun']);
  expect(await server.run('GET', 'n')).toBe('500');
});

test('a refused SELECT keeps the later lines from running', async () => {
  const { runBatch } = await prepareBatch('SELECT 9999\nSET a 1');

  const report = await runBatch();

  expect(report.error).toEqual({
    code: 'bulk.preconditionRefused',
    params: { lineNumber: 1 },
  });
  expect(await server.run('DBSIZE')).toBe(0);
});

test('an error inside a transaction marks its EXEC as failed', async () => {
  const { runBatch } = await prepareBatch('MULTI\nSET a x\nINCR a\nEXEC');

  expect(listStatuses(await runBatch()).at(-1)).toBe('failed');
});

test('gives each queued command its result from EXEC', async () => {
  const { runBatch } = await prepareBatch('MULTI\nSET a x\nINCR a\nEXEC');

  expect((await runBatch()).results.slice(1, 3)).toMatchObject([
    { status: 'succeeded', reply: { text: 'OK' } },
    { status: 'failed', reply: { text: expect.stringMatching(/integer/) } },
  ]);
});

test('counts the commands before a DISCARD as discarded', async () => {
  const { runBatch } = await prepareBatch('MULTI\nSET a 1\nDISCARD');

  const report = await runBatch();

  expect(listStatuses(report)[1]).toBe('discarded');
  expect(report.counts).toMatchObject({ succeeded: 2, discarded: 1 });
});

/** Starts a transaction of 600 writes, and resolves once the first 500 are sent and unanswered. */
async function holdTransaction(options?: JobOptions<BatchReport>) {
  const batch = await prepareBatch(`MULTI\n${'INCR n\n'.repeat(600)}EXEC`);
  batch.recorder.holdReplies('INCR');
  const job = batch.runBatch(options);
  await waitUntil(() => batch.recorder.commandNames.includes('INCR'));
  return { ...batch, job };
}

test('counts the queued commands of a cancelled transaction as not run', async () => {
  const controller = new AbortController();
  const { job, recorder } = await holdTransaction({
    signal: controller.signal,
  });

  controller.abort();
  recorder.releaseReplies();

  const report = await job;
  expect(report.counts.succeeded).toBe(1);
  expect(new Set(listStatuses(report).slice(1))).toEqual(new Set(['notRun']));
});

test('a drop before EXEC leaves no queued command unknown', async () => {
  const { job, recorder } = await holdTransaction();

  recorder.dropSockets();

  expect((await job).counts).toMatchObject({ succeeded: 1, unknown: 0 });
});

test('an unanswered EXEC leaves its queued commands unknown', async () => {
  const { runBatch, recorder } = await prepareBatch('MULTI\nINCR n\nEXEC');
  recorder.holdReplies('EXEC');
  const job = runBatch();
  await waitUntil(async () => (await server.run('GET', 'n')) === '1');

  recorder.dropSockets();

  expect(listStatuses(await job).slice(1)).toEqual(['unknown', 'unknown']);
});

test('lists only the writes in Changes, with their database and outcomes', async () => {
  const { runBatch, changeLog } = await prepareBatch(
    'SELECT 3\nGET a\nSET a x\nINCR a',
  );

  await runBatch();

  expect(changeLog.list()).toMatchObject([
    {
      status: 'partial',
      dbIndex: 3,
      subject: 'SET, INCR',
      counts: { applied: 1, failed: 1 },
      commands: ['SET a x', 'INCR a'],
    },
  ]);
});

test.each([
  'SET a x\nSELECT 3\nDEL b',
  'MULTI\nSET a x\nSELECT 3\nDEL b\nEXEC',
])('names each database that %j writes to in Changes', async (text) => {
  const { runBatch, changeLog } = await prepareBatch(text);

  await runBatch();

  expect(changeLog.list()).toMatchObject([
    { dbIndex: 0, subject: 'SET, DEL (db 0, db 3)' },
  ]);
});

test('lists no change for a discarded transaction', async () => {
  const { runBatch, changeLog } = await prepareBatch('MULTI\nSET a 1\nDISCARD');

  await runBatch();

  expect(changeLog.list()).toEqual([]);
});

test('counts the queued commands of a refused transaction as failed', async () => {
  const { runBatch } = await prepareBatch('MULTI\nSET a 1\nSET b\nEXEC');

  const report = await runBatch();

  expect(listStatuses(report)[1]).toBe('failed');
  expect(report.counts).toMatchObject({ succeeded: 1, failed: 3 });
});

test('counts a transaction that WATCH aborted as failed', async () => {
  const { runBatch } = await prepareBatch(
    'WATCH a\nSET a 1\nMULTI\nSET a 2\nEXEC',
  );

  expect(listStatuses(await runBatch()).slice(3)).toEqual(['failed', 'failed']);
});

test('stops if the SELECT of a transaction did not run', async () => {
  await server.run('SET', 'a', 1);
  const { runBatch } = await prepareBatch('MULTI\nSELECT 3\nGET\nEXEC\nDEL a');

  await runBatch();

  expect(await server.run('EXISTS', 'a')).toBe(1);
});

test('cancelling inside a transaction reports it', async () => {
  const { runBatch } = await prepareBatch('MULTI\nSET a 1\nEXEC');

  const report = await runBatch({ signal: AbortSignal.abort() });

  expect(report.hasOpenTransaction).toBe(true);
  expect(await server.run('DBSIZE')).toBe(0);
});

test('a drop leaves the unanswered commands unknown', async () => {
  const { runBatch, recorder } = await prepareBatch('INCR n\n'.repeat(600));
  recorder.holdReplies('INCR');
  const job = runBatch();
  await waitUntil(async () => (await server.run('GET', 'n')) === '500');

  recorder.dropSockets();
  const report = await job;

  expect(report.status).toBe('failed');
  expect(report.counts).toMatchObject({ succeeded: 0, unknown: 500 });
  expect(listStatuses(report).slice(499, 501)).toEqual(['unknown', 'notRun']);
});

test('keeps a bounded part of a long reply', async () => {
  await server.run('SETRANGE', 'big', 100_000, 'x');
  const { runBatch } = await prepareBatch('GET big');

  const [{ reply }] = (await runBatch()).results;

  expect(reply.isTruncated).toBe(true);
  expect(reply.text.length).toBeLessThanOrEqual(MAX_REPLY_LENGTH);
});

test('holds only the start of each raw reply of a pipeline', async () => {
  await server.run('SETRANGE', 'big', 1_000_000, 'x');
  const { runBatch } = await prepareBatch('GET big\n'.repeat(20));
  const addOutcome = jest.spyOn(BatchResults.prototype, 'addOutcome');

  await runBatch();

  const lengths = addOutcome.mock.calls.map(([{ reply }]) => reply.length);
  addOutcome.mockRestore();
  expect(lengths).toHaveLength(20);
  // The limit applies after each chunk that the socket delivers.
  expect(Math.max(...lengths)).toBeLessThan(100_000);
});

test('closes its socket afterwards', async () => {
  const { runBatch, recorder } = await prepareBatch('SELECT 1\nPING');
  const { openSocketCount } = recorder;

  await runBatch();

  expect(recorder.openSocketCount).toBe(openSocketCount);
});

test('the summary names the writes, risky commands and other databases', async () => {
  const { summary } = await prepareBatch(
    'GET a\nset a 1\nSET b 2\nSELECT 3\nFLUSHDB',
  );

  expect(summary).toEqual({
    writeCounts: new Map([
      ['SET', 2],
      ['FLUSHDB', 1],
    ]),
    riskyNames: new Set(['FLUSHDB']),
    selectedDatabases: new Set(['3']),
    hasKeylessWrite: true,
  });
});

test('the summary names database 0 after RESET', async () => {
  const { summary } = await prepareBatch('RESET\nFLUSHDB');

  expect(summary.selectedDatabases).toEqual(new Set(['0']));
});
