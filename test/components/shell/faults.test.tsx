import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import {
  openSection,
  pressButton,
  pressTab,
} from '../../support/screenActions';

const CORRUPT_TEXT = '{"version":1,"da';

afterEach(() => jest.restoreAllMocks());

test('unreadable connections are reported', async () => {
  await renderApp({ storageEntries: { connections: CORRUPT_TEXT } });
  expect(
    await screen.findByText('Your connections couldn’t be read'),
  ).toBeOnTheScreen();
});

test('starting fresh keeps a copy of the unreadable data', async () => {
  const { storage } = await renderApp({
    storageEntries: { connections: CORRUPT_TEXT },
  });
  await pressButton('Start fresh');
  await screen.findByRole('heading', { name: 'Connections' });
  expect([...storage.entries]).toContainEqual([
    expect.stringMatching(/^connections\.unreadable/),
    CORRUPT_TEXT,
  ]);
});

test('continuing without saving never overwrites the unreadable data', async () => {
  const app = await renderApp({ storageEntries: { settings: CORRUPT_TEXT } });
  await pressButton('Continue without saving');
  await openSection('Settings');
  await pressTab('Dark');
  await app.restart();
  await screen.findByText('Your settings couldn’t be read');
  expect(app.storage.get('settings')).toBe(CORRUPT_TEXT);
});

test('a failed save is reported with the storage’s message', async () => {
  const { storage } = await renderApp();
  await openSection('Settings');
  jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await pressTab('Dark');
  expect(await screen.findByText('No space left on device')).toBeOnTheScreen();
});

test('Retry brings the app back after a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const BlurView = jest.fn(() => {
    throw new Error('Unimplemented component');
  });
  await renderApp({ services: { BlurView } });
  await pressButton('Open menu');
  await screen.findByText('Unimplemented component');
  await pressButton('Retry');
  expect(
    await screen.findByRole('heading', { name: 'Connections' }),
  ).toBeOnTheScreen();
});
