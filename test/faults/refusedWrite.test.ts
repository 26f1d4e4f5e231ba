import { waitUntil } from '../../dev/waitUntil';
import { openTestSession } from '../support/openTestSession';
import { setUpServer } from '../support/setUpServer';
import { COUNTER_KEY, incrementCounter, readCounter } from './incrementCounter';
import { filterRefusalCases, setUpRefusingServer } from './setUpRefusingServer';

describe.each(
  filterRefusalCases([
    ['LOADING', 'connection.loading'],
    ['BUSY', 'connection.busy'],
    ['OOM', 'connection.outOfMemory'],
    ['READONLY', 'connection.readOnlyReplica'],
  ]),
)('a server that answers %s', (refusal, expectedCode) => {
  const { server, startRefusing, stopRefusing } = setUpRefusingServer();

  beforeEach(() => server.run('SET', COUNTER_KEY, 0));

  test('from the start of a check-and-set is named, and nothing is written', async () => {
    const { session } = await openTestSession(server);
    await startRefusing(refusal);

    const outcome = await incrementCounter(session);
    await stopRefusing();

    expect(outcome).toBe(expectedCode);
    expect(await readCounter(session)).toBe('0');
  });

  test('between the check and the write is named, and nothing is written', async () => {
    const { session, recorder } = await openTestSession(server);
    recorder.holdReplies();
    const pendingOutcome = incrementCounter(session);
    await waitUntil(async () =>
      (await server.run('CLIENT', 'LIST')).includes('cmd=multi'),
    );
    await startRefusing(refusal);

    recorder.releaseReplies();
    const outcome = await pendingOutcome;
    await stopRefusing();

    expect(outcome).toBe(expectedCode);
    expect(await readCounter(session)).toBe('0');
  });

  test('takes the write once after it has recovered, on the same socket', async () => {
    const { session } = await openTestSession(server);
    await startRefusing(refusal);
    await incrementCounter(session);
    await stopRefusing();

    expect(await incrementCounter(session)).toBe('saved');
    expect(await readCounter(session)).toBe('11');
    expect(session.state.connectCount).toBe(1);
  });
});

describe('a server without EXEC', () => {
  const server = setUpServer({ config: ['rename-command EXEC ""'] });

  test('is not left inside the transaction, where every read would show QUEUED', async () => {
    await server.run('SET', COUNTER_KEY, 0);
    const { session } = await openTestSession(server);

    await incrementCounter(session);

    expect(await readCounter(session)).toBe('0');
  });
});

describe('a user who is denied one transaction command', () => {
  const server = setUpServer();

  test('EXEC: is offered the unchecked write, on the same socket', async () => {
    await server.run('SET', COUNTER_KEY, 0);
    const user = await server.createUser('~* +@all -exec');
    const { session } = await openTestSession(server, user);

    expect(await incrementCounter(session)).toBe(
      'connection.transactionDenied',
    );
    expect(await readCounter(session)).toBe('0');
  });

  test('DISCARD: gets a new socket after a failed check', async () => {
    const user = await server.createUser('~* +@all -discard');
    const { session } = await openTestSession(server, user);

    await incrementCounter(session);
    await waitUntil(() => session.state.connectCount === 2);

    expect(await readCounter(session)).toBeNull();
  });
});
