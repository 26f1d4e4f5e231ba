import { groupBy } from '../groupBy';
import { getHost } from '../server/Call';
import type { ClientEntry, ClientFigures } from '../server/clients';

export const CLIENT_ORDERS = [
  'memory',
  'commands',
  'connections',
  'idle',
  'oldest',
  'newest',
] as const;
export type ClientOrder = (typeof CLIENT_ORDERS)[number];

/** By `name`, clients without one are grouped by host. */
export type ClientGrouping = 'name' | 'address';

/** Its sizes and rates are sums. Its age is that of the oldest client, and its idle time the shortest. */
export interface ClientGroup extends ClientFigures {
  id: string;
  /** A name or a host. */
  label: string;
  /** The sockets of this session form a group of their own. */
  isOwn: boolean;
  clients: ClientEntry[];
}

type Sortable = ClientFigures & { clients?: unknown[] };

/** The highest rank comes first. */
const RANK_BY_ORDER: Record<ClientOrder, (item: Sortable) => number> = {
  memory: ({ memoryBytes = 0 }) => memoryBytes,
  commands: ({ commandRate = 0 }) => commandRate,
  connections: ({ clients }) => clients?.length ?? 1,
  idle: ({ idleSeconds = 0 }) => idleSeconds,
  oldest: ({ ageSeconds = 0 }) => ageSeconds,
  newest: ({ ageSeconds = 0 }) => -ageSeconds,
};

export function sortClients<Item extends Sortable>(
  items: readonly Item[],
  order: ClientOrder,
): Item[] {
  const getRank = RANK_BY_ORDER[order];
  return [...items].sort((first, second) => getRank(second) - getRank(first));
}

function combineFigures(clients: readonly ClientEntry[]): ClientFigures {
  const combineField = (
    name: keyof ClientFigures,
    reduce = (first: number, second: number) => first + second,
  ) =>
    clients.reduce<number | undefined>((result, { [name]: value }) => {
      if (result === undefined || value === undefined) return result ?? value;
      return reduce(result, value);
    }, undefined);
  return {
    ageSeconds: combineField('ageSeconds', Math.max),
    idleSeconds: combineField('idleSeconds', Math.min),
    memoryBytes: combineField('memoryBytes'),
    inputBufferBytes: combineField('inputBufferBytes'),
    outputBufferBytes: combineField('outputBufferBytes'),
    commandRate: combineField('commandRate'),
    inputByteRate: combineField('inputByteRate'),
    outputByteRate: combineField('outputByteRate'),
  };
}

/** Sorts the groups, and the clients of each. */
export function groupClients(
  clients: readonly ClientEntry[],
  grouping: ClientGrouping,
  order: ClientOrder,
): ClientGroup[] {
  const getLabel = ({ name, address }: ClientEntry) =>
    (grouping === 'name' && name) || getHost(address);
  const membersById = groupBy(clients, (client) =>
    client.isOwn ? 'own' : `group ${getLabel(client)}`,
  );
  const groups = [...membersById].map(([id, members]) => ({
    id,
    label: getLabel(members[0]),
    isOwn: members[0].isOwn,
    clients: sortClients(members, order),
    ...combineFigures(members),
  }));
  return sortClients(groups, order);
}
