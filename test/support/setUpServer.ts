import { startFakeServer } from '../../dev/fake-resp-server/startFakeServer';
import { AdminClient } from '../../dev/server/AdminClient';
import {
  type RunningServer,
  type ServerOptions,
  startServer,
} from '../../dev/server/startServer';
import type { Endpoint } from '../../src/lib/connection/Connector';

type StoppableServer = Endpoint & { stop: () => Promise<void> };

/** `host`, `port` and `process` are set before the first test runs. */
export type TestServer<Server = RunningServer> = AdminClient &
  Endpoint & { process: Server };

function registerServer<Server extends StoppableServer>(
  start: () => Promise<Server>,
): TestServer<Server> {
  const endpoint = { host: '', port: 0 };
  const server = new AdminClient(endpoint) as TestServer<Server>;

  beforeAll(async () => {
    server.process = await start();
    server.host = endpoint.host = server.process.host;
    server.port = endpoint.port = server.process.port;
  });
  beforeEach(() => server.run('FLUSHALL'));
  // A new socket for each test drops any SELECT, WATCH or MULTI state.
  afterEach(() => server.close());
  afterAll(() => server.process.stop());
  return server;
}

/** Starts a real server for the enclosing file or `describe`, and empties it before each test. */
export function setUpServer(options?: ServerOptions): TestServer {
  return registerServer(() => startServer(options));
}

/** Like `setUpServer`, with JSON commands: the module at TEST_JSON_MODULE, or else the fake server. */
export function setUpJsonServer(): TestServer<StoppableServer> {
  const modulePath = process.env.TEST_JSON_MODULE;
  return modulePath
    ? setUpServer({ args: ['--loadmodule', modulePath] })
    : setUpFakeServer();
}

export function setUpFakeServer(): TestServer<StoppableServer> {
  return registerServer(startFakeServer);
}
