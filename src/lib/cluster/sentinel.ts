import { decodeUtf8, encodeUtf8 } from '../bytes/byteString';
import type { ClientPool, OpenOptions } from '../connection/ClientPool';
import { type Endpoint, formatEndpoint } from '../connection/Connector';
import { AppError, hasErrorCode, toErrorInfo } from '../errors';
import { type CommandRunner, runCommand } from '../resp/CommandRunner';
import {
  expectArray,
  expectBytes,
  expectBytesArray,
  expectMap,
} from '../resp/reply';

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

/** Asks one sentinel for the address of the primary named `primaryName`. */
export async function resolvePrimary(
  pool: ClientPool,
  sentinel: Pick<OpenOptions<unknown>, 'endpoint' | 'credentials' | 'onStage'>,
  primaryName: string,
): Promise<Endpoint> {
  const { client, probeResult: reply } = await pool
    .open({
      ...sentinel,
      dbIndex: 0,
      probe: (runner) =>
        runCommand(runner, [
          'SENTINEL',
          'GET-MASTER-ADDR-BY-NAME',
          encodeUtf8(primaryName),
        ]),
    })
    .catch((error: unknown) => {
      throw explainFailure(error, sentinel.endpoint);
    });
  client.close();

  if (reply === null) {
    throw new AppError(
      'cluster.unknownPrimary',
      `The sentinel does not monitor ${primaryName}`,
      { params: { name: primaryName } },
    );
  }
  const [host = '', port] = expectBytesArray(reply);
  return { host, port: Number(port) };
}
