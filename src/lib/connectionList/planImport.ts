import type { Connection } from '../connection/Connection';
import { findUnusedName, getNameKey } from './connectionNames';
import { toExportEntry } from './exportConnections';

export interface ImportItem {
  connection: Connection;
  /** `rename` adds it under a new name, because its own is in use with other settings. */
  action: 'add' | 'rename' | 'skip';
}

function getSettingsKey(connection: Connection): string {
  const { name, group, ...settings } = toExportEntry(connection);
  return getNameKey({ name, group }) + JSON.stringify(settings);
}

/** Decides what becomes of each imported connection. A saved one is never changed. */
export function planImport(
  imported: readonly Connection[],
  saved: readonly Connection[],
): ImportItem[] {
  const nameKeys = new Set(saved.map(getNameKey));
  const settingsKeys = new Set(saved.map(getSettingsKey));
  return imported.map((connection) => {
    const settingsKey = getSettingsKey(connection);
    if (settingsKeys.has(settingsKey)) return { connection, action: 'skip' };
    const name = findUnusedName(connection, nameKeys);
    settingsKeys.add(settingsKey);
    nameKeys.add(getNameKey({ group: connection.group, name }));
    return {
      connection: { ...connection, name },
      action: name === connection.name ? 'add' : 'rename',
    };
  });
}
