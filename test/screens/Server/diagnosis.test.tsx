import { act, screen, waitFor } from '@testing-library/react-native';
import { createConnectionSeed } from '../../support/createConnectionSeed';
import { freezeClock } from '../../support/freezeClock';
import { renderApp } from '../../support/renderApp';
import {
  openSection,
  pressButton,
  pressTab,
} from '../../support/screenActions';
import { startReplicatedPair, startTestNode } from '../../support/watchServer';

const SLOW_SCRIPT = 'for i = 1, 100000 do end';

async function renderServer(server) {
  const app = await renderApp({ server });
  await openSection('Server');
  await screen.findByText('Operations per second');
  return app;
}

async function startFullServer() {
  const node = await startTestNode();
  await node.client.run('CONFIG', 'SET', 'maxmemory', '100kb');
  return node;
}

describe('Overview', () => {
  test('a healthy server says so', async () => {
    await renderServer(await startTestNode());

    expect(await screen.findByText('No problems found')).toBeOnTheScreen();
  });

  test('a finding leads to its tab', async () => {
    const { primary, replica } = await startReplicatedPair();
    await renderServer(primary);
    await replica.kill();

    await pressButton('Warning: A replica is lost');

    expect(await screen.findByText(/^Missing since /)).toBeOnTheScreen();
  });

  test('the figures of a stopped server are marked stale, and no longer healthy', async () => {
    const node = await startTestNode();
    await renderServer(node);
    await screen.findByText('No problems found');

    node.sendSignal('SIGSTOP');

    await screen.findByText(/^Figures from /);
    expect(screen.queryByText('No problems found')).not.toBeOnTheScreen();
  });

  test('an old reading is not called healthy on return, even before its notice', async () => {
    const { recorder } = await renderServer(await startTestNode());
    await screen.findByText('No problems found');
    recorder.holdReplies('INFO');
    await pressTab('CLI');
    freezeClock().mockReturnValue(Date.now() + 60_000);

    await pressTab('Server');

    expect(screen.getByText('Operations per second')).toBeOnTheScreen();
    expect(screen.queryByText('No problems found')).not.toBeOnTheScreen();
  });

  test('Flush DB is absent while the figures load', async () => {
    const { recorder } = await renderApp({ server: await startTestNode() });
    recorder.holdReplies();

    await openSection('Server');

    await screen.findByRole('tab', { name: 'Overview' });
    expect(screen.queryByText('Flush DB')).not.toBeOnTheScreen();
  });
});

test('Replicas lists each replica with its state', async () => {
  const { primary, replica } = await startReplicatedPair();
  await renderServer(primary);

  await pressTab('Replicas');

  await screen.findByText('In sync');
  expect(screen.getByText(`127.0.0.1:${replica.port}`)).toBeOnTheScreen();
});

describe('the incident report', () => {
  async function shareReport(choice) {
    const node = await startTestNode();
    await node.client.runAll([
      ['CONFIG', 'SET', 'slowlog-log-slower-than', 0],
      ['EVAL', SLOW_SCRIPT, 1, 'user:ada'],
      ['SET', 'user:ada', 'private'],
      ['CONFIG', 'SET', 'slowlog-log-slower-than', -1],
      ['CONFIG', 'SET', 'maxmemory', '100kb'],
    ]);
    const { shares } = await renderServer(node);
    await pressButton('Share');
    await pressButton(choice);
    await waitFor(() => expect(shares).toHaveLength(1));
    return shares[0].text;
  }

  test('has the findings and the slow commands, without keys or values', async () => {
    const text = await shareReport('Without command arguments');

    expect(text).toMatch(/^# Incident report: Test server\n/);
    expect(text).toContain('## Findings\n\n- Critical: Out of memory');
    expect(text).toContain('db 0: keys 1, expires 0');
    expect(text).toMatch(/ · EVAL\n/);
    expect(text).not.toMatch(/user:ada|private/);
  });

  test('has the arguments if the user includes them', async () => {
    const text = await shareReport('With command arguments');

    expect(text).toContain('SET user:ada private');
  });
});

describe('Check all', () => {
  async function checkServers() {
    const connections = [
      createConnectionSeed(await startTestNode(), { name: 'Fine' }),
      createConnectionSeed(await startFullServer(), { name: 'Full' }),
    ];
    await renderApp({ connections });
    await pressButton('Check all');
    await screen.findByText('Checked just now');
  }

  test('shows the status of each row, and a summary', async () => {
    await checkServers();

    expect(screen.getByText('1 of 2 needs attention')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Fine, .*Healthy/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Full, .*Out of memory/)).toBeOnTheScreen();
  });

  test('starts when the list is pulled down', async () => {
    const seed = createConnectionSeed(await startTestNode(), { name: 'Fine' });
    await renderApp({ connections: [seed] });
    await screen.findByText('Not checked yet');
    const [list] = screen.container.queryAll(
      ({ props }) => props.refreshControl !== undefined,
    );

    await act(list.props.refreshControl.props.onRefresh);

    expect(await screen.findByText('The server is healthy')).toBeOnTheScreen();
    await screen.findByText('Checked just now');
  });

  test('a row with a finding opens that finding', async () => {
    await checkServers();

    await pressButton(/^Full, /);

    expect(
      await screen.findByRole('button', { name: 'Critical: Out of memory' }),
    ).toBeOnTheScreen();
  });

  test('a row opens its finding although another server was left on another tab', async () => {
    await checkServers();
    await pressButton(/^Fine, /);
    await pressTab('Server');
    await pressTab('Replicas');
    await openSection(/^(All c|C)onnections/);

    await pressButton(/^Full, /);

    expect(
      await screen.findByRole('button', { name: 'Critical: Out of memory' }),
    ).toBeOnTheScreen();
  });

  test('the filter leaves the servers that need attention', async () => {
    await checkServers();

    await pressButton('Needs attention · 1');

    expect(screen.queryByLabelText(/^Fine, /)).not.toBeOnTheScreen();
    expect(screen.getByLabelText(/^Full, /)).toBeOnTheScreen();
  });
});
