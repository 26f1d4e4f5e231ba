import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findParseError } from '../../lib/describeError';
import { formatDuration } from '../../lib/format';
import { parseTtl } from '../../lib/keys/ttl';
import { spacing } from '../../theme';
import { Chip, TextField } from '../ui';

const PRESETS = [
  { name: 'none', text: '' },
  { name: 'minute', text: '60' },
  { name: 'hour', text: '3600' },
  { name: 'day', text: '86400' },
] as const;

interface TtlFieldProps {
  /** The typed number of seconds; read it with `parseTtl`. */
  value: string;
  onChangeText: (text: string) => void;
  label?: string;
  error?: string;
  autoFocus?: boolean;
  onSubmit?: () => unknown;
}

/** Returns the message for `text` that `parseTtl` rejects. */
export function validateTtl(text: string): string | undefined {
  return findParseError(() => parseTtl(text));
}

export function TtlField({ label, ...fieldProps }: TtlFieldProps) {
  const { t } = useTranslation('keyDetail');
  const { value, onChangeText } = fieldProps;
  const ttlSeconds = validateTtl(value) === undefined ? parseTtl(value) : null;
  const hint =
    ttlSeconds === null
      ? t('ttl.noExpiryHint')
      : t('ttl.durationHint', { duration: formatDuration(ttlSeconds) });

  return (
    <View style={styles.container}>
      <TextField
        {...fieldProps}
        label={label ?? t('ttl.label')}
        placeholder={t('ttl.placeholder')}
        hint={hint}
        keyboardType="number-pad"
        selectTextOnFocus
        isData
      />
      <View style={styles.presets}>
        {PRESETS.map(({ name, text }) => (
          <Chip
            key={name}
            label={t(`ttl.presets.${name}`)}
            isSelected={value.trim() === text}
            onPress={() => onChangeText(text)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
