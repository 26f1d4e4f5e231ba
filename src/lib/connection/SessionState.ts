import type { ErrorInfo } from '../errors';
import type { ServerProfile } from './serverProfile';

export interface SessionState {
  status: 'idle' | 'connecting' | 'connected' | 'error';
  /** Why the status is `error`, or why the session is reconnecting. */
  error?: ErrorInfo;
  /** From the latest connect; kept while reconnecting. */
  profile?: ServerProfile;
  roundTripMs?: number;
  /** The number of successful connects, so a value above 1 follows a gap. */
  connectCount: number;
}
