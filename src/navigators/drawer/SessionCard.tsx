import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Card,
  Chip,
  StatusDot,
  Text,
  useSheet,
} from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDraftRegistry } from '../../hooks/useUnsavedChanges';
import { useConfirmDiscard } from '../../components/ui/sheets/useConfirmDiscard';
import {
  isProductionGroup,
  MAX_DB_INDEX,
} from '../../lib/connection/Connection';
import { formatMilliseconds } from '../../lib/format';
import { selectActiveConnection, selectIsOffline } from '../../store/selectors';
import { switchDatabase } from '../../store/sessionThunks';
import { spacing, useLayout } from '../../theme';
import { DatabasePicker } from './DatabasePicker';

/** The active connection, its status and the database picker. */
export function SessionCard({
  onDatabaseChange,
}: {
  onDatabaseChange: () => void;
}) {
  const { t } = useTranslation('shell');
  const dispatch = useAppDispatch();
  const { isLargeText } = useLayout();
  const showSheet = useSheet();
  const drafts = useDraftRegistry();
  const confirmDiscard = useConfirmDiscard();
  const connection = useAppSelector(selectActiveConnection);
  const isOffline = useAppSelector(selectIsOffline);
  const { active, status, profile, roundTripMs } = useAppSelector(
    (state) => state.session,
  );
  if (connection === undefined || active === undefined) return null;

  // Without a profile the picker still offers a way out of a database that the server refused.
  const databaseCount = profile?.databaseCount ?? MAX_DB_INDEX + 1;
  const databaseName = t('database.name', { dbIndex: active.dbIndex });

  const changeDatabase = async () => {
    const dbIndex = await showSheet<number>((close) => (
      <DatabasePicker databaseCount={databaseCount} onSelect={close} />
    ));
    if (dbIndex === undefined || dbIndex === active.dbIndex) return;
    if (!(await confirmDiscard())) return;
    drafts.clear();
    onDatabaseChange();
    void dispatch(switchDatabase(dbIndex));
  };

  const statusText = t(`status.${isOffline ? 'offline' : status}`);
  const product = profile?.product;
  const productText = product && `${product.name} ${product.version}`;
  const summary =
    status === 'connected' && roundTripMs !== undefined
      ? `${productText ?? statusText} · ${formatMilliseconds(roundTripMs)}`
      : statusText;

  return (
    <Card style={[styles.card, isLargeText ? styles.column : styles.row]}>
      <View
        accessible
        accessibilityHint={statusText}
        style={[styles.texts, !isLargeText && styles.fill]}
      >
        <View style={styles.nameRow}>
          <StatusDot status={status} />
          <Text variant="heading" numberOfLines={2} style={styles.name}>
            {connection.name}
          </Text>
        </View>
        <View style={styles.summaryRow}>
          <Text variant="caption" color="secondaryText">
            {summary}
          </Text>
          {isProductionGroup(connection.group) && (
            <Badge label={t('marks.production')} color="dangerText" />
          )}
        </View>
      </View>
      <Chip
        label={databaseName}
        accessibilityLabel={t('database.change', { name: databaseName })}
        trailingIcon={ChevronDown}
        isDisabled={databaseCount <= 1 || isOffline}
        onPress={changeDatabase}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginBottom: 10,
    paddingVertical: 10,
    paddingRight: 10,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { alignItems: 'flex-start' },
  texts: { maxWidth: '100%', gap: 2 },
  fill: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  summaryRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: spacing.xs,
  },
});
