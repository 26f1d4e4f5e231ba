import { act, screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { waitUntil } from '../../dev/waitUntil';
import {
  renderCli,
  runCommandLine,
  submitCommand,
} from '../support/cliActions';
import { createConnectionSeed } from '../support/createConnectionSeed';
import { openKeyDetail } from '../support/openKeyDetail';
import { renderSubscribed } from '../support/pubSubActions';
import { renderApp } from '../support/renderApp';
import { pressButton, pressTab, typeText } from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';
import { setWindowSize } from '../support/setWindowSize';

const server = setUpServer();
const SWITCHER = 'Switch server or database';

const createOptions = () => ({
  server,
  connections: [createConnectionSeed(server, { name: 'Other', dbIndex: 1 })],
});
const queryBarTab = () => screen.queryByRole('tab', { name: 'Pub/Sub' });
const findHeading = (name: string) => screen.findByRole('heading', { name });

describe('the section bar', () => {
  test('opens a section with one tap and a haptic', async () => {
    const { haptics } = await renderApp({ server });

    await pressTab('Analysis');

    expect(await findHeading('Analysis')).toBeOnTheScreen();
    expect(haptics).toEqual(['selection']);
  });

  test('returns to a section as it was left', async () => {
    await renderCli({ server });
    await typeText('Command', 'GET unfinished');

    await pressTab('Keys');
    await findHeading('Keys');
    await pressTab('CLI');

    expect(await screen.findByDisplayValue('GET unfinished')).toBeOnTheScreen();
  });

  test('leaves a hidden section unread until it is shown again', async () => {
    const { recorder } = await renderApp({ server });
    await pressTab('Server');
    await pressTab('Clients');
    await waitUntil(() => recorder.commandNames.includes('CLIENT'));
    await pressTab('CLI');
    await runCommandLine('ECHO ready', '"ready"');
    const countClientLists = async () =>
      /client\|list:calls=(\d+)/.exec(
        String(await server.run('INFO', 'commandstats')),
      )?.[1];
    const expectedCount = await countClientLists();

    await runCommandLine('INCR a', '(integer) 1');
    await runCommandLine('INCR a', '(integer) 2');

    expect(await countClientLists()).toBe(expectedCount);
    await pressTab('Server');
    await waitUntil(async () => (await countClientLists()) !== expectedCount);
  });

  test('hides on a pushed screen', async () => {
    await renderApp({ server });
    await pressButton('New key');
    await findHeading('New key');
    expect(queryBarTab()).toBeNull();
  });

  test('hides under an open key', async () => {
    await server.run('SET', 'k', 'x');
    await openKeyDetail('k', { server });
    await waitFor(() => expect(queryBarTab()).toBeNull());
  });

  test('hides beside a permanent drawer', async () => {
    await renderApp({ server });
    await act(() => setWindowSize('tablet'));
    expect(queryBarTab()).toBeNull();
  });

  test('hides while the keyboard is up', async () => {
    const mockedHook = jest.mocked(useKeyboardState);
    await mockedHook.withImplementation(
      (select) => select!({ isVisible: true, height: 300 } as never),
      async () => void (await renderApp({ server })),
    );
    expect(queryBarTab()).toBeNull();
  });
});

describe('the connection in the header', () => {
  test.each([
    ['server', 'Other', 'Other · db 1'],
    ['database', 'db 3', 'Test server · db 3'],
  ])(
    'switches the %s and stays in the section',
    async (_name, choice, expectedLabel) => {
      await renderCli(createOptions());

      await pressButton(SWITCHER);
      await pressButton(choice);

      await waitFor(() => {
        expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
        expect(screen.getByLabelText('Command')).toBeOnTheScreen();
      });
    },
  );

  test('keeps the tab of Server, to compare two servers', async () => {
    await renderApp(createOptions());
    await pressTab('Server');
    await pressTab('Replicas');

    await pressButton(SWITCHER);
    await pressButton('Other');

    await waitFor(() => {
      expect(screen.getByLabelText('Other · db 1')).toBeOnTheScreen();
      expect(screen.getByRole('tab', { name: 'Replicas' })).toBeSelected();
    });
  });

  test('disconnects, which closes every socket', async () => {
    const { recorder } = await renderApp({ server });

    await pressButton(SWITCHER);
    await pressButton('Disconnect');

    await findHeading('Connections');
    await waitUntil(() => recorder.openSocketCount === 0);
    expect(screen.queryByLabelText('Connected')).toBeNull();
  });

  test.each(['Other', 'db 3', 'Disconnect'])(
    'asks before "%s" ends a running command',
    async (choice) => {
      const { recorder } = await renderCli(createOptions());
      recorder.holdReplies('ECHO');
      await submitCommand('ECHO late');

      await pressButton(SWITCHER);
      await pressButton(choice);
      await screen.findByText(/the running command/);
      await pressButton('Cancel');

      recorder.releaseReplies();
      expect(await screen.findByText('"late"')).toBeOnTheScreen();
    },
  );

  test('does not ask about subscriptions, which outlast a change of database', async () => {
    await renderSubscribed('*', { server });

    await pressButton(SWITCHER);
    await pressButton('db 3');

    await waitFor(() =>
      expect(screen.getByLabelText('Test server · db 3')).toBeOnTheScreen(),
    );
  });
});
