import type { Client, CommandTable } from './Client';
import {
  getOption,
  hasOption,
  isConditionMet,
  parseInteger,
} from './commandArguments';
import { OK, type Reply } from './replies';

function setString(
  { database }: Client,
  key: string,
  value: string,
  ...options: string[]
): Reply {
  const previous = database.get(key);
  if (!isConditionMet(options, previous !== undefined)) return null;
  const ttlSeconds = getOption(options, 'EX');
  let expiresAt: number | undefined;
  if (hasOption(options, 'KEEPTTL')) expiresAt = previous?.expiresAt;
  if (ttlSeconds) expiresAt = Date.now() + parseInteger(ttlSeconds) * 1000;
  database.set(key, { type: 'string', value, expiresAt });
  return OK;
}

export const valueCommands: CommandTable = {
  SET: { arity: -3, flag: 'write', run: setString },
  GET: {
    arity: 2,
    flag: 'readonly',
    run: ({ database }, key) => database.getValue(key, 'string'),
  },
  STRLEN: {
    arity: 2,
    flag: 'readonly',
    run: ({ database }, key) => database.getValue(key, 'string')?.length ?? 0,
  },
  GETRANGE: {
    arity: 4,
    flag: 'readonly',
    run(client, key, start, end) {
      const value = client.database.getValue(key, 'string') ?? '';
      const endIndex = end === '-1' ? undefined : parseInteger(end) + 1;
      return value.slice(parseInteger(start), endIndex);
    },
  },
};
