import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, Chip, ChipRow } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { isProductionGroup } from '../../../lib/connection/Connection';
import { suggestGroups } from '../../../lib/connectionList/searchConnections';
import { selectConnectionGroups } from '../../../store/selectors';

const COMMON_GROUPS = ['production', 'staging', 'local'];
const MAX_SUGGESTION_COUNT = 12;

export function GroupSuggestions() {
  const { t } = useTranslation('connections');
  const { input } = useField<string>('group');
  const groups = useAppSelector(selectConnectionGroups);
  const suggestions = suggestGroups(
    [...groups.map(({ name }) => name), ...COMMON_GROUPS],
    input.value,
  );
  if (suggestions.length === 0) return null;

  return (
    <View style={styles.suggestions}>
      <ChipRow>
        {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((name) => (
          <Chip
            key={name}
            label={name}
            accessibilityLabel={t('editor.useGroup', { name })}
            color={isProductionGroup(name) ? 'dangerText' : 'secondaryText'}
            onPress={() => input.onChange(name)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -CARD_PADDING, marginVertical: -8 },
});
