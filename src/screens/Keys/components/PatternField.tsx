import History from 'lucide-react-native/icons/history';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  IconButton,
  markCode,
  type MenuOption,
  SearchField,
  useMenu,
  useSheet,
} from '../../../components/ui';
import { useAppContext } from '../../../contexts/AppContext';
import { useSession } from '../../../hooks/useSession';
import { MATCH_ALL } from '../../../lib/scan/pattern';
import {
  clearRecentPatterns,
  loadRecentPatterns,
} from '../../../lib/browser/recentPatterns';
import { spacing } from '../../../theme';

interface PatternFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  onSearch: (text: string) => void;
}

export const PatternField = memo(function PatternField({
  text,
  onChangeText,
  onSearch,
}: PatternFieldProps) {
  const { t } = useTranslation('browser');
  const { connectionId } = useSession();
  const { documents } = useAppContext();
  const showMenu = useMenu();
  const showSheet = useSheet();

  const showRecentPatterns = async () => {
    const patterns = loadRecentPatterns(documents, connectionId);
    if (patterns.length === 0) return showSheet(() => <NoRecentPatterns />);
    const options: MenuOption<string | null>[] = [
      ...patterns.map((value) => ({
        value,
        label: value,
        icon: History,
        isData: true,
      })),
      {
        value: null,
        label: t('pattern.clearRecent'),
        icon: Trash2,
        isDestructive: true,
      },
    ];
    const choice = await showMenu({ title: t('pattern.recent'), options });
    if (choice === null) clearRecentPatterns(documents, connectionId);
    else if (choice !== undefined) onSearch(choice);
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
            onPress={showRecentPatterns}
          />
        </>
      }
    />
  );
});

function NoRecentPatterns() {
  const { t } = useTranslation('browser');
  return (
    <EmptyState
      isInline
      icon={History}
      title={t('pattern.noRecentTitle')}
      message={t('pattern.noRecentMessage', {
        any: markCode('*'),
        one: markCode('?'),
      })}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
