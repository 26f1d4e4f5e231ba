import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SessionSummary } from '../../components/session/SessionSummary';
import { useSwitchSession } from '../../components/session/useSwitchSession';
import { Card, Chip, useSheet } from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCanSwitchDatabase } from '../../store/selectors';
import { spacing } from '../../theme';
import { DatabasePicker } from './DatabasePicker';

/** The active connection, with the database picker and Disconnect. */
export function SessionCard({ onSwitch }: { onSwitch?: () => void }) {
  const { t } = useTranslation('shell');
  const showSheet = useSheet();
  const { openDatabase, disconnect } = useSwitchSession();
  const active = useAppSelector((state) => state.session.active);
  const canSwitchDatabase = useAppSelector(selectCanSwitchDatabase);
  if (active === undefined) return null;

  const databaseName = t('database.name', { dbIndex: active.dbIndex });

  const changeDatabase = async () => {
    const dbIndex = await showSheet<number>((close) => (
      <DatabasePicker onSelect={close} />
    ));
    if (dbIndex !== undefined && (await openDatabase(dbIndex))) onSwitch?.();
  };

  return (
    <Card style={styles.card}>
      <SessionSummary />
      <View style={styles.actions}>
        <Chip
          label={databaseName}
          accessibilityLabel={t('database.change', { name: databaseName })}
          trailingIcon={ChevronDown}
          isDisabled={!canSwitchDatabase}
          onPress={changeDatabase}
        />
        <Chip
          label={t('switcher.disconnect')}
          icon={Unplug}
          onPress={async () => (await disconnect()) && onSwitch?.()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginTop: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: 6,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
