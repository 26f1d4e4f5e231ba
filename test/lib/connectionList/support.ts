import type { Connection } from '../../../src/lib/connection/Connection';
import {
  type ConnectionFormValues,
  createBlankConnection,
  toFormValues,
} from '../../../src/lib/connectionList/connectionForm';
import { AppError } from '../../../src/lib/errors';
import { createCertificate } from '../../support/transport/createCertificate';

export const PROPERTY_OPTIONS = { seed: 6379, numRuns: 2000 };

/** Returns the AppError that `action` throws, and lets any other error through. */
export function captureError(action: () => unknown): AppError | undefined {
  try {
    action();
    return undefined;
  } catch (error) {
    if (error instanceof AppError) return error;
    throw error;
  }
}

export function createConnection(fields: Partial<Connection> = {}): Connection {
  return {
    ...createBlankConnection(),
    name: 'Cache',
    group: 'staging',
    host: 'cache.example',
    ...fields,
  };
}

export function createValues(
  changes: Partial<ConnectionFormValues> = {},
): ConnectionFormValues {
  const values = toFormValues({ connection: createConnection(), secrets: {} });
  return { ...values, ...changes };
}

export const CERTIFICATE = createCertificate({ name: 'CA' }).certificate.trim();

/** Uses every setting and every kind of secret. */
export const FULL_SETTINGS = {
  color: 'teal',
  separators: ['/', ' - '],
  username: 'ops',
  secretRef: 'password-ref',
  dbIndex: 3,
  isReadOnly: true,
  tls: true,
  tlsVerify: false,
  tlsServerName: 'cache.internal',
  tlsCa: CERTIFICATE,
  tlsClientCertificate: CERTIFICATE,
  tlsClientKeyRef: 'client-key-ref',
  sshEnabled: true,
  sshHost: 'bastion.example',
  sshPort: 2222,
  sshUser: 'deploy',
  sshAuth: 'key',
  sshSecretRef: 'ssh-ref',
  sshHostKeyFingerprint: 'SHA256:trusted',
  host: 'fd00::1',
  port: 26379,
  sentinelEnabled: true,
  sentinelAddresses: [
    { host: 'fd00::1', port: 26379 },
    { host: 's2.example', port: 26380 },
  ],
  sentinelPrimaryName: 'main',
  sentinelUsername: 'watcher',
  sentinelSecretRef: 'sentinel-ref',
} satisfies Partial<Connection>;
