import type { Endpoint, TlsOptions } from '../connection/Connector';
import { AppError } from '../errors';
import type { RespTransport } from '../resp/RespTransport';
import {
  LOOPBACK_HOST,
  type ByteStream,
  type LoopbackListener,
  type SocketProvider,
  type StreamEvents,
  type StreamOpener,
} from './SocketProvider';
import { StreamTransport } from './StreamTransport';
import { createEndpointError } from './transportErrors';

interface TlsRelayOptions {
  endpoint: Endpoint;
  tls: TlsOptions;
  sockets: SocketProvider;
  openChannel: StreamOpener;
}

/**
 * Runs TLS inside an SSH channel. The platform's TLS works only on its own
 * sockets, so it connects to a single-use loopback listener that relays the
 * channel.
 */
export function openTlsRelay(
  { endpoint, tls, sockets, openChannel }: TlsRelayOptions,
  events: StreamEvents,
): ByteStream {
  const channel = new StreamTransport(openChannel);
  let listener: LoopbackListener | undefined;
  let relay: RespTransport | undefined;
  let tlsSocket: ByteStream | undefined;
  let isClosed = false;

  // Closing the relay, rather than the TLS socket, lets the last reply through.
  channel.onClose((error) => (relay ? relay.close() : events.onClose(error)));
  channel.onData((chunk) => relay?.send(chunk));

  function acceptSocket(openSocket: StreamOpener): void {
    listener?.close();
    const socket = new StreamTransport(openSocket);
    // An accepted socket is open already, so this resolves at once.
    void socket.connect();
    if (relay || isClosed) return socket.close();
    relay = socket;
    relay.onData((chunk) => channel.send(chunk));
  }

  function connectTls(port: number): ByteStream {
    return sockets.connect(
      { host: LOOPBACK_HOST, port },
      { ...tls, serverName: tls.serverName ?? endpoint.host },
      {
        ...events,
        // These stages and addresses are the listener's, not the server's.
        onStage: () => undefined,
        onClose: (error) =>
          events.onClose(
            error instanceof AppError
              ? createEndpointError(error.code, endpoint, error.info.detail)
              : error,
          ),
      },
    );
  }

  async function openStream(): Promise<void> {
    await channel.connect((stage) => events.onStage(stage));
    events.onStage('tls');
    listener = await sockets.listen(acceptSocket);
    if (isClosed) return listener.close();
    tlsSocket = connectTls(listener.port);
  }

  openStream().catch((error: Error) => events.onClose(error));
  return {
    write: (data) => tlsSocket?.write(data),
    close() {
      isClosed = true;
      tlsSocket?.close();
      listener?.close();
      relay?.close();
      channel.close();
    },
  };
}
