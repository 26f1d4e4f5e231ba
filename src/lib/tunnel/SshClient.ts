import type { Endpoint, SshOptions } from '../connection/Connector';
import type { RespTransport } from '../resp/RespTransport';
import type { ByteStream, StreamEvents } from './SocketProvider';

export interface SshClient {
  /** Resolves once authenticated. A failure calls `onClose` instead. */
  readonly ready: Promise<void>;
  /** Asks the SSH server to connect to `endpoint`. */
  openChannel(endpoint: Endpoint, events: StreamEvents): ByteStream;
  /** Closes the socket and stops the keepalive timer. */
  close(): void;
}

/** Connects `socket`, checks the host key and authenticates. */
export type CreateSshClient = (
  socket: RespTransport,
  options: SshOptions,
  onClose: (error?: Error) => void,
) => SshClient;
