import { useCallback, useEffect, useSyncExternalStore } from 'react';
import type { KeySummary } from '../../../lib/browser/KeySummary';
import type { KeySummaryCache } from '../../../lib/browser/KeySummaryCache';
import type { ByteString } from '../../../lib/bytes/byteString';

/** Returns the summary of `name`, and keeps it fetched while the caller is mounted. */
export function useKeySummary(
  summaries: KeySummaryCache,
  name: ByteString,
): KeySummary | undefined {
  useEffect(() => summaries.observe(name), [summaries, name]);
  const subscribe = useCallback(
    (listener: () => void) => summaries.loaded.subscribe(listener),
    [summaries],
  );
  return useSyncExternalStore(subscribe, () => summaries.get(name));
}
