import { createCommandParser } from '../../dev/server/createCommandParser';
import { createIdentificationFilter } from '../../dev/server/createIdentificationFilter';
import { asBytes, type ByteString } from '../../src/lib/bytes/byteString';
import type { Connector } from '../../src/lib/connection/Connector';
import type {
  RespTransport,
  TransportStage,
} from '../../src/lib/resp/RespTransport';
import {
  createCancelledError,
  createEndpointError,
} from '../../src/lib/tunnel/transportErrors';

/** A string is raw RESP, sent at once. `silence` leaves the command unanswered. */
export type ScriptStep =
  | string
  | { reply: string; delayMs: number }
  | { drop: true }
  | { silence: true };

export interface Script {
  /** `refuse` rejects `connect`, and `stall` leaves it pending until `close`. */
  connect?: 'accept' | 'refuse' | 'stall';
  /** One step per command, in order, or a function of the command. */
  replies?: ScriptStep[] | ((command: string[]) => ScriptStep);
}

/** Replays a script, for what a real server cannot be made to do. It answers the CLIENT commands that open a socket itself. */
export class ScriptedTransport implements RespTransport {
  readonly writes: ByteString[] = [];
  readonly commands: string[][] = [];
  isClosed = false;

  private dataListener?: (chunk: ByteString) => void;
  private closeListener?: (error?: Error) => void;
  private rejectConnect?: (error: Error) => void;
  /** Steps run in order, so a slow reply delays those after it. */
  private lastStep = Promise.resolve();

  private readonly isIdentification = createIdentificationFilter();

  private readonly parseCommands = createCommandParser((command) => {
    if (this.isIdentification(command)) {
      this.lastStep = this.lastStep.then(() => this.runStep('+OK\r\n'));
      return;
    }
    const { replies = [] } = this.script;
    const step = Array.isArray(replies)
      ? replies[this.commands.length]
      : replies(command);
    this.commands.push(command);
    if (step) this.lastStep = this.lastStep.then(() => this.runStep(step));
  });

  constructor(private readonly script: Script = {}) {}

  async connect(onStage?: (stage: TransportStage) => void): Promise<void> {
    if (this.isClosed) throw createCancelledError();
    onStage?.('tcp');
    if (this.script.connect === 'refuse') {
      this.isClosed = true;
      throw createEndpointError(
        'transport.unreachable',
        { host: 'scripted.invalid', port: 1 },
        'connect ECONNREFUSED',
      );
    }
    if (this.script.connect === 'stall') {
      await new Promise((_resolve, reject) => (this.rejectConnect = reject));
    }
  }

  send(data: ByteString): void {
    if (this.isClosed) return;
    this.writes.push(data);
    this.parseCommands(Buffer.from(data, 'latin1'));
  }

  onData(listener: (chunk: ByteString) => void): void {
    this.dataListener = listener;
  }

  onClose(listener: (error?: Error) => void): void {
    this.closeListener = listener;
  }

  close(): void {
    this.isClosed = true;
    this.rejectConnect?.(createCancelledError());
  }

  /** Delivers raw bytes outside the script, such as part of a frame. */
  emitData(chunk: string): void {
    if (!this.isClosed) this.dataListener?.(asBytes(chunk));
  }

  drop(error = new Error('read ECONNRESET')): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.closeListener?.(error);
  }

  private async runStep(step: ScriptStep): Promise<void> {
    if (typeof step === 'string') {
      this.emitData(step);
    } else if ('drop' in step) {
      this.drop();
    } else if ('reply' in step) {
      await new Promise((resolve) => setTimeout(resolve, step.delayMs));
      this.emitData(step.reply);
    }
  }
}

/** Gives the nth transport the nth script. The last script repeats. */
export function createScriptedNetwork(...scripts: Script[]) {
  const transports: ScriptedTransport[] = [];

  function createConnector(): Connector {
    const ownTransports: ScriptedTransport[] = [];
    return {
      createTransport() {
        const script = scripts[transports.length] ?? scripts.at(-1);
        const transport = new ScriptedTransport(script);
        transports.push(transport);
        ownTransports.push(transport);
        return transport;
      },
      close: () => ownTransports.forEach((transport) => transport.close()),
    };
  }

  return { createConnector, transports };
}
