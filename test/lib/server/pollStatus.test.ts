import {
  POLL_INTERVAL_MS,
  type PollResult,
  pollStatus,
} from '../../../src/lib/server/pollStatus';
import { StatusReader } from '../../../src/lib/server/StatusReader';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

afterEach(() => jest.useRealTimers());

/** Connects on real timers, and polls on fake ones. */
async function startPolling(overrides = {}) {
  const { session, recorder } = await openTestSession(server, overrides);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const reader = new StatusReader(session.main, false);
  let resolveResult: (result: PollResult) => void = () => undefined;
  const waitForResult = () =>
    new Promise<PollResult>((resolve) => (resolveResult = resolve));
  const start = () => pollStatus(reader, (result) => resolveResult(result));
  return { recorder, start, stop: start(), waitForResult };
}

test('polls are two seconds apart', async () => {
  const { waitForResult } = await startPolling();
  const first = await waitForResult();

  const second = waitForResult();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect((await second).atMs - first.atMs).toBe(2000);
});

test('no INFO is sent while one is unanswered, even after a restart', async () => {
  const { recorder, start, stop } = await startPolling();
  recorder.holdReplies();

  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
  stop();
  start();
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect(recorder.commandNames).toEqual(['INFO']);
});

test('nothing is sent after polling stops', async () => {
  const { recorder, stop, waitForResult } = await startPolling();
  await waitForResult();

  stop();
  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(recorder.commandNames).toEqual(['INFO']);
});

test('a denied INFO is not sent again', async () => {
  const user = await server.createUser('~* +@all -@dangerous');
  const { recorder, waitForResult } = await startPolling(user);

  const { error } = await waitForResult();
  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(error?.code).toBe('connection.denied');
  expect(recorder.commandNames).toEqual(['INFO']);
});
