import { waitUntil } from '../../../dev/waitUntil';
import { asBytes } from '../../../src/lib/bytes/byteString';
import {
  type Isolation,
  MAX_ATTEMPT_COUNT,
  runCheckAndSet,
} from '../../../src/lib/keys/checkAndSet';
import { applyWrite } from '../../support/applyWrite';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';
import { startBusyLink } from '../../support/startBusyLink';

const server = setUpServer();
const KEY = asBytes('k');

beforeEach(() => server.run('SET', KEY, 'old'));

function saveValue(session, overrides = {}, isolation?: Isolation) {
  return applyWrite(
    session,
    runCheckAndSet,
    {
      key: KEY,
      expectedType: 'string',
      reads: [['GET', KEY]],
      planWrites: () => [['SET', KEY, 'new']],
      ...overrides,
    },
    isolation,
  );
}

test('writes in two round trips', async () => {
  const { session, recorder } = await openTestSession(server);

  await saveValue(session);

  expect(await server.run('GET', KEY)).toBe('new');
  expect(recorder.roundTripCount).toBe(2);
});

test('a change between the read and the write is compared again', async () => {
  const link = await startBusyLink(server, () =>
    server.run('SET', KEY, 'remote'),
  );
  const { session } = await openTestSession(link);
  const planWrites = ([value]) => {
    expect(value).toBe('old');
    return [['SET', KEY, 'new']];
  };

  await expect(saveValue(session, { planWrites })).rejects.toThrow('remote');
  expect(await server.run('GET', KEY)).toBe('remote');
});

test('a write that leaves the compared value alone only causes a retry', async () => {
  const writeOnce = jest
    .fn()
    .mockImplementationOnce(() => server.run('EXPIRE', KEY, 600));
  const { session } = await openTestSession(
    await startBusyLink(server, writeOnce),
  );

  await saveValue(session);

  expect(await server.run('GET', KEY)).toBe('new');
});

describe('a key that is written to during every attempt', () => {
  async function openBusySession() {
    return openTestSession(
      await startBusyLink(server, () => server.run('EXPIRE', KEY, 600)),
    );
  }

  test('is reported as busy after a bounded number of attempts', async () => {
    const { session, recorder } = await openBusySession();

    await expect(saveValue(session)).rejects.toMatchObject({
      code: 'keyDetail.keyBusy',
    });
    expect(recorder.roundTripCount).toBe(2 * MAX_ATTEMPT_COUNT);
    expect(await server.run('GET', KEY)).toBe('old');
  });

  test('takes an unwatched write, which is still a transaction', async () => {
    const { session, recorder } = await openBusySession();

    await saveValue(session, {}, 'unwatched');

    expect(await server.run('GET', KEY)).toBe('new');
    expect(recorder.commandNames.slice(-3)).toEqual(['MULTI', 'SET', 'EXEC']);
  });
});

test('a key that is gone is not recreated', async () => {
  const { session } = await openTestSession(server);
  await server.run('DEL', KEY);

  await expect(saveValue(session)).rejects.toMatchObject({
    code: 'connection.keyMissing',
  });
  expect(await server.run('EXISTS', KEY)).toBe(0);
});

test('a failed check leaves the socket outside a transaction', async () => {
  const { session } = await openTestSession(server);
  await saveValue(session, { expectedType: 'hash' }).catch(() => {});

  const replies = await session.main.forKey(KEY).runBatch([['GET', KEY]]);

  expect(replies).toEqual(['old']);
});

test.each(['-multi', '-watch'])(
  'nothing is written for a user with %s',
  async (rule) => {
    const user = await server.createUser(`~* +@all ${rule}`);
    const { session } = await openTestSession(server, user);

    await expect(saveValue(session)).rejects.toMatchObject({
      code: 'connection.transactionDenied',
    });
    expect(await server.run('GET', KEY)).toBe('old');
  },
);

test('an unchecked write works without transactions', async () => {
  const user = await server.createUser('~* +@all -@transaction');
  const { session } = await openTestSession(server, user);

  await saveValue(session, {}, 'none');

  expect(await server.run('GET', KEY)).toBe('new');
});

test('a denied write reports the refusal, not the aborted transaction', async () => {
  const user = await server.createUser('~* +@all -set');
  const { session } = await openTestSession(server, user);

  await expect(saveValue(session)).rejects.toMatchObject({ prefix: 'NOPERM' });
});

test('a drop after the write was sent leaves its outcome unknown', async () => {
  const { session, recorder } = await openTestSession(server);
  recorder.holdReplies('EXEC');
  const outcome = saveValue(session).catch((error) => error.code);
  await waitUntil(() => recorder.commandNames.includes('EXEC'));

  recorder.dropSockets();

  expect(await outcome).toBe('connection.outcomeUnknown');
});

test('a write that is refused after the check leaves the socket outside a transaction', async () => {
  const { session, connection } = await openTestSession(server);
  const planWrites = () => {
    connection.isReadOnly = true;
    return [['SET', KEY, 'new']];
  };
  await saveValue(session, { planWrites }).catch(() => {});

  const replies = await session.main.forKey(KEY).runBatch([['GET', KEY]]);

  expect(replies).toEqual(['old']);
});
