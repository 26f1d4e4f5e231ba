import { type Endpoint, formatEndpoint } from '../connection/Connector';
import { getErrorMessage, isUnanswered, toErrorInfo } from '../errors';
import { ServerError } from '../resp/reply';

/**
 * A failure of one cluster node's socket. It is a ServerError, so it can stand
 * in for that node's replies while the other nodes' replies stay usable.
 */
export class NodeFailure extends ServerError {
  constructor(
    readonly endpoint: Endpoint,
    cause: unknown,
  ) {
    const address = formatEndpoint(endpoint);
    const causeInfo = toErrorInfo(cause);
    super(`Node ${address} failed: ${getErrorMessage(cause)}`, {
      code: isUnanswered(cause)
        ? 'cluster.nodeLost'
        : 'cluster.nodeUnreachable',
      params: { address },
      detail: causeInfo.detail,
      cause: causeInfo,
    });
    this.isUnanswered = isUnanswered(cause);
  }
}
