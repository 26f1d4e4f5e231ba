import type { Client, CommandTable } from './Client';
import { CommandError, NIL_ARRAY, OK } from './replies';

function endTransaction(client: Client, commandName: string) {
  const { transaction, watches } = client;
  if (!transaction) throw new CommandError(`ERR ${commandName} without MULTI`);
  client.transaction = undefined;
  client.watches = [];
  const hasConflict = watches.some(
    ({ database, key, entry }) => database.get(key) !== entry,
  );
  return { ...transaction, hasConflict };
}

export const transactionCommands: CommandTable = {
  WATCH: {
    arity: -2,
    run({ database, watches }, ...keys) {
      for (const key of keys) {
        watches.push({ database, key, entry: database.get(key) });
      }
      return OK;
    },
  },
  UNWATCH: {
    arity: 1,
    run(client) {
      client.watches = [];
      return OK;
    },
  },
  MULTI: {
    arity: 1,
    run(client) {
      if (client.transaction) {
        throw new CommandError('ERR MULTI calls can not be nested');
      }
      client.transaction = { commands: [], isAborted: false };
      return OK;
    },
  },
  DISCARD: {
    arity: 1,
    run(client) {
      endTransaction(client, 'DISCARD');
      return OK;
    },
  },
  EXEC: {
    arity: 1,
    run(client) {
      const { commands, isAborted, hasConflict } = endTransaction(
        client,
        'EXEC',
      );
      if (isAborted) {
        throw new CommandError(
          'EXECABORT Transaction discarded because of previous errors.',
        );
      }
      return hasConflict ? NIL_ARRAY : commands.map((execute) => execute());
    },
  },
};
