import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { openSection } from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';
import { setWindowSize } from '../support/setWindowSize';

const server = setUpServer();

test.each(['phone', 'tablet'] as const)(
  'the app connects and opens a section on a %s',
  async (device) => {
    setWindowSize(device);
    const { recorder } = await renderApp({ server });

    await openSection('Settings');

    await screen.findByRole('heading', { name: 'Settings' });
    expect(recorder.openSocketCount).toBe(1);
  },
);

test('unmounting the app closes its sockets', async () => {
  const { recorder } = await renderApp({ server });

  await screen.unmount();

  expect(recorder.openSocketCount).toBe(0);
});
