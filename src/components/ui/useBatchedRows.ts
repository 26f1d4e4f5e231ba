import { useEffect, useMemo, useState } from 'react';

/** This many batches fill the tallest window, so later rows mount only on scrolling. */
const MOUNTED_BATCH_COUNT = 16;
/** FlashList computes the position of every new row in one task. */
const UNMOUNTED_BATCH_SIZE = 2000;

/**
 * Returns the leading part of `rows`, which grows by one batch per task until
 * it is whole. It starts empty, since the task that brings the first rows also
 * renders what surrounds them, and so it does after a change of `resetKey`.
 */
export function useBatchedRows<Row>(
  rows: readonly Row[],
  batchSize: number,
  resetKey: unknown,
): readonly Row[] {
  const [allowance, setAllowance] = useState({ resetKey, rowLimit: 0 });
  const rowLimit = allowance.resetKey === resetKey ? allowance.rowLimit : 0;
  const rowCount = Math.min(rows.length, rowLimit);

  const isMounting = rowCount < MOUNTED_BATCH_COUNT * batchSize;
  const nextLimit =
    rows.length === 0
      ? 0
      : rowCount + (isMounting ? batchSize : UNMOUNTED_BATCH_SIZE);
  useEffect(() => {
    if (nextLimit === rowLimit) return;
    const timer = setTimeout(() =>
      setAllowance({ resetKey, rowLimit: nextLimit }),
    );
    return () => clearTimeout(timer);
  }, [resetKey, nextLimit, rowLimit]);

  return useMemo(() => rows.slice(0, rowCount), [rows, rowCount]);
}
