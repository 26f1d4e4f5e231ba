import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CARD_PADDING,
  ListRow,
  RowGroup,
  SectionLabel,
  Text,
} from '../../../components/ui';
import type { DatabaseStats } from '../../../lib/server/keyspace';
import { spacing, useLayout } from '../../../theme';
import { describeDatabase } from './describeMetrics';

const FIGURE_COLUMNS = ['keys', 'expires', 'averageTtl'] as const;

function DatabaseRow({ database }: { database: DatabaseStats }) {
  const { t } = useTranslation('server');
  const { isCompact } = useLayout();
  const cells = describeDatabase(database);
  const name = t('keyspace.name', { dbIndex: database.dbIndex });

  if (isCompact) {
    const lines = FIGURE_COLUMNS.map(
      (column) => `${t(`keyspace.${column}`)}: ${cells[column]}`,
    );
    return <ListRow title={name} subtitle={lines.join('\n')} />;
  }
  return (
    <View accessible aria-label={t('keyspace.row', cells)} style={styles.row}>
      <Text variant="heading" style={styles.name}>
        {name}
      </Text>
      {FIGURE_COLUMNS.map((column) => (
        <Text key={column} align="right" style={styles.cell}>
          {cells[column]}
        </Text>
      ))}
    </View>
  );
}

interface KeyspaceTableProps {
  /** Undefined if the server does not report them. */
  databases?: readonly DatabaseStats[];
  /** A primary's figures are missing. */
  isPartial: boolean;
}

export function KeyspaceTable({ databases, isPartial }: KeyspaceTableProps) {
  const { t } = useTranslation('server');
  const { isCompact } = useLayout();
  const emptyKey = isPartial ? 'keyspace.partlyEmpty' : 'keyspace.empty';
  return (
    <>
      <SectionLabel title={t('keyspace.title')} />
      <RowGroup>
        {!databases?.length && (
          <ListRow
            title={
              <Text color="secondaryText">
                {t(databases ? emptyKey : 'keyspace.unknown')}
              </Text>
            }
          />
        )}
        {!!databases?.length && !isCompact && (
          <View aria-hidden style={styles.row}>
            <Text variant="caption" color="secondaryText" style={styles.name}>
              {t('keyspace.database')}
            </Text>
            {FIGURE_COLUMNS.map((column) => (
              <Text
                key={column}
                variant="caption"
                color="secondaryText"
                align="right"
                style={styles.cell}
              >
                {t(`keyspace.${column}`)}
              </Text>
            ))}
          </View>
        )}
        {databases?.map((database) => (
          <DatabaseRow key={database.dbIndex} database={database} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  name: { flex: 2 },
  cell: { flex: 3 },
});
