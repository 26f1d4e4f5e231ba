import { type ErrorInfo, toErrorInfo } from '../errors';
import { createClientPool } from './ClientPool';
import type { Connection } from './Connection';
import type { ConnectionSecrets } from './connectionSecrets';
import type { Connector, ConnectorOptions } from './Connector';
import { getConnectorOptions } from './getConnectorOptions';
import type { ConnectStage } from './handshake';
import { openLink } from './openLink';
import type { ServerProfile } from './serverProfile';

export type TestStage = ConnectStage | 'database';

export type TestResult =
  | { isSuccess: true; roundTripMs: number; profile: ServerProfile }
  | { isSuccess: false; failedStage: TestStage; error: ErrorInfo };

export interface TestOptions {
  connection: Connection;
  secrets: ConnectionSecrets;
  createConnector: (options: ConnectorOptions) => Connector;
  onStage?: (stage: ConnectStage) => void;
  /** Closes the attempt's sockets. */
  signal?: AbortSignal;
}

export function listTestStages(connection: Connection): TestStage[] {
  const stages: TestStage[] = ['ssh', 'tcp', 'tls', 'auth', 'database', 'ping'];
  return stages.filter(
    (stage) =>
      (stage !== 'ssh' || connection.sshEnabled) &&
      (stage !== 'tls' || connection.tls) &&
      (stage !== 'database' || connection.dbIndex !== 0),
  );
}

const SELECT_REFUSAL = /\b(DB index|select)\b/i;

/** Some refusals arrive during a later stage than the one that caused them. */
function attributeFailure(
  error: ErrorInfo,
  currentStage: ConnectStage,
  connection: Connection,
): { failedStage: TestStage; error: ErrorInfo } {
  // Without a password no AUTH is sent, so the refusal arrives with PING.
  if (error.code === 'connection.passwordRequired') {
    return { failedStage: 'auth', error };
  }
  // In TLS 1.3, the server checks the client's certificate after the client has finished the handshake.
  if (error.code === 'connection.closedOverTls') {
    const code = connection.tlsClientCertificate
      ? 'connections.clientCertificateRejected'
      : error.code;
    return { failedStage: 'tls', error: { code } };
  }
  // SELECT shares the round trip of PING.
  const isSelectRefused =
    currentStage === 'ping' && SELECT_REFUSAL.test(error.detail ?? '');
  return { failedStage: isSelectRefused ? 'database' : currentStage, error };
}

/** Runs the connect sequence on sockets of its own, and closes them. */
export async function testConnection({
  connection,
  secrets,
  createConnector,
  onStage,
  signal,
}: TestOptions): Promise<TestResult> {
  const pool = createClientPool(
    createConnector,
    getConnectorOptions(connection, secrets),
  );
  signal?.addEventListener('abort', () => pool.close());
  let currentStage: ConnectStage = connection.sshEnabled ? 'ssh' : 'tcp';
  try {
    const { roundTripMs, profile } = await openLink({
      pool,
      connection,
      secrets,
      dbIndex: connection.dbIndex,
      onStage: (stage) => {
        currentStage = stage;
        onStage?.(stage);
      },
    });
    return { isSuccess: true, roundTripMs, profile };
  } catch (error) {
    const failure = attributeFailure(
      toErrorInfo(error),
      currentStage,
      connection,
    );
    return { isSuccess: false, ...failure };
  } finally {
    pool.close();
  }
}
