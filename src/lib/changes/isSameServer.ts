import type { Connection } from '../connection/Connection';

function getServerAddress(connection: Connection): string {
  const { host, port, sentinelAddresses, sentinelPrimaryName } = connection;
  return JSON.stringify([
    connection.sentinelEnabled
      ? [sentinelAddresses, sentinelPrimaryName]
      : [host, port],
    connection.sshEnabled && [connection.sshHost, connection.sshPort],
    // A proxy can choose the database by this name.
    connection.tls && connection.tlsServerName ? connection.tlsServerName : '',
  ]);
}

/** True if both are versions of one saved connection, and lead to the same server. */
export function isSameServer(first: Connection, second: Connection): boolean {
  return (
    first.id === second.id &&
    getServerAddress(first) === getServerAddress(second)
  );
}
