import type { ByteString } from '../bytes/byteString';
import type { Session } from '../connection/Session';
import { Emitter } from '../Emitter';
import { CliRunner } from './CliRunner';
import { listKnownSecrets, maskArguments } from './maskSecrets';
import { formatCommandLine } from './quoteArgument';

type LostState = 'transaction' | 'watch' | 'signIn';

/** What the CLI keeps for a session outside Redux state: its sockets, and the passwords as typed. */
export class CliConsole {
  readonly runner: CliRunner;
  /** The lines as typed, by entry id. */
  readonly typedLines = new Map<string, string>();
  /** The unsent input, kept while another screen is open. */
  draft = '';
  /** Lost state that waits for the running command's entry, which explains it. */
  readonly pendingLosses: LostState[] = [];
  readonly lossAdded = new Emitter();

  private knownSecrets?: ByteString[];

  constructor(private readonly session: Session) {
    this.runner = new CliRunner(session);
    const addLoss = (loss: LostState) => {
      this.pendingLosses.push(loss);
      this.lossAdded.emit();
    };
    this.runner.stateLost.subscribe(addLoss);
    session.stateChanges.subscribe(({ status }) => {
      if (status === 'idle' && this.runner.state.authCommand) addLoss('signIn');
    });
  }

  /** Prefixes `commands` with the lines that give a batch the CLI's user and database. The password has to be typed again. */
  prependState(commands: string): string {
    const { authCommand, targetDbIndex } = this.runner.state;
    const isOtherDatabase = targetDbIndex !== this.session.dbIndex;
    return [
      ...(authCommand ? [formatCommandLine(maskArguments(authCommand))] : []),
      ...(isOtherDatabase ? [`SELECT ${targetDbIndex}`] : []),
      commands,
    ].join('\n');
  }

  /** The secrets that history has to mask. Rejects if the secure store refuses. */
  async loadKnownSecrets(): Promise<ByteString[]> {
    this.knownSecrets ??= listKnownSecrets(await this.session.readSecrets());
    return this.knownSecrets;
  }
}
