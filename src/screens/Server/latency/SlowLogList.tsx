import Gauge from 'lucide-react-native/icons/gauge';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ListRow,
  markCode,
  Span,
  Text,
  useSheet,
} from '../../../components/ui';
import { formatDateTime, formatLatency } from '../../../lib/format';
import {
  MAX_SLOW_LOG_ENTRY_COUNT,
  type SlowLog,
  type SlowLogEntry,
} from '../../../lib/server/slowLog';
import { EntryList } from '../components/EntryList';
import { SlowLogSheet } from './SlowLogSheet';
import { SortChip } from '../components/SortChip';

const ORDERS = ['newest', 'slowest'] as const;
const MAX_PREVIEW_LENGTH = 300;

function SlowLogRow({ entry }: { entry: SlowLogEntry }) {
  const showSheet = useSheet();
  const preview = entry.commandLine.slice(0, MAX_PREVIEW_LENGTH);
  const [commandName = ''] = preview.split(' ', 1);
  const client = entry.clientName || entry.clientAddress;
  return (
    <ListRow
      title={
        <Text variant="data" numberOfLines={2}>
          <Span isMono weight="bold" color="accentText">
            {commandName}
          </Span>
          {preview.slice(commandName.length)}
        </Text>
      }
      subtitle={[formatDateTime(entry.atMs), client]
        .filter(Boolean)
        .join(' · ')}
      figures={<Text variant="heading">{formatLatency(entry.durationMs)}</Text>}
      onPress={() =>
        showSheet((close) => (
          <SlowLogSheet entry={entry} onClose={() => close(undefined)} />
        ))
      }
    />
  );
}

function EmptySlowLog({ thresholdMs }: Pick<SlowLog, 'thresholdMs'>) {
  const { t } = useTranslation('latency');
  if (thresholdMs !== undefined && thresholdMs < 0) {
    const name = markCode('slowlog-log-slower-than');
    return (
      <EmptyState
        icon={Gauge}
        title={t('slowLog.offTitle')}
        message={t('slowLog.offMessage', { name })}
      />
    );
  }
  const message =
    thresholdMs === undefined
      ? t('slowLog.emptyMessage')
      : t('slowLog.emptyThreshold', {
          duration: formatLatency(thresholdMs),
        });
  return (
    <EmptyState
      icon={Gauge}
      title={t('slowLog.emptyTitle')}
      message={message}
    />
  );
}

interface SlowLogListProps {
  slowLog: SlowLog;
  reload: () => Promise<void>;
}

export function SlowLogList({ slowLog, reload }: SlowLogListProps) {
  const { t } = useTranslation('latency');
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('newest');
  const { entries, totalCount, thresholdMs } = slowLog;
  const sortedEntries = useMemo(
    () =>
      order === 'newest'
        ? entries
        : [...entries].sort((a, b) => b.durationMs - a.durationMs),
    [entries, order],
  );
  const count = entries.length;
  if (count === 0) return <EmptySlowLog thresholdMs={thresholdMs} />;

  const countText =
    count === MAX_SLOW_LOG_ENTRY_COUNT && totalCount > count
      ? t('slowLog.newestOf', { count, totalCount })
      : t('slowLog.count', { count });
  const caption =
    thresholdMs === undefined || thresholdMs < 0
      ? countText
      : t('slowLog.threshold', {
          entries: countText,
          duration: formatLatency(thresholdMs),
        });

  return (
    <EntryList
      entries={sortedEntries}
      getKey={(entry) => String(entry.id)}
      renderEntry={(entry) => <SlowLogRow entry={entry} />}
      order={order}
      caption={caption}
      sortControl={
        <SortChip
          orders={ORDERS}
          order={order}
          getLabel={(value) => t(`slowLog.order.${value}`)}
          onChange={setOrder}
        />
      }
      reload={reload}
    />
  );
}
