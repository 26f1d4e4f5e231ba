import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar, Button, ProgressBar, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { formatSize } from '../../../lib/format';
import { getScannedFraction } from '../../../lib/scan/NodeCursor';
import {
  BUDGET_STEP_BYTE_COUNT,
  type ValueSearch,
  type ValueSearchState,
} from '../../../lib/valueSearch/ValueSearch';
import { selectIsConnected } from '../../../store/selectors';
import { spacing } from '../../../theme';

interface SearchProgressBarProps {
  search: ValueSearch;
  state: ValueSearchState;
}

/** The progress of a search that has not ended, with the way to stop it or go on. */
export function SearchProgressBar({ search, state }: SearchProgressBarProps) {
  const { t } = useTranslation('valueSearch');
  const isConnected = useAppSelector(selectIsConnected);
  const { status, coverage, searchedKeyCount } = state;
  // The scan counts a page only once all of its values have been searched.
  const scannedKeyCount = Math.max(coverage.scannedKeyCount, searchedKeyCount);

  return (
    <BottomBar isNarrow>
      <View style={styles.row}>
        <View style={styles.status}>
          <Text variant="caption" color="secondaryText">
            {t(status === 'running' ? 'status.running' : 'status.budgetSpent')}
          </Text>
          <ProgressBar
            label={t('progress')}
            progress={getScannedFraction({ ...coverage, scannedKeyCount }) ?? 0}
          />
        </View>
        {status === 'running' ? (
          <Button
            variant="secondary"
            label={t('stop')}
            style={styles.button}
            onPress={() => search.stop()}
          />
        ) : (
          <Button
            label={t('extend', { size: formatSize(BUDGET_STEP_BYTE_COUNT) })}
            isDisabled={!isConnected}
            style={styles.button}
            onPress={() => void search.extendBudget()}
          />
        )}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  // It takes a shared row's spare width, and a wrapped button fills its own row.
  status: { flexGrow: 100, flexBasis: 96, gap: spacing.sm },
  button: { flexGrow: 1, minWidth: 96 },
});
