import Server from 'lucide-react-native/icons/server';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from './ui';

/** The cluster node that answered a command. */
export function NodeLabel({ address }: { address: string }) {
  return (
    <View style={styles.row}>
      <Icon icon={Server} size={12} color="secondaryText" />
      <Text variant="caption" color="secondaryText">
        {address}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
