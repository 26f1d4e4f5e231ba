import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CardColumns,
  ListRow,
  RowGroup,
  SectionLabel,
  StatusDot,
  Text,
} from '../../../components/ui';
import { groupByShard } from '../../../lib/server/fetchMembers';
import type { NodeStatus } from '../../../lib/server/StatusReader';
import { useLayout } from '../../../theme';
import { useShowLocation } from '../hooks/useShowLocation';
import { describeNode } from './describeMetrics';

interface NodeListProps {
  /** Each primary is followed by its replicas. */
  nodes: readonly NodeStatus[];
}

function NodeRow({ node, onPress }: { node: NodeStatus; onPress: () => void }) {
  const { t } = useTranslation('server');
  const { role, slots, memory, link, isHealthy } = describeNode(node);
  const separator = useLayout().isCompact ? '\n' : ' · ';
  const roleAndSlots = slots ? role + separator + slots : role;
  return (
    <ListRow
      aria-label={t('nodes.show', { address: node.address })}
      accessibilityHint={`${roleAndSlots}, ${memory}, ${link}`}
      icon={node.role === 'primary' ? Server : CornerDownRight}
      title={<Text variant="data">{node.address}</Text>}
      subtitle={
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {roleAndSlots}
        </Text>
      }
      figures={
        <>
          <Text variant="label" weight="semibold">
            {memory}
          </Text>
          <View style={styles.link}>
            <StatusDot status={isHealthy ? 'connected' : 'error'} />
            <Text
              variant="caption"
              color={isHealthy ? 'secondaryText' : 'dangerText'}
            >
              {link}
            </Text>
          </View>
        </>
      }
      onPress={onPress}
    />
  );
}

/** One card per primary, with its replicas. */
export function NodeList({ nodes }: NodeListProps) {
  const showLocation = useShowLocation();
  const { t } = useTranslation('server');
  return (
    <>
      <SectionLabel title={t('nodes.title')} />
      <CardColumns>
        {groupByShard(nodes).map((shard) => (
          <RowGroup key={shard[0].address}>
            {shard.map((node) => (
              <NodeRow
                key={node.address}
                node={node}
                onPress={() => showLocation({ node: node.endpoint })}
              />
            ))}
          </RowGroup>
        ))}
      </CardColumns>
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
