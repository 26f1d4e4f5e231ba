import { waitUntil } from '../../../dev/waitUntil';
import {
  clipboardModule,
  shareModule,
} from '../../support/transport/installDeviceModules';
import { tcpModule } from '../../support/transport/installTcpSocketsModule';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createNativeServices } from '../../../src/services/native/createNativeServices';
import { MAX_INTENT_TEXT_LENGTH } from '../../../src/services/native/shareText';

// MMKV uses an in-memory instance under Jest, but still imports its native runtime.
jest.mock('react-native-nitro-modules', () => ({}));

function mockUnexpectedImport(name: string): never {
  throw new Error(`${name} was loaded without a tunnel or a key`);
}
jest.mock('ssh2/lib/client.js', () => mockUnexpectedImport('ssh2'));
jest.mock('ssh2/lib/protocol/keyParser.js', () => mockUnexpectedImport('ssh2'));
jest.mock('readable-stream', () => mockUnexpectedImport('readable-stream'));
jest.mock('react-native-quick-crypto', () =>
  mockUnexpectedImport('quick-crypto'),
);

afterEach(() => jest.restoreAllMocks());

test('opens a direct TLS connection without loading SSH or crypto code', async () => {
  const connector = createNativeServices().createConnector({
    tls: { verify: true },
  });
  const connection = connector
    .createTransport({ host: 'cache.example.test', port: 6380 })
    .connect();

  tcpModule.emit('connect');

  await expect(connection).resolves.toBeUndefined();
});

test('stores and removes a value', () => {
  const { storage } = createNativeServices();
  storage.set('kept', 'a');
  storage.set('removed', 'b');

  storage.remove('removed');

  expect([storage.get('kept'), storage.get('removed')]).toEqual([
    'a',
    undefined,
  ]);
});

describe('networkMonitor', () => {
  async function subscribe(): Promise<boolean[]> {
    const states: boolean[] = [];
    createNativeServices().networkMonitor.subscribe((isOnline) =>
      states.push(isOnline),
    );
    await waitUntil(() => states.length > 0);
    return states;
  }

  test('sends no reachability request', async () => {
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new Error('Blocked'));

    await subscribe();

    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('reports the first state, then only changes', async () => {
    const states = await subscribe();

    for (const isConnected of [true, null, false, false, true]) {
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
        isConnected,
      });
    }

    expect(states).toEqual([true, false, true]);
  });
});

describe('shareText', () => {
  test('resolves when the user cancels', async () => {
    shareModule.open.mockResolvedValueOnce({ success: false });

    await expect(
      createNativeServices().shareText({ title: 'Key', text: 'a' }),
    ).resolves.toBeUndefined();
  });

  test('shares text that is too long for an Android intent as a UTF-8 file', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const text = 'é'.repeat(MAX_INTENT_TEXT_LENGTH + 1);

    await createNativeServices().shareText({ title: 'Key', text });

    expect(shareModule.open.mock.calls[0][0].url).toBe(
      `data:text/plain;base64,${Buffer.from(text).toString('base64')}`,
    );
  });
});

describe('clipboard', () => {
  test('reads text', async () => {
    expect(await createNativeServices().clipboard.getText()).toBe('pasted');
  });

  test('writes text', () => {
    createNativeServices().clipboard.setText('copied');

    expect(clipboardModule.setString).toHaveBeenCalledWith('copied');
  });
});
