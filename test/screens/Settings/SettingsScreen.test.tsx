import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setUpBackButton } from '../../support/deviceEvents';
import { renderApp, type RenderAppOptions } from '../../support/renderApp';
import {
  openSection,
  pressButton,
  submitField,
  typeText,
} from '../../support/screenActions';

const pressBack = setUpBackButton();

async function openSettings(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openSection('Settings');
  return app;
}

async function typeFeedCap(text: string) {
  await pressButton(/Feed cap/);
  await typeText('Feed cap', text);
}

const pressSwitch = async (name: string) =>
  fireEvent.press(await screen.findByRole('switch', { name }));

test('a changed limit survives a restart', async () => {
  const app = await openSettings();
  await typeFeedCap('2500');
  await submitField('Feed cap');
  await waitFor(() => expect(app.storage.get('settings')).toContain('2500'));
  await app.restart();
  await openSection('Settings');
  expect(await screen.findByText('2,500')).toBeOnTheScreen();
});

test('the field of a sheet keeps the focus on Enter', async () => {
  await openSettings();
  await typeFeedCap('0');
  expect(screen.getByDisplayValue('0')).toHaveProp('submitBehavior', 'submit');
});

test('a limit out of range is refused with the range', async () => {
  await openSettings();
  await typeFeedCap('0');
  await pressButton('Save');
  expect(
    screen.getByText('Enter a whole number from 10 to 10,000.'),
  ).toBeOnTheScreen();
});

test('Back closes an unedited sheet and stays on the screen', async () => {
  await openSettings();
  await pressButton(/Feed cap/);
  await pressBack();
  expect(
    await screen.findByRole('heading', { name: 'Settings' }),
  ).toBeOnTheScreen();
});

test('Back on an edited sheet asks, and Keep editing keeps the text', async () => {
  await openSettings();
  await typeFeedCap('2500');
  await pressBack();
  await pressButton('Keep editing');
  expect(await screen.findByDisplayValue('2500')).toBeOnTheScreen();
});

test('discarding an edited sheet leaves the limit unchanged', async () => {
  await openSettings();
  await typeFeedCap('2500');
  await pressButton('Dismiss');
  await pressButton('Discard');
  expect(await screen.findByText('1,000')).toBeOnTheScreen();
});

test('write confirmation can be turned off', async () => {
  const { storage } = await openSettings();
  await pressSwitch('Confirm writes in production');
  await waitFor(() =>
    expect(storage.get('settings')).toContain('"readOnlyConfirm":false'),
  );
});

test('app lock turns on after authentication', async () => {
  await openSettings();
  await pressSwitch('App lock');
  expect(
    await screen.findByRole('switch', { name: 'App lock', checked: true }),
  ).toBeOnTheScreen();
});

test('app lock stays off on a device without a passcode', async () => {
  await openSettings({
    services: { authenticateUser: async () => 'unavailable' },
  });
  await pressSwitch('App lock');
  await screen.findByText(/Set a passcode/);
  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});

test('the license of a library can be found and read', async () => {
  await openSettings();
  await pressButton('Open-source licenses');
  await typeText('Search licenses', ' DayJS ');
  await pressButton(/dayjs/);
  expect(await screen.findByText(/hereby granted/)).toBeOnTheScreen();
});
