import { type Endpoint, formatEndpoint } from '../connection/Connector';
import type { Session } from '../connection/Session';
import { Emitter } from '../Emitter';
import { isUnanswered } from '../errors';
import { runCommand } from '../resp/CommandRunner';
import { createNotConnectedError, type RespClient } from '../resp/RespClient';
import type { SocketState } from './SocketState';

interface SocketEntry {
  client: Promise<RespClient>;
  /** Rejects `client` if it is still opening. */
  abort: () => void;
}

/** One socket per node, opened on first use in the database and as the user that `state` names. */
export class CliSockets {
  /** Fires with the node of a socket that closed for another reason than `close`. */
  readonly dropped = new Emitter<Endpoint>();
  private readonly entries = new Map<string, SocketEntry>();

  constructor(
    private readonly session: Session,
    private readonly state: SocketState,
  ) {}

  getClient(endpoint: Endpoint): Promise<RespClient> {
    const address = formatEndpoint(endpoint);
    const entry = this.entries.get(address) ?? this.createEntry(endpoint);
    this.entries.set(address, entry);
    return entry.client;
  }

  /** Closes every socket but the one to `keptEndpoint`. Commands that await a reply reject. */
  close(keptEndpoint?: Endpoint): void {
    const keptAddress = keptEndpoint && formatEndpoint(keptEndpoint);
    for (const [address, entry] of [...this.entries]) {
      if (address === keptAddress) continue;
      this.entries.delete(address);
      entry.abort();
    }
  }

  private createEntry(endpoint: Endpoint): SocketEntry {
    const address = formatEndpoint(endpoint);
    const opening = this.openClient(endpoint);
    let rejectClient: (error: Error) => void;
    const entry: SocketEntry = {
      client: new Promise((resolve, reject) => {
        rejectClient = reject;
        opening.then(resolve, reject);
      }),
      abort: () => {
        rejectClient(createNotConnectedError());
        void opening.then((client) => client.close(), handleClose);
      },
    };
    const handleClose = () => {
      if (this.entries.get(address) !== entry) return;
      this.entries.delete(address);
      this.dropped.emit(endpoint);
    };
    void opening.then(
      (client) =>
        client.isClosed ? handleClose() : client.closed.subscribe(handleClose),
      handleClose,
    );
    return entry;
  }

  private async openClient(endpoint: Endpoint): Promise<RespClient> {
    const { state } = this;
    const client = await this.session.openClient({
      endpoint,
      dbIndex: state.dbIndex,
      purpose: 'cli',
      canPing: () => !state.isInTransaction,
    });
    if (state.authCommand === undefined) return client;
    try {
      await runCommand(client, state.authCommand);
      return client;
    } catch (error) {
      // A refused sign-in is reported once; later sockets use the connection's own user.
      if (!client.isClosed) state.authCommand = undefined;
      client.close();
      // The command that waits for this socket has not been sent.
      throw isUnanswered(error) ? createNotConnectedError() : error;
    }
  }
}
