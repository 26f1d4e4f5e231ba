import type { ByteString } from '../bytes/byteString';
import { Emitter } from '../Emitter';
import { AppError } from '../errors';
import type { RespTransport, TransportStage } from '../resp/RespTransport';
import type { ByteStream, StreamOpener } from './SocketProvider';
import { createCancelledError } from './transportErrors';

/** Gives any stream the lifecycle that `RespTransport` promises. */
export class StreamTransport implements RespTransport {
  private state: 'idle' | 'connecting' | 'open' | 'closed' = 'idle';
  private stream?: ByteStream;
  private pendingConnect?: { resolve(): void; reject(error: Error): void };
  private readonly dataEmitter = new Emitter<ByteString>();
  private readonly closeEmitter = new Emitter<Error | undefined>();

  /** `onRelease` is called once, however the transport ends. */
  constructor(
    private readonly openStream: StreamOpener,
    private readonly onRelease?: () => void,
  ) {}

  connect(onStage?: (stage: TransportStage) => void): Promise<void> {
    if (this.state !== 'idle') return Promise.reject(createCancelledError());
    this.state = 'connecting';
    return new Promise((resolve, reject) => {
      this.pendingConnect = { resolve, reject };
      this.stream = this.openStream({
        onStage: (stage) => {
          if (this.state === 'connecting') onStage?.(stage);
        },
        onOpen: () => this.handleOpen(),
        onData: (chunk) => this.handleData(chunk),
        onClose: (error) => this.handleClose(error),
      });
      // The transport may have closed before the stream was returned.
      if (this.state === 'closed') this.stream.close();
    });
  }

  send(data: ByteString): void {
    if (this.state === 'open') this.stream?.write(data);
  }

  onData(listener: (chunk: ByteString) => void): void {
    this.dataEmitter.subscribe(listener);
  }

  onClose(listener: (error?: Error) => void): void {
    this.closeEmitter.subscribe(listener);
  }

  close(): void {
    if (this.state === 'connecting') {
      this.pendingConnect?.reject(createCancelledError());
    }
    this.release();
  }

  private handleOpen(): void {
    if (this.state !== 'connecting') return;
    this.state = 'open';
    this.pendingConnect?.resolve();
  }

  private handleData(chunk: ByteString): void {
    if (this.state === 'open') this.dataEmitter.emit(chunk);
  }

  private handleClose(error?: Error): void {
    const previousState = this.state;
    this.release();
    if (previousState === 'open') this.closeEmitter.emit(error);
    if (previousState === 'connecting') {
      this.pendingConnect?.reject(
        error ??
          new AppError(
            'transport.closedWhileConnecting',
            'Stream closed before it opened',
          ),
      );
    }
  }

  private release(): void {
    if (this.state === 'closed') return;
    this.state = 'closed';
    this.stream?.close();
    this.onRelease?.();
  }
}
