import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { GroupedConnectionList } from '../../../components/connections/GroupedConnectionList';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import type { ConnectionGroup } from '../../../lib/connection/groupConnections';
import { isUnhealthyOrFailed } from '../../../lib/findings/checkHealth';
import { checkAllConnections } from '../../../store/healthThunks';
import { useConnectionActions } from '../hooks/useConnectionActions';
import { ConnectionRow } from './ConnectionRow';
import { HealthSummary } from './HealthSummary';

interface ConnectionListProps {
  groups: ConnectionGroup[];
  /** Hides the summary of Check all, and suspends its filter. */
  isSearching: boolean;
  /** Hidden while a row's swipe actions show, which it could cover. */
  fab: ReactNode;
}

export function ConnectionList({
  groups,
  isSearching,
  fab,
}: ConnectionListProps) {
  const dispatch = useAppDispatch();
  const actions = useConnectionActions();
  const [isFiltered, setIsFiltered] = useState(false);
  // Each row selects its own check, so that a result renders one row and not the list.
  const attentionIds = useAppSelector(
    ({ health: { checks } }) =>
      isFiltered
        ? Object.keys(checks).filter((id) => isUnhealthyOrFailed(checks[id]))
        : [],
    shallowEqual,
  );
  const [openRowId, setOpenRowId] = useState<string>();
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(useCallback(() => setNowMs(Date.now()), []));
  const refreshControl = useRefreshControl(() =>
    dispatch(checkAllConnections()),
  );

  const filteredGroups = useMemo(() => {
    const ids = new Set(attentionIds);
    return groups.flatMap((group) => {
      const connections = group.connections.filter(({ id }) => ids.has(id));
      return connections.length > 0 ? [{ ...group, connections }] : [];
    });
  }, [groups, attentionIds]);
  const appliesFilter = !isSearching && filteredGroups.length > 0;
  const shownGroups = appliesFilter ? filteredGroups : groups;

  const setRowOpen = (id: string, isOpen: boolean) => {
    if (isOpen) setOpenRowId(id);
    else setOpenRowId((current) => (current === id ? undefined : current));
  };

  const hasOpenRow = shownGroups.some(({ connections }) =>
    connections.some(({ id }) => id === openRowId),
  );
  const summary = (
    <HealthSummary isFiltered={isFiltered} onFilterChange={setIsFiltered} />
  );

  return (
    <>
      <GroupedConnectionList
        hasFab
        groups={shownGroups}
        header={isSearching ? undefined : summary}
        refreshControl={refreshControl}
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
