import type { Client, CommandTable } from './Client';
import {
  compileGlob,
  getOption,
  hasOption,
  parseInteger,
} from './commandArguments';
import type { Entry } from './Database';
import { CommandError, createStatus, OK, type Reply } from './replies';

const ENTRY_OVERHEAD_BYTES = 48;

/** The cursor is the last key returned, as a decimal number, so deletions skip nothing. */
const toCursor = (key: string) =>
  BigInt(`0x1${Buffer.from(key, 'latin1').toString('hex')}`);

function scanKeys(
  { database }: Client,
  cursor: string,
  ...options: string[]
): Reply {
  const count = parseInteger(getOption(options, 'COUNT') ?? '10');
  const glob = compileGlob(getOption(options, 'MATCH') ?? '*');
  const type = getOption(options, 'TYPE')?.toLowerCase();
  const remaining = database
    .listKeys()
    .map((key) => ({ key, position: toCursor(key) }))
    .filter(({ position }) => position > BigInt(cursor))
    .sort((first, second) => (first.position < second.position ? -1 : 1));
  const page = remaining.slice(0, count);
  const matches = page
    .map(({ key }) => key)
    .filter((key) => glob.test(key))
    .filter((key) => !type || database.get(key)?.type.toLowerCase() === type);
  const nextCursor = remaining.length > count ? page.at(-1)?.position : 0;
  return [String(nextCursor), matches];
}

function getTtl({ database }: Client, key: string, unitMs: number): number {
  const entry = database.get(key);
  if (!entry) return -2;
  if (entry.expiresAt === undefined) return -1;
  return Math.round((entry.expiresAt - Date.now()) / unitMs);
}

function setTtl({ database }: Client, key: string, ttlMs: number): number {
  const entry = database.get(key);
  if (entry) database.set(key, { ...entry, expiresAt: Date.now() + ttlMs });
  return entry ? 1 : 0;
}

function renameKey({ database }: Client, key: string, newKey: string): void {
  const entry = database.get(key);
  if (!entry) throw new CommandError('ERR no such key');
  database.delete(key);
  database.set(newKey, entry);
}

function restoreKey(
  { database }: Client,
  key: string,
  ttl: string,
  payload: string,
  ...options: string[]
): Reply {
  if (database.get(key) && !hasOption(options, 'REPLACE')) {
    throw new CommandError('BUSYKEY Target key name already exists.');
  }
  const ttlMs = parseInteger(ttl);
  const expiresAt = ttlMs === 0 ? undefined : Date.now() + ttlMs;
  database.set(key, { ...(JSON.parse(payload) as Entry), expiresAt });
  return OK;
}

const deleteKeys = ({ database }: Client, ...keys: string[]) =>
  keys.filter((key) => database.delete(key)).length;

export const keyCommands: CommandTable = {
  SCAN: { arity: -2, flag: 'readonly', run: scanKeys },
  TYPE: {
    arity: 2,
    flag: 'readonly',
    run: ({ database }, key) => createStatus(database.get(key)?.type ?? 'none'),
  },
  EXISTS: {
    arity: -2,
    flag: 'readonly',
    run: ({ database }, ...keys) =>
      keys.filter((key) => database.get(key)).length,
  },
  TTL: {
    arity: 2,
    flag: 'readonly',
    run: (client, key) => getTtl(client, key, 1000),
  },
  PTTL: {
    arity: 2,
    flag: 'readonly',
    run: (client, key) => getTtl(client, key, 1),
  },
  EXPIRE: {
    arity: 3,
    flag: 'write',
    run: (client, key, ttl) => setTtl(client, key, parseInteger(ttl) * 1000),
  },
  PEXPIRE: {
    arity: 3,
    flag: 'write',
    run: (client, key, ttl) => setTtl(client, key, parseInteger(ttl)),
  },
  PERSIST: {
    arity: 2,
    flag: 'write',
    run({ database }, key) {
      const entry = database.get(key);
      if (entry?.expiresAt === undefined) return 0;
      database.set(key, { ...entry, expiresAt: undefined });
      return 1;
    },
  },
  RENAME: {
    arity: 3,
    flag: 'write',
    run(client, key, newKey) {
      renameKey(client, key, newKey);
      return OK;
    },
  },
  RENAMENX: {
    arity: 3,
    flag: 'write',
    run(client, key, newKey) {
      if (client.database.get(key) && client.database.get(newKey)) return 0;
      renameKey(client, key, newKey);
      return 1;
    },
  },
  UNLINK: { arity: -2, flag: 'write', run: deleteKeys },
  DEL: { arity: -2, flag: 'write', run: deleteKeys },
  DUMP: {
    arity: 2,
    flag: 'readonly',
    run({ database }, key) {
      const entry = database.get(key);
      return entry ? JSON.stringify(entry, ['type', 'value']) : null;
    },
  },
  RESTORE: { arity: -4, flag: 'write', run: restoreKey },
  MEMORY: {
    arity: -3,
    flag: 'readonly',
    run({ database }, _subcommand, key) {
      const entry = database.get(key);
      return entry
        ? ENTRY_OVERHEAD_BYTES + key.length + entry.value.length
        : null;
    },
  },
};
