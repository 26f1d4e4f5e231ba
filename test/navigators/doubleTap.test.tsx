import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { waitUntil } from '../../dev/waitUntil';
import { countMatches } from '../screens/Bulk/bulkActions';
import { renderCli, runCommandLine } from '../support/cliActions';
import { renderSubscribed } from '../support/pubSubActions';
import { renderApp } from '../support/renderApp';
import {
  openSection,
  pressButton,
  pressTab,
  typeText,
} from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

let startMs = 0;
beforeEach(() => {
  startMs += 60_000;
});

/** Taps a button `timeMs` into the test. Every button lies at the same position unless `pageX` moves it. */
async function tapButton(name: string | RegExp, timeMs: number, pageX = 100) {
  const button = await screen.findByRole('button', { name, disabled: false });
  const nativeEvent = { pageX, pageY: 700 };
  await fireEvent(button, 'press', {
    nativeEvent,
    timeStamp: startMs + timeMs,
  });
}

const countCommands = (commandNames: string[], expectedName: string) =>
  commandNames.filter((name) => name === expectedName).length;

describe.each([120, 300])('a double tap %d ms apart', (intervalMs) => {
  test('on Publish sends one message', async () => {
    const { recorder } = await renderSubscribed('*', { server });
    await typeText('Channel', 'news');
    await typeText('Message', 'hello');

    await tapButton('Publish', 0);
    await waitFor(() =>
      expect(screen.getByLabelText('Message')).toHaveDisplayValue(''),
    );
    await tapButton('Publish', intervalMs);

    await screen.findByRole('button', { name: 'Publish', disabled: false });
    expect(countCommands(recorder.commandNames, 'PUBLISH')).toBe(1);
  });

  test('on Run keeps an open MULTI', async () => {
    const { recorder } = await renderCli({ server });
    await runCommandLine('MULTI', 'OK');
    await typeText('Command', 'SET a 1');
    recorder.holdReplies('SET');

    await tapButton('Run', 0);
    await tapButton('Cancel command', intervalMs);

    recorder.releaseReplies();
    expect(await screen.findByText('QUEUED')).toBeOnTheScreen();
  });

  test('on the confirmation of a bulk delete does not cancel it', async () => {
    await server.seedKeys(1200, (index) => ['SET', `tmp:${index}`, 'x']);
    const { recorder } = await renderApp({ server });
    await openSection('Bulk');
    await countMatches('tmp:*');
    await pressButton('Delete 1,200 keys');
    await typeText('Confirmation', 'tmp:*');
    recorder.holdReplies('UNLINK');

    await tapButton('Delete 1,200 keys', 0);
    await waitUntil(() => recorder.commandNames.includes('UNLINK'));
    await tapButton('Cancel', intervalMs);

    recorder.releaseReplies();
    await waitUntil(async () => (await server.run('DBSIZE')) === 0);
    expect(screen.queryByText(/cancelled/)).toBeNull();
  });

  test('on the confirmation of a batch does not reopen it', async () => {
    await renderApp({ server, connection: { group: 'production' } });
    await openSection('Bulk');
    await pressTab('Commands');
    await typeText('Commands, one per line', 'INCR a');
    await pressButton('Run commands');

    await tapButton('Run', 0);
    await screen.findByText('(integer) 1');
    await tapButton('Run commands', intervalMs);

    expect(screen.queryByRole('button', { name: 'Run' })).toBeNull();
  });
});

test('the second tap on a row does not dismiss the sheet that the first opened', async () => {
  await renderApp();
  await openSection('Settings');

  await tapButton(/Feed cap/, 0);
  await tapButton('Dismiss', 200);

  expect(screen.getByRole('heading', { name: 'Feed cap' })).toBeOnTheScreen();
});

test.each([
  ['later', 400, 100],
  ['elsewhere', 120, 140],
])('a tap %s is a tap of its own', async (_name, timeMs, pageX) => {
  await renderApp();

  await tapButton('Open menu', 0);
  await tapButton('Settings', timeMs, pageX);

  expect(await screen.findByText('App lock')).toBeOnTheScreen();
});

test('a symbol key acts on every tap', async () => {
  await renderCli({ server });

  await tapButton('Insert :', 0);
  await tapButton('Insert :', 120);

  expect(screen.getByLabelText('Command')).toHaveDisplayValue('::');
});
