import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BottomBar,
  Button,
  ButtonRow,
  Card,
  ScreenScrollView,
  Text,
  TextField,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useReadClipboard } from '../../../hooks/useReadClipboard';
import type { Connection } from '../../../lib/connection/Connection';
import {
  MAX_IMPORT_CONNECTION_COUNT,
  MAX_IMPORT_LENGTH,
  parseImport,
} from '../../../lib/connectionList/parseImport';
import { describeError } from '../../../lib/describeError';
import { typography } from '../../../theme';

/** A text input lays out all of its text, so longer pasted text is parsed without being shown. */
const MAX_SHOWN_LENGTH = 50_000;

interface ImportInputProps {
  text: string;
  onChangeText: (text: string) => void;
  onParsed: (connections: Connection[]) => void;
}

export function ImportInput({
  text,
  onChangeText,
  onParsed,
}: ImportInputProps) {
  const { t } = useTranslation('connections');
  const readClipboard = useReadClipboard();
  const saved = useAppSelector((state) => state.connections.items);

  const parse = useAsyncAction(async (source: 'field' | 'clipboard') => {
    const input = source === 'field' ? text : await readClipboard();
    if (input.length <= MAX_SHOWN_LENGTH) onChangeText(input);
    onParsed(parseImport(input, saved));
  });

  return (
    <>
      <ScreenScrollView isNarrow>
        <Card>
          <Text variant="heading">{t('import.introTitle')}</Text>
          <Text color="secondaryText">{t('import.intro')}</Text>
          <TextField
            isData
            multiline
            label={t('import.field')}
            placeholder={'{ "format": "keyloupe-connections", … }'}
            value={text}
            onChangeText={(changedText) => {
              parse.clearError();
              onChangeText(changedText);
            }}
            error={parse.error && describeError(parse.error).message}
            hint={t('import.limit', {
              count: MAX_IMPORT_CONNECTION_COUNT,
              length: MAX_IMPORT_LENGTH,
            })}
            inputStyle={styles.input}
          />
        </Card>
      </ScreenScrollView>
      <BottomBar isNarrow>
        <ButtonRow>
          <Button
            variant={text === '' ? 'primary' : 'secondary'}
            icon={ClipboardPaste}
            label={t('import.paste')}
            onPress={() => parse.run('clipboard')}
          />
          {text !== '' && (
            <Button
              label={t('import.preview')}
              onPress={() => parse.run('field')}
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
