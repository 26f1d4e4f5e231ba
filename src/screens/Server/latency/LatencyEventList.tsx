import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionLabel, Text } from '../../../components/ui';
import { formatMilliseconds, formatRelativeTime } from '../../../lib/format';
import {
  EVENT_THRESHOLD_PARAMETER,
  type LatencyEvent,
  type LatencyEvents,
} from '../../../lib/latency/latencyEvents';
import { useShowLocation } from '../hooks/useShowLocation';

/** The start of an event's name tells its cause. */
const CAUSES = [
  'command',
  'fast-command',
  'fork',
  'expire',
  'eviction',
  'aof',
  'rdb',
  'active-defrag',
] as const;

function EventRow({ event }: { event: LatencyEvent }) {
  const { t } = useTranslation('latency');
  const { name, atMs, durationMs, maxDurationMs } = event;
  const cause = CAUSES.find((prefix) => name.startsWith(prefix));
  const time = formatRelativeTime(atMs, Date.now());
  return (
    <ListRow
      title={cause ? t(`events.causes.${cause}`) : name}
      subtitle={cause ? `${name} · ${time}` : time}
      figures={
        <>
          <Text variant="heading">{formatMilliseconds(durationMs)}</Text>
          <Text variant="caption" color="secondaryText">
            {t('events.worst', { duration: formatMilliseconds(maxDurationMs) })}
          </Text>
        </>
      }
    />
  );
}

/** What has held up the server, also outside of commands. */
export function LatencyEventList({ events, thresholdMs }: LatencyEvents) {
  const { t } = useTranslation('latency');
  const showLocation = useShowLocation();
  const parameter = EVENT_THRESHOLD_PARAMETER;
  const isOff = thresholdMs === 0;
  return (
    <>
      <SectionLabel title={t('events.title')} />
      <RowGroup>
        {events.map((event) => (
          <EventRow key={event.name} event={event} />
        ))}
        {isOff && (
          <ListRow
            title={t('events.offTitle')}
            subtitle={t('turnOn', { parameter })}
            hasChevron
            onPress={() => showLocation({ tab: 'config', parameter })}
          />
        )}
        {!isOff && events.length === 0 && (
          <ListRow
            title={t('events.emptyTitle')}
            subtitle={
              thresholdMs === undefined
                ? t('events.emptyMessage', { parameter })
                : t('events.emptyThreshold', {
                    duration: formatMilliseconds(thresholdMs),
                  })
            }
          />
        )}
      </RowGroup>
    </>
  );
}
