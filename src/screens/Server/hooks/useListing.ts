import { useCallback } from 'react';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { useSession } from '../../../hooks/useSession';
import type { Endpoint } from '../../../lib/connection/Connector';
import { getFirstPrimary } from '../../../lib/connection/getFirstPrimary';
import { fetchClients } from '../../../lib/server/clients';
import { fetchConfiguration } from '../../../lib/server/configuration';
import { fetchSlowLog } from '../../../lib/server/slowLog';
import { loadKnownSecrets } from '../../../store/connectionThunks';
import type { Listing, Tab } from '../tabs';

/** Reads the list of `tab` from `selectedEndpoint`, or else from the first primary. */
export function useListing(tab: Tab, selectedEndpoint: Endpoint | undefined) {
  const session = useSession();
  const dispatch = useAppDispatch();

  const load = useCallback(async (): Promise<Listing | undefined> => {
    if (tab === 'overview') return undefined;
    const node = selectedEndpoint
      ? session.main.forNode(selectedEndpoint)
      : getFirstPrimary(session.main);
    const { endpoint } = node;
    switch (tab) {
      case 'slowLog': {
        const secrets = await dispatch(loadKnownSecrets(session.connectionId));
        const slowLog = await fetchSlowLog(node, secrets);
        return { tab, endpoint, slowLog };
      }
      case 'clients':
        return { tab, endpoint, clients: await fetchClients(node) };
      case 'config':
        return { tab, endpoint, parameters: await fetchConfiguration(node) };
    }
  }, [dispatch, selectedEndpoint, session, tab]);

  return useServerQuery(load);
}
