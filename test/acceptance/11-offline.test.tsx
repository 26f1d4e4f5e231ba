import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

test('going offline shows the banner, and the network’s return reconnects', async () => {
  const app = await renderApp({ server });
  await screen.findByRole('img', { name: 'Connected' });

  await act(() => app.network.setOnline(false));

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(app.recorder.openSocketCount).toBe(0);

  await act(() => app.network.setOnline(true));

  expect(
    await screen.findByRole('img', { name: 'Connected' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('You’re offline')).toBeNull();
  expect(app.recorder.openSocketCount).toBeGreaterThan(0);
});

test('a server on the phone’s own hotspot opens without the banner', async () => {
  const app = await renderApp({
    server,
    connection: { name: 'Hotspot' },
    isConnected: false,
  });
  await act(() => app.network.setOnline(false));

  await pressButton(/^Hotspot, /);

  expect(
    await screen.findByRole('img', { name: 'Connected' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('You’re offline')).toBeNull();
});
