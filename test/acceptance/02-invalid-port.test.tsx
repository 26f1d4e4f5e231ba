import { screen } from '@testing-library/react-native';
import { fillFields, loadConnections } from '../support/connectionActions';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';

test('port 70000 shows a port error and saves nothing', async () => {
  const app = await renderApp();
  await pressButton('Add connection');
  await fillFields({ Host: 'cache.example', Port: 70000, Password: 'secret' });

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Port must be a whole number from 1 to 65535.',
  );
  expect(loadConnections(app.storage)).toEqual([]);
  expect(app.secretStore.secrets.size).toBe(0);
});
