import { waitUntil } from '../../../dev/waitUntil';
import type { JobOptions } from '../../../src/lib/bulk/JobReport';
import { parseBatch } from '../../../src/lib/bulk/parseBatch';
import {
  type BatchReport,
  MAX_REPLY_LENGTH,
  runCommandBatch,
} from '../../../src/lib/bulk/runCommandBatch';
import { summarizeBatch } from '../../../src/lib/bulk/summarizeBatch';
import { fetchCommandCatalog } from '../../../src/lib/cli/commandCatalog';
import { runTask } from '../../../src/lib/task';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

async function prepareBatch(text: string) {
  const { session, recorder } = await openTestSession(server);
  const catalog = await fetchCommandCatalog(session);
  const batch = runTask(parseBatch(text));
  if (batch.kind === 'invalid') throw new Error('text is not a valid batch');
  recorder.reset();
  return {
    recorder,
    summary: runTask(summarizeBatch(batch.lines, catalog)),
    runBatch: (options?: JobOptions<BatchReport>) =>
      applyWrite(session, (writer) =>
        runCommandBatch(session, batch.lines, catalog, { ...options, writer }),
      ),
  };
}

const listOutcomes = ({ results }: BatchReport) =>
  results.map(({ outcome }) => outcome);

test('gives one result per line, and goes on after an error reply', async () => {
  const { runBatch } = await prepareBatch('SET a x\n# note\nINCR a\nGET a');

  const report = await runBatch();

  expect(report.status).toBe('finished');
  expect(report.results).toMatchObject([
    { line: { lineNumber: 1 }, outcome: 'succeeded', reply: { text: 'OK' } },
    { line: { lineNumber: 3 }, outcome: 'failed' },
    { line: { lineNumber: 4 }, outcome: 'succeeded', reply: { text: '"x"' } },
  ]);
});

test('runs 10,000 lines in order, 500 per round trip', async () => {
  const { runBatch, recorder } = await prepareBatch('INCR n\n'.repeat(10_000));

  const { results } = await runBatch();

  expect(results[9999].reply.text).toBe('(integer) 10000');
  expect(recorder.roundTripCount).toBe(20);
});

test('cancelling marks the later lines as unsent', async () => {
  const { runBatch } = await prepareBatch('INCR n\n'.repeat(600));

  const report = await runBatch({ signal: AbortSignal.abort() });

  expect(report.status).toBe('cancelled');
  expect(listOutcomes(report).slice(499, 501)).toEqual(['succeeded', 'unsent']);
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

  expect(listOutcomes(await runBatch()).at(-1)).toBe('failed');
});

test('counts the queued commands of a refused transaction as failed', async () => {
  const { runBatch } = await prepareBatch('MULTI\nSET a 1\nSET b\nEXEC');

  const report = await runBatch();

  expect(listOutcomes(report)[1]).toBe('failed');
  expect(report.counts).toMatchObject({ succeeded: 1, failed: 3 });
});

test('counts a transaction that WATCH aborted as failed', async () => {
  const { runBatch } = await prepareBatch(
    'WATCH a\nSET a 1\nMULTI\nSET a 2\nEXEC',
  );

  expect(listOutcomes(await runBatch()).slice(3)).toEqual(['failed', 'failed']);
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
  expect(listOutcomes(report).slice(499, 501)).toEqual(['unknown', 'unsent']);
});

test('keeps a bounded part of a long reply', async () => {
  await server.run('SETRANGE', 'big', 100_000, 'x');
  const { runBatch } = await prepareBatch('GET big');

  const [{ reply }] = (await runBatch()).results;

  expect(reply.isTruncated).toBe(true);
  expect(reply.text.length).toBeLessThanOrEqual(MAX_REPLY_LENGTH);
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
