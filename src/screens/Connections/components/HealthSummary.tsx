import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Chip,
  Text,
  useAnnouncement,
} from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useNow } from '../../../hooks/useNow';
import { isUnhealthyOrFailed } from '../../../lib/findings/checkHealth';
import { formatRelativeTime } from '../../../lib/format';
import { checkAllConnections } from '../../../store/healthThunks';
import { selectIsOffline } from '../../../store/selectors';
import { spacing, useLayout } from '../../../theme';

interface CheckTimeProps {
  atMs: number;
  unknownCount: number;
}

function CheckTime({ atMs, unknownCount }: CheckTimeProps) {
  const { t } = useTranslation('health');
  const time = formatRelativeTime(atMs, useNow()).replace(/^./, (letter) =>
    letter.toLowerCase(),
  );
  return unknownCount > 0
    ? t('summary.checkedWithUnknown', { time, count: unknownCount })
    : t('summary.checked', { time });
}

interface HealthSummaryProps {
  isFiltered: boolean;
  onFilterChange: (isFiltered: boolean) => void;
}

/** The outcome of Check all, its button, and the filter for the servers that need attention. */
export function HealthSummary({
  isFiltered,
  onFilterChange,
}: HealthSummaryProps) {
  const { t } = useTranslation('health');
  const dispatch = useAppDispatch();
  const { isLargeText } = useLayout();
  const isOffline = useAppSelector(selectIsOffline);
  const { checks, isRunning, finishedAtMs } = useAppSelector(
    (state) => state.health,
  );
  const totalCount = Object.keys(checks).length;
  const results = Object.values(checks).filter((check) => check !== null);
  const attentionCount = results.filter(isUnhealthyOrFailed).length;
  const unknownCount = results.filter(
    ({ state }) => state === 'unknown',
  ).length;
  const hasFinished = finishedAtMs !== undefined && totalCount > 0;

  const getTitle = () => {
    if (attentionCount > 0) {
      return t('summary.attention', { count: attentionCount, totalCount });
    }
    if (!hasFinished) return t(isRunning ? 'checking' : 'summary.idle');
    return unknownCount > 0
      ? t('summary.someHealthy', {
          count: totalCount - unknownCount,
          totalCount,
        })
      : t('summary.healthy', { count: totalCount });
  };
  const title = getTitle();
  const pendingDetail = isRunning
    ? t('summary.progress', { count: results.length, totalCount })
    : t('summary.idleDetail');
  useAnnouncement(hasFinished ? title : undefined);

  return (
    <View style={styles.summary}>
      <Card style={!isLargeText && styles.row}>
        <View accessible style={[styles.texts, !isLargeText && styles.fill]}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="secondaryText">
            {hasFinished ? (
              <CheckTime atMs={finishedAtMs} unknownCount={unknownCount} />
            ) : (
              pendingDetail
            )}
          </Text>
        </View>
        <Button
          variant="secondary"
          size="small"
          icon={HeartPulse}
          label={t('checkAll')}
          isLoading={isRunning}
          isDisabled={isOffline}
          onPress={() => dispatch(checkAllConnections())}
        />
      </Card>
      {attentionCount > 0 && (
        <View style={styles.filters}>
          <Chip
            label={t('filter.all')}
            isSelected={!isFiltered}
            onPress={() => onFilterChange(false)}
          />
          <Chip
            label={t('filter.attention', { count: attentionCount })}
            isSelected={isFiltered}
            onPress={() => onFilterChange(true)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: 1 },
  fill: { flex: 1 },
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginBottom: -spacing.sm,
  },
});
