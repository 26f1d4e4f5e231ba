import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  showErrorToast,
  Text,
  TextField,
} from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useReadClipboard } from '../../../hooks/useReadClipboard';
import { MAX_BATCH_LINE_COUNT, splitLines } from '../../../lib/bulk/parseBatch';
import { bulkDraftChanged } from '../../../store/bulkSlice';
import { spacing, useLayout } from '../../../theme';
import { useReplaceCommands } from '../hooks/useReplaceCommands';

/** A text field lays out all of its text at once, so a longer batch shows as a preview. */
const MAX_EXPANDED_LENGTH = 20_000;
const PREVIEW_LINE_COUNT = 4;
const MAX_PREVIEW_LINE_LENGTH = 200;

export function CommandsEditor({ text }: { text: string }) {
  const { t } = useTranslation(['bulk', 'common']);
  const dispatch = useAppDispatch();
  const { isLargeText } = useLayout();
  const readClipboard = useReadClipboard();
  const replaceCommands = useReplaceCommands();
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = useMemo(
    () => splitLines(text, MAX_BATCH_LINE_COUNT + 1),
    [text],
  );
  const isCollapsed = text.length > MAX_EXPANDED_LENGTH && !isExpanded;

  const replaceText = (newText: string) => {
    setIsExpanded(false);
    replaceCommands(newText);
  };
  const describeLength = () => {
    const limit = MAX_BATCH_LINE_COUNT;
    if (lines.length === 0) return t('batch.hint');
    if (lines.length > limit) return t('batch.overLimit', { limit });
    return t('batch.lineCount', { count: lines.length });
  };

  return (
    <View>
      {isCollapsed ? (
        <Card style={styles.preview}>
          {lines.slice(0, PREVIEW_LINE_COUNT).map((line, index) => (
            <Text key={index} variant="data" numberOfLines={1}>
              {line.slice(0, MAX_PREVIEW_LINE_LENGTH)}
            </Text>
          ))}
          <Text variant="data" color="secondaryText">
            …
          </Text>
        </Card>
      ) : (
        <TextField
          isData
          multiline
          isLabelHidden
          label={t('batch.label')}
          placeholder={t('batch.placeholder')}
          value={text}
          inputStyle={isLargeText ? styles.largeInput : styles.input}
          onChangeText={(commandsText) =>
            dispatch(bulkDraftChanged({ commandsText }))
          }
        />
      )}
      <View style={styles.footer}>
        <Text variant="caption" color="secondaryText" style={styles.length}>
          {describeLength()}
        </Text>
        {isCollapsed && (
          <Button
            variant="link"
            icon={Pencil}
            label={t('common:edit')}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {text === '' ? (
          <Button
            variant="link"
            icon={ClipboardPaste}
            label={t('batch.paste')}
            onPress={() => readClipboard().then(replaceText, showErrorToast)}
          />
        ) : (
          <Button
            variant="link"
            icon={Eraser}
            label={t('common:clear')}
            onPress={() => replaceText('')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { height: 168 },
  largeInput: { height: 264 },
  preview: { gap: 0 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  length: { flex: 1, paddingLeft: spacing.xs, paddingVertical: spacing.xs },
});
