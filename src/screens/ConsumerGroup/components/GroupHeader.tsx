import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Chip,
  ErrorNotice,
  KeyName,
  SectionLabel,
  Stat,
  StatRow,
} from '../../../components/ui';
import { useCanWrite } from '../../../hooks/useCanWrite';
import type { ByteString } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';
import { formatCount, formatDuration } from '../../../lib/format';
import {
  type GroupSnapshot,
  STUCK_THRESHOLD_MS,
} from '../../../lib/streams/groupSnapshot';
import type { Consumer } from '../../../lib/streams/groupState';
import { countSelection } from '../../../lib/streams/pendingWrites';
import { spacing } from '../../../theme';
import type { GroupView } from '../hooks/useGroupView';
import { ConsumerList } from './ConsumerList';

interface GroupHeaderProps {
  keyName: ByteString;
  snapshot: GroupSnapshot;
  view: GroupView;
  onDeleteConsumer: (consumer: Consumer) => Promise<void>;
}

/** Everything above the pending entries. */
export function GroupHeader({
  keyName,
  snapshot,
  view,
  onDeleteConsumer,
}: GroupHeaderProps) {
  const { t } = useTranslation('streams');
  const canWrite = useCanWrite();
  const { group, oldestAgeMs, consumers } = snapshot;
  const range = view.page?.range;
  const selectedCount = countSelection(view.selection);
  const canSelectMore = !!range && selectedCount < range.count;
  const shownConsumer = consumers?.find(({ name }) => name === view.consumer);

  const selectButton = (canSelectMore || selectedCount > 0) && (
    <Button
      variant="link"
      size="small"
      label={t(canSelectMore ? 'pending.selectAll' : 'pending.deselectAll')}
      isDisabled={!canWrite}
      style={styles.selectButton}
      onPress={() => view.setSelection(canSelectMore ? range : [])}
    />
  );

  return (
    <>
      {view.error && (
        <ErrorNotice
          title={t('group.refreshFailed')}
          error={view.error}
          onRetry={view.refresh}
        />
      )}
      <Card style={styles.card}>
        <KeyName name={keyName} />
        <StatRow>
          <Stat
            value={formatCount(group.pendingCount)}
            label={t('group.pending')}
          />
          <Stat
            value={
              group.lag === undefined
                ? t('group.unknown')
                : formatCount(group.lag)
            }
            label={t('group.lag')}
            color={group.lag === undefined ? 'secondaryText' : undefined}
          />
          <Stat
            value={
              oldestAgeMs === undefined
                ? t('group.none')
                : formatDuration(oldestAgeMs / 1000)
            }
            label={t('group.oldest')}
            color={
              (oldestAgeMs ?? 0) > STUCK_THRESHOLD_MS ? 'dangerText' : undefined
            }
          />
        </StatRow>
      </Card>
      <SectionLabel title={t('consumers.title')} />
      <ConsumerList snapshot={snapshot} view={view} />
      <SectionLabel title={t('pending.title')} trailing={selectButton} />
      {view.consumer !== undefined && (
        <View style={styles.filter}>
          <Chip
            isData
            isSelected
            label={formatName(view.consumer, 40)}
            removeLabel={t('consumers.showAll')}
            onRemove={() => view.showConsumer(undefined)}
          />
          {shownConsumer && (
            <Chip
              label={t('deleteConsumer.label')}
              color="dangerText"
              isDisabled={!canWrite}
              onPress={() => onDeleteConsumer(shownConsumer)}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  selectButton: { marginVertical: -spacing.md, marginRight: -spacing.xs },
  filter: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
