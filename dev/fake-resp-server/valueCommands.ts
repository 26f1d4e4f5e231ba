import type { Client, CommandTable } from './Client';
import {
  getOption,
  hasOption,
  isConditionMet,
  parseInteger,
} from './commandArguments';
import { CommandError, OK, type Reply } from './replies';

const JSON_TYPE = 'ReJSON-RL';
const STRING_OR_WHITESPACE = /("[^"\\]*(?:\\.[^"\\]*)*")|[ \t\r\n]+/g;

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

function checkRootPath(path: string): void {
  if (path !== '$' && path !== '.') {
    throw new CommandError('ERR the fake server supports only the root path');
  }
}

/** Removes whitespace from the text itself, so that numbers keep every digit. */
function compactJson(text: string): string {
  try {
    JSON.parse(text);
  } catch {
    throw new CommandError(
      'SYNTAXERR Failed to parse JSON string due to syntax error',
    );
  }
  return text.replace(STRING_OR_WHITESPACE, '$1');
}

/** Like valkey-json, a write at the root clears the TTL. */
function setJson(
  { database }: Client,
  key: string,
  path: string,
  text: string,
  ...options: string[]
): Reply {
  checkRootPath(path);
  const keyExists = database.getValue(key, JSON_TYPE) !== null;
  if (!isConditionMet(options, keyExists)) return null;
  database.set(key, { type: JSON_TYPE, value: compactJson(text) });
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
  'JSON.SET': { arity: -4, flag: 'write', run: setJson },
  'JSON.GET': {
    arity: -2,
    flag: 'readonly',
    run({ database }, key, path = '.') {
      checkRootPath(path);
      const document = database.getValue(key, JSON_TYPE);
      return document !== null && path === '$' ? `[${document}]` : document;
    },
  },
};
