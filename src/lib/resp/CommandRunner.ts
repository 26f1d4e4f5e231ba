import type { Command } from './encodeCommands';
import { expectValue, type RespReply, type RespValue } from './reply';

export interface RunOptions {
  /** The longest silence before the socket is closed. */
  timeoutMs?: number;
  /** Marks the commands as reads, which the main sockets may send twice, and drop once it aborts. */
  signal?: AbortSignal;
}

/** Sends commands to one server. Commands issued in one tick share a round trip. */
export interface CommandRunner {
  /**
   * Returns one reply per command, with error replies in position. Rejects only
   * if the connection fails; `isUnanswered` then says whether the commands were
   * sent. On KeyDB, a SCAN must be the last command.
   */
  runBatch(
    commands: readonly Command[],
    options?: RunOptions,
  ): Promise<RespReply[]>;
}

/** A runner whose socket no other caller can use. */
export interface ExclusiveRunner extends CommandRunner {
  /** Closes the socket, for when its transaction state cannot be reset. */
  close(): void;
}

/** A socket, or several behind the interface of one. */
export interface LockableRunner extends CommandRunner {
  /** Runs `task` with sole use of a socket. */
  runExclusive<Result>(
    task: (runner: ExclusiveRunner) => Promise<Result>,
  ): Promise<Result>;
}

/** Runs one command, and rejects with its error reply. */
export async function runCommand(
  runner: CommandRunner,
  command: Command,
  options?: RunOptions,
): Promise<RespValue> {
  const [reply] = await runner.runBatch([command], options);
  return expectValue(reply);
}
