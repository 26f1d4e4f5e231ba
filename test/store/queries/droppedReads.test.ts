import { waitUntil } from '../../../dev/waitUntil';
import { keySnapshotQuery } from '../../../src/store/queries/keyQueries';
import { openTestStore } from '../../support/openTestStore';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer({
  config: ['client-output-buffer-limit normal 32kb 0 0'],
});

async function openKey(byteCount: number, app?) {
  await server.run('SETRANGE', 'k', byteCount - 1, 'x');
  const { store, session, recorder } = app ?? (await openTestStore(server));
  const argument = {
    sessionId: session.id,
    params: { key: 'k', type: 'string' },
  };
  const subscription = store.dispatch(
    keySnapshotQuery.endpoint.initiate(argument),
  );
  const getEntry = () =>
    keySnapshotQuery.endpoint.select(argument)(store.getState());
  const countValueReads = () =>
    recorder.commandNames.filter((name) => name === 'GETRANGE').length;
  return { session, argument, subscription, getEntry, countValueReads };
}

describe('a value over the server’s output buffer limit', () => {
  test('fails once with the cause, and leaves the session and the key’s metadata', async () => {
    const { session, subscription } = await openKey(900_000);

    const { data } = await subscription;

    expect(data).toMatchObject({
      type: 'string',
      valueError: { code: 'connection.requestDropped' },
    });
    expect(session.state).toMatchObject({
      status: 'connected',
      connectCount: 1,
    });
  });

  test('is not requested again by a poll or a reconnect', async () => {
    const { session, subscription, getEntry, countValueReads } =
      await openKey(900_000);
    await subscription;

    await subscription.refetch();
    await session.connect();
    await waitUntil(() => getEntry().isSuccess);

    expect(countValueReads()).toBe(1);
  });

  test('is requested again when the user retries', async () => {
    const { argument, subscription } = await openKey(900_000);
    await subscription;
    await server.run('SET', 'k', 'small');

    keySnapshotQuery.droppedReads.allowRead(argument);
    const { data } = await subscription.refetch();

    expect(data.valueError).toBeUndefined();
  });
});

test('a read that a reset interrupts twice in a row is not sent a third time', async () => {
  const app = await openTestStore(server);
  app.recorder.holdReplies('GETRANGE');
  const { session, getEntry, countValueReads } = await openKey(10, app);
  const resetDuringRead = async (readCount: number) => {
    await waitUntil(() => countValueReads() === readCount);
    app.recorder.dropSockets();
    app.recorder.holdReplies('GETRANGE');
    await waitUntil(() => getEntry().isError);
    await session.connect();
  };

  await resetDuringRead(1);
  await resetDuringRead(2);
  await waitUntil(() => getEntry().isSuccess);

  expect(countValueReads()).toBe(2);
});
