import type { ErrorInfo } from '../errors';
import type { ConnectionDraft } from './connectionForm';

/** Returns the primaries that a `cluster.isSentinel` error offers. */
export function listMonitoredPrimaries(error: ErrorInfo): string[] {
  return String(error.params?.primaryNames ?? '')
    .split(' ')
    .filter(Boolean);
}

/**
 * Makes the connection's server its sentinel. The credentials that the sentinel
 * accepted are also kept for the primary, which often shares them.
 */
export function convertToSentinel(
  { connection, secrets }: ConnectionDraft,
  primaryName: string,
): ConnectionDraft {
  return {
    connection: {
      ...connection,
      sentinelEnabled: true,
      sentinelAddresses: [{ host: connection.host, port: connection.port }],
      sentinelPrimaryName: primaryName,
      sentinelUsername: connection.username,
    },
    secrets: { ...secrets, sentinelSecretRef: secrets.secretRef ?? '' },
  };
}
