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

interface SearchBarProps {
  search: ValueSearch;
  state: ValueSearchState;
}

/** The progress of a search that has not ended, with the way to stop it or go on. */
export function SearchBar({ search, state }: SearchBarProps) {
  const { t } = useTranslation('valueSearch');
  const isConnected = useAppSelector(selectIsConnected);
  const { status, coverage } = state;
  if (status !== 'running' && status !== 'budgetSpent') return null;

  return (
    <BottomBar>
      <View style={styles.row}>
        <View style={styles.status}>
          <Text variant="caption" color="secondaryText">
            {t(`status.${status}`)}
          </Text>
          <ProgressBar
            label={t('progress')}
            progress={getScannedFraction(coverage) ?? 0}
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
  status: { flexGrow: 1, flexBasis: 96, gap: spacing.sm },
  button: { minWidth: 96 },
});
