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
import { selectIsConnected } from '../../../store/selectors';
import { spacing, TOUCH_TARGET } from '../../../theme';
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
  const { activity, coverage, extent, names, error, query, isOutdated } = state;
  const isIdle = activity === 'idle';
  const isSearching = activity === 'searching';
  const isEmpty = names.length === 0;
  if (isEmpty && error) return null;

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
    <View style={styles.bar}>
      <Text variant="caption" color="secondaryText" style={styles.label}>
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

/** Why the rows are not all that they should be. */
export function CoverageNotices({ browser, state }: CoverageBarProps) {
  const { t } = useTranslation(['browser', 'common']);
  const isConnected = useAppSelector(selectIsConnected);
  const { unreachableNodes } = state.coverage;
  const refreshList = () => browser.refresh();
  // The header's banner already explains a lost connection.
  if (!isConnected) return null;

  return (
    <>
      {unreachableNodes.length > 0 && (
        <Notice
          tone="warning"
          title={t('unreachable.title')}
          message={t('unreachable.message', {
            count: unreachableNodes.length,
            nodes: unreachableNodes.map(markCode).join(', '),
          })}
          action={{ label: t('common:retry'), onPress: refreshList }}
          style={styles.notice}
        />
      )}
      {state.error && state.names.length > 0 && (
        <ErrorNotice
          error={state.error}
          onRetry={refreshList}
          style={styles.notice}
        />
      )}
    </>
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
  label: { flex: 1, paddingLeft: spacing.xs, marginVertical: spacing.sm },
  progress: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: 5,
  },
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
