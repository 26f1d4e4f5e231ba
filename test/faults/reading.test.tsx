import { randomBytes } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { waitUntil } from '../../dev/waitUntil';
import { setUpAppState } from '../support/deviceEvents';
import { renderApp } from '../support/renderApp';
import { openSection, pressButton } from '../support/screenActions';
import { installFakeTimers } from './installFakeTimers';
import { filterRefusalCases, setUpRefusingServer } from './setUpRefusingServer';

const { server, startRefusing } = setUpRefusingServer();
const setAppState = setUpAppState();

beforeEach(() => server.run('HSET', 'k', 'f', 'stored'));
afterEach(() => jest.useRealTimers());

const expectNoSpinner = () =>
  waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));

async function renderKeyList() {
  const app = await renderApp({ server });
  await screen.findByText('no expiry');
  app.recorder.reset();
  return app;
}

test.each(
  filterRefusalCases([
    ['LOADING', /^LOADING /],
    ['BUSY', /^BUSY /],
  ]),
)(
  'opening a key during %s shows the cause and no spinner',
  async (refusal, expectedMessage) => {
    await renderKeyList();
    await startRefusing(refusal);

    await pressButton('k');

    await screen.findByText(expectedMessage);
    await expectNoSpinner();
  },
);

test.each([
  ['a key', () => pressButton('k'), 'TYPE', 'stored'],
  [
    'the Server screen',
    () => openSection('Server'),
    'INFO',
    'Operations per second',
  ],
])(
  '%s that a drop interrupted loads after the reconnect',
  async (_name, openScreen, heldCommand, expectedText) => {
    const { recorder } = await renderKeyList();
    recorder.holdReplies(heldCommand);
    await openScreen();
    await waitUntil(() => recorder.commandNames.includes(heldCommand));

    recorder.dropSockets();

    await screen.findByText(expectedText);
    await expectNoSpinner();
  },
);

test('a server that stays down ends in Reconnect, which works once it is back', async () => {
  await renderKeyList();
  await server.process.kill();
  await screen.findByRole('button', { name: 'Reconnect' });
  await expectNoSpinner();
  await server.process.restart();
  await server.run('HSET', 'k', 'f', 'after the restart');

  await pressButton('Reconnect');

  await screen.findAllByRole('img', { name: 'Connected' });
  await pressButton('k');
  expect(await screen.findByText('after the restart')).toBeOnTheScreen();
});

test('the Server screen sends nothing in the background, and reads again on return', async () => {
  const { recorder } = await renderKeyList();
  await openSection('Server');
  await screen.findByText('Operations per second');
  installFakeTimers();
  // This restarts the polling on the fake clock.
  await setAppState('background');
  await setAppState('active');
  await setAppState('background');
  recorder.reset();

  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(recorder.commandNames).toEqual([]);
  await setAppState('active');

  await waitUntil(() => recorder.commandNames.includes('INFO'));
});

test('a script that blocks the server is stopped from the app, and the keys appear', async () => {
  await startRefusing('BUSY');
  await renderApp({ server });
  await screen.findByText('A script is blocking the server');

  await pressButton('Stop script');
  await screen.findByText('Stop the script?');
  await pressButton('Stop script');

  expect(await screen.findByText('no expiry')).toBeOnTheScreen();
  expect(screen.queryByText('A script is blocking the server')).toBeNull();
});

test('a screen does not repeat the condition that its banner explains', async () => {
  await startRefusing('BUSY');
  await renderApp({ server });

  await screen.findByText('A script is blocking the server');
  await screen.findByText(/^BUSY /);

  expect(screen.queryByText(/^The server is busy/)).toBeNull();
});

test('the banner of a password that has changed opens the editor', async () => {
  const connection = await server.createUser('~* +@all');
  await renderApp({ server, connection });
  await server.run('ACL', 'DELUSER', connection.username);

  await pressButton('Edit connection');

  expect(await screen.findByLabelText('Host')).toBeOnTheScreen();
});

test('a key over the output buffer limit fails once, and can still be deleted', async () => {
  const setLimit = (limit: string) =>
    server.run('CONFIG', 'SET', 'client-output-buffer-limit', limit);
  await server.run('SET', 'k', randomBytes(400_000).toString('hex'));
  await renderKeyList();
  await setLimit('normal 32kb 0 0');
  await pressButton('k');
  await screen.findByText(/closed the connection instead of sending this/);

  await pressButton('Delete');
  await screen.findByText(/You can undo this/);
  await pressButton('Delete');
  await screen.findByText(/before the copy had arrived/);
  await pressButton('Delete');

  await screen.findByText('Key deleted');
  await setLimit('normal 0 0 0');
  expect(await server.run('EXISTS', 'k')).toBe(0);
});
