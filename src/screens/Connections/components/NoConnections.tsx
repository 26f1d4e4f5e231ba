import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Database from 'lucide-react-native/icons/database';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Icon } from '../../../components/ui';
import { createStyles, radius, spacing } from '../../../theme';

/** A stack of connection cards. */
function Illustration() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.edge, styles.farEdge]} />
      <View style={[styles.edge, styles.nearEdge]} />
      <View style={styles.card}>
        <View style={styles.tile}>
          <Icon icon={Database} color="onAccent" />
        </View>
        <View style={styles.lines}>
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
        </View>
      </View>
    </View>
  );
}

export function NoConnections() {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<Illustration />}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
    >
      <Button
        icon={Plus}
        label={t('list.add')}
        onPress={() => navigation.navigate('ConnectionEditor')}
      />
      <Button
        variant="secondary"
        icon={ClipboardPaste}
        label={t('list.pasteUrl')}
        onPress={() =>
          navigation.navigate('ConnectionEditor', { shouldPasteUrl: true })
        }
      />
      <Button
        variant="link"
        label={t('list.import')}
        onPress={() => navigation.navigate('ImportConnections')}
      />
    </EmptyState>
  );
}

const useStyles = createStyles(({ colors }) => ({
  illustration: { alignItems: 'center', marginBottom: spacing.sm },
  edge: {
    height: 20,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  farEdge: { width: 132, opacity: 0.45 },
  nearEdge: { width: 152, opacity: 0.75 },
  card: {
    width: 172,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  tile: {
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.accent,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.switchTrack,
  },
  shortLine: { width: '60%', backgroundColor: colors.separator },
}));
