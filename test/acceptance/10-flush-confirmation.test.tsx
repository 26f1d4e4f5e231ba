import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { openSection, pressButton, typeText } from '../support/screenActions';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

async function openFlushDialog() {
  await server.run('MSET', 'a', 1, 'b', 2);
  await renderApp({ server });
  await openSection('Server');
  await pressButton('Flush DB');
  await screen.findByText(
    'This deletes 2 keys in db 0 of Test server. It can’t be undone.',
  );
}

test.each(['Another server', 'test server', '1'])(
  'the flush button stays disabled after typing %j',
  async (text) => {
    await openFlushDialog();

    await typeText('Confirmation', text);

    expect(screen.getByRole('button', { name: 'Flush' })).toBeDisabled();
    expect(await server.run('DBSIZE')).toBe(2);
  },
);

test.each(['Test server', '0'])(
  'typing %j flushes the database',
  async (text) => {
    await openFlushDialog();

    await typeText('Confirmation', text);
    await pressButton('Flush');

    await screen.findByText('No database has any keys.');
    expect(await server.run('DBSIZE')).toBe(0);
  },
);
