import type { Command } from '../resp/encodeCommands';
import type { ServerCondition } from './serverCondition';

export type ScriptCommandName = 'EVAL_RO' | 'EVAL';

/** Which command runs a script that only reads, as learned from the server's refusals. */
export class ScriptAccess {
  /** EVAL_RO also runs during a write pause, but servers before Redis 7 lack it. */
  private readonly candidates: ScriptCommandName[] = ['EVAL_RO', 'EVAL'];

  constructor(
    private readonly getCondition: () => ServerCondition | undefined,
  ) {}

  /** Undefined once both commands have failed, and while EVAL would block. */
  get commandName(): ScriptCommandName | undefined {
    const [name] = this.candidates;
    const isPaused = this.getCondition()?.kind === 'writePause';
    return name === 'EVAL' && isPaused ? undefined : name;
  }

  /** Stops using `commandName`, so that an ACL log gets one entry and not one per read. */
  excludeCommand(commandName: ScriptCommandName): void {
    if (this.candidates[0] === commandName) this.candidates.shift();
  }
}

export function createScriptCommand(
  commandName: ScriptCommandName,
  script: string,
  key: string,
  args: Command,
): Command {
  return [commandName, script, 1, key, ...args];
}
