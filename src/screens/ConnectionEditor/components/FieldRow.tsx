import type { ReactNode } from 'react';
import { useField } from 'react-final-form';
import { View } from 'react-native';
import { ConnectionField } from '../../../components/connections/ConnectionField';
import { FieldError } from '../../../components/ui';
import { createOutline } from '../../../components/ui/inputStyles';
import { createStyles, radius, spacing, useLayout } from '../../../theme';

const NUMBER_FIELD_WIDTH = 80;

interface FieldRowProps {
  numberFieldName: 'port' | 'sshPort' | 'dbIndex';
  /** The wide field. */
  children: ReactNode;
}

/** A wide field beside a number field, whose error takes the full width below both. */
export function FieldRow({ numberFieldName, children }: FieldRowProps) {
  const styles = useStyles();
  const { fontScale, isLargeText: isStacked } = useLayout();
  const { meta } = useField(numberFieldName);
  const shownError: unknown = meta.touched && meta.error;
  const error = typeof shownError === 'string' ? shownError : undefined;

  return (
    <View style={styles.container}>
      <View style={isStacked ? styles.column : styles.row}>
        <View style={!isStacked && styles.wideField}>{children}</View>
        <ConnectionField
          name={numberFieldName}
          isData
          inputMode="numeric"
          selectTextOnFocus
          error=""
          accessibilityHint={error}
          inputStyle={error !== undefined && styles.invalidInput}
          containerStyle={
            !isStacked && { width: NUMBER_FIELD_WIDTH * fontScale }
          }
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: 6 },
  row: { flexDirection: 'row', gap: 10 },
  column: { gap: spacing.md },
  wideField: { flex: 1 },
  invalidInput: {
    borderRadius: radius.control,
    ...createOutline(colors.dangerText),
  },
}));
