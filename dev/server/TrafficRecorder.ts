import type { ByteString } from '../../src/lib/bytes/byteString';
import type {
  Connector,
  ConnectorOptions,
} from '../../src/lib/connection/Connector';
import { Queue } from '../../src/lib/Queue';
import { RespDecoder } from '../../src/lib/resp/RespDecoder';
import type { RespTransport } from '../../src/lib/resp/RespTransport';
import { createNodeConnector } from '../transport/createNodeConnector';
import { createCommandParser } from './createCommandParser';
import { createIdentificationFilter } from './createIdentificationFilter';

/** Observes and disturbs the sockets that `createConnector` opens. */
export class TrafficRecorder {
  /** Every command since `reset`, on any socket, without the CLIENT commands that open each. */
  commands: string[][] = [];
  /** The options of every connector created. */
  readonly connectorOptions: ConnectorOptions[] = [];

  /** A command's depth is one more than that of the deepest reply received before it was sent. */
  private sentDepth = 0;
  private receivedDepth = 0;
  private depthAtReset = 0;
  private readonly dropBySocket = new Map<RespTransport, () => void>();
  private readonly heldDeliveries: (() => void)[] = [];
  private isHolding = false;
  private holdTrigger?: string;

  constructor(private readonly createInnerConnector = createNodeConnector) {}

  readonly createConnector = (options: ConnectorOptions): Connector => {
    this.connectorOptions.push(options);
    const connector = this.createInnerConnector(options);
    const transports: RespTransport[] = [];
    return {
      createTransport: (endpoint) => {
        const transport = connector.createTransport(endpoint);
        transports.push(transport);
        return this.wrapTransport(transport);
      },
      close: () => {
        connector.close();
        transports.forEach((transport) => this.dropBySocket.delete(transport));
      },
    };
  };

  /** The longest chain of write-then-reply waits since `reset`. Parallel requests count once. */
  get roundTripCount(): number {
    return this.sentDepth - this.depthAtReset;
  }

  get commandNames(): string[] {
    return this.commands.map(([name = '']) => name.toUpperCase());
  }

  get openSocketCount(): number {
    return this.dropBySocket.size;
  }

  reset(): void {
    this.commands = [];
    this.depthAtReset = this.receivedDepth = this.sentDepth;
  }

  /**
   * Holds replies, at once or from the write that contains `fromCommand`.
   * Commands still reach the server.
   */
  holdReplies(fromCommand?: string): void {
    this.holdTrigger = fromCommand;
    this.isHolding = fromCommand === undefined;
  }

  releaseReplies(): void {
    this.holdTrigger = undefined;
    this.isHolding = false;
    for (const deliver of this.heldDeliveries.splice(0)) deliver();
  }

  /** Ends every socket as a network failure would, and discards held replies. */
  dropSockets(): void {
    this.heldDeliveries.length = 0;
    this.releaseReplies();
    for (const drop of [...this.dropBySocket.values()]) drop();
  }

  private wrapTransport(transport: RespTransport): RespTransport {
    const pendingDepths = new Queue<number>();
    let closeListener: (error?: Error) => void = () => {};

    const isIdentification = createIdentificationFilter();
    const parseCommands = createCommandParser((command) => {
      // Nothing waits for these replies, so they add no depth.
      if (isIdentification(command)) return pendingDepths.add(0);
      this.commands.push(command);
      pendingDepths.add(this.receivedDepth + 1);
      this.sentDepth = Math.max(this.sentDepth, this.receivedDepth + 1);
      if (command[0]?.toUpperCase() === this.holdTrigger) this.holdReplies();
    });
    const replyDecoder = new RespDecoder(() => {
      const depth = pendingDepths.remove() ?? 0;
      this.receivedDepth = Math.max(this.receivedDepth, depth);
    });
    const countReplies = (chunk: ByteString) => {
      try {
        replyDecoder.push(chunk);
      } catch {
        // The client under test reports a stream that is not RESP2.
      }
    };
    const close = () => {
      this.dropBySocket.delete(transport);
      transport.close();
    };
    const deliver = (delivery: () => void) => {
      if (this.isHolding) this.heldDeliveries.push(() => deliver(delivery));
      else if (this.dropBySocket.has(transport)) delivery();
    };
    const reportClose = (error?: Error) => {
      close();
      closeListener(error);
    };
    transport.onClose((error) => deliver(() => reportClose(error)));

    return {
      connect: async (onStage) => {
        this.dropBySocket.set(transport, () =>
          reportClose(new Error('read ECONNRESET')),
        );
        try {
          await transport.connect(onStage);
        } catch (error) {
          close();
          throw error;
        }
      },
      send(data) {
        parseCommands(Buffer.from(data, 'latin1'));
        transport.send(data);
      },
      onData: (listener) =>
        transport.onData((chunk) =>
          deliver(() => {
            countReplies(chunk);
            listener(chunk);
          }),
        ),
      onClose(listener) {
        closeListener = listener;
      },
      close,
    };
  }
}
