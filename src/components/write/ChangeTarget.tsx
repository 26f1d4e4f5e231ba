import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Change } from '../../lib/changes/Change';
import { isProductionGroup } from '../../lib/connection/Connection';
import { ConnectionAvatar } from '../connections/ConnectionAvatar';
import { Badge, Text } from '../ui';

/** Names the connection and database of a change, which need not be the active ones. */
export function ChangeTarget({
  change,
}: {
  change: Pick<Change, 'connection' | 'dbIndex'>;
}) {
  const { t } = useTranslation('shell');
  const { connection, dbIndex } = change;
  return (
    <View style={styles.row}>
      <ConnectionAvatar connection={connection} size="small" />
      <Text variant="label" style={styles.name}>
        {connection.name + t('database.suffix', { dbIndex })}
      </Text>
      {isProductionGroup(connection.group) && (
        <Badge label={t('marks.production')} color="dangerText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
