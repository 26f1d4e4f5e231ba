import type { ByteString } from '../bytes/byteString';
import type { Endpoint, TlsOptions } from '../connection/Connector';
import type { TransportStage } from '../resp/RespTransport';

export const LOOPBACK_HOST = '127.0.0.1';

/** What a stream reports. `StreamTransport` ignores events that follow `onClose`. */
export interface StreamEvents {
  onStage: (stage: TransportStage) => void;
  onOpen: () => void;
  onData: (chunk: ByteString) => void;
  onClose: (error?: Error) => void;
}

/** `StreamTransport` calls `write` only while the stream is open, and `close` once. */
export interface ByteStream {
  write(data: ByteString): void;
  close(): void;
}

/** Starts a stream, which reports `onOpen` before any data. */
export type StreamOpener = (events: StreamEvents) => ByteStream;

export interface LoopbackListener {
  port: number;
  /** Stops accepting, and leaves accepted sockets open. Idempotent. */
  close(): void;
}

/** A platform's sockets. Failures to connect are reported as AppErrors. */
export interface SocketProvider {
  connect(
    endpoint: Endpoint,
    tls: TlsOptions | undefined,
    events: StreamEvents,
  ): ByteStream;
  /**
   * Listens on a free port of `LOOPBACK_HOST`. An accepted stream flushes its
   * writes before it closes.
   */
  listen(
    onAccept: (openStream: StreamOpener) => void,
  ): Promise<LoopbackListener>;
}
