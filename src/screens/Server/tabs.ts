import type { ServerTabName } from '../../lib/server/ServerLocation';
import { accessTab } from './access/AccessTab';
import { clientsTab } from './clients/ClientsTab';
import { configTab } from './config/ConfigTab';
import { latencyTab } from './latency/LatencyTab';
import { overviewTab } from './overview/OverviewTab';
import { replicasTab } from './replicas/ReplicasTab';
import type { ServerTab } from './ServerTab';

export const SERVER_TABS: Record<ServerTabName, ServerTab> = {
  overview: overviewTab,
  latency: latencyTab,
  clients: clientsTab,
  replicas: replicasTab,
  access: accessTab,
  config: configTab,
};
