import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from './announcement';
import { FirstLineIcon } from './FirstLineIcon';
import { RichText } from './RichText';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <FirstLineIcon
        variant="caption"
        icon={CircleAlert}
        size={16}
        color="dangerText"
      />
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
