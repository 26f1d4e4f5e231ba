import type { ErrorCode } from '../errors';

/** Connect failures that a retry cannot fix, and that could lock an account if repeated. */
export const PERMANENT_FAILURES: readonly ErrorCode[] = [
  'connection.wrongPassword',
  'connection.passwordRequired',
  'connection.secretMissing',
  'cluster.isSentinel',
  'cluster.sentinelPassword',
  'transport.unknownHostKey',
  'transport.changedHostKey',
  'transport.sshAuthenticationFailed',
  'transport.certificateRejected',
  'transport.localNetworkDenied',
];
