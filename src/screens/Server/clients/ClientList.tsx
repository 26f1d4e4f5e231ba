import Group from 'lucide-react-native/icons/group';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, useSheet } from '../../../components/ui';
import type { ClientReading } from '../../../lib/clients/ClientMonitor';
import {
  CLIENT_ORDERS,
  type ClientGroup,
  type ClientGrouping,
  type ClientOrder,
  groupClients,
} from '../../../lib/clients/groupClients';
import type { Endpoint } from '../../../lib/connection/Connector';
import { type ClientEntry, searchClients } from '../../../lib/server/clients';
import { useLayout } from '../../../theme';
import { EntryList } from '../components/EntryList';
import { SortChip } from '../components/SortChip';
import { ClientGroupRow, ClientRow } from './ClientRows';
import { ClientSheet } from './ClientSheet';

type Row =
  | { kind: 'group'; group: ClientGroup; isExpanded: boolean }
  | { kind: 'client'; client: ClientEntry; group?: ClientGroup };

/** A group of one is shown as its client. The only group starts expanded. */
function listRows(
  groups: readonly ClientGroup[],
  expansions: ReadonlyMap<string, boolean>,
): Row[] {
  return groups.flatMap((group): Row[] => {
    const { id, clients } = group;
    if (clients.length === 1) {
      return clients.map((client) => ({ kind: 'client', client }));
    }
    const isExpanded = expansions.get(id) ?? groups.length === 1;
    const members = isExpanded ? clients : [];
    return [
      { kind: 'group', group, isExpanded },
      ...members.map((client): Row => ({ kind: 'client', client, group })),
    ];
  });
}

interface ClientListProps {
  reading: ClientReading;
  endpoint: Endpoint;
  initialQuery?: string;
  reload: () => Promise<void>;
}

export function ClientList({
  reading: { clients, intervalMs },
  endpoint,
  initialQuery = '',
  reload,
}: ClientListProps) {
  const { t } = useTranslation('clients');
  const showSheet = useSheet();
  const { isCompact } = useLayout();
  const [order, setOrder] = useState<ClientOrder>('memory');
  const [grouping, setGrouping] = useState<ClientGrouping>('name');
  const [query, setQuery] = useState(initialQuery);
  const [expansions, setExpansions] = useState(new Map<string, boolean>());
  const matches = useMemo(
    () => searchClients(clients, query),
    [clients, query],
  );
  const groups = useMemo(
    () => groupClients(matches, grouping, order),
    [matches, grouping, order],
  );
  const rows = useMemo(
    () => listRows(groups, expansions),
    [groups, expansions],
  );

  const openClient = (client: ClientEntry) =>
    showSheet((close) => (
      <ClientSheet
        client={client}
        endpoint={endpoint}
        intervalMs={intervalMs}
        onClose={() => close(undefined)}
      />
    ));

  const renderRow = (row: Row) => {
    const showsAge = order === 'oldest' || order === 'newest';
    if (row.kind === 'client') {
      const onPress = () => openClient(row.client);
      return <ClientRow {...row} showsAge={showsAge} onPress={onPress} />;
    }
    const toggleGroup = () =>
      setExpansions(new Map(expansions).set(row.group.id, !row.isExpanded));
    return (
      <ClientGroupRow {...row} showsAge={showsAge} onPress={toggleGroup} />
    );
  };

  const counts = { count: matches.length, totalCount: clients.length };
  const isFiltered = counts.count < counts.totalCount;
  const hasRates = clients.some((item) => item.commandCount !== undefined);
  return (
    <EntryList
      entries={rows}
      getKey={(row) => (row.kind === 'group' ? row.group.id : row.client.id)}
      renderEntry={renderRow}
      order={`${order} ${grouping}`}
      caption={t(isFiltered ? 'matchCount' : 'count', counts)}
      controls={
        <>
          <Chip
            icon={isCompact ? undefined : Group}
            label={t(`grouping.${grouping}`)}
            accessibilityLabel={t(`grouping.switch.${grouping}`)}
            onPress={() =>
              setGrouping(grouping === 'name' ? 'address' : 'name')
            }
          />
          <SortChip
            orders={CLIENT_ORDERS.filter(
              (value) => hasRates || value !== 'commands',
            )}
            order={order}
            getLabel={(value) => t(`order.${value}`)}
            onChange={setOrder}
          />
        </>
      }
      search={{
        label: t('search'),
        query,
        onChange: setQuery,
        noMatchesMessage: t('noMatches'),
      }}
      reload={reload}
    />
  );
}
