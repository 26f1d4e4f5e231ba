import type { Endpoint } from '../connection/Connector';

export const SERVER_TAB_NAMES = [
  'overview',
  'latency',
  'clients',
  'replicas',
  'access',
  'config',
] as const;

export type ServerTabName = (typeof SERVER_TAB_NAMES)[number];

/** What the Server screen shows. */
export interface ServerLocation {
  tab?: ServerTabName;
  /** A cluster node. Defaults to the totals, or to the first primary in a tab without totals. */
  node?: Endpoint;
  /** The initial search of Clients: a name or an address. */
  client?: string;
  /** The initial search of Config. */
  parameter?: string;
}
