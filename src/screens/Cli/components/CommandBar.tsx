import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BottomBar,
  Chip,
  ChipRow,
  HEADER_MAX_FONT_SCALE,
  IconButton,
  Text,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useWorkspace } from '../../../hooks/useSession';
import {
  type CommandCatalog,
  findRoutingKey,
} from '../../../lib/cli/commandCatalog';
import {
  applyCompletion,
  getCursorContext,
  listCompletions,
  MAX_COMPLETION_LENGTH,
} from '../../../lib/cli/completion';
import type { ErrorInfo } from '../../../lib/errors';
import { selectIsConnected } from '../../../store/selectors';
import { spacing } from '../../../theme';
import type { CommandEditor } from '../hooks/useCommandEditor';
import { ArgumentHint } from './ArgumentHint';
import { CommandError } from './CommandError';
import { CommandInput } from './CommandInput';
import { NodeChip } from './NodeChip';
import { SymbolKeys } from './SymbolKeys';

interface CommandBarProps {
  editor: CommandEditor;
  catalog: CommandCatalog;
  error?: ErrorInfo;
  onShowSnippets: () => unknown;
  onSubmit: () => void;
}

export function CommandBar({
  editor,
  catalog,
  error,
  onShowSnippets,
  onSubmit,
}: CommandBarProps) {
  const { t } = useTranslation('cli');
  const workspace = useWorkspace();
  const isConnected = useAppSelector(selectIsConnected);
  const isRunning = useAppSelector(
    ({ cli }) => cli.runningCommand !== undefined,
  );
  const storedPrompt = useAppSelector(({ cli }) => cli.prompt);
  const prompt = storedPrompt ?? { dbIndex: workspace.session.dbIndex };

  const canAssist = !error && editor.line.length <= MAX_COMPLETION_LENGTH;
  const args = canAssist ? getCursorContext(editor).args : [];
  // The loaded names are those of the session's database.
  const availableNames =
    prompt.dbIndex === workspace.session.dbIndex
      ? workspace.keyBrowser.state.names
      : [];
  const completions = listCompletions(args, catalog, availableNames);
  const { queuedCount } = prompt;
  const isKeyless =
    queuedCount === undefined && findRoutingKey(args, catalog) === undefined;

  return (
    <BottomBar>
      {error && <CommandError error={error} editor={editor} />}
      {completions.length > 0 && (
        <View style={styles.completions}>
          <ChipRow>
            {completions.map((completion) => (
              <Chip
                key={completion.text}
                isData
                label={completion.label}
                color={completion.kind === 'key' ? 'hash' : 'accentText'}
                onPress={() =>
                  editor.applyEdit(applyCompletion(editor, completion))
                }
              />
            ))}
          </ChipRow>
        </View>
      )}
      {canAssist && isKeyless && completions.length === 0 && <NodeChip />}
      {queuedCount !== undefined && (
        <Text
          variant="caption"
          color="accentText"
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          {t('queued', { count: queuedCount })}
        </Text>
      )}
      <ArgumentHint args={args} catalog={catalog} />
      <SymbolKeys editor={editor} onShowSnippets={onShowSnippets} />
      <View style={styles.inputRow}>
        <CommandInput
          editor={editor}
          prompt={prompt}
          catalog={catalog}
          isInvalid={error !== undefined}
          onSubmit={onSubmit}
        />
        {isRunning ? (
          <IconButton
            variant="secondary"
            color="dangerText"
            icon={Square}
            label={t('cancelCommand')}
            onPress={() => workspace.cli.runner.close()}
          />
        ) : (
          <IconButton
            variant="primary"
            icon={CornerDownLeft}
            label={t('run')}
            isDisabled={!isConnected}
            onPress={onSubmit}
          />
        )}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  completions: { marginHorizontal: -spacing.lg, marginVertical: -6 },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
