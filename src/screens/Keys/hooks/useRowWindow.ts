import { useMemo, useState } from 'react';

const WINDOW_STEP_ROW_COUNT = 2_000;

/**
 * Returns the leading part of `rows`, which `extendWindow` lengthens as the
 * user scrolls. FlashList lays out every row that it is given, and 100,000 at
 * once would block the UI. A new `resetKey` restores the initial length.
 */
export function useRowWindow<Row>(rows: readonly Row[], resetKey: unknown) {
  const [extension, setExtension] = useState<{
    resetKey: unknown;
    rowLimit: number;
  }>();
  const rowLimit =
    extension && extension.resetKey === resetKey
      ? extension.rowLimit
      : WINDOW_STEP_ROW_COUNT;
  const windowRows = useMemo(() => rows.slice(0, rowLimit), [rows, rowLimit]);
  return {
    windowRows,
    hasRowsBeyondWindow: rows.length > rowLimit,
    extendWindow: () =>
      setExtension({ resetKey, rowLimit: rowLimit + WINDOW_STEP_ROW_COUNT }),
  };
}
