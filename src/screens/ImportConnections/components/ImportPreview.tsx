import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConnectionListRow } from '../../../components/connections/ConnectionListRow';
import { GroupedConnectionList } from '../../../components/connections/GroupedConnectionList';
import {
  Badge,
  BottomBar,
  Button,
  ButtonRow,
  Notice,
} from '../../../components/ui';
import { useAppStore } from '../../../hooks/useAppStore';
import type { Connection } from '../../../lib/connection/Connection';
import { listMissingSecrets } from '../../../lib/connection/connectionSecrets';
import { groupConnections } from '../../../lib/connection/groupConnections';
import type { ImportResult } from '../../../lib/connectionList/import/parseImport';
import {
  type ImportItem,
  planImport,
} from '../../../lib/connectionList/import/planImport';
import { type ColorName, spacing } from '../../../theme';
import { RejectedEntries } from './RejectedEntries';

const COLOR_BY_ACTION: Record<ImportItem['action'], ColorName> = {
  add: 'successText',
  rename: 'accentText',
  skip: 'secondaryText',
};

interface ImportPreviewProps {
  result: ImportResult;
  isSaving: boolean;
  onConfirm: () => unknown;
  onStartOver: () => void;
}

export function ImportPreview({
  result: { connections: imported, rejected },
  isSaving,
  onConfirm,
  onStartOver,
}: ImportPreviewProps) {
  const { t } = useTranslation('connections');
  const store = useAppStore();
  // Planned once, so that the rows do not turn into "already saved" while the screen closes.
  const { groups, itemById, count } = useMemo(() => {
    const items = planImport(imported, store.getState().connections.items);
    return {
      groups: groupConnections(items.map(({ connection }) => connection)),
      itemById: new Map(items.map((item) => [item.connection.id, item])),
      count: items.filter(({ action }) => action !== 'skip').length,
    };
  }, [imported, store]);

  const listNotes = ({
    connection,
    secrets,
    wasUnverified,
    unusedOptions,
  }: ImportItem) =>
    [
      wasUnverified && t('import.wasUnverified'),
      unusedOptions &&
        t('paste.unusedOptions', { options: unusedOptions.join(', ') }),
      listMissingSecrets(connection, secrets).length > 0 &&
        t('import.asksLater'),
    ].filter((note) => typeof note === 'string');

  const renderRow = (connection: Connection) => {
    const item = itemById.get(connection.id);
    const action = item?.action ?? 'skip';
    const label = t(`import.${action}`);
    return (
      <ConnectionListRow
        connection={connection}
        notes={item && action !== 'skip' ? listNotes(item) : []}
        statusLabel={label}
        status={<Badge label={label} color={COLOR_BY_ACTION[action]} />}
      />
    );
  };

  return (
    <>
      <GroupedConnectionList
        groups={groups}
        renderRow={renderRow}
        header={
          <View style={styles.header}>
            {count > 0 && (
              <Notice
                title={t('import.summary', { count })}
                message={t('import.summaryMessage')}
              />
            )}
            {count === 0 && imported.length > 0 && (
              <Notice message={t('import.nothingNew')} />
            )}
            {rejected.length > 0 && <RejectedEntries entries={rejected} />}
          </View>
        }
      />
      <BottomBar isNarrow>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('import.startOver')}
            isDisabled={isSaving}
            onPress={onStartOver}
          />
          <Button
            label={t('import.confirm')}
            isDisabled={count === 0}
            isLoading={isSaving}
            onPress={onConfirm}
          />
        </ButtonRow>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
