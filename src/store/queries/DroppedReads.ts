import { type ErrorInfo, isUnanswered } from '../../lib/errors';
import { isSocketDroppedByRequest } from '../../lib/resp/protocolErrors';

type ReadResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ErrorInfo };

/** Keeps a poll, a write or a reconnect from repeating a read that dropped the socket. */
export class DroppedReads {
  /** Both by the read's serialized argument. */
  private readonly errors = new Map<string, ErrorInfo>();
  private readonly interruptedReads = new Set<string>();

  /** Resolves with an error if `read` drops the socket now or has before. Other failures reject. */
  async runRead<Data>(
    argument: unknown,
    read: () => Promise<Data>,
  ): Promise<ReadResult<Data>> {
    const readId = JSON.stringify(argument);
    const earlierError = this.errors.get(readId);
    if (earlierError) return { error: earlierError };
    try {
      const data = await read();
      this.interruptedReads.delete(readId);
      return { data };
    } catch (cause) {
      const error = this.findDropError(readId, cause);
      if (error === undefined) throw cause;
      this.errors.set(readId, error);
      return { error };
    }
  }

  /** Allows the read again, as when the user asks for it. */
  allowRead(argument: unknown): void {
    const readId = JSON.stringify(argument);
    this.errors.delete(readId);
    this.interruptedReads.delete(readId);
  }

  /** One reset or timeout may be the network's fault. A second in a row is taken as the read's. */
  private findDropError(readId: string, cause: unknown): ErrorInfo | undefined {
    if (isSocketDroppedByRequest(cause)) return cause.info;
    if (!isUnanswered(cause)) return undefined;
    if (this.interruptedReads.has(readId)) {
      return cause.code === 'connection.lost'
        ? { code: 'connection.requestDropped' }
        : cause.info;
    }
    this.interruptedReads.add(readId);
    return undefined;
  }
}
