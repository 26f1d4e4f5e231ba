import { startLinkProxy } from '../../dev/server/startLinkProxy';
import { startSentinelGroup } from '../../dev/server/startSentinelGroup';
import { startSshServer } from '../../dev/server/startSshServer';
import { waitUntil } from '../../dev/waitUntil';
import { connectionsSaved } from '../../src/store/connectionsSlice';
import { foregroundChanged } from '../../src/store/deviceSlice';
import { checkAllConnections } from '../../src/store/healthThunks';
import { selectConnection } from '../../src/store/selectors';
import { openSession } from '../../src/store/sessionThunks';
import { createConnectionSeed } from '../support/createConnectionSeed';
import { openTestStore } from '../support/openTestStore';
import { setUpCluster } from '../support/setUpCluster';
import { setUpServer } from '../support/setUpServer';
import { createCertificate } from '../support/transport/createCertificate';
import { setUpCleanup } from '../support/transport/setUpCleanup';
import { startTlsServer } from '../support/transport/startTlsServer';
import { startTestNode } from '../support/watchServer';

const activeServer = setUpServer({ config: ['slowlog-log-slower-than -1'] });

const cleanUp = setUpCleanup();

/** Saves a connection named `Other` beside the active one. */
async function openStore(endpoint, overrides = {}, secrets = {}) {
  const app = await openTestStore(activeServer, {
    secrets,
    connections: [
      createConnectionSeed(endpoint, { name: 'Other', ...overrides }),
    ],
  });
  return {
    ...app,
    checkAll: () => app.store.dispatch(checkAllConnections()),
    getCheck: (id = 'Other') => app.store.getState().health.checks[id],
  };
}

test('nothing is dialed until the user asks', async () => {
  const node = await startTestNode();

  await openStore(node);

  expect(await node.readText('INFO')).toContain(
    'total_connections_received:1\r',
  );
});

test('a check takes both readings on one socket, and closes it', async () => {
  const node = await startTestNode();
  const { checkAll, getCheck } = await openStore(node);

  await checkAll();

  expect(getCheck().state).toBe('healthy');
  expect(await node.readText('INFO')).toContain(
    'total_connections_received:2\r',
  );
  await waitUntil(async () =>
    (await node.readText('INFO')).includes('connected_clients:1\r'),
  );
});

test('the second reading adds the findings that need a rate', async () => {
  const node = await startTestNode();
  const { checkAll, getCheck } = await openStore(node);

  const checking = checkAll();
  await waitUntil(getCheck);
  await Promise.allSettled(
    Array.from({ length: 20 }, () => node.client.run('NOSUCHCOMMAND')),
  );
  await checking;

  expect(getCheck().findings[0].title).toMatch(/ errors a second$/);
});

test('a silent server delays no other', async () => {
  const proxy = await startLinkProxy(activeServer);
  proxy.holdReplies();
  const { checkAll, getCheck } = await openStore(proxy);

  const checking = checkAll();
  await waitUntil(() => getCheck('Test server'));

  expect(getCheck()).toBeNull();
  await Promise.all([proxy.stop(), checking]);
});

test('twenty servers are dialed before any has answered', async () => {
  const node = await startTestNode();
  const proxy = await startLinkProxy(node);
  proxy.holdReplies();
  const { store } = await openTestStore(activeServer, {
    connections: Array.from({ length: 20 }, (_, index) =>
      createConnectionSeed(proxy, { name: `Server ${index}` }),
    ),
  });

  const checking = store.dispatch(checkAllConnections());

  await waitUntil(async () =>
    (await node.readText('INFO')).includes('connected_clients:21\r'),
  );
  const checks = Object.values(store.getState().health.checks);
  expect(
    checks.filter((check) => check === null).length,
  ).toBeGreaterThanOrEqual(20);
  await Promise.all([proxy.stop(), checking]);
});

test('a socket that closes after the app left the foreground is no failure of the server', async () => {
  const proxy = await startLinkProxy(activeServer);
  proxy.holdReplies();
  const { store, checkAll, getCheck } = await openStore(proxy);
  const checking = checkAll();

  store.dispatch(foregroundChanged(false));
  store.dispatch(foregroundChanged(true));
  await Promise.all([proxy.stop(), checking]);

  expect(getCheck().state).toBe('unknown');
});

test('the denials of the app’s own handshake are no finding in a second check', async () => {
  const node = await startTestNode();
  const user = await node.client.createUser('~* +@all -client -slowlog -acl');
  const { checkAll, getCheck } = await openStore(node, user);
  await checkAll();

  await checkAll();

  expect(getCheck().state).toBe('healthy');
});

