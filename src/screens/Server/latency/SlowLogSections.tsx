import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow, RowGroup, SectionLabel } from '../../../components/ui';
import { useCommandCatalog } from '../../../hooks/useCommandCatalog';
import type { Endpoint } from '../../../lib/connection/Connector';
import { formatLatency } from '../../../lib/format';
import { findLoggedKey } from '../../../lib/latency/groupCalls';
import {
  MAX_SLOW_LOG_ENTRY_COUNT,
  type SlowLog,
  type SlowLogEntry,
} from '../../../lib/server/slowLog';
import { spacing } from '../../../theme';
import { CallRow } from '../calls/CallRow';
import { useCallSheet } from '../calls/useCallSheet';
import { SortChip } from '../components/SortChip';
import { formatShortDateTime } from '../formatFigure';
import { useShowLocation } from '../hooks/useShowLocation';
import { CallGroups, type Measure } from './CallGroups';

const ORDERS = ['newest', 'slowest'] as const;
const DURATION: Measure<SlowLogEntry> = {
  name: 'duration',
  getAmount: ({ durationMs }) => durationMs,
  format: formatLatency,
};

export type SlowLogOrder = (typeof ORDERS)[number];

function EmptySlowLog({ thresholdMs }: Pick<SlowLog, 'thresholdMs'>) {
  const { t } = useTranslation('latency');
  const showLocation = useShowLocation();
  if (thresholdMs !== undefined && thresholdMs < 0) {
    const parameter = 'slowlog-log-slower-than';
    return (
      <ListRow
        title={t('slowLog.offTitle')}
        subtitle={t('turnOn', { parameter })}
        hasChevron
        onPress={() => showLocation({ tab: 'config', parameter })}
      />
    );
  }
  const message =
    thresholdMs === undefined
      ? t('slowLog.emptyMessage')
      : t('slowLog.emptyThreshold', { duration: formatLatency(thresholdMs) });
  return <ListRow title={t('slowLog.emptyTitle')} subtitle={message} />;
}

interface SlowLogProps {
  slowLog: SlowLog;
  node?: Endpoint;
}

export function SlowLogGroups({ slowLog, node }: SlowLogProps) {
  const { t } = useTranslation('latency');
  const { entries, thresholdMs } = slowLog;
  if (entries.length === 0) {
    return (
      <>
        <SectionLabel title={t('slowLog.title')} />
        <RowGroup>
          <EmptySlowLog thresholdMs={thresholdMs} />
        </RowGroup>
      </>
    );
  }
  return (
    <>
      <SectionLabel title={t('slowLog.groupedTitle')} />
      <CallGroups calls={entries} measure={DURATION} node={node} />
    </>
  );
}

interface SlowLogHeadingProps {
  slowLog: SlowLog;
  order: SlowLogOrder;
  onSort: (order: SlowLogOrder) => void;
}

/** Heads the single entries. */
export function SlowLogHeading({
  slowLog: { entries, totalCount },
  order,
  onSort,
}: SlowLogHeadingProps) {
  const { t } = useTranslation('latency');
  const count = entries.length;
  return (
    <SectionLabel
      title={
        count === MAX_SLOW_LOG_ENTRY_COUNT && totalCount > count
          ? t('slowLog.newestOf', { count, totalCount })
          : t('slowLog.count', { count })
      }
      trailing={
        <SortChip
          orders={ORDERS}
          order={order}
          getLabel={(value) => t(`slowLog.order.${value}`)}
          onChange={onSort}
        />
      }
      style={styles.heading}
    />
  );
}

interface SlowLogRowProps {
  entry: SlowLogEntry;
  node?: Endpoint;
}

export function SlowLogRow({ entry, node }: SlowLogRowProps) {
  const { t } = useTranslation('latency');
  const catalog = useCommandCatalog();
  const showCall = useCallSheet(node);
  const amount = formatLatency(entry.durationMs);
  return (
    <CallRow
      commandLine={entry.commandLine}
      details={[
        formatShortDateTime(entry.atMs),
        entry.clientName || entry.clientAddress,
      ]}
      figure={amount}
      onPress={() =>
        showCall({
          title: t('measures.duration.title', { amount }),
          call: entry,
          keyName: findLoggedKey(entry, catalog),
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  // The chip's touch target is taller than the chip.
  heading: { paddingTop: 0, paddingRight: 0, marginBottom: -spacing.sm },
});
