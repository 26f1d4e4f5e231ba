import type { CommandExecutor } from '../connection/CommandExecutor';
import { AppError } from '../errors';
import { groupBy } from '../groupBy';
import { runCommand } from '../resp/CommandRunner';
import {
  expectInfo,
  type InfoSections,
  parseInfoAttributes,
  parseNumber,
} from './parseInfo';
import { sumKnown } from './sumKnown';

/** A figure is undefined if a node does not report it. */
export interface DatabaseStats {
  dbIndex: number;
  keyCount: number;
  expiringKeyCount?: number;
  averageTtlMs?: number;
}

function parseDatabase([name, value]: [string, string]): DatabaseStats[] {
  const attributes = parseInfoAttributes(value);
  const keyCount = parseNumber(attributes.get('keys'));
  if (!/^db\d+$/.test(name) || keyCount === undefined) return [];
  return [
    {
      dbIndex: Number(name.slice(2)),
      keyCount,
      expiringKeyCount: parseNumber(attributes.get('expires')),
      // The server reports 0 until it has sampled, and always on a replica.
      averageTtlMs: parseNumber(attributes.get('avg_ttl')) || undefined,
    },
  ];
}

function sumDatabases(dbIndex: number, parts: DatabaseStats[]): DatabaseStats {
  const expiringKeyCount = sumKnown(parts.map((part) => part.expiringKeyCount));
  const ttlSumMs = sumKnown(
    parts.map(({ expiringKeyCount: count, averageTtlMs }) =>
      count ? averageTtlMs && averageTtlMs * count : count,
    ),
  );
  return {
    dbIndex,
    keyCount: parts.reduce((sum, { keyCount }) => sum + keyCount, 0),
    expiringKeyCount,
    averageTtlMs:
      ttlSumMs && expiringKeyCount ? ttlSumMs / expiringKeyCount : undefined,
  };
}

/**
 * Sums the keyspace sections of `infos`, one per primary. Empty databases are
 * absent. Returns undefined if a node has no such section.
 */
export function sumKeyspaces(
  infos: readonly InfoSections[],
): DatabaseStats[] | undefined {
  const sections = infos.flatMap((info) => info.get('keyspace') ?? []);
  if (sections.length < infos.length) return undefined;
  const parts = sections.flatMap((fields) =>
    [...fields].flatMap(parseDatabase),
  );
  return [...groupBy(parts, ({ dbIndex }) => dbIndex)]
    .map(([dbIndex, group]) => sumDatabases(dbIndex, group))
    .sort((first, second) => first.dbIndex - second.dbIndex);
}

/** Rejects if any primary fails, denies INFO or has no keyspace section. */
export async function fetchKeyspace(
  executor: CommandExecutor,
): Promise<DatabaseStats[]> {
  const replies = await Promise.all(
    executor
      .listPrimaries()
      .map((node) => runCommand(node, ['INFO', 'keyspace'])),
  );
  const databases = sumKeyspaces(replies.map((reply) => expectInfo(reply)));
  if (databases) return databases;
  throw new AppError('connection.unsupported', 'INFO has no keyspace section');
}

/** Returns the database with the most keys, if it has more than `dbIndex`. */
export function findLargerDatabase(
  keyspace: readonly DatabaseStats[],
  dbIndex: number,
): DatabaseStats | undefined {
  const current = keyspace.find((database) => database.dbIndex === dbIndex);
  return keyspace
    .filter(({ keyCount }) => keyCount > (current?.keyCount ?? 0))
    .sort((first, second) => second.keyCount - first.keyCount)[0];
}
