import { type ErrorInfo, toErrorInfo } from '../errors';
import { createClientPool } from './ClientPool';
import type { Connection } from './Connection';
import type { ConnectionSecrets } from './connectionSecrets';
import type { Connector, ConnectorOptions } from './Connector';
import { getConnectorOptions } from './getConnectorOptions';
import type { ConnectStage } from './handshake';
import { openLink } from './openLink';
import type { ServerProfile } from './serverProfile';

export type TestResult =
  | { isSuccess: true; roundTripMs: number; profile: ServerProfile }
  | { isSuccess: false; failedStage: ConnectStage; error: ErrorInfo };

export interface TestOptions {
  connection: Connection;
  secrets: ConnectionSecrets;
  createConnector: (options: ConnectorOptions) => Connector;
  onStage?: (stage: ConnectStage) => void;
  /** Closes the attempt's sockets. */
  signal?: AbortSignal;
}

export function listConnectStages(connection: Connection): ConnectStage[] {
  const stages: ConnectStage[] = ['ssh', 'tcp', 'tls', 'auth', 'ping'];
  return stages.filter(
    (stage) =>
      (stage !== 'ssh' || connection.sshEnabled) &&
      (stage !== 'tls' || connection.tls),
  );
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
    const info = toErrorInfo(error);
    // Without a password no AUTH is sent, so the refusal arrives with PING.
    const failedStage =
      info.code === 'connection.passwordRequired' ? 'auth' : currentStage;
    return { isSuccess: false, failedStage, error: info };
  } finally {
    pool.close();
  }
}
