import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

/**
 * Kills the process `$1` when standard input closes, which the operating system
 * does when the parent ends, even by SIGKILL.
 */
const WATCHDOG_SCRIPT = 'read -r _; kill -9 "$1"';

/** A child process that never outlives this one. */
export class ServerProcess {
  private constructor(private readonly child: ChildProcess) {}

  /** Resolves when the output matches `readyPattern`. Rejects with the output if the process ends first. */
  static async start(
    binary: string,
    args: string[],
    readyPattern: RegExp,
  ): Promise<ServerProcess> {
    const child = spawn(binary, args, { stdio: ['ignore', 'pipe', 'pipe'] });
    await once(child, 'spawn');
    const watchdog = spawn(
      '/bin/sh',
      ['-c', WATCHDOG_SCRIPT, 'watchdog', String(child.pid)],
      { stdio: ['pipe', 'ignore', 'ignore'] },
    );
    child.once('exit', () => watchdog.kill());

    await new Promise<void>((resolve, reject) => {
      let output = '';
      let isReady = false;
      const collectOutput = (chunk: Buffer) => {
        if (isReady) return;
        output += chunk.toString();
        isReady = readyPattern.test(output);
        if (isReady) resolve();
      };
      child.stdout.on('data', collectOutput);
      child.stderr.on('data', collectOutput);
      child.once('close', (code) =>
        reject(new Error(`${binary} exited with code ${code}:\n${output}`)),
      );
    });
    return new ServerProcess(child);
  }

  /** Sends `signal` without waiting, as for SIGSTOP and SIGCONT. */
  sendSignal(signal: NodeJS.Signals): void {
    this.child.kill(signal);
  }

  /** Sends SIGKILL and waits for the exit. Idempotent. */
  async kill(): Promise<void> {
    if (this.child.exitCode !== null || this.child.signalCode !== null) return;
    const exited = once(this.child, 'exit');
    this.child.kill('SIGKILL');
    await exited;
  }
}
