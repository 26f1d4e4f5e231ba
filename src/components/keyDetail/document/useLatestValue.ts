import { useState } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSession } from '../../../hooks/useSession';
import type { ByteString } from '../../../lib/bytes/byteString';
import {
  createCompleteValue,
  type DocumentValue,
  isPartialValue,
} from '../../../lib/values/DocumentValue';
import { fetchFullDocument } from '../../../lib/values/fetchFullDocument';

export type FullLoad = ReturnType<typeof useLatestValue>['fullLoad'];

/**
 * The loaded `value`, or one learned since from a save, a conflict or "Load
 * full". The next load replaces it.
 */
export function useLatestValue(
  keyName: ByteString,
  value: DocumentValue,
  isJsonKey: boolean,
) {
  const session = useSession();
  const [newer, setNewer] = useState<{
    replaces: DocumentValue;
    value: DocumentValue;
  }>();
  const setLatestValue = (latestValue: DocumentValue) =>
    setNewer({ replaces: value, value: latestValue });

  // On the jobs' socket, where a long download delays nothing else.
  const fetchFullBytes = () =>
    fetchFullDocument(session.jobs, keyName, isJsonKey);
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
