import { waitUntil } from '../../../dev/waitUntil';
import { countKeys } from '../../../src/lib/bulk/countKeys';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { openTestSession } from '../../support/openTestSession';
import { openTestStore } from '../../support/openTestStore';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const KEY_COUNT = 12_000;

beforeEach(() =>
  server.run(
    'EVAL',
    "for i = 1, ARGV[1] do redis.call('SET', 'k' .. i, 1) end",
    0,
    KEY_COUNT,
  ),
);

const countScans = (recorder) =>
  recorder.commandNames.filter((name) => name === 'SCAN').length;

/** Leaves the foreground while the count's first SCAN is unanswered. */
async function leaveDuringCount() {
  const { session, recorder } = await openTestSession(server);
  recorder.holdReplies('SCAN');
  const progress = [];
  const count = session.runJob(undefined, ({ reader }) =>
    countKeys(reader, {
      pattern: asBytes('*'),
      onProgress: (current) => progress.push(current),
    }),
  );
  await waitUntil(() => countScans(recorder) === 1);
  session.setForeground(false);
  const finishBatch = async () => {
    recorder.releaseReplies();
    await waitUntil(() => progress.some(({ matchCount }) => matchCount > 0));
  };
  return { session, recorder, count, finishBatch };
}

test('a count sends no further batch in the background', async () => {
  const { recorder, count, finishBatch } = await leaveDuringCount();
  count.catch(String);

  await finishBatch();

  expect(countScans(recorder)).toBe(1);
});

test('a count finishes with the true total after the return', async () => {
  const { session, count, finishBatch } = await leaveDuringCount();
  await finishBatch();

  session.setForeground(true);

  expect((await count).keys).toHaveLength(KEY_COUNT);
});

test('a count survives sockets that the system closed during a batch', async () => {
  const { session, recorder, count } = await leaveDuringCount();
  recorder.dropSockets();

  session.setForeground(true);

  expect((await count).keys).toHaveLength(KEY_COUNT);
});

test('a count does not take its cursor to a server that restarted meanwhile', async () => {
  const { session, count, finishBatch } = await leaveDuringCount();
  await finishBatch();
  await server.process.restart();

  session.setForeground(true);

  await expect(count).rejects.toMatchObject({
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
