import { asBytes, type ByteString } from '../bytes/byteString';
import { Emitter } from '../Emitter';
import { AppError, getErrorMessage } from '../errors';
import { Queue } from '../Queue';
import type {
  ExclusiveRunner,
  LockableRunner,
  RunOptions,
} from './CommandRunner';
import { type Command, encodeCommands } from './encodeCommands';
import { isStateError, type RespReply, ServerError } from './reply';
import { RespDecoder } from './RespDecoder';
import type { RespTransport } from './RespTransport';
import { type CancelTimer, startReplyTimer } from './startReplyTimer';
import type { ReplyLimit } from './TruncatedReply';

export const REPLY_TIMEOUT_MS = 30_000;
/** A request's timeout grows by the time its upload takes at 128 kbit/s. */
const MIN_UPLOAD_BYTES_PER_MS = 16;
/** How long a reply may take to start before `silences` fires. */
export const SILENCE_MS = 1500;

export interface RequestOptions extends RunOptions {
  /** Applies to each reply of the request. */
  replyLimit?: ReplyLimit;
}

interface Request {
  bytes: ByteString;
  commandCount: number;
  endsWithScan: boolean;
  timeoutMs: number;
  uploadMs: number;
  replyLimit?: ReplyLimit;
  replies: RespReply[];
  stateError?: ServerError;
  hasReportedSilence?: boolean;
  resolve(replies: RespReply[]): void;
  reject(error: AppError): void;
}

export function createNotConnectedError(): AppError {
  return new AppError('connection.notConnected', 'The command was not sent');
}

export function createUnansweredError(
  cause = new AppError('connection.lost', 'The client closed'),
): AppError {
  const error = new AppError(cause.code, cause.message, cause.info);
  error.isUnanswered = true;
  return error;
}

/** A server announces protected mode or its client limit unprompted, and reads no command. */
function isSocketRefusal(reply: RespReply): reply is ServerError {
  return (
    reply instanceof ServerError &&
    (reply.prefix === 'DENIED' || reply.code === 'connection.tooManyClients')
  );
}

/**
 * Pipelines commands over one transport and pairs replies by order. A timeout
 * or protocol error closes the transport and rejects everything pending, so a
 * reply never reaches the wrong caller. Nothing is ever resent.
 */
export class RespClient implements LockableRunner {
  /** Fires once, with the cause unless `close` was called. */
  readonly closed = new Emitter<AppError | undefined>();
  /** Fires after the last reply of a request that got an error such as LOADING or READONLY. */
  readonly stateErrors = new Emitter<ServerError>();
  /** Fires once for a request whose reply has not started within `SILENCE_MS`. */
  readonly silences = new Emitter();
  /** True if the other end closed the socket in order, rather than by a reset. */
  wasClosedByPeer = false;
  /** When the latest bytes arrived, or 0. */
  lastDataAt = 0;
  /** Receives each reply first, and returns true to consume it as a Pub/Sub message. */
  pushHandler?: (reply: RespReply) => boolean;

  private readonly decoder = new RespDecoder(
    (reply) => this.handleReply(reply),
    () => this.sentRequests.peek()?.replyLimit,
  );
  private readonly unsentRequests = new Queue<Request>();
  private readonly sentRequests = new Queue<Request>();
  /** Tasks that wait for `runExclusive` to release the socket. */
  private deferredTasks: (() => void)[] = [];
  private isLocked = false;
  private isFlushScheduled = false;
  /** KeyDB stalls a command that is written while a SCAN is unanswered. */
  private isAwaitingScan = false;
  private hasClosed = false;
  private closeCause?: AppError;
  private refusal?: AppError;
  private lastActivityAt = 0;
  private hasReplied = false;
  private cancelTimer?: CancelTimer;

  constructor(private readonly transport: RespTransport) {
    transport.onData((chunk) => this.handleData(chunk));
    transport.onClose((error) => {
      this.wasClosedByPeer = error === undefined;
      this.terminate(
        new AppError('connection.lost', 'The transport closed', {
          detail: error && getErrorMessage(error),
        }),
      );
    });
  }

  get isClosed(): boolean {
    return this.hasClosed;
  }

  /** Why the client closed, unless `close` was called. */
  get failure(): AppError | undefined {
    return this.closeCause;
  }

  get isIdle(): boolean {
    const requestCount = this.sentRequests.size + this.unsentRequests.size;
    return !this.isLocked && requestCount === 0;
  }

  runBatch(
    commands: readonly Command[],
    options?: RequestOptions,
  ): Promise<RespReply[]> {
    return this.runWhenUnlocked(() => this.enqueue(commands, options));
  }

  /** Like `runBatch`, but the commands wait to share the write of the next request. */
  runWithNextWrite(commands: readonly Command[]): Promise<RespReply[]> {
    return this.enqueue(commands, {}, { shouldFlush: false });
  }

  /** Holds back every other caller's commands until `task` settles. */
  runExclusive<Result>(
    task: (runner: ExclusiveRunner) => Promise<Result>,
  ): Promise<Result> {
    return this.runWhenUnlocked(async () => {
      this.isLocked = true;
      try {
        return await task({
          runBatch: (commands, options) => this.enqueue(commands, options),
          close: () => this.terminate(createNotConnectedError()),
        });
      } finally {
        this.isLocked = false;
        for (const deferredTask of this.deferredTasks.splice(0)) deferredTask();
      }
    });
  }

