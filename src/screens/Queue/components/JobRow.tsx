import { useTranslation } from 'react-i18next';
import { ListRow, Span, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import type { JobPage } from '../../../lib/bullmq/jobPage';
import type { JobState } from '../../../lib/bullmq/layout';
import { formatName } from '../../../lib/bytes/nameText';
import { formatRelativeTime } from '../../../lib/format';
import { formatReason } from '../formatReason';

function RelativeTime({ timeMs }: { timeMs: number }) {
  return (
    <Text variant="caption" color="secondaryText">
      {formatRelativeTime(timeMs, useNow())}
    </Text>
  );
}

interface JobRowProps {
  job: JobPage['jobs'][number];
  state: JobState;
  /** False where every row has the same reason. */
  showsReason: boolean;
  onPress: () => void;
}

export function JobRow({ job, state, showsReason, onPress }: JobRowProps) {
  const { t } = useTranslation('queues');
  const { id, name, reason, attemptCount, createdAt, finishedAt } = job;
  const timeMs = state === 'active' ? job.startedAt : (finishedAt ?? createdAt);
  const getSubtitle = () => {
    if (name === undefined) return t('jobs.removed');
    if (showsReason && reason) return formatReason(reason);
    if (state === 'active')
      return t('jobs.currentAttempt', { number: attemptCount + 1 });
    // A stalled job has started without finishing an attempt.
    const count = Math.max(attemptCount, job.startedAt ? 1 : 0);
    return t('jobs.attempts', { count });
  };
  return (
    <ListRow
      title={
        <Text variant="data" numberOfLines={1} ellipsizeMode="middle">
          <Span isMono color="secondaryText">{`#${formatName(id)} `}</Span>
          {name === undefined ? '' : formatName(name)}
        </Text>
      }
      subtitle={
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {getSubtitle()}
        </Text>
      }
      figures={timeMs !== undefined && <RelativeTime timeMs={timeMs} />}
      hasChevron
      onPress={onPress}
    />
  );
}
