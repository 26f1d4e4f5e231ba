import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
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
import { groupConnections } from '../../../lib/connection/groupConnections';
import {
  type ImportItem,
  planImport,
} from '../../../lib/connectionList/planImport';
import type { ColorName } from '../../../theme';

const COLOR_BY_ACTION: Record<ImportItem['action'], ColorName> = {
  add: 'successText',
  rename: 'accentText',
  skip: 'secondaryText',
};

interface ImportPreviewProps {
  imported: Connection[];
  onConfirm: () => void;
  onStartOver: () => void;
}

export function ImportPreview({
  imported,
  onConfirm,
  onStartOver,
}: ImportPreviewProps) {
  const { t } = useTranslation('connections');
  const store = useAppStore();
  // Planned once, so that the rows do not turn into "already saved" while the screen closes.
  const { groups, actionById, count } = useMemo(() => {
    const items = planImport(imported, store.getState().connections.items);
    return {
      groups: groupConnections(items.map(({ connection }) => connection)),
      actionById: new Map(
        items.map(({ connection, action }) => [connection.id, action]),
      ),
      count: items.filter(({ action }) => action !== 'skip').length,
    };
  }, [imported, store]);

  const renderRow = (connection: Connection) => {
    const action = actionById.get(connection.id) ?? 'skip';
    const label = t(`import.${action}`);
    return (
      <ConnectionListRow
        connection={connection}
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
          count > 0 ? (
            <Notice
              title={t('import.summary', { count })}
              message={t('import.summaryMessage')}
            />
          ) : (
            <Notice message={t('import.nothingNew')} />
          )
        }
      />
      <BottomBar isNarrow>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('import.startOver')}
            onPress={onStartOver}
          />
          <Button
            label={t('import.confirm')}
            isDisabled={count === 0}
            onPress={onConfirm}
          />
        </ButtonRow>
      </BottomBar>
    </>
  );
}
