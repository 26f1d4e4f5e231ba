import { waitUntil } from '../../../dev/waitUntil';
import {
  clipboardModule,
  fileAccessModule,
  hapticModule,
  shareModule,
} from '../../support/transport/installDeviceModules';
import { tcpModule } from '../../support/transport/installTcpSocketsModule';
import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, Text } from 'react-native';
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

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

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
  async function recordOnlineStates(): Promise<boolean[]> {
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

    await recordOnlineStates();

    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('reports the first state, then only changes', async () => {
    const states = await recordOnlineStates();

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
    jest.useFakeTimers();
    const text = 'é'.repeat(MAX_INTENT_TEXT_LENGTH + 1);

    await createNativeServices().shareText({ title: 'Key', text });

    const { pathname } = new URL(String(shareModule.open.mock.calls[0][0].url));
    expect(fileAccessModule.files.get(pathname)?.toString()).toBe(text);
  });

  test('deletes that file afterwards', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.useFakeTimers();
    const text = 'a'.repeat(MAX_INTENT_TEXT_LENGTH + 1);
    await createNativeServices().shareText({ title: 'Key', text });

    jest.runOnlyPendingTimers();

    expect(fileAccessModule.files.size).toBe(0);
  });
});

test.each([
  ['ios', 'notificationError'],
  ['android', 'reject'],
] as const)('on %s, plays a failure as %s', (platform, type) => {
  jest.replaceProperty(Platform, 'OS', platform);

  createNativeServices().triggerHaptic('failure');

  expect(hapticModule.trigger).toHaveBeenCalledWith(type, expect.anything());
});

test('keeps the screen on until the last request is released', () => {
  const { keepAwake } = createNativeServices();
  const [releaseFirst, releaseSecond] = [keepAwake(), keepAwake()];

  releaseFirst();
  releaseFirst();
  releaseSecond();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

describe('clipboard', () => {
  test('reads text', async () => {
    expect(await createNativeServices().clipboard.getText()).toBe('pasted');
  });

  test('reads a copied image on Android as no text', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    clipboardModule.getString.mockResolvedValueOnce('null');

    expect(await createNativeServices().clipboard.getText()).toBe('');
  });

  test('writes text', () => {
    createNativeServices().clipboard.setText('copied');

    expect(clipboardModule.setString).toHaveBeenCalledWith('copied');
  });
});

test('a styled input gets its text once, since Android refuses both a value and children', async () => {
  const { StyledTextInput } = createNativeServices();

  await render(
    <StyledTextInput aria-label="Command" value="GET">
      <Text>GET</Text>
    </StyledTextInput>,
  );

  const input = screen.getByLabelText('Command');
  expect(input).toHaveTextContent('GET');
  expect(input.props.value).toBeUndefined();
});
