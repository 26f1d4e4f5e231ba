import { screen, within } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { pressButton, typeText } from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

it('lists a new string key with its type and a TTL of at most 60 seconds', async () => {
  await renderApp({ server });
  await pressButton('New key');
  await typeText('Name', 'a:1');
  await typeText('Value', 'x');
  await typeText('TTL in seconds', '60');

  await pressButton('Save');

  const row = within(await screen.findByRole('button', { name: 'a:1' }));
  expect(await row.findByText('string')).toBeOnTheScreen();
  expect(await row.findByText(/^(1m( 00s)?|[1-5]?\ds)$/)).toBeOnTheScreen();
  expect(await server.run('GET', 'a:1')).toBe('x');
});
