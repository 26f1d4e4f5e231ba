import { connect } from 'node:net';
import { AdminClient } from '../../../dev/server/AdminClient';
import { needsAttention } from '../../../src/lib/findings/Finding';
import {
  listFindingsWith,
  startTestNode,
  watchServer,
} from '../../support/watchServer';
import { hasRates, runFailingCommands } from './nodeActions';

const SLOW_SCRIPT = 'for i = 1, 15000000 do end';

describe('clients', () => {
  test('clients near maxclients are reported', async () => {
    const node = await startTestNode('maxclients 2');
    await node.client.run('PING');
    const { waitForFinding } = await watchServer(node);

    const finding = await waitForFinding(/^Almost out of connections$/);

    expect(finding.evidence).toMatch(/^2 of 2 allowed clients/);
  });

  test('rejected connections are a rate', async () => {
    const node = await startTestNode('maxclients 1');
    const { waitForFinding } = await watchServer(node);

    const finding = await waitForFinding(/^Rejecting .* a second$/, () =>
      runFailingCommands(node, 1, 'PING'),
    );

    expect(finding.severity).toBe('critical');
  });

  test('a client that does not read its replies is reported', async () => {
    const node = await startTestNode();
    await node.client.run(
      'RPUSH',
      'list',
      ...Array(1000).fill('x'.repeat(1000)),
    );
    const { waitForFinding } = await watchServer(node);
    const socket = connect(node.port, node.host).on('error', () => {});

    socket.write('LRANGE list 0 -1\r\n'.repeat(40));

    const finding = await waitForFinding(/^A client holds .* MB of buffers$/);
    socket.destroy();
    expect(finding.link.target).toEqual({ tab: 'clients' });
  });
});

describe('commands', () => {
  test('a slow command is named with its calls and its client', async () => {
    const node = await startTestNode('slowlog-log-slower-than 10000');
    await node.client.run('CLIENT', 'SETNAME', 'reports-cron');
    await node.client.seedKeys(4, () => ['EVAL', SLOW_SCRIPT, 0]);
    const { waitForFinding } = await watchServer(node);

    const finding = await waitForFinding(/^EVAL is slow$/);

    expect(finding.evidence).toMatch(
      /^4 calls over 10 ms in the last minute, .* Sent by reports-cron\.$/,
    );
  });

  test('slow calls stop being a finding after a minute', async () => {
    const node = await startTestNode('slowlog-log-slower-than 10000');
    await node.client.seedKeys(3, () => ['EVAL', SLOW_SCRIPT, 0]);
    const { monitor } = await watchServer(node);

    const findings = listFindingsWith(monitor.status, {
      server_time_usec: String((Date.now() + 62_000) * 1000),
    });

    expect(findings.filter(needsAttention)).toEqual([]);
  });

  test('errors are a rate, with the most frequent one named', async () => {
    const node = await startTestNode();
    await node.client.run('SET', 'k', 'v');
    const { waitForFinding } = await watchServer(node);

    const finding = await waitForFinding(/ errors a second$/, () =>
      runFailingCommands(node, 5, 'LLEN', 'k'),
    );

    expect(finding.evidence).toBe('100% of them start with WRONGTYPE.');
  });

  test('a denied command is named with its user', async () => {
    const node = await startTestNode();
    const { username, password } = await node.client.createUser(
      '+get',
      'worker',
    );
    const client = new AdminClient(node);
    await client.run('AUTH', username, password);
    await runFailingCommands({ client }, 2, 'FLUSHALL');
    client.close();
    const { waitForFinding } = await watchServer(node);

    const finding = await waitForFinding(/^worker is denied FLUSHALL$/);

    expect(finding.evidence).toMatch(/^The server refused it 2 times/);
    expect(finding.link.target).toEqual({ tab: 'access' });
  });

  test('the denials of the app’s own probes are neither repeated nor a finding', async () => {
    const node = await startTestNode();
    const user = await node.client.createUser('~* +@all -@admin');
    const { monitor, recorder, pollUntil } = await watchServer(node, user);
    recorder.reset();

    await pollUntil(hasRates);

    expect(new Set(recorder.commandNames)).toEqual(new Set(['INFO']));
    expect(monitor.status.findings.filter(needsAttention)).toEqual([]);
  });
});
