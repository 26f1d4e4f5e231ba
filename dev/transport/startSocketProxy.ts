import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Connector } from '../../src/lib/connection/Connector';
import type { RespTransport } from '../../src/lib/resp/RespTransport';
import { LOOPBACK_HOST } from '../../src/lib/tunnel/SocketProvider';
import { createNodeConnector } from './createNodeConnector';
import { nodeCredentialParser } from './nodeCredentialParser';
import {
  serializeError,
  type CredentialRequest,
  type CredentialResponse,
  type ProxyRequest,
  type TransportEvent,
} from './proxyProtocol';

export interface SocketProxy {
  url: string;
  close: () => Promise<void>;
}

function parseCredential(request: CredentialRequest): Promise<unknown> {
  switch (request.type) {
    case 'parseSshKey':
      return nodeCredentialParser.parseSshKey(request.text, request.passphrase);
    case 'parseCertificates':
      return nodeCredentialParser.parseCertificates(request.text);
    case 'parseClientIdentity':
      return nodeCredentialParser.parseClientIdentity(
        request.identity,
        request.passphrase,
      );
  }
}

function serveClient(webSocket: WebSocket): void {
  const transports = new Map<number, RespTransport>();
  let connector: Connector | undefined;

  const sendMessage = (message: TransportEvent | CredentialResponse) =>
    webSocket.send(JSON.stringify(message));

  function connectTransport(id: number, transport: RespTransport): void {
    const reportClose = (error: unknown) => {
      transports.delete(id);
      sendMessage({
        type: 'close',
        id,
        error: error ? serializeError(error) : undefined,
      });
    };
    transports.set(id, transport);
    transport.onData((data) => sendMessage({ type: 'data', id, data }));
    transport.onClose(reportClose);
    transport
      .connect((stage) => sendMessage({ type: 'stage', id, stage }))
      .then(() => sendMessage({ type: 'open', id }), reportClose);
  }

  function handleRequest(request: ProxyRequest): void {
    switch (request.type) {
      case 'connect':
        connector ??= createNodeConnector(request.options);
        connectTransport(
          request.id,
          connector.createTransport(request.endpoint),
        );
        break;
      case 'write':
        transports.get(request.id)?.send(request.data);
        break;
      case 'close':
        transports.get(request.id)?.close();
        transports.delete(request.id);
        break;
      default:
        parseCredential(request).then(
          (result) => sendMessage({ result }),
          (error: unknown) => sendMessage({ error: serializeError(error) }),
        );
    }
  }

  webSocket.on('message', (message: Buffer) => {
    try {
      handleRequest(JSON.parse(message.toString()) as ProxyRequest);
    } catch {
      webSocket.terminate();
    }
  });
  webSocket.on('error', () => webSocket.terminate());
  webSocket.on('close', () => connector?.close());
}

/**
 * Lends Node's sockets to the browser preview. Any web page can open a
 * WebSocket to loopback, so only the preview's own origins are accepted.
 */
export async function startSocketProxy({
  getAllowedOrigins,
}: {
  getAllowedOrigins: () => string[];
}): Promise<SocketProxy> {
  const server = new WebSocketServer({
    host: LOOPBACK_HOST,
    port: 0,
    verifyClient: ({ origin }: { origin: string }) =>
      getAllowedOrigins().includes(origin),
  });
  server.on('connection', serveClient);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `ws://${LOOPBACK_HOST}:${port}`,
    async close() {
      for (const client of server.clients) client.terminate();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
