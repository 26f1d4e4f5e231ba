import type { Connection } from './Connection';
import { formatEndpoint } from './Connector';

/** Covers every setting that decides which server a connection reaches. Past analyses store it. */
export function formatServerAddress(connection: Connection): string {
  const { sentinelAddresses, sentinelPrimaryName, tlsServerName } = connection;
  const address = connection.sentinelEnabled
    ? `${sentinelPrimaryName}@${sentinelAddresses.map(formatEndpoint).join()}`
    : formatEndpoint(connection);
  // A proxy can choose the database by this name.
  const serverName = connection.tls && tlsServerName && `as ${tlsServerName}`;
  const tunnel =
    connection.sshEnabled && `via ${connection.sshHost}:${connection.sshPort}`;
  return [address, serverName, tunnel].filter(Boolean).join(' ');
}

/** True if both are versions of one saved connection, and lead to the same server. */
export function isSameServer(first: Connection, second: Connection): boolean {
  return (
    first.id === second.id &&
    formatServerAddress(first) === formatServerAddress(second)
  );
}
