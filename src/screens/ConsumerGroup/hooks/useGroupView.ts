import { useState } from 'react';
import { useServerQuery } from '../../../hooks/useServerQuery';
import type { ByteString } from '../../../lib/bytes/byteString';
import type { EntryId } from '../../../lib/streams/entryId';
import type { PendingEntry } from '../../../lib/streams/groupSnapshot';
import type { GroupAddress } from '../../../lib/streams/groupState';
import {
  includesEntry,
  isRange,
  type PendingSelection,
} from '../../../lib/streams/pendingWrites';
import { consumerGroupQuery } from '../../../store/queries/streamQueries';

/** A group, the page of its pending entries that is shown, and the selection among them. */
export function useGroupView(address: GroupAddress) {
  const [consumer, setConsumer] = useState<ByteString>();
  // The last ID of each page before the current one.
  const [cursors, setCursors] = useState<EntryId[]>([]);
  const [isLargeReadAllowed, setIsLargeReadAllowed] = useState(false);
  // It keeps the entries as they were shown, whatever is read later.
  const [selection, setSelection] = useState<PendingSelection>([]);
  const { data, latestData, error, reload } = useServerQuery(
    consumerGroupQuery,
    { ...address, consumer, afterId: cursors.at(-1), isLargeReadAllowed },
  );

  const isSelected = ({ id }: PendingEntry) => includesEntry(selection, id);

  const toggleEntry = (entry: PendingEntry) => {
    const selected = isRange(selection)
      ? (data?.entries.filter(isSelected) ?? [])
      : selection;
    setSelection(
      isSelected(entry)
        ? selected.filter(({ id }) => id !== entry.id)
        : [...selected, entry],
    );
  };

  const showConsumer = (name: ByteString | undefined) => {
    setConsumer(name);
    setCursors([]);
    setSelection([]);
  };

  return {
    /** While another page loads, that of the earlier one. Undefined once the group is deleted. */
    snapshot: error?.code === 'streams.groupMissing' ? undefined : latestData,
    /** Undefined while it loads. */
    page: data,
    error,
    consumer,
    pageIndex: cursors.length,
    selection,
    isSelected,
    toggleEntry,
    setSelection,
    showConsumer,
    showFirstPage: () => showConsumer(consumer),
    showPreviousPage: () => setCursors(cursors.slice(0, -1)),
    showNextPage: () => {
      const lastEntry = data?.entries.at(-1);
      if (lastEntry) setCursors([...cursors, lastEntry.id]);
    },
    allowLargeRead: () => setIsLargeReadAllowed(true),
    refresh: () => {
      setSelection([]);
      return reload();
    },
  };
}

export type GroupView = ReturnType<typeof useGroupView>;
