import { encodeReply } from '../../../dev/fake-resp-server/replies';
import { startTcpServer } from '../../../dev/server/startTcpServer';
import { TrafficRecorder } from '../../../dev/server/TrafficRecorder';
import { waitUntil } from '../../../dev/waitUntil';
import { createScriptedNetwork } from '../../fakes/ScriptedTransport';
import {
  createTestSession,
  openTestSession,
} from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

async function getConnectError(endpoint, overrides = {}) {
  const { session } = createTestSession(endpoint, overrides);
  await session.connect();
  return session.state.error;
}

test('sends AUTH alone, then SELECT and PING, in two round trips', async () => {
  const user = await server.createUser('~* +@all');
  const { session, recorder } = createTestSession(server, {
    ...user,
    dbIndex: 3,
  });

  await session.connect();

  expect(recorder.commandNames.slice(0, 3)).toEqual(['AUTH', 'SELECT', 'PING']);
  expect(recorder.roundTripCount).toBe(2);
});

test('sends no SELECT for database 0', async () => {
  const { session, recorder } = createTestSession(server);

  await session.connect();

  expect(recorder.commandNames).not.toContain('SELECT');
});

test('shows a rejected password in the words of the server', async () => {
  const user = await server.createUser('~* +@all');

  const error = await getConnectError(server, { ...user, password: 'wrong' });

  expect(error).toEqual({
    code: 'connection.wrongPassword',
    detail: expect.stringMatching(/^WRONGPASS invalid username-password pair/),
  });
});

test('connects a user who may only read', async () => {
  const user = await server.createUser('~* +@read');

  const { session } = await openTestSession(server, user);

  expect(session.state.profile.product.version).toMatch(/^\d+\.\d+/);
});

test('does not connect while a secret is missing from the device', async () => {
  const error = await getConnectError(server, { secretRef: 'absent' });

  expect(error.code).toBe('connection.secretMissing');
});

test('reports a secure store that refuses to read', async () => {
  const { session, secretStore } = createTestSession(server, { password: 'p' });
  secretStore.refuse('get');

  await session.connect();

  expect(session.state.error.code).toBe('connection.secretUnreadable');
});

test.each([
  ['HTTP/1.1 400 Bad Request\r\n\r\n', 'connection.httpServer'],
  ['SSH-2.0-OpenSSH_9.2\r\n', 'connection.sshServer'],
  ['\x15\x03\x03\x00\x02\x02\x46', 'connection.tlsServer'],
  ['220 mail ready\r\n', 'connection.notResp'],
  ['', 'connection.closedWithoutTls'],
])('a port that answers %j gives %s', async (answer, expectedCode) => {
  const listener = await startTcpServer((socket) =>
    socket.once('data', () => socket.end(answer, 'latin1')),
  );

  const error = await getConnectError(listener);
  await listener.stop();

  expect(error.code).toBe(expectedCode);
});

test('identifies KeyDB, which reports a Redis version and whose active replica takes writes', async () => {
  const replyByName = {
    INFO: '# Server\r\nredis_version:6.3.4\r\n# Replication\r\nrole:active-replica\r\n# KeyDB\r\nmvcc_depth:0\r\n',
    COMMAND: [null, null],
  };
  const network = createScriptedNetwork({
    replies: ([name]) => encodeReply(replyByName[name] ?? 'OK'),
  });
  const { session } = createTestSession(
    server,
    {},
    new TrafficRecorder(network.createConnector),
  );

  await session.connect();

  expect(session.state.profile).toMatchObject({
    product: { name: 'KeyDB', version: '6.3.4' },
    isReplica: false,
  });
});

test('a reconnect restores the database index', async () => {
  await server.runAll([
    ['SELECT', 2],
    ['SET', 'k', 'in 2'],
  ]);
  const { session, recorder } = await openTestSession(server, { dbIndex: 2 });

  recorder.dropSockets();
  await waitUntil(() => session.state.connectCount === 2);

  expect(await session.main.forKey('k').runBatch([['GET', 'k']])).toEqual([
    'in 2',
  ]);
});
