import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BottomBar,
  Button,
  ButtonRow,
  Card,
  ErrorNotice,
  ScreenScrollView,
  Text,
  TextField,
} from '../../../components/ui';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useReadClipboard } from '../../../hooks/useReadClipboard';
import { decodeImportFile } from '../../../lib/connectionList/import/decodeImportFile';
import { MAX_IMPORT_LENGTH } from '../../../lib/connectionList/import/ImportSource';
import {
  type ImportResult,
  parseImport,
} from '../../../lib/connectionList/import/parseImport';
import { describeError } from '../../../lib/describeError';
import { pickFileContent } from '../../../lib/files/pickFileContent';
import { typography } from '../../../theme';

/** A text input lays out all of its text, so longer pasted text is parsed without being shown. */
const MAX_SHOWN_LENGTH = 50_000;
const PLACEHOLDER = 'rediss://cache.example:6380\nredis://queue.example/2';

interface ImportInputProps {
  text: string;
  onChangeText: (text: string) => void;
  onParsed: (result: ImportResult) => void;
}

export function ImportInput({
  text,
  onChangeText,
  onParsed,
}: ImportInputProps) {
  const { t } = useTranslation('connections');
  const readClipboard = useReadClipboard();
  const { files, credentialParser } = useServices();
  const saved = useAppSelector((state) => state.connections.items);

  const parseText = async (input: string) =>
    onParsed(await parseImport(input, saved, credentialParser));

  const parse = useAsyncAction(async (source: 'field' | 'clipboard') => {
    const input = source === 'field' ? text : await readClipboard();
    if (input.length <= MAX_SHOWN_LENGTH) onChangeText(input);
    await parseText(input);
  });

  const pick = useAsyncAction(async () => {
    const content = await pickFileContent(files, MAX_IMPORT_LENGTH);
    if (content !== undefined) await parseText(decodeImportFile(content));
  });

  const runParse = (source: 'field' | 'clipboard') => {
    pick.clearError();
    return parse.run(source);
  };

  return (
    <>
      <ScreenScrollView isNarrow>
        <Card>
          <Text color="secondaryText">{t('import.intro')}</Text>
          <TextField
            isData
            multiline
            label={t('import.field')}
            placeholder={PLACEHOLDER}
            value={text}
            onChangeText={(changedText) => {
              parse.clearError();
              onChangeText(changedText);
            }}
            error={parse.error && describeError(parse.error).message}
            inputStyle={styles.input}
          />
        </Card>
      </ScreenScrollView>
      <BottomBar isNarrow>
        {pick.error && <ErrorNotice error={pick.error} />}
        <ButtonRow>
          <Button
            variant={text === '' ? 'primary' : 'secondary'}
            icon={FolderOpen}
            label={t('import.chooseFile')}
            isLoading={pick.isPending}
            onPress={pick.run}
          />
          {text === '' ? (
            <Button
              variant="secondary"
              icon={ClipboardPaste}
              label={t('import.paste')}
              isLoading={parse.isPending}
              onPress={() => runParse('clipboard')}
            />
          ) : (
            <Button
              label={t('import.preview')}
              isLoading={parse.isPending}
              onPress={() => runParse('field')}
            />
          )}
        </ButtonRow>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  input: { height: 180, fontSize: typography.dataSmall.fontSize },
});
