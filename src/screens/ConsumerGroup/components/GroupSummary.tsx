import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  ErrorNotice,
  KeyName,
  SectionLabel,
  Stat,
  StatRow,
} from '../../../components/ui';
import type { ByteString } from '../../../lib/bytes/byteString';
import { formatCount, formatDuration } from '../../../lib/format';
import {
  type GroupSnapshot,
  STUCK_THRESHOLD_MS,
} from '../../../lib/streams/groupSnapshot';
import { spacing } from '../../../theme';
import type { GroupView } from '../hooks/useGroupView';
import { ConsumerList } from './ConsumerList';

interface GroupSummaryProps {
  keyName: ByteString;
  snapshot: GroupSnapshot;
  view: GroupView;
}

/** The group's figures and its consumers. */
export function GroupSummary({ keyName, snapshot, view }: GroupSummaryProps) {
  const { t } = useTranslation('streams');
  const { group, oldestAgeMs } = snapshot;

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
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
