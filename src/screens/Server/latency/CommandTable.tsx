import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CARD_PADDING,
  ExpandableRows,
  Notice,
  SectionLabel,
  SkeletonRows,
  Text,
} from '../../../components/ui';
import { formatRate } from '../../../lib/findings/formatRate';
import { formatLatency } from '../../../lib/format';
import type {
  CommandLoad,
  CommandStats,
} from '../../../lib/latency/CommandMonitor';
import { spacing, useLayout } from '../../../theme';
import { BarRow } from '../components/BarRow';
import { NoteCard } from '../components/NoteCard';
import { DenialNotice } from '../components/QuerySection';
import { StaleLabel } from '../components/StaleLabel';
import { formatFigure } from '../formatFigure';
import { formatInterval } from '../formatInterval';
import { useStaleness } from '../hooks/useStaleness';
import { formatP99 } from './formatLatencyReport';

/** The slow log's default threshold. */
const SLOW_CALL_MS = 10;
/** Fewer can be this tab's own reads, where an ACL denies them. */
const MIN_PINNED_FAILURE_COUNT = 3;
const WIDE_ROW_COUNT = 6;

interface CommandRowProps {
  command: CommandLoad;
  totalTimeMs: number;
  hasP99: boolean;
}

function CommandRow({ command, totalTimeMs, hasP99 }: CommandRowProps) {
  const { t } = useTranslation('latency');
  const { isLargeText } = useLayout();
  const { name, serverTimeMs, callRate, failureRate } = command;
  const durationMs = hasP99 ? command.p99Ms : command.averageMs;
  const rate = formatRate(callRate);
  const rateText = t('commands.rate', { rate });
  const duration = formatFigure(durationMs, hasP99 ? formatP99 : formatLatency);
  const durationText = t(hasP99 ? 'commands.p99' : 'commands.average', {
    duration,
  });
  return (
    <BarRow
      title={
        <View style={styles.title}>
          <Text
            variant="data"
            weight="bold"
            color={command.isRoutine ? 'secondaryText' : 'accentText'}
            style={styles.name}
          >
            {name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatLatency(serverTimeMs)}
          </Text>
        </View>
      }
      figures={
        <>
          <Text variant="caption" color="secondaryText" aria-label={rateText}>
            {isLargeText ? rateText : rate}
          </Text>
          <Text
            variant="label"
            weight="semibold"
            align="right"
            color={(durationMs ?? 0) >= SLOW_CALL_MS ? 'dangerText' : 'text'}
            aria-label={durationText}
            style={styles.durationColumn}
          >
            {isLargeText ? durationText : duration}
          </Text>
        </>
      }
      fraction={serverTimeMs / totalTimeMs}
      footer={
        failureRate > 0 && (
          <Text variant="caption" color="dangerText">
            {t('commands.failures', { rate: formatRate(failureRate) })}
          </Text>
        )
      }
    />
  );
}

function ColumnHeadings({ hasP99 }: { hasP99: boolean }) {
  const { t } = useTranslation('latency');
  const { isCompact } = useLayout();
  const textProps = {
    variant: 'caption',
    weight: 'semibold',
    color: 'secondaryText',
    align: 'right',
  } as const;
  return (
    <>
      <Text {...textProps} style={styles.heading}>
        {t(isCompact ? 'commands.shortRateColumn' : 'commands.rateColumn')}
      </Text>
      <Text
        {...textProps}
        style={[styles.heading, styles.durationColumn, styles.lastHeading]}
      >
        {t(hasP99 ? 'commands.p99Column' : 'commands.averageColumn')}
      </Text>
    </>
  );
}

/** Where the server's time went between two readings. */
export function CommandTable({ stats }: { stats: CommandStats }) {
  const { t } = useTranslation(['latency', 'server']);
  const { isWide, isLargeText } = useLayout();
  const { atMs, interval, histogramError } = stats;
  const { showsNotice } = useStaleness(atMs);
  if (interval === undefined) {
    return (
      <>
        <SectionLabel title={t('commands.title')} />
        <SkeletonRows rowCount={3} />
      </>
    );
  }

  const { durationMs, commands, errorRates } = interval;
  const totalTimeMs = commands.reduce(
    (sum, item) => sum + item.serverTimeMs,
    0,
  );
  const hasP99 = commands.some(({ p99Ms }) => p99Ms !== undefined);
  const errors = errorRates
    .map(({ name, rate }) => `${name} ${formatRate(rate)}`)
    .join(', ');
  return (
    <>
      {showsNotice && <StaleLabel atMs={atMs} />}
      <SectionLabel
        title={t('commands.intervalTitle', {
          duration: formatInterval(durationMs),
        })}
        trailing={!isLargeText && <ColumnHeadings hasP99={hasP99} />}
      />
      {commands.length === 0 ? (
        <NoteCard message={t('commands.empty')} />
      ) : (
        <ExpandableRows
          items={commands}
          initialCount={isWide ? WIDE_ROW_COUNT : undefined}
          isPinned={({ failureRate }) =>
            (failureRate * durationMs) / 1000 >= MIN_PINNED_FAILURE_COUNT
          }
          renderRow={(command) => (
            <CommandRow
              key={command.name}
              {...{ command, totalTimeMs, hasP99 }}
            />
          )}
        />
      )}
      {errors !== '' && <Notice message={t('commands.errors', { errors })} />}
      {histogramError?.code === 'connection.denied' && (
        <DenialNotice command="LATENCY HISTOGRAM" error={histogramError} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  durationColumn: { minWidth: 68 },
  heading: { textTransform: 'uppercase', letterSpacing: 0.3 },
  lastHeading: { marginLeft: 2, marginRight: CARD_PADDING - spacing.xs },
});
