import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UnreachableNodesNotice } from '../../../components/bulk/UnreachableNodesNotice';
import { describeTypeCounts } from '../../../components/describeTypeCounts';
import { InexactScanNotice } from '../../../components/InexactScanNotice';
import {
  Badge,
  Card,
  ErrorNotice,
  Notice,
  ProgressBar,
  Spinner,
  Stat,
  StatRow,
  Text,
  useAnnouncement,
} from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useWorkspace } from '../../../hooks/useSession';
import type { KeyAction } from '../../../lib/bulk/runKeyJob';
import { formatCount, formatSize } from '../../../lib/format';
import { getScannedFraction } from '../../../lib/scan/NodeCursor';
import type { ScanProgress } from '../../../lib/scan/scanKeyspace';
import { startCount } from '../../../store/bulkCountThunks';
import type { CountState } from '../../../store/bulkSlice';
import { spacing } from '../../../theme';
import { MatchNotices } from './MatchNotices';

function RunningCount({ progress }: { progress?: ScanProgress }) {
  const { t } = useTranslation('bulk');
  const matchCount = progress?.matchCount ?? 0;
  const fraction = progress && getScannedFraction(progress);
  return (
    <Card>
      <View style={styles.row}>
        <Stat
          value={formatCount(matchCount)}
          label={t('count.running', { count: matchCount })}
        />
        <Spinner />
      </View>
      {progress && fraction !== undefined && (
        <>
          <ProgressBar label={t('count.progress')} progress={fraction} />
          <Text variant="caption" color="secondaryText">
            {t('count.scanned', {
              scanned: progress.scannedKeyCount,
              total: progress.totalKeyCount,
            })}
          </Text>
        </>
      )}
    </Card>
  );
}

interface CountCardProps {
  count: CountState;
  kind: KeyAction['kind'];
}

function MatchCount({ count, dbIndex }: { count: number; dbIndex: number }) {
  const { t } = useTranslation('bulk');
  const value = formatCount(count);
  const label = t('count.matches', { count, dbIndex });
  useAnnouncement(`${value} ${label}`);
  return <Stat value={value} label={label} />;
}

export function CountCard({ count, kind }: CountCardProps) {
  const { t } = useTranslation(['bulk', 'analysis']);
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();

  if (count.status === 'running') {
    return <RunningCount progress={count.progress} />;
  }
  if (count.status === 'failed') {
    return (
      <ErrorNotice
        title={t('count.failed')}
        error={count.error}
        onRetry={() => dispatch(startCount(workspace))}
      />
    );
  }

  const { keys, hasMore, unreachableNodes, isInexact, summary } = count;
  const isPartial = hasMore || unreachableNodes.length > 0;
  return (
    <>
      <Card>
        <StatRow>
          <MatchCount count={keys.length} dbIndex={workspace.session.dbIndex} />
          {summary.byteCount !== undefined && (
            <Stat
              value={`≈ ${formatSize(summary.byteCount)}`}
              label={t('analysis:matches.size')}
            />
          )}
        </StatRow>
        {keys.length === 0 && !isPartial && (
          <Text variant="label" weight="regular" color="secondaryText">
            {t('count.noMatches')}
          </Text>
        )}
        {(summary.types.length > 0 || isPartial) && (
          <View style={styles.row}>
            <Text variant="label" weight="regular" color="secondaryText">
              {describeTypeCounts(summary.types)}
            </Text>
            {isPartial && <Badge label={t('partial')} color="accentText" />}
          </View>
        )}
      </Card>
      <MatchNotices summary={summary} />
      {isInexact && <InexactScanNotice />}
      {hasMore && (
        <Notice
          tone="warning"
          title={t('count.hasMoreTitle')}
          message={t(`count.hasMore.${kind}`, { limit: keys.length })}
        />
      )}
      <UnreachableNodesNotice addresses={unreachableNodes} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
