import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { JsonError } from '../../lib/json/validateJson';
import { spacing } from '../../theme';
import { Button, FieldError } from '../ui';
import { describeJsonError } from './describeJsonError';

interface JsonErrorRowProps {
  error: JsonError;
  /** Moves the editor's caret to the error. */
  onShow?: (error: JsonError) => void;
}

export function JsonErrorRow({ error, onShow }: JsonErrorRowProps) {
  const { t } = useTranslation('value');
  return (
    <View style={styles.row}>
      <View style={styles.message}>
        <FieldError message={describeJsonError(error)} />
      </View>
      {onShow && (
        <Button
          variant="link"
          label={t('json.goToError')}
          onPress={() => onShow(error)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
