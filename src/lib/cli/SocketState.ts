import type { Endpoint } from '../connection/Connector';
import { type RespReply, ServerError, StatusReply } from '../resp/reply';
import { getCommandName, getKeyword } from './commandNames';
import type { CommandArguments } from './parseCommandLine';

const STATE_COMMAND =
  /^(AUTH|DISCARD|EXEC|HELLO|MULTI|QUIT|RESET|SELECT|UNWATCH|WATCH)$/;

const UNQUEUED_COMMAND = /^(DISCARD|EXEC|MULTI|QUIT|RESET|WATCH)$/;

/** True for a command that changes how its socket treats later commands. */
export function isStateCommand(args: CommandArguments): boolean {
  return STATE_COMMAND.test(getCommandName(args));
}

export function isQueuedReply(reply: RespReply): boolean {
  return reply instanceof StatusReply && reply.bytes === 'QUEUED';
}

/** Follows the state that the user's commands give a socket on the server. */
export class SocketState {
  /** The last successful sign-in, which a new socket repeats. It is never stored. */
  authCommand?: CommandArguments;
  /** The commands of the open transaction, if there is one. */
  queuedCommands?: CommandArguments[];
  isWatching = false;
  /** The node that holds the open transaction or the watched keys. */
  pinnedEndpoint?: Endpoint;
  /** True from MULTI until the next command, unless keys are watched. */
  canMoveTransaction = false;

  constructor(public dbIndex: number) {}

  get isInTransaction(): boolean {
    return this.queuedCommands !== undefined;
  }

  /** The database that the next command acts on. A queued SELECT applies to the rest of its transaction. */
  get targetDbIndex(): number {
    const selection = this.queuedCommands?.findLast(
      (args) => getCommandName(args) === 'SELECT',
    );
    const dbIndex = Number(selection?.[1]);
    return Number.isInteger(dbIndex) ? dbIndex : this.dbIndex;
  }

  willQueue(args: CommandArguments): boolean {
    return this.isInTransaction && !UNQUEUED_COMMAND.test(getCommandName(args));
  }

  applyReply(
    args: CommandArguments,
    reply: RespReply,
    endpoint: Endpoint,
  ): void {
    const name = getCommandName(args);
    this.canMoveTransaction = false;
    if (this.queuedCommands && isQueuedReply(reply)) {
      this.queuedCommands.push(args);
    } else if (name === 'EXEC') {
      this.applyExecReply(reply, endpoint);
    } else if (!(reply instanceof ServerError)) {
      this.applySuccess(args, endpoint);
    }
  }

  endTransaction(): void {
    this.queuedCommands = undefined;
    this.isWatching = false;
    this.pinnedEndpoint = undefined;
  }

  /** Any reply to EXEC ends an open transaction, whose commands take effect only now. */
  private applyExecReply(reply: RespReply, endpoint: Endpoint): void {
    const { queuedCommands } = this;
    if (queuedCommands === undefined) return;
    this.endTransaction();
    if (!Array.isArray(reply)) return;
    queuedCommands.forEach((args, index) =>
      this.applyReply(args, reply[index] ?? null, endpoint),
    );
  }

  private applySuccess(args: CommandArguments, endpoint: Endpoint): void {
    switch (getCommandName(args)) {
      case 'SELECT':
        this.dbIndex = Number(args[1]);
        break;
      case 'AUTH':
        this.authCommand = args;
        break;
      case 'HELLO':
        if (args.some((_, index) => getKeyword(args, index) === 'AUTH')) {
          this.authCommand = args;
        }
        break;
      case 'MULTI':
        this.queuedCommands = [];
        this.canMoveTransaction = !this.isWatching;
        this.pinnedEndpoint = endpoint;
        break;
      case 'WATCH':
        this.isWatching = true;
        this.pinnedEndpoint = endpoint;
        break;
      case 'RESET':
        this.dbIndex = 0;
        this.authCommand = undefined;
        this.endTransaction();
        break;
      case 'DISCARD':
      case 'UNWATCH':
      case 'QUIT':
        this.endTransaction();
    }
  }
}
