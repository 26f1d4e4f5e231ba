import { act, screen } from '@testing-library/react-native';
import { setUpAppState } from '../../support/deviceEvents';
import { openKeyDetail } from '../../support/openKeyDetail';
import { pressButton } from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const setAppState = setUpAppState();
const INTERVAL_MS = 60_000;

afterEach(() => jest.useRealTimers());

async function startAutoRefresh() {
  await server.run('SADD', 'k', 'a');
  const { recorder } = await openKeyDetail('k', { server });
  await pressButton('Key actions');
  await pressButton(/^Auto-refresh/);
  await screen.findByText('Every 60 seconds');
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  await pressButton('Every 60 seconds');
  await screen.findByText('Refreshes every 60 seconds');

  return async function listCommandsOfOneInterval() {
    recorder.reset();
    await act(() => jest.advanceTimersByTime(INTERVAL_MS));
    return recorder.commandNames;
  };
}

test('reloads the key after the interval', async () => {
  const listCommandsOfOneInterval = await startAutoRefresh();

  expect(await listCommandsOfOneInterval()).toContain('PTTL');
});

test('pauses while an element is edited', async () => {
  const listCommandsOfOneInterval = await startAutoRefresh();

  await pressButton('a');

  expect(await listCommandsOfOneInterval()).not.toContain('PTTL');
});

test('pauses while the app is in the background', async () => {
  const listCommandsOfOneInterval = await startAutoRefresh();

  await setAppState('background');

  expect(await listCommandsOfOneInterval()).not.toContain('PTTL');
});
