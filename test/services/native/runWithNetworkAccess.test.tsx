import '../../support/transport/installDeviceModules';
import { tcpModule } from '../../support/transport/installTcpSocketsModule';
import {
  AppState,
  type AppStateStatus,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import {
  CONNECT_TIMEOUT_MS,
  createClientPool,
} from '../../../src/lib/connection/ClientPool';
import { createNativeServices } from '../../../src/services/native/createNativeServices';
import { ALERT_DELAY_MS } from '../../../src/services/native/runWithNetworkAccess';

jest.mock('react-native-nitro-modules', () => ({}));

const addListener = jest.spyOn(AppState, 'addEventListener');

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

function setAppState(appState: AppStateStatus): void {
  AppState.currentState = appState;
  addListener.mock.lastCall?.[1](appState);
}

/** Resolves with the error code, or with `connected`. */
function startConnecting(os: 'android' | 'ios'): Promise<string> {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(37 as never);
  return createClientPool(createNativeServices().createConnector, {})
    .open({
      endpoint: { host: '192.168.1.20', port: 6379 },
      credentials: {},
      dbIndex: 0,
      probe: async () => {},
    })
    .then(
      () => 'connected',
      (error) => error.code,
    );
}

async function emitAfter(delayMs: number, name: string, error?: string) {
  await jest.advanceTimersByTimeAsync(delayMs);
  tcpModule.emit(name, { error });
}

test('on Android, the time in the permission dialog does not count toward the timeout', async () => {
  const answerDelayMs = CONNECT_TIMEOUT_MS * 2;
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, answerDelayMs, 'granted')),
    );
  const outcome = startConnecting('android');

  await emitAfter(answerDelayMs + 1, 'connect');

  expect(await outcome).toBe('connected');
});

describe('on iOS', () => {
  test('a connection that failed under the permission alert is tried again when it closes', async () => {
    const outcome = startConnecting('ios');
    await emitAfter(0, 'error', 'No route to host');
    await jest.advanceTimersByTimeAsync(ALERT_DELAY_MS / 2);
    setAppState('inactive');
    await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS * 2);

    setAppState('active');
    await emitAfter(0, 'connect');

    expect(await outcome).toBe('connected');
  });

  test.each([
    ['No route to host', 'transport.localNetworkUnreachable'],
    ['Connection refused', 'transport.unreachable'],
  ])('without an alert, "%s" is %s', async (message, code) => {
    const outcome = startConnecting('ios');

    await emitAfter(0, 'error', message);
    await jest.advanceTimersByTimeAsync(ALERT_DELAY_MS);

    expect(await outcome).toBe(code);
  });
});
