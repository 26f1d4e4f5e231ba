import { listKnownSecrets } from '../../lib/cli/maskSecrets';
import { fetchClients } from '../../lib/server/clients';
import { fetchConfiguration } from '../../lib/server/configuration';
import { fetchSlowLog } from '../../lib/server/slowLog';
import { defineNodeQuery } from './defineNodeQuery';

export const slowLogQuery = defineNodeQuery(
  'slowLog',
  async (node, { session }) =>
    fetchSlowLog(node, listKnownSecrets(await session.readSecrets())),
);

export const clientsQuery = defineNodeQuery('clients', fetchClients);

export const configQuery = defineNodeQuery('config', fetchConfiguration);
