import { useState } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSession } from '../../../hooks/useSession';
import type { ByteString } from '../../../lib/bytes/byteString';
import { AppError } from '../../../lib/errors';
import {
  createCompleteValue,
  type DocumentValue,
  isPartialValue,
} from '../../../lib/values/DocumentValue';
import { fetchFullString } from '../../../lib/values/stringValue';

/**
 * The loaded `value`, or one learned since from a save, a conflict or "Load
 * full". The next load replaces it.
 */
export function useLatestValue(
  keyName: ByteString,
  value: DocumentValue,
  reload: () => Promise<void>,
) {
  const session = useSession();
  const [newer, setNewer] = useState<{
    replaces: DocumentValue;
    value: DocumentValue;
  }>();
  const setLatestValue = (latestValue: DocumentValue) =>
    setNewer({ replaces: value, value: latestValue });

  async function fetchFullBytes(): Promise<ByteString> {
    const bytes =
      value.fullBytes ?? (await fetchFullString(session.main, keyName));
    if (bytes !== null) return bytes;
    await reload();
    throw new AppError('value.keyGone', 'The key no longer exists');
  }
  const fullLoad = useAsyncAction(async () =>
    setLatestValue(createCompleteValue(await fetchFullBytes())),
  );

  const latestValue = newer?.replaces === value ? newer.value : value;
  const isFullyLoaded = isPartialValue(value) && !isPartialValue(latestValue);
  return {
    latestValue,
    setLatestValue,
    fetchFullBytes,
    fullLoad,
    isFullyLoaded,
  };
}
