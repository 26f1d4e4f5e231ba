import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useAnnouncement } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';

/** States what a production group means for writes. */
export function ProductionNote() {
  const { t } = useTranslation('connections');
  const isGuarded = useAppSelector((state) => state.settings.readOnlyConfirm);
  const message = t(
    isGuarded ? 'editor.productionGuarded' : 'editor.productionUnguarded',
  );
  useAnnouncement(message);
  return (
    <View style={styles.note}>
      <Icon icon={ShieldAlert} size={14} color="dangerText" />
      <Text variant="caption" color="secondaryText" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
