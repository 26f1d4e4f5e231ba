import type { ByteString } from '../bytes/byteString';

/** The steps of opening a transport, in order. */
export type TransportStage = 'ssh' | 'tcp' | 'tls';

/** A byte stream to one server. Listeners are registered before `connect`. */
export interface RespTransport {
  /**
   * Calls `onStage` as each stage starts. Rejects with an AppError, also when
   * `close` is called first. The caller owns the timeout.
   */
  connect(onStage?: (stage: TransportStage) => void): Promise<void>;
  /** Does nothing once the transport has closed. */
  send(data: ByteString): void;
  onData(listener: (chunk: ByteString) => void): void;
  /** Fires at most once, when a connected transport ends other than by `close`. */
  onClose(listener: (error?: Error) => void): void;
  /** Idempotent. */
  close(): void;
}
