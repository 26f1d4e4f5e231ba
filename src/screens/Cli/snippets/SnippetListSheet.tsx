import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SyntaxText } from '../../../components/SyntaxText';
import {
  Button,
  IconButton,
  ListRow,
  RowGroup,
  SheetLayout,
} from '../../../components/ui';
import type { CommandCatalog } from '../../../lib/cli/commandCatalog';
import { highlightCommand } from '../../../lib/cli/highlight';
import type { Snippet } from '../../../lib/cli/snippets';
import { spacing } from '../../../theme';

export type SnippetChoice =
  { action: 'create' } | { action: 'insert' | 'showMenu'; snippet: Snippet };

interface SnippetListSheetProps {
  snippets: readonly Snippet[];
  catalog: CommandCatalog;
  onChoose: (choice: SnippetChoice) => void;
}

export function SnippetListSheet({
  snippets,
  catalog,
  onChoose,
}: SnippetListSheetProps) {
  const { t } = useTranslation('cli');
  const isEmpty = snippets.length === 0;
  return (
    <SheetLayout
      title={t('snippets.title')}
      message={isEmpty ? t('snippets.empty') : undefined}
      buttons={
        <Button
          variant={isEmpty ? 'primary' : 'secondary'}
          icon={Plus}
          label={t('snippets.new')}
          onPress={() => onChoose({ action: 'create' })}
        />
      }
    >
      {!isEmpty && (
        <RowGroup>
          {snippets.map((snippet) => (
            <View key={snippet.name} style={styles.row}>
              <ListRow
                aria-label={snippet.name}
                accessibilityHint={snippet.command}
                title={snippet.name}
                subtitle={
                  <SyntaxText
                    numberOfLines={2}
                    spans={highlightCommand(snippet.command, catalog)}
                  />
                }
                style={styles.snippet}
                onPress={() => onChoose({ action: 'insert', snippet })}
              />
              <IconButton
                icon={Ellipsis}
                color="secondaryText"
                label={t('snippets.actions', { name: snippet.name })}
                onPress={() => onChoose({ action: 'showMenu', snippet })}
              />
            </View>
          ))}
        </RowGroup>
      )}
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  snippet: { flex: 1, paddingRight: 0 },
});
