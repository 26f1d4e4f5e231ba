import { type Connection, normalizeLabel } from '../connection/Connection';
import type { ConnectionGroup } from '../connection/groupConnections';
import { formatConnectionAddress } from './address';

/** Keeps the connections whose name, group or address holds every word of `query`. */
export function searchConnections(
  groups: readonly ConnectionGroup[],
  query: string,
): ConnectionGroup[] {
  const words = normalizeLabel(query).split(/\s+/);
  const isMatch = (connection: Connection) => {
    const text = normalizeLabel(
      `${connection.name} ${connection.group} ${formatConnectionAddress(connection)}`,
    );
    return words.every((word) => text.includes(word));
  };
  return groups
    .map(({ name, connections }) => ({
      name,
      connections: connections.filter(isMatch),
    }))
    .filter(({ connections }) => connections.length > 0);
}

/** Returns the names that start with `text`, each once. An exact match needs no suggestion. */
export function suggestGroups(
  groupNames: readonly string[],
  text: string,
): string[] {
  const prefix = normalizeLabel(text);
  const labels = groupNames.map(normalizeLabel);
  if (prefix !== '' && labels.includes(prefix)) return [];
  return groupNames.filter((name, index) => {
    const label = normalizeLabel(name);
    const isFirst = labels.indexOf(label) === index;
    return label !== '' && isFirst && label.startsWith(prefix);
  });
}
