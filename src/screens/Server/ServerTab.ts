import type { ComponentType } from 'react';
import type { ServerLocation } from '../../lib/server/ServerLocation';

export type TabProps = Omit<ServerLocation, 'tab'>;

/** Both components use the tab's query, which shares one request between them. */
export interface ServerTab {
  Content: ComponentType<TabProps>;
  /** The buttons at the end of the header. */
  Actions: ComponentType<TabProps>;
  /** In a cluster, the tab can show all nodes at once. */
  hasTotals?: boolean;
}
