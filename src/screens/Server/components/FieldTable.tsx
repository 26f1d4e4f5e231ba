import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../../../components/ui';
import { spacing, useLayout } from '../../../theme';

interface FieldTableProps {
  fields: readonly (readonly [name: string, value: string])[];
  style?: StyleProp<ViewStyle>;
}

/** Adds a zero-width space after each underscore, where a long name may wrap. */
function allowLineBreaks(name: string): string {
  return name.replace(/_/g, '_\u200b');
}

/** Names and values side by side. A value that does not fit moves below its name. */
export function FieldTable({ fields, style }: FieldTableProps) {
  const { isLargeText } = useLayout();
  return (
    <View style={[styles.table, style]}>
      {fields.map(([name, value]) => (
        <View key={name} accessible style={styles.row}>
          <Text variant="dataSmall" color="secondaryText" style={styles.name}>
            {isLargeText ? allowLineBreaks(name) : name}{' '}
          </Text>
          <Text
            selectable
            variant="dataSmall"
            align="right"
            style={styles.value}
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  name: { maxWidth: '100%' },
  value: { flexGrow: 1, maxWidth: '100%' },
});
