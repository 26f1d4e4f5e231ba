import { waitUntil } from '../../../dev/waitUntil';
import { countKeys } from '../../../src/lib/bulk/countKeys';
import { runCommandBatch } from '../../../src/lib/bulk/runCommandBatch';
import { runKeyJob } from '../../../src/lib/bulk/runKeyJob';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { EMPTY_CATALOG } from '../../../src/lib/cli/commandCatalog';
import { getFirstPrimary } from '../../../src/lib/connection/getFirstPrimary';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import { openTestStore } from '../../support/openTestStore';
import { setUpServer } from '../../support/setUpServer';
import { DELETE, listNames } from '../bulk/support';

const server = setUpServer();
const KEY_COUNT = 12_000;

beforeEach(() =>
  server.run(
    'EVAL',
    "for i = 0, ARGV[1] - 1 do redis.call('SET', 'k' .. i, 1) end",
    0,
    KEY_COUNT,
  ),
);

const countCommands = (recorder, commandName) =>
  recorder.commandNames.filter((name) => name === commandName).length;

/** Leaves the foreground while the job's first `commandName` is unanswered. */
async function leaveDuringJob(commandName, startJob) {
  const { session, recorder } = await openTestSession(server);
  recorder.holdReplies(commandName);
  const result = startJob(session);
  // A test that leaves the job paused ends it by closing the session.
  result.catch(String);
  await waitUntil(() => countCommands(recorder, commandName) === 1);
  session.setForeground(false);
  const finishBatch = async () => {
    recorder.releaseReplies();
    // The second PING is answered after anything that the batch's reply led to.
    await getFirstPrimary(session.jobs).runBatch([['PING']]);
    await getFirstPrimary(session.jobs).runBatch([['PING']]);
  };
  return { session, recorder, result, finishBatch };
}

const leaveDuringCount = () =>
  leaveDuringJob('SCAN', (session) =>
    session.runJob(undefined, ({ reader }) =>
      countKeys(reader, { pattern: asBytes('*') }),
    ),
  );

const leaveDuringDeletion = () =>
  leaveDuringJob('UNLINK', (session) =>
    applyWrite(session, runKeyJob, DELETE, listNames('k', KEY_COUNT)),
  );

// SELECT takes a pipeline of its own, so the batch can pause after it.
const leaveDuringCommands = () =>
  leaveDuringJob('SELECT', (session) =>
    applyWrite(session, (writer) =>
      runCommandBatch(
        session,
        ['SELECT 1', 'SELECT 2', 'SET a 1'].map((line, index) => ({
          line,
          lineNumber: index + 1,
          args: line.split(' '),
        })),
        { catalog: EMPTY_CATALOG, knownSecrets: [] },
        { writer },
      ),
    ),
  );

test.each([
  ['count', leaveDuringCount, 'SCAN'],
  ['list of commands', leaveDuringCommands, 'SELECT'],
  ['deletion', leaveDuringDeletion, 'UNLINK'],
])(
  'a %s sends no further batch in the background',
  async (_name, leave, commandName) => {
    const { recorder, finishBatch } = await leave();

    await finishBatch();

    expect(countCommands(recorder, commandName)).toBe(1);
  },
);

test('a deletion finishes with true counts after the system closed its sockets', async () => {
  const { session, recorder, result, finishBatch } =
    await leaveDuringDeletion();
  await finishBatch();
  recorder.dropSockets();

  session.setForeground(true);

  expect(await result).toMatchObject({
    status: 'finished',
    counts: { succeeded: KEY_COUNT },
  });
  expect(await server.run('DBSIZE')).toBe(0);
});

test('a list of commands finishes after the return', async () => {
  const { session, result, finishBatch } = await leaveDuringCommands();
  await finishBatch();

  session.setForeground(true);

  expect((await result).counts.succeeded).toBe(3);
});

test('a count finishes with the true total after the return', async () => {
  const { session, result, finishBatch } = await leaveDuringCount();
  await finishBatch();

  session.setForeground(true);

  expect((await result).keys).toHaveLength(KEY_COUNT);
});

test('a count survives sockets that the system closed during a batch', async () => {
  const { session, recorder, result } = await leaveDuringCount();
  recorder.dropSockets();

  session.setForeground(true);

  expect((await result).keys).toHaveLength(KEY_COUNT);
});

test('a count does not take its cursor to a server that restarted meanwhile', async () => {
  const { session, result, finishBatch } = await leaveDuringCount();
  await finishBatch();
  await server.process.restart();

  session.setForeground(true);

  await expect(result).rejects.toMatchObject({
    code: 'connection.serverChanged',
  });
});

test.each([
  ['it is cancelled', ({ controller }) => controller.abort()],
  ['its session closes', ({ session }) => session.close()],
])('a paused job ends when %s', async (_name, end) => {
  const { session } = await openTestSession(server);
  const controller = new AbortController();
  session.setForeground(false);
  const job = session.runJob(controller.signal, ({ waitUntilReady }) =>
    waitUntilReady(),
  );

  end({ session, controller });

  await expect(job).resolves.toBeUndefined();
});

test('the screen stays awake for as long as a job runs', async () => {
  const { session, isKeptAwake } = await openTestStore(server);

  const wasKeptAwake = await session.runJob(undefined, async () =>
    isKeptAwake(),
  );

  expect([wasKeptAwake, isKeptAwake()]).toEqual([true, false]);
});
