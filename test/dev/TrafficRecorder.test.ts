import { waitUntil } from '../../dev/waitUntil';
import { asBytes } from '../../src/lib/bytes/byteString';
import { runCommand } from '../../src/lib/resp/CommandRunner';
import { openTestSession } from '../support/openTestSession';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

async function openRecordedSession() {
  const { session, recorder } = await openTestSession(server);
  const runner = session.main.forKey(asBytes('a'));
  const incrementKey = () => runCommand(runner, ['INCR', 'a']);
  return { session, recorder, incrementKey };
}

test('sequential commands count as one round trip each', async () => {
  const { recorder, incrementKey } = await openRecordedSession();

  await incrementKey();
  await incrementKey();

  expect(recorder.roundTripCount).toBe(2);
});

test('parallel commands on two sockets count as one round trip', async () => {
  const { session, recorder, incrementKey } = await openRecordedSession();
  const secondClient = await session.openClient();
  recorder.reset();

  await Promise.all([incrementKey(), runCommand(secondClient, ['PING'])]);

  expect(recorder.roundTripCount).toBe(1);
});

test('a held reply is lost when the sockets drop', async () => {
  const { recorder, incrementKey } = await openRecordedSession();
  recorder.holdReplies('INCR');
  const reply = incrementKey();
  await waitUntil(() => server.run('EXISTS', 'a'));

  recorder.dropSockets();

  await expect(reply).rejects.toMatchObject({ code: 'connection.lost' });
});

test('no socket counts as open after the session closes', async () => {
  const { session, recorder } = await openRecordedSession();
  await session.openClient();
  expect(recorder.openSocketCount).toBe(2);

  session.close();

  expect(recorder.openSocketCount).toBe(0);
});
