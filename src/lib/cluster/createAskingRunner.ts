import type { CommandRunner } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';

const ASKING: Command = ['ASKING'];

/**
 * Sends ASKING before each command, as a node that imports a slot requires, and
 * drops its replies. The ASKING before MULTI lasts until the transaction ends.
 */
export function createAskingRunner(runner: CommandRunner): CommandRunner {
  let isInTransaction = false;
  return {
    async runBatch(commands, options) {
      const batch = commands.flatMap((command) => {
        const group = isInTransaction ? [command] : [ASKING, command];
        const name = String(command[0]).toUpperCase();
        if (name === 'MULTI') isInTransaction = true;
        if (name === 'EXEC' || name === 'DISCARD') isInTransaction = false;
        return group;
      });
      const replies = await runner.runBatch(batch, options);
      return replies.filter((_reply, index) => batch[index] !== ASKING);
    },
  };
}
