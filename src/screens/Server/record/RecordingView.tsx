import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  EmptyState,
  markCode,
  Notice,
  SearchField,
  SegmentedControl,
} from '../../../components/ui';
import { useSession } from '../../../hooks/useSession';
import type { ByteString } from '../../../lib/bytes/byteString';
import type { Endpoint } from '../../../lib/connection/Connector';
import { formatClockTime, formatMilliseconds } from '../../../lib/format';
import {
  type CallFilter,
  type Dimension,
  filterCalls,
  rankCalls,
  type RankedValue,
  searchCalls,
} from '../../../lib/record/rankCalls';
import type { RecordedCall, Recording } from '../../../lib/record/recordCalls';
import { spacing } from '../../../theme';
import { CallRow } from '../calls/CallRow';
import { useCallSheet } from '../calls/useCallSheet';
import { EntrySections } from '../components/EntrySections';
import { formatFilter, RankedRow } from './RankedRow';
import { RecordingSummary } from './RecordingSummary';

const VIEWS = ['keys', 'commands', 'clients', 'calls'] as const;

interface RecordingViewProps {
  recording: Recording;
  /** False if the server denies COMMAND, which tells keys from other arguments. */
  knowsKeys: boolean;
  /** The only key whose calls were kept. */
  keyName?: ByteString;
  node?: Endpoint;
}

/** The rankings and the calls of a recording. A tap on a rank narrows all of them to it. */
export function RecordingView({
  recording,
  knowsKeys,
  keyName,
  node,
}: RecordingViewProps) {
  const { t } = useTranslation(['record', 'server']);
  const { calls: allCalls, durationMs, outcome } = recording;
  const { dbIndex } = useSession();
  const showCall = useCallSheet(node);
  const isForKey = keyName !== undefined;
  const [view, setView] = useState<Dimension | 'calls'>(
    isForKey ? 'clients' : 'keys',
  );
  const [filter, setFilter] = useState<CallFilter>();
  const [query, setQuery] = useState('');
  const calls = useMemo(
    () => (filter ? filterCalls(allCalls, filter) : allCalls),
    [allCalls, filter],
  );
  const rows = useMemo<readonly (RecordedCall | RankedValue)[]>(
    () =>
      view === 'calls'
        ? searchCalls(calls, query)
        : rankCalls(calls, view, isForKey ? 'writeCount' : 'callCount'),
    [calls, view, query, isForKey],
  );

  const renderRow = (row: RecordedCall | RankedValue) => {
    if ('dimension' in row) {
      const showCalls = () => {
        setFilter(row);
        setView('calls');
      };
      return (
        <RankedRow rank={row} totalCount={calls.length} onPress={showCalls} />
      );
    }
    const isInOtherDatabase = row.dbIndex !== dbIndex;
    const database = t('server:keyspace.name', { dbIndex: row.dbIndex });
    return (
      <CallRow
        commandLine={row.commandLine}
        details={[
          formatClockTime(row.atMs),
          row.clientName || row.clientAddress,
          isInOtherDatabase ? database : '',
        ]}
        onPress={() =>
          showCall({
            title: row.commandName,
            message: isInOtherDatabase ? database : undefined,
            call: row,
            keyName: isInOtherDatabase ? undefined : (keyName ?? row.keys[0]),
          })
        }
      />
    );
  };

  const describeEmptyView = () => {
    if (allCalls.length === 0)
      return t(isForKey ? 'empty.key' : 'empty.server');
    if (view !== 'keys') return t('empty.search');
    return knowsKeys
      ? t('empty.keys')
      : t('empty.catalog', { command: markCode('COMMAND') });
  };

  return (
    <EntrySections
      entries={rows}
      getKey={(row) => ('dimension' in row ? row.id : String(row.index))}
      renderEntry={renderRow}
    >
      {allCalls.length > 0 && (
        <RecordingSummary
          recording={recording}
          knowsWrites={knowsKeys}
          keyName={keyName}
        />
      )}
      {outcome !== 'finished' && (
        <Notice
          tone={
            outcome === 'stopped' || outcome === 'full' ? 'info' : 'warning'
          }
          message={t(`outcomes.${outcome}`)}
        />
      )}
      {allCalls.length > 0 && (
        <SegmentedControl
          options={VIEWS.filter((value) => !isForKey || value !== 'keys').map(
            (value) => ({ value, label: t(`views.${value}`) }),
          )}
          value={view}
          onChange={setView}
        />
      )}
      {view === 'calls' && (
        <SearchField
          label={t('search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {filter && (
        <View style={styles.filter}>
          <Chip
            isData
            isSelected
            label={formatFilter(filter, dbIndex)}
            onRemove={() => setFilter(undefined)}
          />
        </View>
      )}
      {rows.length === 0 && (
        <EmptyState
          isInline
          icon={SearchX}
          title={t(allCalls.length === 0 ? 'empty.title' : 'server:noMatches', {
            duration: formatMilliseconds(durationMs),
          })}
          message={describeEmptyView()}
        />
      )}
    </EntrySections>
  );
}

const styles = StyleSheet.create({
  // The chip's touch target is taller than the chip.
  filter: { flexDirection: 'row', marginVertical: -spacing.sm },
});
