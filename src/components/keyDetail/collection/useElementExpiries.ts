import { useMemo } from 'react';
import { useRefreshOnChange } from '../../../hooks/useRefreshOnChange';
import { useServerQuery } from '../../../hooks/useServerQuery';
import type { ByteString } from '../../../lib/bytes/byteString';
import type { CollectionElement } from '../../../lib/values/Collection';
import { fieldExpiriesQuery } from '../../../store/queries/keyQueries';

/** Loads the TTLs of a hash's fields after they are on screen, since the command needs their names. */
export function useElementExpiries(
  key: ByteString,
  elements: readonly CollectionElement[],
  isEnabled: boolean,
) {
  const params = useMemo(
    () =>
      isEnabled && elements.length > 0
        ? { key, fields: elements.map(({ id }) => id) }
        : undefined,
    [key, elements, isEnabled],
  );
  const { latestData, error, refresh } = useServerQuery(
    fieldExpiriesQuery,
    params,
  );
  // A refresh can return the same fields with other TTLs.
  useRefreshOnChange(elements, refresh);

  return { expiresAtById: params && latestData, error };
}
