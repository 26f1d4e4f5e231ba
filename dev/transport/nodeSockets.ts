import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import { asBytes } from '../../src/lib/bytes/byteString';
import type { Endpoint, TlsOptions } from '../../src/lib/connection/Connector';
import {
  LOOPBACK_HOST,
  type ByteStream,
  type SocketProvider,
  type StreamEvents,
} from '../../src/lib/tunnel/SocketProvider';
import { createEndpointError } from '../../src/lib/tunnel/transportErrors';

function attachSocket(socket: net.Socket, events: StreamEvents): ByteStream {
  socket.setNoDelay(true);
  socket.on('data', (chunk) =>
    events.onData(asBytes(chunk.toString('latin1'))),
  );
  socket.on('error', (error) => events.onClose(error));
  socket.on('close', () => events.onClose());
  return {
    write: (data) => socket.write(data, 'latin1'),
    close: () => socket.destroy(),
  };
}

/** A refusal on every address of a host is an AggregateError with an empty message. */
function describeError(error: NodeJS.ErrnoException): string | undefined {
  return error.message.trim() || error.code;
}

function connectTcp(endpoint: Endpoint, events: StreamEvents): net.Socket {
  const socket = net.connect(endpoint.port, endpoint.host);
  const handleConnectError = (error: Error) =>
    events.onClose(
      createEndpointError(
        'transport.unreachable',
        endpoint,
        describeError(error),
      ),
    );
  socket.once('error', handleConnectError);
  socket.once('connect', () => {
    socket.off('error', handleConnectError);
    events.onOpen();
  });
  return socket;
}

function connectTls(
  endpoint: Endpoint,
  options: TlsOptions,
  events: StreamEvents,
): net.Socket {
  const serverName = options.serverName ?? endpoint.host;
  const socket = tls.connect({
    host: endpoint.host,
    port: endpoint.port,
    // RFC 6066 does not allow an IP address as SNI.
    servername: net.isIP(serverName) ? undefined : serverName,
    checkServerIdentity: (_host, certificate) =>
      tls.checkServerIdentity(serverName, certificate),
    rejectUnauthorized: options.verify,
    ca: options.ca,
    cert: options.clientIdentity?.certificate,
    key: options.clientIdentity?.privateKey,
  });
  let isTcpConnected = false;
  const getErrorCode = () => {
    if (!isTcpConnected) return 'transport.unreachable';
    return options.verify && socket.authorizationError
      ? 'transport.certificateRejected'
      : 'transport.tlsHandshakeFailed';
  };
  const handleConnectError = (error: Error) =>
    events.onClose(
      createEndpointError(getErrorCode(), endpoint, describeError(error)),
    );
  socket.once('error', handleConnectError);
  socket.once('connect', () => {
    isTcpConnected = true;
    events.onStage('tls');
  });
  socket.once('secureConnect', events.onOpen);
  // In TLS 1.3 a server refuses the client's certificate after the handshake.
  socket.once('data', () => socket.off('error', handleConnectError));
  return socket;
}

export const nodeSockets: SocketProvider = {
  connect(endpoint, tlsOptions, events) {
    events.onStage('tcp');
    const socket = tlsOptions
      ? connectTls(endpoint, tlsOptions, events)
      : connectTcp(endpoint, events);
    return attachSocket(socket, events);
  },

  async listen(onAccept) {
    const server = net.createServer((socket) =>
      onAccept((events) => {
        events.onOpen();
        return {
          ...attachSocket(socket, events),
          close: () => socket.destroySoon(),
        };
      }),
    );
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    const { port } = server.address() as net.AddressInfo;
    return { port, close: () => server.close() };
  },
};
