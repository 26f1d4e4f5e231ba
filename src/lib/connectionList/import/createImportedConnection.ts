import type {
  Connection,
  ConnectionColor,
  SecretRefField,
} from '../../connection/Connection';
import type { CredentialParser } from '../../connection/Connector';
import { createId } from '../../createId';
import { applyFormValues } from '../applyFormValues';
import {
  type ConnectionDraft,
  type ConnectionFormValues,
  createBlankConnection,
  createBlankValues,
  getConnectionName,
} from '../connectionForm';
import { type CredentialResult, parseCredentials } from '../parseCredentials';
import { validateSettings } from '../validateConnectionForm';
import type { RejectedEntry, SourceEntry } from './ImportSource';

export type ImportedConnection = ConnectionDraft &
  Pick<SourceEntry, 'wasUnverified' | 'unusedOptions'>;

interface ImportContext {
  credentialParser: CredentialParser;
  allocateColor: (name: string) => ConnectionColor;
  createdAt: number;
}

/** A key that cannot be read is dropped, so that the first connect asks for it. */
async function parseImportedCredentials(
  values: ConnectionFormValues,
  parser: CredentialParser,
): Promise<CredentialResult> {
  const result = await parseCredentials(values, parser);
  if (result.isValid) return result;
  return parseCredentials(
    { ...values, tlsClientKey: '', sshPrivateKey: '' },
    parser,
  );
}

/** A ref without a value makes the first connect ask for the secret. */
function createRequiredRefs(
  connection: Connection,
  omittedSecrets: SecretRefField[] = [],
): Partial<Connection> {
  const fields = [...omittedSecrets];
  if (connection.sshEnabled) fields.push('sshSecretRef');
  if (connection.tlsClientCertificate) fields.push('tlsClientKeyRef');
  return Object.fromEntries(fields.map((field) => [field, createId()]));
}

/** Validates `entry` by the editor's rules. */
export async function createImportedConnection(
  { omittedSecrets, values: entryValues, ...notes }: SourceEntry,
  { credentialParser, allocateColor, createdAt }: ImportContext,
): Promise<ImportedConnection | RejectedEntry> {
  const values = { ...createBlankValues(), ...entryValues };
  const label = getConnectionName(values);
  const [settingError] = Object.values(validateSettings(values));
  if (settingError) return { label, error: settingError };
  const result = await parseImportedCredentials(values, credentialParser);
  if (!result.isValid) {
    return { label, error: { code: 'connections.importCertificate' } };
  }

  const blank = { connection: createBlankConnection(), secrets: {} };
  const { connection, secrets } = applyFormValues(blank, result.values);
  return {
    ...notes,
    connection: {
      ...connection,
      ...createRequiredRefs(connection, omittedSecrets),
      color: entryValues.color ?? allocateColor(label),
      createdAt,
    },
    secrets: Object.fromEntries(
      Object.entries(secrets).filter(([, value]) => value),
    ),
  };
}
