import { useCallback } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppStore } from '../../../hooks/useAppStore';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { useSession } from '../../../hooks/useSession';
import { listKnownSecrets } from '../../../lib/cli/maskSecrets';
import { readSecrets } from '../../../lib/connection/connectionSecrets';
import type { Endpoint } from '../../../lib/connection/Connector';
import { getFirstPrimary } from '../../../lib/connection/getFirstPrimary';
import { fetchClients } from '../../../lib/server/clients';
import { fetchConfiguration } from '../../../lib/server/configuration';
import { fetchSlowLog } from '../../../lib/server/slowLog';
import { selectConnection } from '../../../store/selectors';
import type { Listing, Tab } from '../tabs';

/** Reads the list of `tab` from `selectedEndpoint`, or else from the first primary. */
export function useListing(tab: Tab, selectedEndpoint: Endpoint | undefined) {
  const session = useSession();
  const store = useAppStore();
  const { secretStore } = useServices();

  const loadKnownSecrets = useCallback(async () => {
    const connection = selectConnection(store.getState(), session.connectionId);
    return connection
      ? listKnownSecrets(await readSecrets(connection, secretStore))
      : [];
  }, [secretStore, session, store]);

  const load = useCallback(async (): Promise<Listing | undefined> => {
    if (tab === 'overview') return undefined;
    const node = selectedEndpoint
      ? session.main.forNode(selectedEndpoint)
      : getFirstPrimary(session.main);
    const { endpoint } = node;
    switch (tab) {
      case 'slowLog': {
        const slowLog = await fetchSlowLog(node, await loadKnownSecrets());
        return { tab, endpoint, slowLog };
      }
      case 'clients':
        return { tab, endpoint, clients: await fetchClients(node) };
      case 'config':
        return { tab, endpoint, parameters: await fetchConfiguration(node) };
    }
  }, [loadKnownSecrets, selectedEndpoint, session, tab]);

  return useServerQuery(load);
}
