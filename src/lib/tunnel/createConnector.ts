import type {
  Connector,
  ConnectorOptions,
  Endpoint,
  SshOptions,
} from '../connection/Connector';
import { openTlsRelay } from './openTlsRelay';
import { openWhenReady } from './openWhenReady';
import type { SocketProvider, StreamOpener } from './SocketProvider';
import type { CreateSshClient } from './SshClient';
import { SshTunnel } from './SshTunnel';
import { TransportGroup } from './TransportGroup';

export interface ConnectorPlatform {
  sockets: SocketProvider;
  /** Called only for a connection that uses SSH, whose code is large. */
  loadSsh: () => Promise<{ createSshClient: CreateSshClient }>;
}

export function createConnector(
  { tls, ssh }: ConnectorOptions,
  { sockets, loadSsh }: ConnectorPlatform,
): Connector {
  const group = new TransportGroup();
  let tunnel: SshTunnel | undefined;

  function createChannelOpener(
    endpoint: Endpoint,
    options: SshOptions,
  ): StreamOpener {
    return (events) =>
      openWhenReady(loadSsh(), events, ({ createSshClient }) => {
        tunnel ??= new SshTunnel(options, sockets, createSshClient);
        return tunnel.openStream(endpoint, events);
      });
  }

  function createOpener(endpoint: Endpoint): StreamOpener {
    if (!ssh) return (events) => sockets.connect(endpoint, tls, events);
    const openChannel = createChannelOpener(endpoint, ssh);
    if (!tls) return openChannel;
    return (events) =>
      openTlsRelay({ endpoint, tls, sockets, openChannel }, events);
  }

  return {
    createTransport: (endpoint) =>
      group.createTransport(createOpener(endpoint)),
    close: () => group.close(),
  };
}
