import { waitUntil } from '../../../dev/waitUntil';
import { POLL_INTERVAL_MS } from '../../../src/lib/server/metricHistory';
import { getStatusPollDelayMs } from '../../../src/lib/server/StatusMonitor';
import { serverStatusQuery } from '../../../src/store/queries/serverQueries';
import { selectConnection } from '../../../src/store/selectors';
import { createConnectionSeed } from '../../support/createConnectionSeed';
import { openTestStore } from '../../support/openTestStore';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const otherServer = setUpServer();

afterEach(() => jest.useRealTimers());

function subscribeToStatus(store, { session }) {
  const pollingInterval = ({ data }) => {
    const delayMs = getStatusPollDelayMs(data);
    return delayMs === null ? 0 : Math.max(1, delayMs);
  };
  return store.dispatch(
    serverStatusQuery.endpoint.initiate(
      { sessionId: session.id, params: null },
      { subscriptionOptions: { pollingInterval } },
    ),
  );
}

/** Connects on real timers, and polls on fake ones. */
async function openPollingStore(options = {}) {
  const app = await openTestStore(server, options);
  app.recorder.reset();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  return {
    ...app,
    subscribe: () => subscribeToStatus(app.store, app.workspace),
  };
}

const listSamples = ({ statusMonitor }) => statusMonitor.status.samples;

test('polls are two seconds apart', async () => {
  const { workspace, subscribe } = await openPollingStore();
  await subscribe();

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  await waitUntil(() => listSamples(workspace).length === 2);

  const [first, second] = listSamples(workspace);
  expect(second.atMs - first.atMs).toBe(2000);
});

test('no INFO is sent while one is unanswered, even after a restart', async () => {
  const { recorder, subscribe } = await openPollingStore();
  recorder.holdReplies();
  const subscription = subscribe();

  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
  subscription.unsubscribe();
  await jest.advanceTimersByTimeAsync(1);
  subscribe();
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  // The session's own check of a silent server names its sections.
  expect(
    recorder.commands.filter((command) => command.join() === 'INFO'),
  ).toHaveLength(1);
});

test('nothing is sent after polling stops', async () => {
  const { recorder, subscribe } = await openPollingStore();
  const subscription = subscribe();
  await subscription;

  subscription.unsubscribe();
  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(recorder.commandNames).toEqual(['SLOWLOG', 'INFO']);
});

test('a denied INFO is not sent again', async () => {
  const connection = await server.createUser('~* +@all -@dangerous');
  const { recorder, subscribe } = await openPollingStore({ connection });

  const { data } = await subscribe();
  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(data.error?.code).toBe('connection.denied');
  expect(recorder.commandNames).toEqual(['SLOWLOG', 'INFO']);
});

test('polls two servers at once, each with its own readings', async () => {
  const { store, context, workspace, subscribe } = await openPollingStore({
    connections: [createConnectionSeed(otherServer, { name: 'Other' })],
  });
  const other = context.workspaces.open(
    selectConnection(store.getState(), 'Other'),
  );
  await other.session.connect();

  await Promise.all([subscribe(), subscribeToStatus(store, other)]);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  await waitUntil(() =>
    [workspace, other].every((polled) => listSamples(polled).length === 2),
  );

  const ports = [workspace, other].map(
    ({ statusMonitor }) => statusMonitor.status.reading.nodes[0].endpoint.port,
  );
  expect(ports).toEqual([server.port, otherServer.port]);
});
