import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, TextField, useMenu } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { MATCH_ALL } from '../../../lib/scan/pattern';
import { analysisQueryChanged } from '../../../store/analysisSlice';
import { spacing, useLayout } from '../../../theme';
import { useAnalyze } from '../hooks/useAnalyze';

const SAMPLE_LIMITS = [1000, 10_000, 100_000, 1_000_000, Infinity];
/** With less room, the sample limit moves below the pattern. */
const MIN_FIELD_WIDTH = 110;

export function QueryRow() {
  const { t } = useTranslation('analysis');
  const dispatch = useAppDispatch();
  const showMenu = useMenu();
  const { runAnalysis } = useAnalyze();
  const { fontScale } = useLayout();
  const query = useAppSelector((state) => state.analysis.query);

  const formatLimit = (count: number) =>
    count === Infinity ? t('limit.all') : t('limit.upTo', { count });
  const chooseLimit = async () => {
    const keyLimit = await showMenu({
      title: t('limit.title'),
      options: SAMPLE_LIMITS.map((value) => ({
        value,
        label: formatLimit(value),
      })),
      selectedValue: query.keyLimit,
    });
    if (keyLimit !== undefined) dispatch(analysisQueryChanged({ keyLimit }));
  };

  const limit = formatLimit(query.keyLimit);
  return (
    <View style={styles.row}>
      <TextField
        isData
        isLabelHidden
        label={t('pattern')}
        placeholder={MATCH_ALL}
        returnKeyType="go"
        value={query.patternText}
        containerStyle={{ flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }}
        onChangeText={(patternText) =>
          dispatch(analysisQueryChanged({ patternText }))
        }
        onSubmit={() => runAnalysis()}
      />
      <Button
        variant="secondary"
        size="small"
        label={limit}
        accessibilityLabel={t('limit.label', { limit })}
        trailingIcon={ChevronDown}
        onPress={chooseLimit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
