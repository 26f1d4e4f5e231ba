import { screen, waitFor } from '@testing-library/react-native';
import { waitUntil } from '../../../dev/waitUntil';
import { loadConnections, runRowAction } from '../../support/connectionActions';
import { renderApp } from '../../support/renderApp';
import {
  openSection,
  pressButton,
  typeText,
} from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';
import { setWindowSize } from '../../support/setWindowSize';
import { countMatches, deleteMatches } from '../Bulk/bulkActions';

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

/** Opens the editor while a bulk deletion waits for the reply to its first batch. */
async function editDuringBulkJob() {
  await server.run(
    'EVAL',
    "for i = 1, 600 do redis.call('SET', 'tmp:' .. i, 1) end",
    '0',
  );
  const app = await renderApp({ server });
  await openSection('Bulk');
  await countMatches('tmp:*');
  app.recorder.holdReplies('UNLINK');
  await deleteMatches('tmp:*');
  await waitUntil(async () => (await server.run('DBSIZE')) < 600);
  await openSection('All connections');
  await runRowAction('edit');
  return app;
}

test('a bulk job finishes although its connection is renamed', async () => {
  const app = await editDuringBulkJob();
  await typeText('Name', 'Renamed');

  await pressButton('Save');
  await screen.findByText('Saved Renamed');
  app.recorder.releaseReplies();

  await waitFor(async () => expect(await server.run('DBSIZE')).toBe(0));
});

test('an edit that reconnects asks before it stops a bulk job', async () => {
  const app = await editDuringBulkJob();
  await typeText('Database', '1');

  await pressButton('Save');

  expect(await screen.findByText(/The bulk job stops/)).toBeOnTheScreen();
  expect(loadConnections(app.storage)).toMatchObject([{ dbIndex: 0 }]);
});
