import {
  type Connection,
  type MissingFiles,
  SECRET_REF_FIELDS,
} from '../connection/Connection';
import type { ConnectionSecrets } from '../connection/connectionSecrets';
import { parseHost, parseSentinelAddresses } from './address';
import {
  type ConnectionDraft,
  type ConnectionFormValues,
  getConnectionName,
  getTrustedFingerprint,
} from './connectionForm';
import { cleanLabel } from './connectionNames';
import { parseSeparators } from './separators';

function trimOptional(text: string): string | undefined {
  return text.trim() || undefined;
}

function getTlsSettings(values: ConnectionFormValues): Partial<Connection> {
  return {
    tlsVerify: values.tlsVerify,
    tlsServerName: parseHost(values.tlsServerName),
    tlsCa: trimOptional(values.tlsCa),
    tlsClientCertificate: trimOptional(values.tlsClientCertificate),
  };
}

function getSshSettings(values: ConnectionFormValues): Partial<Connection> {
  return {
    sshHost: parseHost(values.sshHost),
    sshPort: Number(values.sshPort),
    sshUser: values.sshUser.trim(),
    sshAuth: values.sshAuth,
    sshHostKeyFingerprint: getTrustedFingerprint(values),
  };
}

function getServerSettings(values: ConnectionFormValues): Partial<Connection> {
  if (!values.sentinelEnabled) {
    return { host: parseHost(values.host), port: Number(values.port) };
  }
  const sentinelAddresses = parseSentinelAddresses(values.sentinelAddresses);
  return {
    ...sentinelAddresses[0],
    sentinelAddresses,
    sentinelPrimaryName: values.sentinelPrimaryName.trim(),
    sentinelUsername: trimOptional(values.sentinelUsername),
  };
}

/** Keeps the paths of the files that are in use and still blank. */
function getMissingFiles(
  values: ConnectionFormValues,
): MissingFiles | undefined {
  const fields: (keyof MissingFiles)[] = values.tls
    ? ['tlsCa', 'tlsClientCertificate', 'tlsClientKey']
    : [];
  if (values.sshEnabled && values.sshAuth === 'key')
    fields.push('sshPrivateKey');
  const entries = fields
    .filter((field) => values.missingFiles?.[field] && !values[field].trim())
    .map((field) => [field, values.missingFiles?.[field]] as const);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function getSecrets(values: ConnectionFormValues): ConnectionSecrets {
  const sshSecret =
    values.sshAuth === 'key' ? values.sshPrivateKey : values.sshPassword;
  return {
    secretRef: values.password,
    ...(values.tls && { tlsClientKeyRef: values.tlsClientKey.trim() }),
    ...(values.sshEnabled && { sshSecretRef: sshSecret }),
    ...(values.sentinelEnabled && {
      sentinelSecretRef: values.sentinelPassword,
    }),
  };
}

/**
 * Returns `original` changed by valid `values`. A section that is turned off
 * keeps what it had, since its fields are hidden and not validated.
 */
export function applyFormValues(
  original: ConnectionDraft,
  values: ConnectionFormValues,
): ConnectionDraft {
  return {
    connection: {
      ...original.connection,
      name: getConnectionName(values),
      group: cleanLabel(values.group),
      color: values.color,
      separators: parseSeparators(values.separators),
      username: trimOptional(values.username),
      dbIndex: Number(values.dbIndex),
      isReadOnly: values.isReadOnly,
      tls: values.tls,
      sshEnabled: values.sshEnabled,
      sentinelEnabled: values.sentinelEnabled,
      missingFiles: getMissingFiles(values),
      ...getServerSettings(values),
      ...(values.tls && getTlsSettings(values)),
      ...(values.sshEnabled && getSshSettings(values)),
    },
    secrets: { ...original.secrets, ...getSecrets(values) },
  };
}

/**
 * Returns the secrets to write, with an empty value for each to remove. A secret
 * that was missing or unreadable and is still blank is left as it is.
 */
export function getSecretChanges(
  original: ConnectionDraft,
  edited: ConnectionDraft,
): ConnectionSecrets {
  const changes: ConnectionSecrets = {};
  for (const field of SECRET_REF_FIELDS) {
    const value = edited.secrets[field] ?? '';
    if (value !== (original.secrets[field] ?? '')) changes[field] = value;
  }
  const { tlsClientCertificate, tlsClientKeyRef } = edited.connection;
  if (tlsClientKeyRef && !tlsClientCertificate) changes.tlsClientKeyRef = '';
  return changes;
}
