import { AppState, Platform } from 'react-native';
import type { Endpoint } from '../../lib/connection/Connector';
import { type AppError, hasErrorCode } from '../../lib/errors';
import { createEndpointError } from '../../lib/tunnel/transportErrors';
import {
  isLocalNetworkHost,
  needsLocalNetworkPermission,
  requestLocalNetworkPermission,
} from './localNetworkPermission';

/** iOS may fail the connection before its alert makes the app inactive. */
export const ALERT_DELAY_MS = 1000;

/** iOS reports a blocked address as EHOSTUNREACH, and a blocked local name as not found. */
function isPossiblyBlocked(error: unknown, host: string): error is AppError {
  if (!hasErrorCode(error, 'transport.unreachable')) return false;
  const { detail = '' } = error.info;
  if (detail.includes('Connection refused')) return false;
  return detail.includes('No route to host') || isLocalNetworkHost(host);
}

/** Resolves with true when a system alert has closed, or with false if none appears. */
function waitForAlert(): Promise<boolean> {
  return new Promise((resolve) => {
    const endWait = (wasShown: boolean) => {
      clearTimeout(timer);
      subscription.remove();
      resolve(wasShown);
    };
    const timer = setTimeout(() => {
      if (AppState.currentState !== 'inactive') endWait(false);
    }, ALERT_DELAY_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') endWait(true);
    });
  });
}

/** iOS asks on the first local connection, which fails meanwhile, and never reports the answer. */
async function retryAfterAlert<Result>(
  endpoint: Endpoint,
  attempt: () => Promise<Result>,
  canRetry = true,
): Promise<Result> {
  try {
    return await attempt();
  } catch (error) {
    if (!isPossiblyBlocked(error, endpoint.host)) throw error;
    if (canRetry && (await waitForAlert())) {
      return retryAfterAlert(endpoint, attempt, false);
    }
    throw createEndpointError(
      'transport.localNetworkUnreachable',
      endpoint,
      error.info.detail,
    );
  }
}

export async function runWithNetworkAccess<Result>(
  endpoint: Endpoint,
  attempt: () => Promise<Result>,
): Promise<Result> {
  if (Platform.OS === 'ios') return retryAfterAlert(endpoint, attempt);
  if (needsLocalNetworkPermission(endpoint.host)) {
    await requestLocalNetworkPermission();
  }
  return attempt();
}
