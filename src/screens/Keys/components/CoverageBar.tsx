import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ErrorNotice,
  markCode,
  Notice,
  ProgressBar,
  Spinner,
  Text,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import type { BrowserState, KeyBrowser } from '../../../lib/browser/KeyBrowser';
import type { SortOrder } from '../../../lib/browser/sortNames';
import { getScannedFraction } from '../../../lib/scan/NodeCursor';
import { isUnfiltered } from '../../../lib/scan/ScanFilter';
import { selectIsConnected } from '../../../store/selectors';
import { spacing, TOUCH_TARGET, useLayout } from '../../../theme';
import { describeCoverage } from '../describeCoverage';

interface CoverageBarProps {
  browser: KeyBrowser;
  state: BrowserState;
}

/** How much of the database the list covers, with the way to cover the rest. */
export function CoverageBar({
  browser,
  state,
  order,
}: CoverageBarProps & { order: SortOrder }) {
  const { t } = useTranslation('browser');
  const isConnected = useAppSelector(selectIsConnected);
  const { isLargeText } = useLayout();
  const { activity, coverage, extent, names, error, query, isOutdated } = state;
  const isIdle = activity === 'idle';
  const isSearching = activity === 'searching';
  const isEmpty = names.length === 0;
  if (isEmpty && error) return null;
  // The list's empty state says the same.
  const isSelfEvident = query.exactName !== undefined || isUnfiltered(query);
  if (isEmpty && isIdle && isSelfEvident && !isOutdated) return null;

  const isWaiting = isEmpty && !isIdle && coverage.scannedKeyCount === 0;
  // An empty, idle list offers the search in its own message.
  const canSearch =
    query.exactName === undefined &&
    extent !== 'complete' &&
    extent !== 'limitReached' &&
    !(isEmpty && isIdle);
  const counts = describeCoverage(state, t);
  const label =
    order === 'scan' ? counts : t(`sort.label.${order}`, { coverage: counts });

  return (
    <View style={[styles.bar, isLargeText && styles.wrappingBar]}>
      <Text
        variant="caption"
        color="secondaryText"
        style={[
          styles.label,
          isLargeText ? styles.wholeLabel : styles.flexibleLabel,
        ]}
      >
        {isWaiting ? t('coverage.loading') : label}
      </Text>
      {activity === 'refreshing' && <Spinner />}
      {isSearching && (
        <Button
          variant="link"
          label={t('stop')}
          onPress={() => browser.stopSearch()}
        />
      )}
      {(canSearch || isOutdated) && !isSearching && (
        <Button
          variant="link"
          label={t(isOutdated ? 'searchAgain' : 'searchAll')}
          isDisabled={!isConnected}
          onPress={() => (isOutdated ? browser.refresh() : browser.searchAll())}
        />
      )}
      {isSearching && (
        <View style={styles.progress}>
          <ProgressBar
            isThin
            label={t('coverage.progress')}
            progress={getScannedFraction(coverage) ?? 0}
          />
        </View>
      )}
    </View>
  );
}

/** Heads the list and scrolls with it, since the coverage line repeats that the list is partial. */
export function PartialListNotice({ browser, state }: CoverageBarProps) {
  const { t } = useTranslation(['browser', 'common']);
  const isConnected = useAppSelector(selectIsConnected);
  const { unreachableNodes } = state.coverage;
  if (!isConnected || unreachableNodes.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('unreachable.title')}
      message={t('unreachable.message', {
        count: unreachableNodes.length,
        nodes: unreachableNodes.map(markCode).join(', '),
      })}
      action={{ label: t('common:retry'), onPress: () => browser.refresh() }}
      style={styles.partialNotice}
    />
  );
}

/** Why further rows could not be loaded. */
export function ListErrorNotice({ browser, state }: CoverageBarProps) {
  const isConnected = useAppSelector(selectIsConnected);
  // The header's banner already explains a lost connection.
  if (!isConnected || !state.error || state.names.length === 0) return null;
  return (
    <ErrorNotice
      error={state.error}
      onRetry={() => browser.refresh()}
      style={styles.errorNotice}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: -spacing.xs,
  },
  wrappingBar: { flexWrap: 'wrap', rowGap: 0 },
  label: { paddingLeft: spacing.xs },
  flexibleLabel: { flex: 1, marginVertical: spacing.sm },
  wholeLabel: { flexGrow: 1, flexShrink: 1, marginVertical: 6 },
  progress: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: 5,
  },
  partialNotice: { marginBottom: spacing.md },
  errorNotice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
