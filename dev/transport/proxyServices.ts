import type {
  Connector,
  ConnectorOptions,
  CredentialParser,
} from '../../src/lib/connection/Connector';
import { AppError } from '../../src/lib/errors';
import type { StreamEvents } from '../../src/lib/tunnel/SocketProvider';
import { TransportGroup } from '../../src/lib/tunnel/TransportGroup';
import {
  deserializeError,
  type CredentialRequest,
  type CredentialResponse,
  type ProxyRequest,
  type TransportEvent,
} from './proxyProtocol';

interface ProxyChannel {
  send(request: ProxyRequest): void;
  close(): void;
}

/** Opens a WebSocket that queues requests until it is connected. */
function openChannel<Message>(
  url: string,
  onMessage: (message: Message) => void,
  onClose: (error: AppError) => void,
): ProxyChannel {
  const webSocket = new WebSocket(url);
  const queuedMessages: string[] = [];
  webSocket.onopen = () => {
    for (const message of queuedMessages.splice(0)) webSocket.send(message);
  };
  webSocket.onmessage = ({ data }: { data: string }) =>
    onMessage(JSON.parse(data) as Message);
  webSocket.onclose = () =>
    onClose(
      new AppError('transport.unreachable', `WebSocket to ${url} closed`, {
        params: { address: url },
        detail: 'The preview’s socket proxy is not running.',
      }),
    );
  return {
    send(request) {
      const message = JSON.stringify(request);
      if (webSocket.readyState === WebSocket.OPEN) webSocket.send(message);
      else queuedMessages.push(message);
    },
    close: () => webSocket.close(),
  };
}

function dispatchEvent(event: TransportEvent, events: StreamEvents): void {
  switch (event.type) {
    case 'stage':
      return events.onStage(event.stage);
    case 'open':
      return events.onOpen();
    case 'data':
      return events.onData(event.data);
    case 'close':
      return events.onClose(event.error && deserializeError(event.error));
  }
}

function createProxyConnector(
  url: string,
  options: ConnectorOptions,
): Connector {
  const group = new TransportGroup();
  const eventsById = new Map<number, StreamEvents>();
  let channel: ProxyChannel | undefined;
  let nextId = 0;

  const handleEvent = (event: TransportEvent) => {
    const events = eventsById.get(event.id);
    if (events) dispatchEvent(event, events);
  };
  const handleChannelClose = (error: AppError) => {
    channel = undefined;
    for (const events of [...eventsById.values()]) events.onClose(error);
  };

  return {
    createTransport: (endpoint) =>
      group.createTransport((events) => {
        const id = nextId++;
        eventsById.set(id, events);
        channel ??= openChannel(url, handleEvent, handleChannelClose);
        channel.send({ type: 'connect', id, endpoint, options });
        return {
          write: (data) => channel?.send({ type: 'write', id, data }),
          close() {
            eventsById.delete(id);
            channel?.send({ type: 'close', id });
          },
        };
      }),
    close() {
      group.close();
      channel?.close();
    },
  };
}

function requestParse<Result>(
  url: string,
  request: CredentialRequest,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleResponse = (response: CredentialResponse<Result>) => {
      if ('error' in response) reject(deserializeError(response.error));
      else resolve(response.result);
      channel.close();
    };
    const channel = openChannel(url, handleResponse, reject);
    channel.send(request);
  });
}

/** The browser's side of the socket proxy at `url`. */
export function createProxyServices(url: string): {
  createConnector: (options: ConnectorOptions) => Connector;
  credentialParser: CredentialParser;
} {
  return {
    createConnector: (options) => createProxyConnector(url, options),
    credentialParser: {
      parseSshKey: (text, passphrase) =>
        requestParse(url, { type: 'parseSshKey', text, passphrase }),
      parseCertificates: (text) =>
        requestParse(url, { type: 'parseCertificates', text }),
      parseClientIdentity: (identity, passphrase) =>
        requestParse(url, {
          type: 'parseClientIdentity',
          identity,
          passphrase,
        }),
    },
  };
}
