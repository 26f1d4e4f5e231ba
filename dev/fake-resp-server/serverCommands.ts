import type { Client, CommandTable } from './Client';
import { hasOption, parseInteger } from './commandArguments';
import type { Database } from './Database';
import { countSubscriptions } from './pubSubCommands';
import { CommandError, createStatus, OK } from './replies';

function formatKeyspace(database: Database, index: number): string[] {
  const keys = database.listKeys();
  const expiring = keys.filter((key) => database.get(key)?.expiresAt);
  return keys.length === 0
    ? []
    : [`db${index}:keys=${keys.length},expires=${expiring.length},avg_ttl=0`];
}

function formatInfo({ server }: Client, ...sectionNames: string[]): string {
  const sections = {
    Server: [
      'redis_version:7.2.4',
      'server_name:valkey',
      'valkey_version:9.1.0',
      'server_mode:standalone',
      `uptime_in_seconds:${Math.round(process.uptime())}`,
    ],
    Clients: [`connected_clients:${server.clients.size}`],
    Memory: [`used_memory:${process.memoryUsage().heapUsed}`, 'maxmemory:0'],
    Stats: [
      `total_commands_processed:${server.commandCount}`,
      'instantaneous_ops_per_sec:0',
    ],
    Replication: ['role:master', 'connected_slaves:0'],
    Keyspace: server.databases.flatMap(formatKeyspace),
  };
  const includesAll =
    sectionNames.length === 0 ||
    ['ALL', 'DEFAULT', 'EVERYTHING'].some((name) =>
      hasOption(sectionNames, name),
    );
  return Object.entries(sections)
    .filter(
      ([name]) => includesAll || hasOption(sectionNames, name.toUpperCase()),
    )
    .map(([name, lines]) => [`# ${name}`, ...lines, ''].join('\r\n'))
    .join('\r\n');
}

export const serverCommands: CommandTable = {
  INFO: { arity: -1, run: formatInfo },
  PING: {
    arity: -1,
    run: (client) =>
      countSubscriptions(client) > 0 ? ['pong', ''] : createStatus('PONG'),
  },
  SELECT: {
    arity: 2,
    run(client, index) {
      const database = client.server.databases[parseInteger(index)];
      if (!database) throw new CommandError('ERR DB index is out of range');
      client.database = database;
      return OK;
    },
  },
  DBSIZE: {
    arity: 1,
    flag: 'readonly',
    run: ({ database }) => database.listKeys().length,
  },
  FLUSHDB: {
    arity: -1,
    flag: 'write',
    run({ database }) {
      database.clear();
      return OK;
    },
  },
  FLUSHALL: {
    arity: -1,
    flag: 'write',
    run({ server }) {
      server.databases.forEach((database) => database.clear());
      return OK;
    },
  },
};
