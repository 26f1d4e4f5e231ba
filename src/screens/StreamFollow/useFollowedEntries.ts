import { useEffect, useState } from 'react';
import { useCanPoll } from '../../hooks/useCanPoll';
import { useLastError } from '../../hooks/useLastError';
import { useServerQuery } from '../../hooks/useServerQuery';
import type { ByteString } from '../../lib/bytes/byteString';
import type { EntryId } from '../../lib/streams/entryId';
import type { NewEntries } from '../../lib/streams/entryReads';
import type { StreamEntry } from '../../lib/values/stream';
import { newEntriesQuery } from '../../store/queries/streamQueries';

const POLL_INTERVAL_MS = 1000;
const MAX_ENTRY_COUNT = 500;

/** A reading with entries is followed by one with new params instead. */
const getPollDelayMs = (data: NewEntries | undefined) =>
  data?.entries.length ? null : POLL_INTERVAL_MS;

interface FollowState {
  reading?: NewEntries;
  /** Newest first. Undefined before the first reading. */
  entries?: StreamEntry[];
  /** The reading that the list starts from left entries out. */
  hasGap?: boolean;
}

function addReading(state: FollowState, reading: NewEntries): FollowState {
  if (!reading.isContinuous) {
    return { reading, entries: reading.entries, hasGap: true };
  }
  // A write to the key repeats a reading.
  const newIds = new Set(reading.entries.map(({ id }) => id));
  const earlier = state.entries?.filter(({ id }) => !newIds.has(id)) ?? [];
  const entries = [...reading.entries, ...earlier].slice(0, MAX_ENTRY_COUNT);
  return { ...state, reading, entries };
}

/** Reads the new entries of `key` every second while the screen is visible. */
export function useFollowedEntries(key: ByteString, isPaused: boolean) {
  const isFollowing = useCanPoll() && !isPaused;
  const [afterId, setAfterId] = useState<EntryId>();
  const [state, setState] = useState<FollowState>({});
  const { data, reload, ...query } = useServerQuery(
    newEntriesQuery,
    { key, afterId },
    isFollowing ? getPollDelayMs : undefined,
  );
  const error = useLastError(query);
  if (data && data !== state.reading) setState(addReading(state, data));

  const newestId = data?.entries[0]?.id;
  useEffect(() => {
    if (!isFollowing || newestId === undefined) return;
    const timer = setTimeout(() => setAfterId(newestId), POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isFollowing, newestId]);

  const removeEntry = (id: EntryId) =>
    setState((current) => ({
      ...current,
      entries: current.entries?.filter((entry) => entry.id !== id),
    }));

  return { ...state, isFollowing, error, reload, removeEntry };
}
