import { startTcpServer } from '../../dev/server/startTcpServer';
import { openTestStore } from '../support/openTestStore';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

test('a short-lived session leaves the active one connected, and closes its socket', async () => {
  const { context, session, recorder } = await openTestStore(server);

  const dbIndex = await context.workspaces.runInSession(
    session.connection,
    3,
    async (workspace) => workspace.session.dbIndex,
  );

  expect(dbIndex).toBe(3);
  expect(session.state.status).toBe('connected');
  expect(recorder.openSocketCount).toBe(1);
});

test('work on the active database uses the active session', async () => {
  const { context, workspace, session } = await openTestStore(server);

  const usedWorkspace = await context.workspaces.runInSession(
    session.connection,
    0,
    async (opened) => opened,
  );

  expect(usedWorkspace).toBe(workspace);
});

test('a short-lived session fails at once if it is offline and cannot reach the server', async () => {
  const { context, session, network } = await openTestStore(server);
  const stoppedServer = await startTcpServer(() => {});
  await stoppedServer.stop();
  network.setOnline(false);

  const work = context.workspaces.runInSession(
    { ...session.connection, id: 'stopped', port: stoppedServer.port },
    0,
    jest.fn(),
  );

  await expect(work).rejects.toMatchObject({ code: 'transport.unreachable' });
});
