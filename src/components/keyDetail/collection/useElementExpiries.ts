import { useEffect, useState } from 'react';
import type { ByteString } from '../../../lib/bytes/byteString';
import { type ErrorInfo, toErrorInfo } from '../../../lib/errors';
import type { CollectionElement } from '../../../lib/values/Collection';
import type { ElementSource } from '../../../lib/values/elementListing';

interface ElementExpiries {
  expiresAtById?: Map<ByteString, number>;
  error?: ErrorInfo;
}

/** Loads the elements' own TTLs after they are on screen, since the command needs their names. */
export function useElementExpiries<Element extends CollectionElement>(
  { executor, key, collection }: ElementSource<Element>,
  elements: readonly Element[],
  isEnabled: boolean,
): ElementExpiries {
  const [expiries, setExpiries] = useState<ElementExpiries>({});

  useEffect(() => {
    if (!isEnabled || elements.length === 0) return;
    let isCurrent = true;
    const update = (result: ElementExpiries) => {
      if (isCurrent) setExpiries(result);
    };
    collection.fetchExpiries?.(executor.forKey(key), key, elements).then(
      (expiresAtById) => update({ expiresAtById }),
      (error: unknown) => update({ error: toErrorInfo(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [executor, key, collection, elements, isEnabled]);

  return isEnabled ? expiries : {};
}
