import GitFork from 'lucide-react-native/icons/git-fork';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  CardColumns,
  EmptyState,
  ListRow,
  RowGroup,
  Text,
} from '../../../components/ui';
import { selectByNode } from '../../../lib/server/ServerStatus';
import { spacing } from '../../../theme';
import { ShareReportButton } from '../components/ShareReportButton';
import { type ShownStatus, StatusContent } from '../components/StatusContent';
import { EventList } from '../overview/EventList';
import type { ServerTab, TabProps } from '../ServerTab';
import { listShards } from './listShards';
import { TopologyRowView } from './TopologyRowView';

function Topology({ status }: { status: ShownStatus }) {
  const { t } = useTranslation('server');
  const { reading, address } = status;
  const shards = listShards(status, reading, address);
  const rowCount = shards.flat().length;

  if (!reading.isCluster && rowCount <= 1) {
    const name = rowCount === 0 ? 'unknown' : 'empty';
    return (
      <EmptyState
        isInline
        icon={GitFork}
        title={t(`replicas.${name}Title`)}
        message={t(`replicas.${name}Message`)}
      />
    );
  }
  const isReplica =
    !reading.isCluster && shards[0]?.[0]?.address !== reading.nodes[0]?.address;
  return (
    <>
      <CardColumns>
        {shards.map((rows) => (
          <RowGroup key={rows[0]?.address}>
            {rows.map((row) => (
              <TopologyRowView key={`${row.depth} ${row.address}`} row={row} />
            ))}
            {rows.length === 1 && (
              <ListRow
                title={
                  <Text variant="label" weight="regular" color="secondaryText">
                    {t('replicas.none')}
                  </Text>
                }
              />
            )}
          </RowGroup>
        ))}
      </CardColumns>
      <Text variant="caption" color="secondaryText" style={styles.note}>
        {t(isReplica ? 'replicas.replicaNote' : 'replicas.lagNote')}
      </Text>
    </>
  );
}

function ReplicasContent({ node }: TabProps) {
  return (
    <StatusContent node={node}>
      {(status) => (
        <>
          <Topology status={status} />
          <EventList
            events={selectByNode(status.events, status.address).filter(
              ({ kind }) => kind !== 'other',
            )}
            namesNodes={status.reading.isCluster}
          />
        </>
      )}
    </StatusContent>
  );
}

export const replicasTab: ServerTab = {
  Content: ReplicasContent,
  Actions: ShareReportButton,
  hasTotals: true,
};

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
