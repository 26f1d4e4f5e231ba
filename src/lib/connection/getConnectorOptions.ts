import type { Connection } from './Connection';
import type { ConnectionSecrets } from './connectionSecrets';
import type { ConnectorOptions, SshOptions, TlsOptions } from './Connector';

function getTlsOptions(
  connection: Connection,
  { tlsClientKeyRef: privateKey }: ConnectionSecrets,
): TlsOptions {
  const certificate = connection.tlsClientCertificate;
  return {
    verify: connection.tlsVerify,
    serverName: connection.tlsServerName,
    ca: connection.tlsCa,
    clientIdentity:
      certificate && privateKey ? { certificate, privateKey } : undefined,
  };
}

function getSshOptions(
  connection: Connection,
  { sshSecretRef: secret }: ConnectionSecrets,
): SshOptions {
  return {
    host: connection.sshHost ?? '',
    port: connection.sshPort,
    username: connection.sshUser ?? '',
    hostKeyFingerprint: connection.sshHostKeyFingerprint,
    ...(connection.sshAuth === 'key'
      ? { privateKey: secret }
      : { password: secret }),
  };
}

export function getConnectorOptions(
  connection: Connection,
  secrets: ConnectionSecrets,
): ConnectorOptions {
  return {
    tls: connection.tls ? getTlsOptions(connection, secrets) : undefined,
    ssh: connection.sshEnabled ? getSshOptions(connection, secrets) : undefined,
  };
}
