import { screen } from '@testing-library/react-native';
import { loadConnections, runRowAction } from '../../support/connectionActions';
import { renderApp } from '../../support/renderApp';
import {
  openSection,
  pressButton,
  typeText,
} from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';
import { setWindowSize } from '../../support/setWindowSize';

const server = setUpServer();

test('saving the active connection asks before it discards a key’s draft', async () => {
  setWindowSize('tablet');
  await server.run('SET', 'banner', 'old');
  const app = await renderApp({ server });
  await pressButton('banner');
  await typeText('Value', 'draft');
  await openSection('All connections');
  await runRowAction('edit');
  await typeText('Database', '1');

  await pressButton('Save');

  expect(
    await screen.findByText('Reconnect and lose your edit?'),
  ).toBeOnTheScreen();
  expect(loadConnections(app.storage)).toMatchObject([{ dbIndex: 0 }]);
});

test('deleting the active connection asks before it discards a key’s draft', async () => {
  setWindowSize('tablet');
  await server.run('SET', 'banner', 'old');
  const app = await renderApp({ server });
  await pressButton('banner');
  await typeText('Value', 'draft');
  await openSection('All connections');
  await runRowAction('delete');

  await pressButton('Delete');
  await pressButton('Keep editing');

  expect(loadConnections(app.storage)).toHaveLength(1);
});
