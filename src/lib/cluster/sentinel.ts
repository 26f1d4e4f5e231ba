import { decodeUtf8, encodeUtf8 } from '../bytes/byteString';
import type { ClientPool } from '../connection/ClientPool';
import { type Endpoint, formatEndpoint } from '../connection/Connector';
import type { ConnectStage, Credentials } from '../connection/handshake';
import { AppError, type ErrorInfo, hasErrorCode, toErrorInfo } from '../errors';
import {
  type CommandRunner,
  runCommand,
  type RunOptions,
} from '../resp/CommandRunner';
import {
  expectArray,
  expectBytes,
  expectBytesArray,
  expectMap,
} from '../resp/reply';

const DOWN_FLAGS = /s_down|o_down|disconnected|failover_in_progress/;
/** A sentinel pings every second, and flags a silent primary only after `down-after-milliseconds`. */
const MAX_PING_AGE_MS = 3000;

export interface SentinelAccess {
  pool: ClientPool;
  endpoints: Endpoint[];
  credentials: Credentials;
  primaryName: string;
}

/** The primary as one sentinel sees it. */
export interface PrimaryView {
  endpoint: Endpoint;
  /** Grows with each failover. 0 if the sentinel denies SENTINEL MASTER. */
  epoch: number;
  isDown: boolean;
  /** The sentinel is about to replace `endpoint`. */
  isFailingOver: boolean;
}

export interface Resolution {
  sentinel: Endpoint;
  view: PrimaryView;
}

/** True if the sentinels answer, and have yet to name a primary that works. */
export function isAwaitingFailover(error: ErrorInfo | undefined): boolean {
  return (
    error?.code === 'cluster.primaryDown' ||
    error?.code === 'cluster.notPrimary'
  );
}

export async function fetchPrimaryNames(
  sentinel: CommandRunner,
): Promise<string[]> {
  const primaries = await runCommand(sentinel, ['SENTINEL', 'MASTERS']);
  return expectArray(primaries).map((primary) =>
    decodeUtf8(expectBytes(expectMap(primary).get('name'))),
  );
}

function explainFailure(error: unknown, endpoint: Endpoint): unknown {
  const { detail } = toErrorInfo(error);
  const context = { params: { address: formatEndpoint(endpoint) }, detail };
  const message = `Sentinel ${context.params.address} failed`;
  if (
    hasErrorCode(
      error,
      'connection.wrongPassword',
      'connection.passwordRequired',
    )
  ) {
    return new AppError('cluster.sentinelPassword', message, context);
  }
  if (hasErrorCode(error, 'connection.unsupported')) {
    return new AppError('cluster.notSentinel', message, context);
  }
  if (
    hasErrorCode(error, 'transport.unreachable', 'connection.connectTimeout')
  ) {
    return new AppError('cluster.noSentinel', message, context);
  }
  return error;
}

/** Takes one round trip. */
export async function fetchPrimaryView(
  sentinel: CommandRunner,
  primaryName: string,
  options?: RunOptions,
): Promise<PrimaryView> {
  const name = encodeUtf8(primaryName);
  const [addressReply, stateReply] = await sentinel.runBatch(
    [
      ['SENTINEL', 'GET-MASTER-ADDR-BY-NAME', name],
      ['SENTINEL', 'MASTER', name],
    ],
    options,
  );
  if (addressReply === null) {
    throw new AppError(
      'cluster.unknownPrimary',
      `The sentinel does not monitor ${primaryName}`,
      { params: { name: primaryName } },
    );
  }
  const [host = '', port] = expectBytesArray(addressReply);
  const state = expectMap(Array.isArray(stateReply) ? stateReply : []);
  const getField = (fieldName: string) => {
    const value = state.get(fieldName);
    return typeof value === 'string' ? value : '';
  };
  // After the promotion the address is the new primary's, while the state is still the old one's.
  const isPromoted = getField('ip') !== host || getField('port') !== port;
  return {
    endpoint: { host, port: Number(port) },
    epoch: Number(getField('config-epoch')),
    isDown:
      DOWN_FLAGS.test(getField('flags')) ||
      Number(getField('last-ok-ping-reply')) > MAX_PING_AGE_MS,
    isFailingOver:
      getField('flags').includes('failover_in_progress') && !isPromoted,
  };
}

/** Asks one sentinel for the primary, on a socket that it closes. */
export async function resolvePrimary(
  { pool, credentials, primaryName }: SentinelAccess,
  sentinel: Endpoint,
  onStage?: (stage: ConnectStage) => void,
): Promise<Resolution> {
  const { client, probeResult: view } = await pool
    .open({
      endpoint: sentinel,
      credentials,
      dbIndex: 0,
      purpose: 'sentinel',
      onStage,
      probe: (runner) => fetchPrimaryView(runner, primaryName),
    })
    .catch((error: unknown) => {
      throw explainFailure(error, sentinel);
    });
  client.close();
  return { sentinel, view };
}
