import { useCallback, useEffect, useRef, useState } from 'react';
import { useCanPoll } from '../../../hooks/useCanPoll';
import {
  type GetPollDelay,
  useServerQuery,
} from '../../../hooks/useServerQuery';
import { useSession } from '../../../hooks/useSession';
import type { ByteString } from '../../../lib/bytes/byteString';
import type { KeyMetadata, KeySnapshot } from '../../../lib/keys/keySnapshot';
import { MISSING_TYPE } from '../../../lib/keys/keyType';
import { keySnapshotQuery } from '../../../store/queries/keyQueries';

/** Also keeps a key whose short TTL is renewed all the time from being polled hard. */
const MIN_EXPIRY_DELAY_MS = 1000;

interface RefreshOptions {
  /** Null turns auto-refresh off. */
  intervalSeconds: number | null;
  /** Stops auto-refresh. The key is still read when its TTL runs out. */
  isPaused: boolean;
}

/**
 * Loads a key, and again when the app changes it, when it expires and on the
 * auto-refresh interval. `Value` is what the reader of `expectedType` returns.
 */
export function useKeySnapshot<Value>(
  keyName: ByteString,
  expectedType: string | undefined,
  { intervalSeconds, isPaused }: RefreshOptions,
) {
  const session = useSession();
  const canPoll = useCanPoll();
  const getPollDelayMs = useCallback<GetPollDelay<KeyMetadata>>(
    (metadata, hasFailed) => {
      const expiresAt = hasFailed ? null : metadata?.expiresAt;
      const delayMs = Math.min(
        intervalSeconds === null || isPaused
          ? Infinity
          : intervalSeconds * 1000,
        expiresAt
          ? Math.max(MIN_EXPIRY_DELAY_MS, expiresAt - Date.now())
          : Infinity,
      );
      return delayMs === Infinity ? null : delayMs;
    },
    [intervalSeconds, isPaused],
  );

  const { data, latestData, error, reload } = useServerQuery(
    keySnapshotQuery,
    { key: keyName, type: expectedType },
    canPoll ? getPollDelayMs : undefined,
  );
  // `latestData` outlives a rename, so that the body stays mounted.
  const snapshot = latestData as KeySnapshot<Value> | undefined;

  const [lastValue, setLastValue] = useState(snapshot?.value);
  if (snapshot?.value !== undefined && snapshot.value !== lastValue) {
    setLastValue(snapshot.value);
  }

  // The key list learns what this screen has found out.
  const currentType = data?.type;
  const announcedType = useRef(expectedType);
  useEffect(() => {
    const previousType = announcedType.current;
    if (currentType === undefined || currentType === previousType) return;
    announcedType.current = currentType;
    if (currentType === MISSING_TYPE) {
      session.keyChanges.emit({ kind: 'removed', keys: [keyName] });
    } else if (previousType !== undefined) {
      session.keyChanges.emit({ kind: 'written', keys: [keyName] });
    }
  }, [session, keyName, currentType]);

  return {
    snapshot,
    /** The most recent value that could be read, even if the key is gone now. */
    lastValue,
    error,
    reload,
  };
}
