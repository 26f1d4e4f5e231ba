import { useState } from 'react';
import { useCanPoll } from '../../../hooks/useCanPoll';
import { useLastError } from '../../../hooks/useLastError';
import { useServerQuery } from '../../../hooks/useServerQuery';
import type { ByteString } from '../../../lib/bytes/byteString';
import { MISSING_TYPE } from '../../../lib/keys/keyType';
import {
  addSample,
  getSampleDelayMs,
  type WatchHistory,
} from '../../../lib/watch/WatchHistory';
import { keySampleQuery } from '../../../store/queries/keySampleQuery';

/** Reads `key` again and again while the screen is visible, and keeps what changed. */
export function useKeyWatch(key: ByteString, initialType: string | undefined) {
  const canPoll = useCanPoll();
  const [type, setType] = useState(initialType);
  const [history, setHistory] = useState<WatchHistory>({ events: [] });
  const { data, reload, ...query } = useServerQuery(
    keySampleQuery,
    { key, type },
    canPoll ? getSampleDelayMs : undefined,
  );
  if (data && data !== history.sample) {
    setHistory(addSample(history, data));
    if (data.type !== MISSING_TYPE) setType(data.type);
  }

  const error = useLastError(query);
  return { ...history, error, isWatching: canPoll, reload };
}
