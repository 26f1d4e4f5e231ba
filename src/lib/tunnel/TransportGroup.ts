import type { RespTransport } from '../resp/RespTransport';
import type { StreamOpener } from './SocketProvider';
import { StreamTransport } from './StreamTransport';

/** Tracks live transports so that they can be closed together. */
export class TransportGroup {
  private readonly transports = new Set<RespTransport>();
  private isClosed = false;

  /** After `close`, the returned transport is already closed. */
  createTransport(openStream: StreamOpener): RespTransport {
    const transport: RespTransport = new StreamTransport(openStream, () =>
      this.transports.delete(transport),
    );
    this.transports.add(transport);
    if (this.isClosed) transport.close();
    return transport;
  }

  close(): void {
    this.isClosed = true;
    for (const transport of [...this.transports]) transport.close();
  }
}