  close(): void {
    this.terminate(undefined);
  }

  private runWhenUnlocked<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    if (!this.isLocked) return task();
    return new Promise((resolve) => {
      this.deferredTasks.push(() => resolve(this.runWhenUnlocked(task)));
    });
  }

  private enqueue(
    commands: readonly Command[],
    { timeoutMs = REPLY_TIMEOUT_MS, replyLimit }: RequestOptions = {},
    { shouldFlush = true } = {},
  ): Promise<RespReply[]> {
    return new Promise((resolve, reject) => {
      if (this.hasClosed) return reject(this.createUnsentError());
      const lastCommand = commands[commands.length - 1];
      if (lastCommand === undefined) return resolve([]);
      const bytes = encodeCommands(commands);
      this.unsentRequests.add({
        bytes,
        commandCount: commands.length,
        endsWithScan: String(lastCommand[0]).toUpperCase() === 'SCAN',
        timeoutMs,
        uploadMs: bytes.length / MIN_UPLOAD_BYTES_PER_MS,
        replyLimit,
        replies: [],
        resolve,
        reject,
      });
      if (shouldFlush) this.scheduleFlush();
    });
  }

  private scheduleFlush(): void {
    if (this.isFlushScheduled) return;
    this.isFlushScheduled = true;
    void Promise.resolve().then(() => this.flush());
  }

  private flush(): void {
    this.isFlushScheduled = false;
    const wasIdle = this.sentRequests.size === 0;
    let output = '';
    while (!this.isAwaitingScan) {
      const request = this.unsentRequests.remove();
      if (request === undefined) break;
      output += request.bytes;
      this.sentRequests.add(request);
      this.isAwaitingScan = request.endsWithScan;
    }
    if (output === '') return;
    if (wasIdle) {
      this.lastActivityAt = Date.now();
      this.checkTimeout();
    }
    this.transport.send(asBytes(output));
  }

  private handleData(chunk: ByteString): void {
    if (this.hasClosed) return;
    this.lastActivityAt = this.lastDataAt = Date.now();
    try {
      this.decoder.push(chunk);
    } catch (error) {
      if (error instanceof AppError) return this.terminate(error);
      // The decoder would deliver the replies of this chunk a second time.
      this.terminate(new AppError('connection.lost', 'A reply listener threw'));
      throw error;
    }
  }

  private handleReply(reply: RespReply): void {
    if (this.hasClosed || this.pushHandler?.(reply)) return;
    if (!this.hasReplied && isSocketRefusal(reply)) {
      return this.terminate(reply, { wasRefused: true });
    }
    this.hasReplied = true;
    const request = this.sentRequests.peek();
    if (request === undefined) {
      throw reply instanceof ServerError
        ? reply
        : new AppError('connection.unexpectedReply', 'Reply without a request');
    }
    if (isStateError(reply)) request.stateError ??= reply;
    if (request.replies.push(reply) < request.commandCount) return;
    this.sentRequests.remove();
    if (request.endsWithScan) {
      this.isAwaitingScan = false;
      this.scheduleFlush();
    }
    if (this.sentRequests.size === 0) this.cancelTimer?.();
    request.resolve(request.replies);
    if (request.stateError) this.stateErrors.emit(request.stateError);
  }

  /** Closes the socket if the oldest request is overdue, or checks again later. */
  private checkTimeout(): void {
    const request = this.sentRequests.peek();
    if (request === undefined) return;
    const { timeoutMs, uploadMs, hasReportedSilence } = request;
    const silentMs = Date.now() - this.lastActivityAt - uploadMs;
    if (silentMs >= timeoutMs) {
      return this.terminate(
        new AppError(
          'connection.replyTimeout',
          `No reply within ${timeoutMs} ms`,
          { params: { seconds: Math.round((timeoutMs + uploadMs) / 1000) } },
        ),
      );
    }
    const isSilent = silentMs >= SILENCE_MS;
    const limitMs = isSilent ? timeoutMs : Math.min(SILENCE_MS, timeoutMs);
    this.cancelTimer = startReplyTimer(Math.ceil(limitMs - silentMs), () =>
      this.checkTimeout(),
    );
    request.hasReportedSilence ||= isSilent;
    if (isSilent && !hasReportedSilence) this.silences.emit();
  }

  private terminate(
    cause: AppError | undefined,
    { wasRefused = false } = {},
  ): void {
    if (this.hasClosed) return;
    this.hasClosed = true;
    this.closeCause = cause;
    this.refusal = wasRefused ? cause : undefined;
    this.cancelTimer?.();
    this.transport.close();
    const error = this.refusal ?? createUnansweredError(cause);
    while (this.sentRequests.size > 0) {
      this.sentRequests.remove()?.reject(error);
    }
    while (this.unsentRequests.size > 0) {
      this.unsentRequests.remove()?.reject(this.createUnsentError());
    }
    this.closed.emit(cause);
  }

  private createUnsentError(): AppError {
    return this.refusal ?? createNotConnectedError();
  }
}