test('a server that denies INFO is unknown', async () => {
  const node = await startTestNode();
  const user = await node.client.createUser('~* +@all -@dangerous');
  const { checkAll, getCheck } = await openStore(node, user);

  await checkAll();

  expect(getCheck()).toMatchObject({
    state: 'unknown',
    error: { code: 'connection.denied' },
  });
});

test('a rejected password is tried once', async () => {
  const node = await startTestNode();
  const { username } = await node.client.createUser('+@all');
  const { checkAll, getCheck } = await openStore(node, {
    username,
    password: 'wrong',
  });

  await checkAll();

  expect(getCheck().error.code).toBe('connection.wrongPassword');
  expect(await node.readText('INFO')).toContain(
    'errorstat_WRONGPASS:count=1\r',
  );
});

test('a missing secret is a status', async () => {
  const { checkAll, getCheck } = await openStore(activeServer, {
    secretRef: 'absent',
  });

  await checkAll();

  expect(getCheck()).toMatchObject({
    state: 'unknown',
    error: { code: 'connection.secretMissing' },
  });
});

describe('through TLS', () => {
  const ca = createCertificate({ name: 'Test CA', isCa: true });
  const identity = createCertificate({ name: '127.0.0.1', issuer: ca });

  async function checkThroughTls(tlsCa) {
    const server = cleanUp(await startTlsServer(identity));
    const app = await openStore(server, { tls: true, tlsCa });
    await app.checkAll();
    return app.getCheck();
  }

  test('a server is checked', async () => {
    const { metrics } = await checkThroughTls(ca.certificate);

    expect(metrics.usedMemoryBytes).toBeGreaterThan(0);
  });

  test('an untrusted certificate is a failure', async () => {
    expect(await checkThroughTls(undefined)).toMatchObject({
      state: 'failed',
      error: { code: 'transport.certificateRejected' },
    });
  });
});

describe('through SSH', () => {
  async function checkThroughSsh(isHostKeyTrusted) {
    const { options } = cleanUp(await startSshServer());
    const connection = {
      sshEnabled: true,
      sshHost: options.host,
      sshPort: options.port,
      sshUser: options.username,
      sshSecretRef: 'ssh',
      ...(isHostKeyTrusted && {
        sshHostKeyFingerprint: options.hostKeyFingerprint,
      }),
    };
    const app = await openStore(activeServer, connection, {
      ssh: options.password,
    });
    await app.checkAll();
    return app.getCheck();
  }

  test('a server is checked', async () => {
    expect(await checkThroughSsh(true)).toMatchObject({ state: 'healthy' });
  });

  test('an unknown host key is a status', async () => {
    expect(await checkThroughSsh(false)).toMatchObject({
      state: 'unknown',
      error: { code: 'transport.unknownHostKey' },
    });
  });
});

test('the primary of a Sentinel group is checked', async () => {
  const { primaryName, sentinels } = cleanUp(await startSentinelGroup());
  const { checkAll, getCheck } = await openStore(sentinels[0], {
    sentinelEnabled: true,
    sentinelPrimaryName: primaryName,
    sentinelAddresses: sentinels.map(({ host, port }) => ({ host, port })),
  });

  await checkAll();

  expect(getCheck().metrics.usedMemoryBytes).toBeGreaterThan(0);
});

describe('in a cluster', () => {
  const cluster = setUpCluster({
    hasReplicas: true,
    config: ['slowlog-log-slower-than -1'],
  });

  test('every node is checked', async () => {
    const { checkAll, getCheck } = await openStore(cluster);

    await checkAll();

    expect(getCheck()).toMatchObject({ state: 'healthy', nodeCount: 6 });
  });
});

test('leaving the active connection during its check keeps its result', async () => {
  const { store, checkAll, getCheck } = await openStore(activeServer);
  const checking = checkAll();
  await waitUntil(() => getCheck('Test server'));

  await store.dispatch(openSession('Other'));
  await checking;

  expect(getCheck('Test server').state).toBe('healthy');
});

test('an edit discards the connection’s result', async () => {
  const { store, checkAll, getCheck } = await openStore(activeServer);
  await checkAll();

  const connection = selectConnection(store.getState(), 'Other');
  store.dispatch(connectionsSaved([{ ...connection, port: 1 }]));

  expect(getCheck()).toBeUndefined();
});

test('the readings of a connection survive a switch to another', async () => {
  const { store, workspace, reopenSession } = await openStore(activeServer);
  const { reading } = await workspace.statusMonitor.poll();

  await store.dispatch(openSession('Other'));
  const { statusMonitor } = await reopenSession();

  expect(statusMonitor.status.reading).toBe(reading);
});
