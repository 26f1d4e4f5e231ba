import { useCallback, useMemo, useState } from 'react';
import type { BrowserState } from '../../../lib/browser/KeyBrowser';
import type { ByteString } from '../../../lib/bytes/byteString';

export type KeySelection = ReturnType<typeof useKeySelection>;

/** `selectedNames` is undefined outside multi-select, and never holds a key that has left the list. */
export function useKeySelection({ list, names }: BrowserState) {
  const [chosenNames, setChosenNames] = useState<ReadonlySet<ByteString>>();

  const selectedNames = useMemo(
    () =>
      chosenNames &&
      new Set(
        names.length === 0
          ? []
          : [...chosenNames].filter((name) => list.has(name)),
      ),
    [chosenNames, list, names],
  );

  /** Enters multi-select if necessary. */
  const toggleName = useCallback((name: ByteString) => {
    setChosenNames((current) => {
      const next = new Set(current);
      if (!next.delete(name)) next.add(name);
      return next;
    });
  }, []);

  const selectNames = useCallback(
    (newNames: readonly ByteString[]) => setChosenNames(new Set(newNames)),
    [],
  );
  const endSelection = useCallback(() => setChosenNames(undefined), []);

  return useMemo(
    () => ({ selectedNames, toggleName, selectNames, endSelection }),
    [selectedNames, toggleName, selectNames, endSelection],
  );
}
