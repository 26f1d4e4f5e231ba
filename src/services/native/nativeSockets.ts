import type { Endpoint, TlsOptions } from '../../lib/connection/Connector';
import { hasErrorCode } from '../../lib/errors';
import { openWhenReady } from '../../lib/tunnel/openWhenReady';
import type {
  ByteStream,
  SocketProvider,
  StreamEvents,
} from '../../lib/tunnel/SocketProvider';
import { createEndpointError } from '../../lib/tunnel/transportErrors';
import {
  isLocalNetworkHost,
  needsLocalNetworkPermission,
  requestLocalNetworkPermission,
} from './localNetworkPermission';
import { connectSocket, listenOnLoopback } from './tcpSockets';

/** Longer than the connect sequence's timeout, so it only frees the native socket. */
const TCP_TIMEOUT_MS = 15_000;
/** Shorter than that timeout, so that the user learns why a blocked connection stalls. */
const BLOCKED_TCP_TIMEOUT_MS = 5_000;

/** A private address behind a VPN needs no permission, so the attempt is still made. */
function connectWithoutPermission(
  endpoint: Endpoint,
  tls: TlsOptions | undefined,
  events: StreamEvents,
): ByteStream {
  const onClose = (error?: Error) =>
    events.onClose(
      hasErrorCode(error, 'transport.unreachable')
        ? createEndpointError(
            'transport.localNetworkDenied',
            endpoint,
            error.info.detail,
          )
        : error,
    );
  return connectSocket(
    endpoint,
    tls,
    { ...events, onClose },
    BLOCKED_TCP_TIMEOUT_MS,
  );
}

export const nativeSockets: SocketProvider = {
  connect(endpoint, tls, events) {
    const openSocket = () =>
      connectSocket(endpoint, tls, events, TCP_TIMEOUT_MS);
    if (!needsLocalNetworkPermission(endpoint.host)) return openSocket();
    return openWhenReady(
      requestLocalNetworkPermission(),
      events,
      (isGranted) =>
        !isGranted && isLocalNetworkHost(endpoint.host)
          ? connectWithoutPermission(endpoint, tls, events)
          : openSocket(),
    );
  },
  listen: listenOnLoopback,
};
