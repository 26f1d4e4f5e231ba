import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import { createStyles, radius, spacing, TOUCH_TARGET } from '../../../theme';
import type { CommandEditor } from '../hooks/useCommandEditor';

const SYMBOLS = [...':*"\'{}-_.[]$\\+('];
const KEY_MARGIN = 3;

interface KeyProps {
  label: string;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  onPress: () => unknown;
  children: ReactNode;
}

function Key({ label, children, ...props }: KeyProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      feedback="opacity"
      isRepeatable
      {...props}
      style={styles.target}
    >
      <View style={styles.key}>{children}</View>
    </Touchable>
  );
}

const SymbolRow = memo(function SymbolRow({
  onInsert,
}: {
  onInsert: (symbol: string) => void;
}) {
  const { t } = useTranslation('cli');
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.symbols}
    >
      {SYMBOLS.map((symbol) => (
        <Key
          key={symbol}
          label={t('insertSymbol', { symbol })}
          onPress={() => onInsert(symbol)}
        >
          <Text variant="data">{symbol}</Text>
        </Key>
      ))}
    </ScrollView>
  );
});

interface SymbolKeysProps {
  editor: CommandEditor;
  onShowSnippets: () => unknown;
}

/** History and snippet keys, and the symbols that a phone's keyboard hides on its second page. */
export function SymbolKeys({ editor, onShowSnippets }: SymbolKeysProps) {
  const { t } = useTranslation('cli');
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Key
        label={t('previousCommand')}
        isDisabled={!editor.hasPrevious}
        onPress={editor.showPrevious}
      >
        <Icon icon={ArrowUp} size={16} color="text" />
      </Key>
      <Key
        label={t('nextCommand')}
        isDisabled={!editor.hasNext}
        onPress={editor.showNext}
      >
        <Icon icon={ArrowDown} size={16} color="text" />
      </Key>
      <Key
        label={t('snippets.title')}
        isRepeatable={false}
        onPress={onShowSnippets}
      >
        <Icon icon={Bookmark} size={16} color="text" />
      </Key>
      <SymbolRow onInsert={editor.insertText} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    marginLeft: -KEY_MARGIN,
    marginRight: -spacing.lg,
    marginVertical: -KEY_MARGIN,
  },
  symbols: { paddingRight: spacing.lg - KEY_MARGIN },
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: KEY_MARGIN,
  },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.controlSurface,
  },
}));
