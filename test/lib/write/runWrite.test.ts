import { waitUntil } from '../../../dev/waitUntil';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { setKeyTtl } from '../../../src/lib/keys/setKeyTtl';
import { runWrite } from '../../../src/lib/write/runWrite';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const KEY = asBytes('k');
const acceptPrompt = async () => true;
const expireKey = (writer) => setKeyTtl(writer, KEY, 60);

beforeEach(() => server.run('SET', KEY, 'v'));

test('a read-only connection refuses a write that its caller confirms', async () => {
  const { session, recorder } = await openTestSession(server, {
    isReadOnly: true,
  });

  const outcome = await runWrite(session, acceptPrompt, expireKey);

  expect(outcome).toMatchObject({
    status: 'notApplied',
    error: { code: 'connection.readOnly' },
  });
  expect(recorder.commands).toEqual([]);
});

test('production requires the confirmation, and a declined one sends nothing', async () => {
  const { session, recorder } = await openTestSession(server, {
    group: 'production',
  });

  const outcome = await runWrite(
    session,
    async (isRequired) => !isRequired,
    expireKey,
  );

  expect(outcome.status).toBe('cancelled');
  expect(recorder.commands).toEqual([]);
});

test('a write stops when its connection becomes read-only', async () => {
  const { session, connection } = await openTestSession(server);

  const outcome = await runWrite(session, acceptPrompt, (writer) => {
    connection.isReadOnly = true;
    return expireKey(writer);
  });

  expect(outcome.status).toBe('notApplied');
  expect(await server.run('TTL', KEY)).toBe(-1);
});

test('a write without a reply has an unknown outcome, and its key is announced', async () => {
  const { session, recorder } = await openTestSession(server);
  const listener = jest.fn();
  session.keyChanges.subscribe(listener);
  recorder.holdReplies();

  const outcome = runWrite(session, acceptPrompt, expireKey);
  await waitUntil(() => recorder.commandNames.includes('EXPIRE'));
  session.close();

  expect((await outcome).status).toBe('unknown');
  expect(listener.mock.calls).toEqual([[{ kind: 'written', keys: [KEY] }]]);
});

test.each([
  [{ applied: 1, failed: 1 }, 'partial'],
  [{ unknown: 1 }, 'unknown'],
  [{ skipped: 1 }, 'unchanged'],
])(
  'a task that returns with the counts %j has the outcome %s, and its result',
  async (counts, expectedStatus) => {
    const { session } = await openTestSession(server);

    const outcome = await runWrite(session, acceptPrompt, async (writer) => {
      await expireKey(writer);
      writer.record({ counts });
      return 'result';
    });

    expect(outcome).toMatchObject({ status: expectedStatus, result: 'result' });
  },
);
