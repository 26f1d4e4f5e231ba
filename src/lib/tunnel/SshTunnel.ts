import type { Endpoint, SshOptions } from '../connection/Connector';
import { openWhenReady } from './openWhenReady';
import type {
  ByteStream,
  SocketProvider,
  StreamEvents,
} from './SocketProvider';
import type { CreateSshClient, SshClient } from './SshClient';
import { StreamTransport } from './StreamTransport';

interface SharedConnection {
  client: SshClient;
  /** One entry per stream that uses the connection. */
  streams: Set<StreamEvents>;
}

/**
 * Forwards streams over one shared SSH connection. It opens with the first
 * stream and closes with the last, so a retry never inherits a stalled one.
 */
export class SshTunnel {
  private connection?: SharedConnection;

  constructor(
    private readonly options: SshOptions,
    private readonly sockets: SocketProvider,
    private readonly createSshClient: CreateSshClient,
  ) {}

  openStream(endpoint: Endpoint, events: StreamEvents): ByteStream {
    events.onStage('ssh');
    const connection = (this.connection ??= this.openConnection());
    connection.streams.add(events);
    const channel = openWhenReady(connection.client.ready, events, () => {
      events.onStage('tcp');
      return connection.client.openChannel(endpoint, events);
    });
    return {
      write: (data) => channel.write(data),
      close: () => {
        channel.close();
        connection.streams.delete(events);
        if (connection.streams.size === 0) this.closeConnection(connection);
      },
    };
  }

  private openConnection(): SharedConnection {
    const { host, port } = this.options;
    const socket = new StreamTransport((events) =>
      this.sockets.connect({ host, port }, undefined, events),
    );
    const connection: SharedConnection = {
      client: this.createSshClient(socket, this.options, (error) =>
        this.closeConnection(connection, error),
      ),
      streams: new Set(),
    };
    return connection;
  }

  private closeConnection(connection: SharedConnection, error?: Error): void {
    if (this.connection !== connection) return;
    this.connection = undefined;
    connection.client.close();
    for (const events of [...connection.streams]) events.onClose(error);
  }
}
