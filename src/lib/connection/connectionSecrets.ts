import { AppError, getErrorMessage } from '../errors';
import {
  type Connection,
  SECRET_REF_FIELDS,
  type SecretRefField,
} from './Connection';
import type { SecretStore } from './SecretStore';

/** Secret values, keyed by the field that refers to each. Never put these in Redux state. */
export type ConnectionSecrets = Partial<Record<SecretRefField, string>>;

/** Returns the secrets that the store holds for `connection`. */
export async function readSecrets(
  connection: Connection,
  secretStore: SecretStore,
): Promise<ConnectionSecrets> {
  const secrets: ConnectionSecrets = {};
  for (const field of SECRET_REF_FIELDS) {
    const ref = connection[field];
    if (ref === undefined) continue;
    try {
      secrets[field] = await secretStore.get(ref);
    } catch (error) {
      throw new AppError(
        'connection.secretUnreadable',
        `The secure store refused to read ${field}`,
        { detail: getErrorMessage(error) },
      );
    }
  }
  return secrets;
}

type CertificateField = 'tlsCa' | 'tlsClientCertificate';

/** The secrets and certificates that `connection` needs and the device lacks, as after an import. */
export function listMissingSecrets(
  connection: Connection,
  secrets: ConnectionSecrets,
): (SecretRefField | CertificateField)[] {
  const isUsed: Record<SecretRefField, boolean> = {
    secretRef: true,
    tlsClientKeyRef: connection.tls,
    sshSecretRef: connection.sshEnabled,
    sentinelSecretRef: connection.sentinelEnabled,
  };
  const certificateFields = ['tlsCa', 'tlsClientCertificate'] as const;
  return [
    ...SECRET_REF_FIELDS.filter(
      (field) =>
        isUsed[field] &&
        connection[field] !== undefined &&
        secrets[field] === undefined,
    ),
    ...certificateFields.filter((field) => connection.missingFiles?.[field]),
  ];
}

/** Like `readSecrets`, but rejects with `connection.secretMissing` if the connect would lack one. */
export async function readRequiredSecrets(
  connection: Connection,
  secretStore: SecretStore,
): Promise<ConnectionSecrets> {
  const secrets = await readSecrets(connection, secretStore);
  const missingFields = listMissingSecrets(connection, secrets);
  if (missingFields.length === 0) return secrets;
  throw new AppError(
    'connection.secretMissing',
    `The secure store has no value for ${missingFields.join(', ')}`,
  );
}
