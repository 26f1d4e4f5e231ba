import { AdminClient } from '../../../dev/server/AdminClient';
import { waitUntil } from '../../../dev/waitUntil';
import { encodeUtf8 } from '../../../src/lib/bytes/byteString';
import { getFirstPrimary } from '../../../src/lib/connection/getFirstPrimary';
import {
  fetchClients,
  killClient,
  searchClients,
} from '../../../src/lib/server/clients';
import {
  fetchConfiguration,
  searchConfiguration,
  setParameter,
} from '../../../src/lib/server/configuration';
import { flushDatabase } from '../../../src/lib/server/flushDatabase';
import { fetchSlowLog } from '../../../src/lib/server/slowLog';
import { applyWrite } from '../../support/applyWrite';
import { openTestNode } from '../../support/openTestNode';
import { openTestSession } from '../../support/openTestSession';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer({ config: ['slowlog-log-slower-than 0'] });

describe('slow log', () => {
  test('lists the newest command first, in one round trip', async () => {
    const { node, recorder } = await openTestNode(server);
    await server.run('SET', 'a b', '\xff');

    const { entries, thresholdMs } = await fetchSlowLog(node, []);

    expect(entries[0].commandLine).toBe('SET "a b" "\\xff"');
    expect(thresholdMs).toBe(0);
    expect(recorder.roundTripCount).toBe(1);
  });

  test('masks the connection’s own secret in any command', async () => {
    const { node } = await openTestNode(server);
    await server.run('SET', 'url', 'redis://:hunter2@db');

    const { entries } = await fetchSlowLog(node, [encodeUtf8('hunter2')]);

    expect(entries[0].commandLine).toBe('SET url redis://:••••••@db');
  });
});

describe('clients', () => {
  let worker: AdminClient;
  beforeEach(async () => {
    worker = new AdminClient(server);
    await worker.run('CLIENT', 'SETNAME', 'Worker=1');
  });
  afterEach(() => worker.close());

  test('marks every socket of the session as its own, and none of another session', async () => {
    const { session, node } = await openTestNode(server);
    const cliClient = await session.openClient({ purpose: 'cli' });
    await cliClient.runBatch([['PING']]);
    await openTestNode(server);

    const clients = await fetchClients(node, session);

    expect(clients.filter(({ isOwn }) => isOwn)).toMatchObject([
      { name: expect.stringMatching(/-main$/) as string },
      { name: expect.stringMatching(/-cli$/) as string },
    ]);
  });

  test('marks the socket that read the list where SETNAME is denied', async () => {
    const { node } = await openTestNode(server);

    const clients = await fetchClients(node, { isOwnClient: () => false });

    expect(clients.filter(({ isOwn }) => isOwn)).toHaveLength(1);
  });

  test('a search ignores letter case and surrounding spaces', async () => {
    const { session, node } = await openTestNode(server);

    const matches = searchClients(
      await fetchClients(node, session),
      ' WORKER ',
    );

    expect(matches).toMatchObject([{ name: 'Worker=1' }]);
  });

  test('a kill disconnects the client', async () => {
    const { session, node } = await openTestNode(server);
    const [client] = searchClients(await fetchClients(node, session), 'worker');

    expect(await applyWrite(session, killClient, node.endpoint, client)).toBe(
      true,
    );

    expect(await server.run('CLIENT', 'LIST')).not.toContain('Worker');
  });

  test('a kill spares a client that has the id but another address', async () => {
    const { session, node } = await openTestNode(server);
    const [client] = searchClients(await fetchClients(node, session), 'worker');

    const staleClient = { ...client, address: '127.0.0.1:1' };

    expect(
      await applyWrite(session, killClient, node.endpoint, staleClient),
    ).toBe(false);
  });
});

describe('configuration', () => {
  test('never holds the value of a secret', async () => {
    const { node } = await openTestNode(server);
    await server.run('CONFIG', 'SET', 'masterauth', 'hunter2');

    const parameters = await fetchConfiguration(node);

    expect(JSON.stringify(parameters)).not.toContain('hunter2');
    expect(searchConfiguration(parameters, 'masterauth')).toMatchObject([
      { displayValue: '••••••' },
    ]);
  });

  test('starts with the parameters that people change', async () => {
    const { node } = await openTestNode(server);

    const parameters = await fetchConfiguration(node);

    expect(parameters.slice(0, 2)).toMatchObject([
      { name: 'maxmemory', isCommon: true },
      { name: 'maxmemory-policy', isCommon: true },
    ]);
  });

  test('a search accepts a name as INFO spells it', async () => {
    const { node } = await openTestNode(server);

    const parameters = await fetchConfiguration(node);

    expect(searchConfiguration(parameters, 'MaxMemory_Policy ')).toMatchObject([
      { name: 'maxmemory-policy' },
    ]);
  });

  test('a change that is not answered has an unknown outcome', async () => {
    const { session, node, recorder } = await openTestNode(server);
    recorder.holdReplies();

    const change = applyWrite(
      session,
      setParameter,
      node.endpoint,
      'timeout',
      encodeUtf8('0'),
    );
    await waitUntil(() => recorder.commandNames.includes('CONFIG'));
    recorder.dropSockets();

    await expect(change).rejects.toMatchObject({
      code: 'connection.outcomeUnknown',
    });
  });

  describe('with CONFIG disabled', () => {
    const lockedServer = setUpServer({ config: ['rename-command CONFIG ""'] });

    test('a refusal does not echo the secret', async () => {
      const { session } = await openTestSession(lockedServer);

      const error = await applyWrite(
        session,
        setParameter,
        getFirstPrimary(session.main).endpoint,
        'requirepass',
        encodeUtf8('hunter2'),
      ).catch((thrown: unknown) => thrown);

      expect(error).toMatchObject({ code: 'connection.unsupported' });
      expect(JSON.stringify(error)).not.toContain('hunter2');
    });
  });
});

describe('flush', () => {
  test('empties only the session’s database', async () => {
    await server.runAll([
      ['SET', 'kept', 1],
      ['SELECT', 3],
      ['SET', 'flushed', 1],
    ]);
    const { session } = await openTestSession(server, { dbIndex: 3 });

    await applyWrite(session, flushDatabase);

    expect(
      await server.runAll([['DBSIZE'], ['SELECT', 0], ['DBSIZE']]),
    ).toEqual([0, 'OK', 1]);
  });

  test('announces that any key may have changed', async () => {
    const { session } = await openTestNode(server);
    const listener = jest.fn();
    session.keyChanges.subscribe(listener);

    await applyWrite(session, flushDatabase);

    expect(listener.mock.calls).toEqual([[{ kind: 'unknown' }]]);
  });

  test('has an unknown outcome if the connection drops before the reply', async () => {
    const { session, recorder } = await openTestNode(server);
    recorder.holdReplies();

    const flush = applyWrite(session, flushDatabase);
    await waitUntil(() => recorder.commandNames.includes('FLUSHDB'));
    recorder.dropSockets();

    expect((await flush).failures).toMatchObject([
      { error: { code: 'connection.outcomeUnknown' } },
    ]);
  });
});
