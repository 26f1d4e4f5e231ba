import { waitUntil } from '../../../dev/waitUntil';
import { tcpModule } from '../../support/transport/installTcpSocketsModule';
import { PermissionsAndroid, Platform } from 'react-native';
import { StreamTransport } from '../../../src/lib/tunnel/StreamTransport';
import { needsLocalNetworkPermission } from '../../../src/services/native/localNetworkPermission';
import { nativeSockets } from '../../../src/services/native/nativeSockets';

const request = jest
  .spyOn(PermissionsAndroid, 'request')
  .mockResolvedValue('denied');
const check = jest.spyOn(PermissionsAndroid, 'check');

function setPlatform(os: 'android' | 'ios', version: number): void {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version as never);
}

async function failToConnect(host: string): Promise<void> {
  const connection = new StreamTransport((events) =>
    nativeSockets.connect({ host, port: 6379 }, undefined, events),
  ).connect();
  await waitUntil(() => tcpModule.lastCall?.options.host === host);
  tcpModule.emit('error', { error: 'Timed out' });
  return connection;
}

test.each([
  ['android', 37, 'cache.example.test', true],
  ['android', 37, '127.0.0.1', false],
  ['android', 36, '192.168.1.20', false],
  ['ios', 37, '192.168.1.20', false],
] as const)(
  'on %s %d, connecting to %s needs the permission: %s',
  (os, version, host, expected) => {
    setPlatform(os, version);

    expect(needsLocalNetworkPermission(host)).toBe(expected);
  },
);

test.each([
  ['192.168.1.20', false, 'transport.localNetworkDenied'],
  ['172.20.0.5', false, 'transport.localNetworkDenied'],
  ['fd00::5', false, 'transport.localNetworkDenied'],
  ['nas.local', false, 'transport.localNetworkDenied'],
  ['cache.example.test', false, 'transport.unreachable'],
  ['192.168.1.20', true, 'transport.unreachable'],
])(
  'a failure to reach %s, with access granted: %s, is %s',
  async (host, isGranted, code) => {
    setPlatform('android', 37);
    check.mockResolvedValue(isGranted);

    await expect(failToConnect(host)).rejects.toMatchObject({ code });
  },
);

test('asks once per launch', async () => {
  setPlatform('android', 37);
  check.mockResolvedValue(false);

  await failToConnect('10.0.0.1').catch(() => undefined);
  await failToConnect('10.0.0.2').catch(() => undefined);

  expect(request.mock.calls).toEqual([
    ['android.permission.ACCESS_LOCAL_NETWORK'],
  ]);
});
