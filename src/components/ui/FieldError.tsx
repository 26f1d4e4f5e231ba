import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { RichText } from './RichText';

export function FieldError({ message }: { message: string }) {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon icon={CircleAlert} size={16} color="dangerText" />
      <RichText variant="caption" color="dangerText" style={styles.message}>
        {message}
      </RichText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
