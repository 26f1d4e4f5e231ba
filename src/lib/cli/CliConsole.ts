import type { ByteString } from '../bytes/byteString';
import type { Session } from '../connection/Session';
import { CliRunner } from './CliRunner';
import { listKnownSecrets } from './maskSecrets';

/** What the CLI keeps for a session outside Redux state: its sockets, and the passwords as typed. */
export class CliConsole {
  readonly runner: CliRunner;
  /** The lines as typed, by entry id. */
  readonly typedLines = new Map<string, string>();
  /** The unsent input, kept while another screen is open. */
  draft = '';
  /** Lost state that waits for the running command's entry, which explains it. */
  readonly pendingLosses: ('transaction' | 'watch')[] = [];

  private knownSecrets?: ByteString[];

  constructor(private readonly session: Session) {
    this.runner = new CliRunner(session);
    this.runner.stateLost.subscribe((loss) => this.pendingLosses.push(loss));
  }

  /** The secrets that history has to mask. Rejects if the secure store refuses. */
  async loadKnownSecrets(): Promise<ByteString[]> {
    this.knownSecrets ??= listKnownSecrets(await this.session.readSecrets());
    return this.knownSecrets;
  }
}
