import { useState } from 'react';
import type { ErrorInfo } from '../lib/errors';

interface QueryState {
  error?: ErrorInfo;
  isLoading: boolean;
  isRefreshing: boolean;
}

/** The error of a polled query's last read. The query has none while it reads, which would make a notice flicker. */
export function useLastError({ error, isLoading, isRefreshing }: QueryState) {
  const [lastError, setLastError] = useState<ErrorInfo>();
  if (!isRefreshing && !isLoading && error !== lastError) setLastError(error);
  return lastError;
}
