import { screen } from '@testing-library/react-native';
import { runRowAction } from '../support/connectionActions';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

test('Test on a saved server shows PONG and the round-trip time', async () => {
  const connection = await server.createUser('~* +@all');
  await renderApp({ server, connection, isConnected: false });
  await runRowAction('edit');

  await pressButton('Test');

  expect(await screen.findByText(/^PONG in .*\d\sm?s$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in: passed')).toBeOnTheScreen();
});
