import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import type { KnownKeyType } from '../../../lib/values/keyTypes';
import { selectKeyTypes } from '../../../store/selectors';
import { spacing } from '../../../theme';

export function TypePicker() {
  const { t } = useTranslation(['value', 'common']);
  const { input } = useField<KnownKeyType>('type');
  const types = useAppSelector(selectKeyTypes);
  return (
    <View style={styles.picker}>
      <Text variant="caption" color="secondaryText">
        {t('newKey.type')}
      </Text>
      <View style={styles.chips}>
        {types.map((type) => (
          <Chip
            key={type}
            label={t(`common:keyTypes.${type}`)}
            isSelected={type === input.value}
            onPress={() => input.onChange(type)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets already pad them.
  picker: { marginBottom: -spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
