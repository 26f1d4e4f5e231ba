import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, FieldError, TextField } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useWorkspace } from '../../../hooks/useSession';
import { describeError } from '../../../lib/describeError';
import {
  changeBulkPattern,
  discardCount,
  startCount,
} from '../../../store/bulkCountThunks';
import {
  getEmptyPatternError,
  selectIsJobRunning,
} from '../../../store/bulkSlice';
import { selectIsConnected } from '../../../store/selectors';
import { spacing, useLayout } from '../../../theme';

export function PatternRow() {
  const { t } = useTranslation('bulk');
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  const { isCompact } = useLayout();
  const patternText = useAppSelector((state) => state.bulk.patternText);
  const count = useAppSelector((state) => state.bulk.count);
  const isConnected = useAppSelector(selectIsConnected);
  const isJobRunning = useAppSelector(selectIsJobRunning);
  const canCount = isConnected && !isJobRunning;
  const patternError = getEmptyPatternError(count);

  const countMatches = () => {
    if (!canCount) return;
    Keyboard.dismiss();
    void dispatch(startCount(workspace));
  };

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <TextField
          isData
          isLabelHidden
          label={t('pattern')}
          placeholder={t(isCompact ? 'pattern' : 'patternPlaceholder')}
          returnKeyType="search"
          value={patternText}
          editable={!isJobRunning}
          onChangeText={(text) => dispatch(changeBulkPattern(text))}
          onSubmit={countMatches}
          containerStyle={styles.field}
        />
        {count?.status === 'running' ? (
          <Button
            variant="secondary"
            size="small"
            label={t('count.stop')}
            style={styles.button}
            onPress={() => dispatch(discardCount())}
          />
        ) : (
          <Button
            variant={count?.status === 'finished' ? 'secondary' : 'primary'}
            size="small"
            label={t('count.start')}
            isDisabled={!canCount}
            style={styles.button}
            onPress={countMatches}
          />
        )}
      </View>
      {patternError && (
        <FieldError message={describeError(patternError).message} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  button: { minWidth: 76 },
});
