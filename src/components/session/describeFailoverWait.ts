import { t } from 'i18next';
import { isAwaitingFailover } from '../../lib/cluster/sentinel';
import { describeError } from '../../lib/describeError';
import type { ErrorInfo } from '../../lib/errors';

/** Undefined unless `error` means that the session waits for the sentinels to name a primary. */
export function describeFailoverWait(error: ErrorInfo | undefined) {
  if (!isAwaitingFailover(error)) return undefined;
  const cause = describeError(error).message;
  return {
    title: t('failover.title', { ns: 'connection' }),
    message: t('failover.message', { ns: 'connection', cause }),
  };
}
