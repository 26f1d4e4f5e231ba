import { decodeUtf8 } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import { runCommand } from '../resp/CommandRunner';
import { expectBytes } from '../resp/reply';
import { type InfoSections, parseInfo, parseInfoAttributes } from './parseInfo';

export interface DatabaseStats {
  dbIndex: number;
  keyCount: number;
  expiringKeyCount: number;
  averageTtlMs: number;
}

/** Sums the keyspace sections of `infos`, one per primary. Empty databases are absent. */
export function sumKeyspaces(infos: readonly InfoSections[]): DatabaseStats[] {
  const databases = new Map<number, DatabaseStats>();
  for (const [name, value] of infos.flatMap((info) => [
    ...(info.get('keyspace') ?? []),
  ])) {
    if (!/^db\d+$/.test(name)) continue;
    const dbIndex = Number(name.slice(2));
    const attributes = parseInfoAttributes(value);
    const getNumber = (attribute: string) =>
      Number(attributes.get(attribute)) || 0;
    const total = databases.get(dbIndex);
    const expiringKeyCount =
      (total?.expiringKeyCount ?? 0) + getNumber('expires');
    const ttlSumMs =
      (total ? total.averageTtlMs * total.expiringKeyCount : 0) +
      getNumber('avg_ttl') * getNumber('expires');
    databases.set(dbIndex, {
      dbIndex,
      keyCount: (total?.keyCount ?? 0) + getNumber('keys'),
      expiringKeyCount,
      averageTtlMs: expiringKeyCount === 0 ? 0 : ttlSumMs / expiringKeyCount,
    });
  }
  return [...databases.values()].sort((a, b) => a.dbIndex - b.dbIndex);
}

/** Rejects if any primary fails or denies INFO. */
export async function fetchKeyspace(
  executor: CommandExecutor,
): Promise<DatabaseStats[]> {
  const replies = await Promise.all(
    executor
      .listPrimaries()
      .map((node) => runCommand(node, ['INFO', 'keyspace'])),
  );
  return sumKeyspaces(
    replies.map((reply) => parseInfo(decodeUtf8(expectBytes(reply)))),
  );
}
