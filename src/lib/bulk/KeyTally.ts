import type { ByteString } from '../bytes/byteString';
import { NodeFailure } from '../cluster/NodeFailure';
import { awaitWrite } from '../connection/awaitWrite';
import type {
  CommandExecutor,
  KeyRequest,
} from '../connection/CommandExecutor';
import { formatEndpoint } from '../connection/Connector';
import { type ErrorInfo, hasErrorCode } from '../errors';
import type { RespReply, ServerError } from '../resp/reply';
import { ZERO_COUNTS } from './JobReport';

/** Further failures are only counted. */
export const MAX_LISTED_FAILURE_COUNT = 1000;

export interface KeyFailure {
  key: ByteString;
  error: ErrorInfo;
}

/** Records what happened to each key of a job. */
export class KeyTally {
  readonly counts = { ...ZERO_COUNTS };
  readonly failures: KeyFailure[] = [];
  /** By `host:port`. */
  readonly nodeFailures = new Map<string, ErrorInfo>();

  /**
   * Sends writes to `keyCount` keys. If the socket closes before the replies,
   * counts those keys as unknown and rejects.
   */
  async sendWrites(
    executor: CommandExecutor,
    requests: readonly KeyRequest[],
    keyCount = requests.length,
  ): Promise<RespReply[][]> {
    try {
      return await awaitWrite(executor.runForKeys(requests));
    } catch (error) {
      if (hasErrorCode(error, 'connection.outcomeUnknown')) {
        this.counts.unknown += keyCount;
      }
      throw error;
    }
  }

  addWriteError(keys: readonly ByteString[], error: ServerError): void {
    if (error instanceof NodeFailure && error.wasSent) {
      this.counts.unknown += keys.length;
    }
    this.addReadError(keys, error);
  }

  /** Keys whose node failed before their write was sent get no outcome. */
  addReadError(keys: readonly ByteString[], error: ServerError): void {
    if (error instanceof NodeFailure) {
      this.nodeFailures.set(formatEndpoint(error.endpoint), error.info);
      return;
    }
    this.counts.failed += keys.length;
    const freeCount = MAX_LISTED_FAILURE_COUNT - this.failures.length;
    for (const key of keys.slice(0, freeCount)) {
      this.failures.push({ key, error: error.info });
    }
  }
}
