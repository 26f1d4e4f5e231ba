import { useTranslation } from 'react-i18next';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { formatDateTime, formatLatency } from '../../../lib/format';
import type { SlowLog } from '../../../lib/server/slowLog';
import { slowLogQuery } from '../../../store/queries/nodeQueries';
import { QueryActions } from '../components/QueryActions';
import { QueryContent } from '../components/QueryContent';
import type { ServerTab, TabProps } from '../ServerTab';
import { SlowLogList } from './SlowLogList';

function formatSlowLog({ entries }: SlowLog): string {
  return entries
    .map(({ atMs, durationMs, clientAddress, commandLine }) =>
      [
        formatDateTime(atMs),
        formatLatency(durationMs),
        clientAddress,
        commandLine,
      ].join('  '),
    )
    .join('\n');
}

function LatencyActions({ node }: TabProps) {
  const query = useServerQuery(slowLogQuery, { node });
  return (
    <QueryActions tab="latency" query={query} formatReport={formatSlowLog} />
  );
}

function LatencyContent({ node }: TabProps) {
  const { t } = useTranslation('latency');
  const query = useServerQuery(slowLogQuery, { node });
  return (
    <QueryContent
      query={query}
      command="SLOWLOG GET"
      deniedTitle={t('slowLog.denied')}
      failedTitle={t('slowLog.failed')}
    >
      {({ content }) => <SlowLogList slowLog={content} reload={query.reload} />}
    </QueryContent>
  );
}

export const latencyTab: ServerTab = {
  Content: LatencyContent,
  Actions: LatencyActions,
};
