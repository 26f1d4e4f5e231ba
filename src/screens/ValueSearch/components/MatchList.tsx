import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UnreachableNodesNotice } from '../../../components/bulk/UnreachableNodesNotice';
import { InexactScanNotice } from '../../../components/InexactScanNotice';
import {
  Card,
  EmptyState,
  ErrorNotice,
  GroupedRow,
  markCode,
  Notice,
  SkeletonRows,
  Stat,
  StatRow,
  Text,
  useListContentStyle,
  VirtualList,
} from '../../../components/ui';
import { formatCount, formatSize } from '../../../lib/format';
import { MAX_MATCH_COUNT } from '../../../lib/valueSearch/SearchResults';
import type { ValueSearchState } from '../../../lib/valueSearch/ValueSearch';
import { spacing } from '../../../theme';
import { MatchRow } from './MatchRow';
import { SkippedKeys } from './SkippedKeys';

interface MatchListProps {
  text: string;
  state: ValueSearchState;
  onRetry?: () => void;
}

function SearchSummary({ state, onRetry }: Omit<MatchListProps, 'text'>) {
  const { t } = useTranslation('valueSearch');
  const { status, matches, coverage, error, skippedCount } = state;
  const { searchedKeyCount, unreadableCount } = state;
  return (
    <View style={styles.summary}>
      {error && (
        <ErrorNotice title={t('failed')} error={error} onRetry={onRetry} />
      )}
      {(!error || searchedKeyCount > 0) && (
        <Card>
          <StatRow>
            <Stat
              value={formatCount(matches.length)}
              label={t('matches', { count: matches.length })}
            />
            <Stat
              value={formatCount(searchedKeyCount)}
              label={t('searched', { count: searchedKeyCount })}
            />
            <Stat value={formatSize(state.byteCount)} label={t('read')} />
          </StatRow>
          {skippedCount > 0 && (
            <Text variant="caption" color="accentText">
              {t('skipped.summary', { count: skippedCount })}
            </Text>
          )}
        </Card>
      )}
      {(status === 'cancelled' || status === 'limitReached') && (
        <Notice message={t(`status.${status}`, { limit: MAX_MATCH_COUNT })} />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={t('unreadable', { count: unreadableCount })}
        />
      )}
      <UnreachableNodesNotice addresses={coverage.unreachableNodes} />
      {coverage.isInexact && <InexactScanNotice />}
    </View>
  );
}

/** It claims that no value contains the text only if every key was searched. */
function NoMatches({ text, state }: Omit<MatchListProps, 'onRetry'>) {
  const { t } = useTranslation('valueSearch');
  const { status, skippedCount, unreadableCount, coverage } = state;
  if (status === 'running') return <SkeletonRows rowCount={3} />;
  if (status === 'failed') return null;
  const isComplete =
    status === 'finished' &&
    skippedCount + unreadableCount + coverage.unreachableNodes.length === 0 &&
    !coverage.isInexact;
  const kind = isComplete ? 'complete' : 'partial';
  return (
    <EmptyState
      isInline
      icon={SearchX}
      title={t(`empty.${kind}.title`)}
      message={t(`empty.${kind}.message`, { text: markCode(text) })}
    />
  );
}

export function MatchList({ text, state, onRetry }: MatchListProps) {
  const { matches } = state;
  return (
    <VirtualList
      data={matches}
      keyExtractor={({ key }) => key}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
          <MatchRow match={item} />
        </GroupedRow>
      )}
      contentContainerStyle={useListContentStyle()}
      ListHeaderComponent={<SearchSummary state={state} onRetry={onRetry} />}
      ListEmptyComponent={<NoMatches text={text} state={state} />}
      ListFooterComponent={<SkippedKeys totals={state} />}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.md },
});
