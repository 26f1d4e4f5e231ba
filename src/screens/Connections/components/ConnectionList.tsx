import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { GroupedConnectionList } from '../../../components/connections/GroupedConnectionList';
import type { ConnectionGroup } from '../../../lib/connection/groupConnections';
import { useConnectionActions } from '../hooks/useConnectionActions';
import { ConnectionRow } from './ConnectionRow';

interface ConnectionListProps {
  groups: ConnectionGroup[];
  /** Hidden while a row's swipe actions show, which it could cover. */
  fab: ReactNode;
}

export function ConnectionList({ groups, fab }: ConnectionListProps) {
  const actions = useConnectionActions();
  const [openRowId, setOpenRowId] = useState<string>();
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(useCallback(() => setNowMs(Date.now()), []));

  const setRowOpen = (id: string, isOpen: boolean) => {
    if (isOpen) setOpenRowId(id);
    else setOpenRowId((current) => (current === id ? undefined : current));
  };

  const hasOpenRow = groups.some(({ connections }) =>
    connections.some(({ id }) => id === openRowId),
  );

  return (
    <>
      <GroupedConnectionList
        hasFab
        groups={groups}
        onScrollBeginDrag={() => setOpenRowId(undefined)}
        renderRow={(connection) => (
          <ConnectionRow
            connection={connection}
            actions={actions}
            nowMs={nowMs}
            isOpen={openRowId === connection.id}
            onOpenChange={(isOpen) => setRowOpen(connection.id, isOpen)}
          />
        )}
      />
      {!hasOpenRow && fab}
    </>
  );
}
