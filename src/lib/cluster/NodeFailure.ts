import { type Endpoint, formatEndpoint } from '../connection/Connector';
import { getErrorMessage, toErrorInfo } from '../errors';
import { ServerError } from '../resp/reply';

/**
 * A failure of one cluster node's socket. It is a ServerError, so it can stand
 * in for that node's replies while the other nodes' replies stay usable.
 */
export class NodeFailure extends ServerError {
  /** If `wasSent` is true, the node may have run the commands. */
  constructor(
    readonly endpoint: Endpoint,
    readonly wasSent: boolean,
    cause: unknown,
  ) {
    const address = formatEndpoint(endpoint);
    super(`Node ${address} failed: ${getErrorMessage(cause)}`, {
      code: wasSent ? 'cluster.nodeLost' : 'cluster.nodeUnreachable',
      params: { address },
      detail: toErrorInfo(cause).detail,
    });
  }
}
