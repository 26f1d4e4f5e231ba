import { useTranslation } from 'react-i18next';
import { SEVERITY_STYLES } from '../../../components/severityStyles';
import {
  ExpandableRows,
  Icon,
  ListRow,
  SectionLabel,
  Text,
} from '../../../components/ui';
import type { ServerEvent } from '../../../lib/server/events';
import { useLayout } from '../../../theme';
import { formatTime } from '../formatFigure';

const INITIAL_EVENT_COUNT = 5;

interface EventListProps {
  events: readonly ServerEvent[];
  namesNodes: boolean;
}

/** What changed while the app watched, newest first. */
export function EventList({ events, namesNodes }: EventListProps) {
  const { t } = useTranslation('server');
  const { isLargeText } = useLayout();
  if (events.length === 0) return null;

  return (
    <>
      <SectionLabel title={t('events.title')} />
      <ExpandableRows
        items={events}
        initialCount={INITIAL_EVENT_COUNT}
        renderRow={({ atMs, address, severity, text }) => (
          <ListRow
            key={`${atMs} ${address} ${text}`}
            leading={
              !isLargeText && (
                <Text variant="caption" color="secondaryText">
                  {formatTime(atMs)}
                </Text>
              )
            }
            title={<Text variant="label">{text}</Text>}
            subtitle={
              [isLargeText && formatTime(atMs), namesNodes && address]
                .filter(Boolean)
                .join(' · ') || undefined
            }
            trailing={
              severity !== 'notice' && (
                <Icon {...SEVERITY_STYLES[severity]} size={16} />
              )
            }
          />
        )}
      />
    </>
  );
}
