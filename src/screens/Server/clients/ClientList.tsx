import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, ListRow, Text, useSheet } from '../../../components/ui';
import type { Endpoint } from '../../../lib/connection/Connector';
import { formatDuration, formatSize } from '../../../lib/format';
import {
  CLIENT_ORDERS,
  type ClientEntry,
  type ClientOrder,
  searchClients,
  sortClients,
} from '../../../lib/server/clients';
import { formatFigure } from '../formatFigure';
import { ClientSheet } from './ClientSheet';
import { EntryList } from '../components/EntryList';
import { SortChip } from '../components/SortChip';

interface ClientRowProps {
  client: ClientEntry;
  /** Shows the age of the connection instead of its idle time. */
  showsAge: boolean;
  onPress: () => Promise<void>;
}

function ClientRow({ client, showsAge, onPress }: ClientRowProps) {
  const { t } = useTranslation('clients');
  const { address, name, lastCommand } = client;
  const time = showsAge
    ? t('age', { duration: formatFigure(client.ageSeconds, formatDuration) })
    : t('idle', { duration: formatFigure(client.idleSeconds, formatDuration) });
  return (
    <ListRow
      title={
        <View style={styles.title}>
          <Text variant="data" numberOfLines={1} style={styles.name}>
            {name || address}
          </Text>
          {client.isOwn && <Badge label={t('own')} color="accentText" />}
        </View>
      }
      subtitle={
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {[name && address, lastCommand.toUpperCase()]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      }
      figures={
        <>
          <Text variant="label" weight="semibold">
            {formatFigure(client.memoryBytes, formatSize)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {time}
          </Text>
        </>
      }
      onPress={onPress}
    />
  );
}

interface ClientListProps {
  clients: readonly ClientEntry[];
  endpoint: Endpoint;
  initialQuery?: string;
  reload: () => Promise<void>;
}

export function ClientList({
  clients,
  endpoint,
  initialQuery = '',
  reload,
}: ClientListProps) {
  const { t } = useTranslation('clients');
  const showSheet = useSheet();
  const [order, setOrder] = useState<ClientOrder>('memory');
  const [query, setQuery] = useState(initialQuery);
  const sortedClients = useMemo(
    () => sortClients(clients, order),
    [clients, order],
  );
  const matches = useMemo(
    () => searchClients(sortedClients, query),
    [sortedClients, query],
  );

  const openClient = async (client: ClientEntry) => {
    await showSheet((close) => (
      <ClientSheet
        client={client}
        endpoint={endpoint}
        onClose={() => close(undefined)}
      />
    ));
  };

  const counts = { count: matches.length, totalCount: clients.length };
  const isFiltered = counts.count < counts.totalCount;
  return (
    <EntryList
      entries={matches}
      getKey={(client) => client.id}
      renderEntry={(client) => (
        <ClientRow
          client={client}
          showsAge={order === 'oldest' || order === 'newest'}
          onPress={() => openClient(client)}
        />
      )}
      order={order}
      caption={t(isFiltered ? 'matchCount' : 'count', counts)}
      sortControl={
        <SortChip
          orders={CLIENT_ORDERS}
          order={order}
          getLabel={(value) => t(`order.${value}`)}
          onChange={setOrder}
        />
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

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
