import type { Connector, ConnectorOptions } from '../connection/Connector';
import type { SocketProvider } from './SocketProvider';
import { TransportGroup } from './TransportGroup';

export function createConnector(
  { tls, ssh }: ConnectorOptions,
  { sockets }: { sockets: SocketProvider },
): Connector {
  if (ssh) throw new Error('options.ssh is not supported');
  const group = new TransportGroup();
  return {
    createTransport: (endpoint) =>
      group.createTransport((events) => sockets.connect(endpoint, tls, events)),
    close: () => group.close(),
  };
}
