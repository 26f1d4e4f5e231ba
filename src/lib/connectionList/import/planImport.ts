import { type Connection, normalizeLabel } from '../../connection/Connection';
import { formatServerAddress } from '../../connection/serverAddress';
import { findUnusedName, getNameKey } from '../connectionNames';
import type { ImportedConnection } from './createImportedConnection';

export interface ImportItem extends ImportedConnection {
  /** `rename` adds it under a new name, because its own is in use for another server. */
  action: 'add' | 'rename' | 'skip';
}

/** Equal for connections that reach the same database as the same user. */
function getTargetKey(connection: Connection): string {
  return JSON.stringify([
    formatServerAddress(connection),
    connection.dbIndex,
    connection.username,
  ]);
}

function getIdentityKey(connection: Connection, name: string): string {
  return getTargetKey(connection) + normalizeLabel(name);
}

/** The second key omits the number that an earlier import may have appended to the name. */
function listIdentityKeys(connection: Connection): string[] {
  const names = [connection.name, connection.name.replace(/ \d+$/, '')];
  return names.map((name) => getIdentityKey(connection, name));
}

/**
 * Decides what becomes of each imported connection. One is skipped if a saved
 * connection, in any group, has its name and target. A saved one is never changed.
 */
export function planImport(
  imported: readonly ImportedConnection[],
  saved: readonly Connection[],
): ImportItem[] {
  const nameKeys = new Set(saved.map(getNameKey));
  const savedKeys = new Set(saved.flatMap(listIdentityKeys));
  const plannedKeys = new Set<string>();
  return imported.map((item) => {
    const { connection } = item;
    const isSaved = savedKeys.has(getIdentityKey(connection, connection.name));
    const entryKey = getNameKey(connection) + getTargetKey(connection);
    if (isSaved || plannedKeys.has(entryKey)) {
      return { ...item, action: 'skip' };
    }
    const name = findUnusedName(connection, nameKeys);
    plannedKeys.add(entryKey);
    nameKeys.add(getNameKey({ group: connection.group, name }));
    return {
      ...item,
      connection: { ...connection, name },
      action: name === connection.name ? 'add' : 'rename',
    };
  });
}
