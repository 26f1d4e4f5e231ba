import { screen } from '@testing-library/react-native';
import { LOCK_TIMEOUT_MS } from '../../../src/components/shell/useAppLock';
import { setUpAppState } from '../../support/deviceEvents';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';

const changeAppState = setUpAppState();
const connectionsHeading = ['heading', { name: 'Connections' }] as const;

/** The device's prompt gives `results` in order, then fails. */
function renderLockedApp(...results: string[]) {
  const authenticateUser = jest.fn(async () => results.shift() ?? 'failure');
  return renderApp({
    settings: { isAppLockEnabled: true },
    services: { authenticateUser },
  });
}

async function returnFromBackground(elapsedMs: number) {
  await changeAppState('background');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + elapsedMs);
  await changeAppState('active');
  clock.mockRestore();
}

test('the app switcher does not show the screen', async () => {
  await renderApp();
  await screen.findByRole(...connectionsHeading);
  await changeAppState('inactive');
  expect(screen.queryByRole(...connectionsHeading)).toBeNull();
});

test('a failed authentication at launch keeps the screen hidden', async () => {
  await renderLockedApp('failure');
  await screen.findByText('Keyloupe is locked');
  expect(screen.queryByRole(...connectionsHeading)).toBeNull();
});

test('Unlock authenticates again', async () => {
  await renderLockedApp('failure', 'success');
  await pressButton('Unlock');
  expect(await screen.findByRole(...connectionsHeading)).toBeOnTheScreen();
});

test('a device whose passcode was removed is not locked out', async () => {
  await renderLockedApp('unavailable');
  expect(await screen.findByRole(...connectionsHeading)).toBeOnTheScreen();
});

test('the app locks again after the timeout in the background', async () => {
  await renderLockedApp('success');
  await screen.findByRole(...connectionsHeading);
  await returnFromBackground(LOCK_TIMEOUT_MS);
  expect(screen.getByText('Keyloupe is locked')).toBeOnTheScreen();
});

test('a brief switch to another app does not lock', async () => {
  await renderLockedApp('success');
  await screen.findByRole(...connectionsHeading);
  await returnFromBackground(0);
  expect(screen.getByRole(...connectionsHeading)).toBeOnTheScreen();
});

test('unreadable settings do not turn the lock off', async () => {
  await renderApp({
    storageEntries: { settings: '{' },
    services: { authenticateUser: async () => 'failure' },
  });
  expect(await screen.findByText('Keyloupe is locked')).toBeOnTheScreen();
});
