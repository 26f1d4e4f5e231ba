import { useTranslation } from 'react-i18next';
import { CountFigure } from '../../../components/queues/CountFigure';
import { FilterRow } from '../../../components/queues/FilterRow';
import { ExpandableRows, Notice, Text } from '../../../components/ui';
import { formatName } from '../../../lib/bytes/nameText';
import { formatDuration, formatSize } from '../../../lib/format';
import {
  CONSUMER_BYTE_COUNT,
  type GroupSnapshot,
  STUCK_THRESHOLD_MS,
} from '../../../lib/streams/groupSnapshot';
import type { Consumer } from '../../../lib/streams/groupState';
import type { GroupView } from '../hooks/useGroupView';

interface ConsumerListProps {
  snapshot: GroupSnapshot;
  view: GroupView;
}

/** A tap on a consumer lists only its pending entries. */
export function ConsumerList({ snapshot, view }: ConsumerListProps) {
  const { t } = useTranslation('streams');
  const { consumers, group } = snapshot;

  if (consumers === undefined) {
    const count = group.consumerCount;
    const size = formatSize(count * CONSUMER_BYTE_COUNT);
    return (
      <Notice
        message={t('consumers.many', { count, size })}
        action={{ label: t('consumers.load'), onPress: view.allowLargeRead }}
      />
    );
  }
  if (consumers.length === 0) return <Notice message={t('consumers.empty')} />;

  const renderRow = ({ name, pendingCount, idleMs }: Consumer) => {
    const isShown = name === view.consumer;
    const isStuck = pendingCount > 0 && idleMs > STUCK_THRESHOLD_MS;
    return (
      <FilterRow
        key={name}
        title={
          <Text variant="data" numberOfLines={1} ellipsizeMode="middle">
            {formatName(name)}
          </Text>
        }
        subtitle={
          <Text
            variant="caption"
            color={isStuck ? 'dangerText' : 'secondaryText'}
          >
            {t('consumers.lastSeen', { age: formatDuration(idleMs / 1000) })}
          </Text>
        }
        figures={
          <CountFigure count={pendingCount} unit={t('consumers.pending')} />
        }
        isSelected={isShown}
        onPress={() => view.showConsumer(isShown ? undefined : name)}
      />
    );
  };
  return <ExpandableRows items={consumers} renderRow={renderRow} />;
}
