import { tcpModule } from '../../support/transport/installTcpSocketsModule';
import path from 'node:path';
import { DeviceEventEmitter } from 'react-native';
import { asBytes } from '../../../src/lib/bytes/byteString';
import type { TlsOptions } from '../../../src/lib/connection/Connector';
import { StreamTransport } from '../../../src/lib/tunnel/StreamTransport';
import { nativeSockets } from '../../../src/services/native/nativeSockets';

// The library has its own copy of `buffer`. The slash selects the package over Node's module.
const { Buffer: LibraryBuffer } = jest.requireActual(
  require.resolve('buffer/', {
    paths: [path.dirname(require.resolve('react-native-tcp-socket'))],
  }),
);

const ENDPOINT = { host: 'cache.example.test', port: 6380 };
const BINARY = asBytes('\x00\x7f\x80\xff\r\n');
const BINARY_BASE64 = 'AH+A/w0K';

function startConnecting(tls?: TlsOptions) {
  const transport = new StreamTransport((events) =>
    nativeSockets.connect(ENDPOINT, tls, events),
  );
  const log: string[] = [];
  transport.onData((chunk) => log.push(chunk));
  transport.onClose((error) => log.push(error?.message ?? 'closed'));
  const stages: string[] = [];
  const connection = transport.connect((stage) => stages.push(stage));
  return { transport, connection, log, stages };
}

async function openTransport(tls?: TlsOptions) {
  const attempt = startConnecting(tls);
  tcpModule.emit('connect');
  await attempt.connection;
  return attempt;
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['TCP', undefined],
  ['TLS', { verify: true }],
])('%s', (_name, tls) => {
  test('receives bytes unchanged', async () => {
    const { log } = await openTransport(tls);

    tcpModule.emit('data', { data: BINARY_BASE64 });

    expect(log).toEqual([BINARY]);
  });

  test('sends bytes unchanged', async () => {
    const { transport } = await openTransport(tls);

    transport.send(BINARY);

    expect(tcpModule.writes).toMatchObject([{ base64: BINARY_BASE64 }]);
  });

  test('creates no Buffer in either direction', async () => {
    const { transport } = await openTransport(tls);
    const createBuffer = jest.spyOn(LibraryBuffer, 'from');

    transport.send(BINARY);
    tcpModule.emit('data', { data: BINARY_BASE64 });

    expect(createBuffer).not.toHaveBeenCalled();
  });

  test('delivers data and an end that precede the connect event, in order', async () => {
    const { connection, log } = startConnecting(tls);

    tcpModule.emit('data', { data: btoa('-DENIED') });
    tcpModule.emit('end');
    tcpModule.emit('connect');

    await connection;
    expect(log).toEqual(['-DENIED', 'closed']);
  });

  test.each(['end', 'error', 'close'])(
    'does not write after the %s event',
    async (name) => {
      const { transport } = await openTransport(tls);
      tcpModule.emit(name, { error: 'Connection reset' });

      transport.send(BINARY);

      expect(tcpModule.writes).toEqual([]);
    },
  );

  test('does not write after close', async () => {
    const { transport } = await openTransport(tls);
    transport.close();

    transport.send(BINARY);

    expect(tcpModule.writes).toEqual([]);
  });

  test('reports an error followed by a close once', async () => {
    const { log } = await openTransport(tls);
    tcpModule.emit('data', { data: btoa('+OK') });

    tcpModule.emit('error', { error: 'Connection reset' });
    tcpModule.emit('close');

    expect(log).toEqual(['+OK', 'Connection reset']);
  });

  test('closes a native socket that connects after close was called', async () => {
    const { transport, connection } = startConnecting(tls);
    transport.close();

    tcpModule.emit('connect');

    await expect(connection).rejects.toMatchObject({
      code: 'transport.cancelled',
    });
    expect(tcpModule.openIds.size).toBe(0);
  });

  test('reports a failed TCP stage with the platform message', async () => {
    const { connection } = startConnecting(tls);

    tcpModule.emit('error', { error: 'Connection refused' });

    await expect(connection).rejects.toMatchObject({
      info: { code: 'transport.unreachable', detail: 'Connection refused' },
    });
  });
});

describe('TLS handshake', () => {
  test('verifies against the host by default', () => {
    startConnecting({ verify: true });

    expect(tcpModule.tlsOptions).toMatchObject({
      rejectUnauthorized: true,
      servername: ENDPOINT.host,
    });
  });

  test('passes the server name, CA and client identity to the platform', () => {
    const clientIdentity = { certificate: 'CERT', privateKey: 'KEY' };

    startConnecting({
      verify: true,
      serverName: 'sni.example.test',
      ca: 'CA',
      clientIdentity,
    });

    expect(tcpModule.tlsOptions).toMatchObject({
      servername: 'sni.example.test',
      ca: 'CA',
      cert: 'CERT',
      key: 'KEY',
    });
  });

  test('reports the TLS stage once TCP is connected', () => {
    const { stages } = startConnecting({ verify: true });

    tcpModule.emit('handshake');

    expect(stages).toEqual(['tcp', 'tls']);
  });

  test.each([
    [
      'Certificate rejected: expired',
      'transport.certificateRejected',
      'expired',
    ],
    [
      'WRONG_VERSION_NUMBER',
      'transport.tlsHandshakeFailed',
      'WRONG_VERSION_NUMBER',
    ],
  ])('reports "%s" as %s', async (error, code, detail) => {
    const { connection } = startConnecting({ verify: true });

    tcpModule.emit('handshake');
    tcpModule.emit('error', { error });

    await expect(connection).rejects.toMatchObject({ info: { code, detail } });
  });

  test('closes the native socket of a stalled handshake', async () => {
    const { transport, connection } = startConnecting({ verify: true });
    tcpModule.emit('handshake');

    transport.close();

    await expect(connection).rejects.toMatchObject({
      code: 'transport.cancelled',
    });
    expect(tcpModule.openIds.size).toBe(0);
  });
});

describe('loopback listener', () => {
  async function startListener() {
    const accepted: StreamTransport[] = [];
    const listening = nativeSockets.listen((openStream) =>
      accepted.push(new StreamTransport(openStream)),
    );
    tcpModule.emit('listening');
    return { listener: await listening, accepted };
  }

  test('binds to loopback only', async () => {
    await startListener();

    expect(tcpModule.lastCall?.options).toEqual({ host: '127.0.0.1', port: 0 });
  });

  test('can be closed twice', async () => {
    const { listener } = await startListener();

    listener.close();
    listener.close();

    expect(tcpModule.openIds.size).toBe(0);
  });

  test('removes its native event listeners when closed', async () => {
    const initialCount = DeviceEventEmitter.listenerCount('connection');
    const { listener } = await startListener();

    listener.close();

    expect(DeviceEventEmitter.listenerCount('connection')).toBe(initialCount);
  });

  test('closes an accepted socket only after its writes are flushed', async () => {
    const { accepted } = await startListener();
    tcpModule.acceptSocket(-1);
    await accepted[0].connect();
    accepted[0].send(BINARY);

    accepted[0].close();
    const isOpenBeforeFlush = tcpModule.openIds.has(-1);
    tcpModule.emit('written', { id: -1, msgId: tcpModule.writes[0].messageId });

    expect([isOpenBeforeFlush, tcpModule.openIds.has(-1)]).toEqual([
      true,
      false,
    ]);
  });
});
