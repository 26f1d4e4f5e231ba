import { getErrorMessage } from '../../src/lib/errors';
import { bloomCommands } from './bloomCommands';
import type { Client, CommandTable } from './Client';
import { jsonCommands } from './jsonCommands';
import { keyCommands } from './keyCommands';
import { pubSubCommands } from './pubSubCommands';
import { CommandError, createError, createStatus, type Reply } from './replies';
import { serverCommands } from './serverCommands';
import { transactionCommands } from './transactionCommands';
import { valueCommands } from './valueCommands';

const commands: CommandTable = {
  ...keyCommands,
  ...valueCommands,
  ...jsonCommands,
  ...bloomCommands,
  ...pubSubCommands,
  ...serverCommands,
  ...transactionCommands,
  COMMAND: {
    arity: -1,
    run(_client, subcommand = 'INFO', ...names) {
      if (subcommand.toUpperCase() !== 'INFO') {
        throw new CommandError(`ERR unknown subcommand '${subcommand}'`);
      }
      const selectedNames = names.length > 0 ? names : Object.keys(commands);
      return selectedNames.map(describeCommand);
    },
  },
};

function describeCommand(name: string): Reply {
  const command = commands[name.toUpperCase()];
  if (!command) return null;
  const flags = command.flag ? [createStatus(command.flag)] : [];
  return [name.toLowerCase(), command.arity, flags, 0, 0, 0];
}

function rejectCommand({ transaction }: Client, message: string): Reply {
  if (transaction) transaction.isAborted = true;
  return createError(message);
}

export function executeCommand(client: Client, parts: string[]): Reply {
  const [name = '', ...args] = parts;
  const command = commands[name.toUpperCase()];
  if (!command) return rejectCommand(client, `ERR unknown command '${name}'`);
  const { arity } = command;
  if (arity > 0 ? parts.length !== arity : parts.length < -arity) {
    return rejectCommand(
      client,
      `ERR wrong number of arguments for '${name.toLowerCase()}' command`,
    );
  }

  const runHandler = () => {
    client.server.commandCount++;
    try {
      return command.run(client, ...args);
    } catch (error) {
      const prefix = error instanceof CommandError ? '' : 'ERR ';
      return createError(prefix + getErrorMessage(error));
    }
  };
  if (!client.transaction || name.toUpperCase() in transactionCommands) {
    return runHandler();
  }
  client.transaction.commands.push(runHandler);
  return createStatus('QUEUED');
}
