import type { ByteString } from '../bytes/byteString';
import { NodeFailure } from '../cluster/NodeFailure';
import type { KeyRequest } from '../connection/CommandExecutor';
import { formatEndpoint } from '../connection/Connector';
import type { ErrorInfo } from '../errors';
import { isStateError, type RespReply, type ServerError } from '../resp/reply';
import { toWriteFailure } from '../write/WriteOutcome';
import type { Writer } from '../write/Writer';
import { ZERO_COUNTS } from './JobReport';

/** Further failures are only counted. */
export const MAX_LISTED_FAILURE_COUNT = 1000;

export interface KeyFailure {
  key: ByteString;
  error: ErrorInfo;
}

/** Records what happened to each key of a job. */
export class KeyOutcomeCounter {
  readonly counts = { ...ZERO_COUNTS };
  readonly failures: KeyFailure[] = [];
  /** By `host:port`. */
  readonly nodeFailures = new Map<string, ErrorInfo>();
  private serverFailure?: ServerError;

  /**
   * Sends writes to `keys` on the job sockets. If the socket closes before the
   * replies, counts those keys as unknown and rejects.
   */
  sendWrites(
    writer: Writer,
    keys: readonly ByteString[],
    requests: readonly KeyRequest[],
  ): Promise<RespReply[][]> {
    return this.countUnanswered(
      keys,
      writer.send(keys, () => writer.session.jobs.runForKeys(requests)),
    );
  }

  /** Like `sendWrites`, for a write of `keys` that the caller has sent. */
  async countUnanswered<Reply>(
    keys: readonly ByteString[],
    write: Promise<Reply>,
  ): Promise<Reply> {
    try {
      return await write;
    } catch (error) {
      this.countIfUnknown(keys, error);
      throw error;
    }
  }

  /** Keys whose node failed before their write was sent get no outcome. */
  addWriteError(keys: readonly ByteString[], error: ServerError): void {
    this.countIfUnknown(keys, error);
    if (error instanceof NodeFailure) {
      this.serverFailure ??= error;
      this.nodeFailures.set(formatEndpoint(error.endpoint), error.info);
      return;
    }
    this.addFailure(keys, error.info);
    if (isStateError(error)) this.serverFailure ??= error;
  }

  addFailure(keys: readonly ByteString[], error: ErrorInfo): void {
    this.counts.failed += keys.length;
    const freeCount = MAX_LISTED_FAILURE_COUNT - this.failures.length;
    for (const key of keys.slice(0, freeCount)) {
      this.failures.push({ key, error });
    }
  }

  /** Throws the first error that concerned a whole node, such as OOM. */
  assertServerAvailable(): void {
    if (this.serverFailure) throw this.serverFailure;
  }

  private countIfUnknown(keys: readonly ByteString[], error: unknown): void {
    if (toWriteFailure(error).status === 'unknown') {
      this.counts.unknown += keys.length;
    }
  }
}
