import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardColumns, SectionLabel } from '../../../components/ui';
import { useCanPoll } from '../../../hooks/useCanPoll';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import {
  type GetPollDelay,
  useServerQuery,
} from '../../../hooks/useServerQuery';
import type { Endpoint } from '../../../lib/connection/Connector';
import type { CommandStats } from '../../../lib/latency/CommandMonitor';
import { POLL_INTERVAL_MS } from '../../../lib/server/metricHistory';
import type { NodeResult } from '../../../store/queries/defineNodeQuery';
import {
  commandStatsQuery,
  largeCallsQuery,
  latencyEventsQuery,
  slowLogQuery,
} from '../../../store/queries/nodeQueries';
import { spacing } from '../../../theme';
import { combineQueries } from '../combineQueries';
import { QueryActions } from '../components/QueryActions';
import { QuerySection } from '../components/QuerySection';
import { EntrySections } from '../components/EntrySections';
import { RecordCard } from '../record/RecordCard';
import type { ServerTab, TabProps } from '../ServerTab';
import { CommandTable } from './CommandTable';
import { formatLatencyReport } from './formatLatencyReport';
import { LargeCallSections } from './LargeCallSections';
import { LatencyEventList } from './LatencyEventList';
import {
  SlowLogGroups,
  SlowLogHeading,
  type SlowLogOrder,
  SlowLogRow,
} from './SlowLogSections';

/** The first rates need a second reading. */
const FIRST_POLL_DELAY_MS = 1000;

/** A failure ends the polling, since a denied command fills the server's ACL log. */
const getPollDelayMs: GetPollDelay<NodeResult<CommandStats>> = (
  data,
  hasFailed,
) => {
  if (hasFailed) return null;
  return data?.content.interval ? POLL_INTERVAL_MS : FIRST_POLL_DELAY_MS;
};

function useLatencyQueries(node: Endpoint | undefined, isPolling = false) {
  const params = { node };
  const getDelayMs = isPolling ? getPollDelayMs : undefined;
  return {
    stats: useServerQuery(commandStatsQuery, params, getDelayMs),
    slowLog: useServerQuery(slowLogQuery, params),
    largeCalls: useServerQuery(largeCallsQuery, params),
    events: useServerQuery(latencyEventsQuery, params),
  };
}

function LatencyActions({ node }: TabProps) {
  const { stats, slowLog, largeCalls, events } = useLatencyQueries(node);
  return (
    <QueryActions
      tab="latency"
      query={combineQueries(slowLog, stats, largeCalls, events)}
      formatReport={() =>
        formatLatencyReport({
          stats: stats.data?.content,
          slowLog: slowLog.data?.content,
          largeCalls: largeCalls.data?.content,
          events: events.data?.content,
        })
      }
    />
  );
}

function LatencyContent({ node }: TabProps) {
  const { t } = useTranslation('latency');
  const navigation = useNavigation();
  const queries = useLatencyQueries(node, useCanPoll());
  const { stats, slowLog, largeCalls, events } = queries;
  const [order, setOrder] = useState<SlowLogOrder>('newest');
  const log = slowLog.data?.content;
  const entries = useMemo(() => {
    const newestFirst = log?.entries ?? [];
    return order === 'newest'
      ? newestFirst
      : [...newestFirst].sort((a, b) => b.durationMs - a.durationMs);
  }, [log, order]);

  const refreshControl = useRefreshControl(
    combineQueries(slowLog, stats, largeCalls, events).reload,
  );

  return (
    <EntrySections
      entries={entries}
      getKey={(entry) => String(entry.id)}
      renderEntry={(entry) => <SlowLogRow entry={entry} node={node} />}
      refreshControl={refreshControl}
    >
      <CardColumns>
        <View style={styles.column}>
          <QuerySection
            title={t('commands.title')}
            command="INFO"
            query={stats}
          >
            {(content) => <CommandTable stats={content} />}
          </QuerySection>
        </View>
        <View style={styles.column}>
          <QuerySection
            title={t('slowLog.title')}
            command="SLOWLOG GET"
            query={slowLog}
          >
            {(content) => <SlowLogGroups slowLog={content} node={node} />}
          </QuerySection>
          <SectionLabel title={t('hotKeys')} />
          <RecordCard
            onRecord={() =>
              navigation.navigate('Record', { node, shouldStart: true })
            }
          />

          <QuerySection
            isOptional
            title={t('largeCalls.title')}
            command="COMMANDLOG GET"
            query={largeCalls}
          >
            {(content) => (
              <LargeCallSections largeCalls={content} node={node} />
            )}
          </QuerySection>
          <QuerySection
            title={t('events.title')}
            command="LATENCY LATEST"
            query={events}
          >
            {(content) => <LatencyEventList {...content} />}
          </QuerySection>
        </View>
      </CardColumns>
      {log && entries.length > 0 && (
        <SlowLogHeading slowLog={log} order={order} onSort={setOrder} />
      )}
    </EntrySections>
  );
}

export const latencyTab: ServerTab = {
  Content: LatencyContent,
  Actions: LatencyActions,
};

const styles = StyleSheet.create({ column: { gap: spacing.md } });
