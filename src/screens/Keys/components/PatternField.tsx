import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, SearchField, useSheet } from '../../../components/ui';
import type { Pin } from '../../../lib/browser/pins';
import { asBytes, type ByteString } from '../../../lib/bytes/byteString';
import { MATCH_ALL } from '../../../lib/scan/pattern';
import { spacing } from '../../../theme';
import { SavedSearchesSheet } from './SavedSearchesSheet';

interface PatternFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  onSearch: (text: string) => void;
  onOpenKey: (name: ByteString) => unknown;
}

export const PatternField = memo(function PatternField({
  text,
  onChangeText,
  onSearch,
  onOpenKey,
}: PatternFieldProps) {
  const { t } = useTranslation('browser');
  const showSheet = useSheet();

  const showSavedSearches = async () => {
    const choice = await showSheet<Pin | undefined>((close) => (
      <SavedSearchesSheet onChoose={close} />
    ));
    if (choice?.kind === 'key') onOpenKey(asBytes(choice.value));
    else if (choice) onSearch(choice.value);
  };

  return (
    <SearchField
      isData
      label={t('pattern.label')}
      placeholder={t('pattern.placeholder')}
      value={text}
      selectTextOnFocus={text === MATCH_ALL}
      onChangeText={onChangeText}
      onSubmit={() => onSearch(text)}
      containerStyle={styles.field}
      trailing={
        <>
          {text !== MATCH_ALL && (
            <IconButton
              icon={X}
              label={t('pattern.clear')}
              size={18}
              color="secondaryText"
              onPress={() => onSearch(MATCH_ALL)}
            />
          )}
          <IconButton
            icon={History}
            label={t('pattern.recent')}
            size={18}
            color="secondaryText"
            onPress={showSavedSearches}
          />
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
