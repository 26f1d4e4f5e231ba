import { type Connection, CONNECTION_DEFAULTS } from '../connection/Connection';
import type { ConnectionSecrets } from '../connection/connectionSecrets';
import { formatEndpoint } from '../connection/Connector';
import { createId } from '../createId';
import type { ErrorInfo } from '../errors';
import { parseAddress, parseHost } from './address';
import { cleanLabel } from './connectionNames';
import { formatSeparators } from './separators';

/** A connection with the values of its secrets. Never put it in Redux state or route params. */
export interface ConnectionDraft {
  connection: Connection;
  secrets: ConnectionSecrets;
}

export type ConnectionFormValues = ReturnType<typeof toFormValues>;
export type FieldName = keyof ConnectionFormValues;
export type FieldErrors = Partial<Record<FieldName, ErrorInfo>>;

export function createBlankConnection(): Connection {
  return {
    ...CONNECTION_DEFAULTS,
    id: createId(),
    name: '',
    host: '',
    createdAt: Date.now(),
  };
}

/** Identifies the SSH server that a trusted host key belongs to. */
export function getSshAddress(host: string, port: string | number): string {
  return formatEndpoint({
    host: parseHost(host)?.toLowerCase() ?? '',
    port: Number(port),
  });
}

export function toFormValues({ connection, secrets }: ConnectionDraft) {
  const sshHost = connection.sshHost ?? '';
  const sshSecret = secrets.sshSecretRef ?? '';
  return {
    name: connection.name,
    group: connection.group,
    color: connection.color,
    separators: formatSeparators(connection.separators),
    host: connection.host,
    port: String(connection.port),
    username: connection.username ?? '',
    password: secrets.secretRef ?? '',
    dbIndex: String(connection.dbIndex),
    isReadOnly: connection.isReadOnly,

    tls: connection.tls,
    tlsVerify: connection.tlsVerify,
    tlsServerName: connection.tlsServerName ?? '',
    tlsCa: connection.tlsCa ?? '',
    tlsClientCertificate: connection.tlsClientCertificate ?? '',
    tlsClientKey: secrets.tlsClientKeyRef ?? '',
    tlsClientKeyPassphrase: '',

    sshEnabled: connection.sshEnabled,
    sshHost,
    sshPort: String(connection.sshPort),
    sshUser: connection.sshUser ?? '',
    sshAuth: connection.sshAuth,
    sshPassword: connection.sshAuth === 'password' ? sshSecret : '',
    sshPrivateKey: connection.sshAuth === 'key' ? sshSecret : '',
    sshPassphrase: '',
    sshHostKeyFingerprint: connection.sshHostKeyFingerprint ?? '',
    sshHostKeyAddress: getSshAddress(sshHost, connection.sshPort),

    sentinelEnabled: connection.sentinelEnabled,
    sentinelAddresses: connection.sentinelAddresses
      .map(formatEndpoint)
      .join('\n'),
    sentinelPrimaryName: connection.sentinelPrimaryName ?? '',
    sentinelUsername: connection.sentinelUsername ?? '',
    sentinelPassword: secrets.sentinelSecretRef ?? '',

    missingFiles: connection.missingFiles,
  };
}

export function createBlankValues(): ConnectionFormValues {
  return toFormValues({ connection: createBlankConnection(), secrets: {} });
}

/** A connection without a name takes its host's, or its primary's. */
export function getConnectionName(values: ConnectionFormValues): string {
  const defaultName = values.sentinelEnabled
    ? values.sentinelPrimaryName.trim()
    : parseHost(values.host);
  return cleanLabel(values.name) || (defaultName ?? '');
}

/** Returns undefined once the SSH host or port differs from the one that presented the key. */
export function getTrustedFingerprint(
  values: ConnectionFormValues,
): string | undefined {
  const isSameServer =
    values.sshHostKeyAddress === getSshAddress(values.sshHost, values.sshPort);
  return (isSameServer && values.sshHostKeyFingerprint) || undefined;
}

/** Returns the changes that move the user and the port of `user@host:port` to their own fields. */
export function splitSshHost({
  sshHost,
}: ConnectionFormValues): Partial<ConnectionFormValues> {
  const [, sshUser, addressText = ''] =
    /^(?:ssh:\/\/)?(?:([^@\s:]+)@)?(.*)$/.exec(sshHost.trim()) ?? [];
  const address = parseAddress(addressText);
  if (!address) return {};
  return {
    sshHost: address.host,
    ...(sshUser && { sshUser }),
    ...(address.port && { sshPort: String(address.port) }),
  };
}
