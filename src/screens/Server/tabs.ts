import type { Endpoint } from '../../lib/connection/Connector';
import type { ClientEntry } from '../../lib/server/clients';
import type { ConfigParameter } from '../../lib/server/configuration';
import type { SlowLog } from '../../lib/server/slowLog';

export const TABS = ['overview', 'slowLog', 'clients', 'config'] as const;
export type Tab = (typeof TABS)[number];

/** The content of a list tab, and the node that it was read from. */
export type Listing = { endpoint: Endpoint } & (
  | { tab: 'slowLog'; slowLog: SlowLog }
  | { tab: 'clients'; clients: ClientEntry[] }
  | { tab: 'config'; parameters: ConfigParameter[] }
);
