import { formatHex } from '../bytes/hex';
import type { Connection } from '../connection/Connection';
import { formatEndpoint } from '../connection/Connector';
import {
  EXPORT_FORMAT_NAME,
  EXPORT_VERSION,
  type ExportEntry,
  TYPOGRAPHIC_QUOTES,
  TYPOGRAPHIC_SPACES,
} from './exportFormat';

/** Names each field that leaves the device. Refs and the trusted host key are not among them. */
export function toExportEntry(connection: Connection): ExportEntry {
  const tls = {
    verify: connection.tlsVerify,
    serverName: connection.tlsServerName,
    ca: connection.tlsCa,
    clientCertificate: connection.tlsClientCertificate,
  };
  const ssh = {
    host: connection.sshHost ?? '',
    port: connection.sshPort,
    user: connection.sshUser ?? '',
    auth: connection.sshAuth,
  };
  const sentinel = {
    addresses: connection.sentinelAddresses.map(formatEndpoint),
    primaryName: connection.sentinelPrimaryName ?? '',
    username: connection.sentinelUsername,
    hasPassword: connection.sentinelSecretRef !== undefined,
  };
  return {
    name: connection.name,
    group: connection.group,
    color: connection.color,
    separators: connection.separators,
    host: connection.host,
    port: connection.port,
    username: connection.username,
    hasPassword: connection.secretRef !== undefined,
    dbIndex: connection.dbIndex,
    isReadOnly: connection.isReadOnly,
    tls: connection.tls ? tls : undefined,
    ssh: connection.sshEnabled ? ssh : undefined,
    sentinel: connection.sentinelEnabled ? sentinel : undefined,
  };
}

function escapeCharacter(character: string): string {
  return `\\u${formatHex(character.charCodeAt(0), 4)}`;
}

export function exportConnections(connections: readonly Connection[]): string {
  const document = {
    format: EXPORT_FORMAT_NAME,
    version: EXPORT_VERSION,
    connections: connections.map(toExportEntry),
  };
  // Escaped, these survive the import's repair of text that an editor restyled.
  return JSON.stringify(document, null, 2)
    .replace(TYPOGRAPHIC_QUOTES, escapeCharacter)
    .replace(TYPOGRAPHIC_SPACES, escapeCharacter);
}
