import { screen } from '@testing-library/react-native';
import { expandConnectionSeed } from '../../../dev/AppSeed';
import { exportConnections } from '../../../src/lib/connectionList/exportConnections';
import {
  findConnectionRow,
  loadConnections,
} from '../../support/connectionActions';
import { readSampleExport } from '../../support/readImport';
import { renderApp } from '../../support/renderApp';
import { pressButton, typeText } from '../../support/screenActions';

const cache = { name: 'Cache', host: 'cache.example', port: 6379 };
const queue = { name: 'Queue', host: 'queue.example', port: 6379 };
const exportText = exportConnections(
  [cache, queue].map((seed) => expandConnectionSeed(seed).connection),
);

test('previews an import, and adds only what is new once it is confirmed', async () => {
  const app = await renderApp({ connections: [cache] });
  app.clipboard.text = exportText;
  await pressButton('More');
  await pressButton('Import connections');
  await pressButton('Paste');
  await screen.findByText('1 connection to add');
  expect(loadConnections(app.storage)).toHaveLength(1);

  await pressButton('Import');

  expect(await findConnectionRow('Queue')).toBeOnTheScreen();
  expect(loadConnections(app.storage)).toMatchObject([cache, queue]);
});

test('a truncated export names the cause and keeps the text', async () => {
  const text = exportText.slice(0, -10);
  await renderApp();
  await pressButton('Import connections');
  await typeText('Exported text', text);

  await pressButton('Preview');

  expect(await screen.findByRole('alert')).toHaveTextContent(/cut short/);
  expect(screen.getByLabelText('Exported text')).toHaveProp('value', text);
});

test('the app’s copy of a picked file is deleted before the preview', async () => {
  const app = await renderApp();
  app.files.queuePick('export.zip', readSampleExport('tiny-rdm.zip'));
  await pressButton('Import connections');

  await pressButton('Choose file');

  await screen.findByText('4 connections to add');
  expect(app.files.cachedFileNames).toEqual([]);
});

test('the preview says where the source had verification off', async () => {
  await renderApp();
  await pressButton('Import connections');
  await typeText('Exported text', 'rediss://a?ssl_cert_reqs=none');

  await pressButton('Preview');

  expect(await screen.findByText(/had verification off/)).toBeOnTheScreen();
});
