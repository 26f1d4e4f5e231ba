import { useEffect, useEffectEvent, useMemo } from 'react';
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
  const { latestData, error, reload } = useServerQuery(
    fieldExpiriesQuery,
    params,
  );
  // A refresh can return the same fields with other TTLs.
  const reloadExpiries = useEffectEvent(() => void reload());
  useEffect(() => reloadExpiries(), [elements]);

  return { expiresAtById: params && latestData, error };
}
