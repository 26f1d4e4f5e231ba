import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/ui';

/** Marks a total that lacks the figures of a primary. */
export function PartialBadge() {
  const { t } = useTranslation('server');
  return (
    <View style={styles.badge}>
      <Badge label={t('partial')} color="accentText" />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start' } });
