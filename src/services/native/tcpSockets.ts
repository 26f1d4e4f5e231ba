import TcpSocket from 'react-native-tcp-socket';
import { asBytes, type ByteString } from '../../lib/bytes/byteString';
import type { Endpoint, TlsOptions } from '../../lib/connection/Connector';
import {
  LOOPBACK_HOST,
  type ByteStream,
  type LoopbackListener,
  type StreamEvents,
  type StreamOpener,
} from '../../lib/tunnel/SocketProvider';
import { createEndpointError } from '../../lib/tunnel/transportErrors';

type Socket = InstanceType<typeof TcpSocket.Socket>;

/** The patched library starts a failed certificate check's message with this, on both platforms. */
const CERTIFICATE_ERROR_PREFIX = 'Certificate rejected: ';

/** Bytes cross the native boundary as base64, which `atob` and `btoa` convert natively. */
function decodeChunk(base64: unknown): ByteString {
  return asBytes(atob(base64 as string));
}

function createSocket(
  { host, port }: Endpoint,
  tls: TlsOptions | undefined,
  connectTimeout: number,
  onConnect: () => void,
): Socket {
  const tcpOptions = { host, port, connectTimeout };
  if (!tls) return TcpSocket.createConnection(tcpOptions, onConnect);
  const tlsOptions = {
    ...tcpOptions,
    rejectUnauthorized: tls.verify,
    servername: tls.serverName ?? host,
    ...(tls.ca !== undefined && { ca: tls.ca }),
    ...(tls.clientIdentity && {
      cert: tls.clientIdentity.certificate,
      key: tls.clientIdentity.privateKey,
    }),
  };
  return TcpSocket.connectTLS(tlsOptions, onConnect);
}

function createTlsError(endpoint: Endpoint, message?: string): Error {
  return message?.startsWith(CERTIFICATE_ERROR_PREFIX)
    ? createEndpointError(
        'transport.certificateRejected',
        endpoint,
        message.slice(CERTIFICATE_ERROR_PREFIX.length),
      )
    : createEndpointError('transport.tlsHandshakeFailed', endpoint, message);
}

/** `tcpTimeoutMs` bounds the TCP stage, which cannot be cancelled. */
export function connectSocket(
  endpoint: Endpoint,
  tls: TlsOptions | undefined,
  events: StreamEvents,
  tcpTimeoutMs: number,
): ByteStream {
  let isTcpConnected = false;
  let hasReceivedData = false;
  let isClosed = false;
  // Android starts reading first, so 'data' and 'end' can precede 'connect'.
  let earlyEvents: (() => void)[] | undefined = [];

  function reportAfterConnect(report: () => void): void {
    if (earlyEvents) earlyEvents.push(report);
    else report();
  }

  function describeFailure(error?: Error): Error | undefined {
    const message = error?.message;
    if (!isTcpConnected) {
      return createEndpointError('transport.unreachable', endpoint, message);
    }
    // In TLS 1.3 a server refuses the client's certificate after the handshake.
    const isHandshakeFailure = tls && !hasReceivedData;
    return isHandshakeFailure ? createTlsError(endpoint, message) : error;
  }

  function handleConnect(): void {
    isTcpConnected = true;
    if (isClosed) return void socket.destroy();
    const reports = earlyEvents ?? [];
    earlyEvents = undefined;
    socket.setNoDelay(true);
    events.onOpen();
    for (const report of reports) report();
  }

  events.onStage('tcp');
  const socket = createSocket(endpoint, tls, tcpTimeoutMs, handleConnect);
  socket.setEncoding('base64');
  socket.on('handshake', () => {
    isTcpConnected = true;
    if (isClosed) socket.destroy();
    else events.onStage('tls');
  });
  socket.on('data', (base64) => {
    hasReceivedData = true;
    reportAfterConnect(() => events.onData(decodeChunk(base64)));
  });
  // The library closes the native socket on 'end'; a later write would crash Android.
  socket.on('end', () => reportAfterConnect(() => events.onClose()));
  socket.on('error', (error) => events.onClose(describeFailure(error)));
  socket.on('close', () => events.onClose(describeFailure()));

  return {
    write: (data) => socket.write(btoa(data), 'base64'),
    close() {
      isClosed = true;
      // Android ignores `destroy` until its connect thread has registered the socket.
      if (isTcpConnected) socket.destroy();
    },
  };
}

function openAcceptedSocket(socket: Socket, events: StreamEvents): ByteStream {
  let pendingWriteCount = 0;
  let isClosed = false;

  // Android's `end` and `destroy` both discard queued writes.
  function destroyIfFlushed(): void {
    if (isClosed && pendingWriteCount === 0) socket.destroy();
  }

  socket.setEncoding('base64');
  socket.setNoDelay(true);
  socket.on('data', (base64) => events.onData(decodeChunk(base64)));
  socket.on('error', events.onClose);
  socket.on('end', () => events.onClose());
  socket.on('close', () => events.onClose());
  events.onOpen();

  return {
    write(data) {
      pendingWriteCount++;
      socket.write(btoa(data), 'base64', () => {
        pendingWriteCount--;
        destroyIfFlushed();
      });
    },
    close() {
      isClosed = true;
      destroyIfFlushed();
    },
  };
}

export function listenOnLoopback(
  onAccept: (openStream: StreamOpener) => void,
): Promise<LoopbackListener> {
  const server = TcpSocket.createServer((socket) =>
    onAccept((events) => openAcceptedSocket(socket, events)),
  );
  const close = () => {
    // A second `close` throws on an Android executor thread.
    if (server.listening) server.close();
  };
  return new Promise((resolve, reject) => {
    server.on('error', reject);
    // Without `host`, the library listens on every interface.
    server.listen({ host: LOOPBACK_HOST, port: 0 }, () =>
      resolve({ port: server.address()?.port ?? 0, close }),
    );
  });
}
