import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { ConnectionAvatar } from '../../../components/connections/ConnectionAvatar';
import { ListRow, Text } from '../../../components/ui';
import type { Change } from '../../../lib/changes/Change';
import {
  describeCounts,
  describeStatus,
  describeTarget,
} from '../../../lib/changes/describeChange';
import { StatusBadge } from './StatusBadge';

interface ChangeRowProps {
  change: Change;
  onPress: () => unknown;
}

export function ChangeRow({ change, onPress }: ChangeRowProps) {
  const { t } = useTranslation(['changes', 'shell']);
  const { title, connection, dbIndex, startedAt } = change;
  const target = describeTarget(change);
  // The new name of `old → new` gets a line of its own.
  const targetLines = target.split(/ (?=→ )/).filter(Boolean);
  const startTime = dayjs(startedAt);
  const time = startTime.format(
    startTime.isSame(dayjs(), 'day') ? 'HH:mm:ss' : 'D MMM, HH:mm',
  );
  const notes = [
    change.subject !== target && change.subject,
    connection.name + t('shell:database.suffix', { dbIndex }),
    describeCounts(change),
    change.isCopyDropped && t('copyDroppedShort'),
  ].filter(Boolean);

  return (
    <ListRow
      aria-label={[title, target, describeStatus(change), ...notes, time]
        .filter(Boolean)
        .join(', ')}
      leading={<ConnectionAvatar connection={connection} size="medium" />}
      title={title}
      subtitle={
        <>
          {targetLines.map((line, index) => (
            <Text
              key={index}
              variant="data"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {line}
            </Text>
          ))}
          <Text variant="caption" color="secondaryText">
            {notes.join('\n')}
          </Text>
        </>
      }
      figures={
        <>
          <StatusBadge change={change} />
          <Text variant="caption" color="secondaryText">
            {time}
          </Text>
        </>
      }
      onPress={onPress}
    />
  );
}
