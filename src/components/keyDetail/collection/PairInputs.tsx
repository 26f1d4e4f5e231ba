import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Button } from '../../ui';
import { BytesField } from '../../value/BytesField';
import { EMPTY_PAIR, type PairTexts } from './elementForm';

interface PairInputsProps {
  pairs: PairTexts[];
  onChange: (pairs: PairTexts[]) => void;
}

/** The fields of a new stream entry. A pair that is left blank is not sent. */
export function PairInputs({ pairs, onChange }: PairInputsProps) {
  const { t } = useTranslation('collections');
  const updatePair = (index: number, changes: Partial<PairTexts>) =>
    onChange(
      pairs.map((pair, pairIndex) =>
        pairIndex === index ? { ...pair, ...changes } : pair,
      ),
    );

  return (
    <>
      {pairs.map((pair, index) => (
        <View key={index} style={styles.pair}>
          <BytesField
            label={t('inputs.pairField', { number: index + 1 })}
            value={pair.field}
            onChange={(field) => updatePair(index, { field })}
          />
          <BytesField
            label={t('inputs.pairValue', { number: index + 1 })}
            value={pair.value}
            onChange={(value) => updatePair(index, { value })}
          />
        </View>
      ))}
      <Button
        label={t('inputs.addPair')}
        icon={Plus}
        variant="link"
        style={styles.addButton}
        onPress={() => onChange([...pairs, EMPTY_PAIR])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.sm },
  addButton: { alignSelf: 'flex-start' },
});
