import { type Connection, normalizeLabel } from './Connection';

export interface ConnectionGroup {
  /** As its most recently used connection spells it; empty for ungrouped connections. */
  name: string;
  connections: Connection[];
}

function compareByLastUse(first: Connection, second: Connection): number {
  return (
    (second.lastUsedAt ?? 0) - (first.lastUsedAt ?? 0) ||
    second.createdAt - first.createdAt
  );
}

/** Orders the groups, and the connections in each, by last use. */
export function groupConnections(
  connections: readonly Connection[],
): ConnectionGroup[] {
  const groups = new Map<string, ConnectionGroup>();
  for (const connection of [...connections].sort(compareByLastUse)) {
    const label = normalizeLabel(connection.group);
    const group = groups.get(label) ?? {
      name: connection.group.trim(),
      connections: [],
    };
    group.connections.push(connection);
    groups.set(label, group);
  }
  return [...groups.values()];
}
