import { asBytes, type ByteString } from '../bytes/byteString';
import { Emitter } from '../Emitter';
import { AppError, getErrorMessage } from '../errors';
import { Queue } from '../Queue';
import type {
  CommandRunner,
  ExclusiveRunner,
  RunOptions,
} from './CommandRunner';
import { type Command, encodeCommands } from './encodeCommands';
import { type RespReply, ServerError } from './reply';
import { RespDecoder } from './RespDecoder';
import type { RespTransport } from './RespTransport';

export const REPLY_TIMEOUT_MS = 30_000;
/** A request's timeout grows by the time its upload takes at 128 kbit/s. */
const MIN_UPLOAD_BYTES_PER_MS = 16;
/** A timer that is later than this shows that the app was suspended or blocked. */
const MAX_TIMER_LAG_MS = 1000;
/** The time for replies that arrived during a suspension to be delivered. */
const RESUME_GRACE_MS = 2000;

interface Request {
  bytes: ByteString;
  commandCount: number;
  endsWithScan: boolean;
  timeoutMs: number;
  replies: RespReply[];
  readOnlyError?: ServerError;
  resolve(replies: RespReply[]): void;
  reject(error: AppError): void;
}

export function createNotConnectedError(): AppError {
  return new AppError('connection.notConnected', 'The command was not sent');
}

function createUnansweredError(
  cause = new AppError('connection.lost', 'The client closed'),
): AppError {
  const error = new AppError(cause.code, cause.message, cause.info);
  error.isUnanswered = true;
  return error;
}

/**
 * Pipelines commands over one transport and pairs replies by order. A timeout
 * or protocol error closes the transport and rejects everything pending, so a
 * reply never reaches the wrong caller. Nothing is ever resent.
 */
export class RespClient implements CommandRunner {
  /** Fires once, with the cause unless `close` was called. */
  readonly closed = new Emitter<AppError | undefined>();
  /** Fires after the last reply of a request that got a READONLY error. */
  readonly readOnlyReplies = new Emitter<ServerError>();
  /** Receives each reply first, and returns true to consume it as a Pub/Sub message. */
  pushHandler?: (reply: RespReply) => boolean;

  private readonly decoder = new RespDecoder((reply) =>
    this.handleReply(reply),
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
  private lastActivityAt = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly transport: RespTransport) {
    transport.onData((chunk) => this.handleData(chunk));
    transport.onClose((error) =>
      this.terminate(
        new AppError('connection.lost', 'The transport closed', {
          detail: error && getErrorMessage(error),
        }),
      ),
    );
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
    options?: RunOptions,
  ): Promise<RespReply[]> {
    return this.runWhenUnlocked(() => this.enqueue(commands, options));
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
    { timeoutMs = REPLY_TIMEOUT_MS }: RunOptions = {},
  ): Promise<RespReply[]> {
    return new Promise((resolve, reject) => {
      if (this.hasClosed) return reject(createNotConnectedError());
      const lastCommand = commands[commands.length - 1];
      if (lastCommand === undefined) return resolve([]);
      const bytes = encodeCommands(commands);
      this.unsentRequests.add({
        bytes,
        commandCount: commands.length,
        endsWithScan: String(lastCommand[0]).toUpperCase() === 'SCAN',
        timeoutMs: timeoutMs + bytes.length / MIN_UPLOAD_BYTES_PER_MS,
        replies: [],
        resolve,
        reject,
      });
      this.scheduleFlush();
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
    this.lastActivityAt = Date.now();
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
    const request = this.sentRequests.peek();
    if (request === undefined) {
      // A server announces protected mode or its client limit unprompted.
      throw reply instanceof ServerError
        ? reply
        : new AppError('connection.unexpectedReply', 'Reply without a request');
    }
    if (reply instanceof ServerError && reply.prefix === 'READONLY') {
      request.readOnlyError = reply;
    }
    if (request.replies.push(reply) < request.commandCount) return;
    this.sentRequests.remove();
    if (request.endsWithScan) {
      this.isAwaitingScan = false;
      this.scheduleFlush();
    }
    if (this.sentRequests.size === 0) clearTimeout(this.timer);
    request.resolve(request.replies);
    if (request.readOnlyError) this.readOnlyReplies.emit(request.readOnlyError);
  }

  /** Closes the socket if the oldest request is overdue, or checks again when it will be. */
  private checkTimeout(): void {
    const request = this.sentRequests.peek();
    if (request === undefined) return;
    const remainingMs = this.lastActivityAt + request.timeoutMs - Date.now();
    if (remainingMs > 0) return this.scheduleTimeoutCheck(remainingMs);
    this.terminate(
      new AppError(
        'connection.replyTimeout',
        `No reply within ${request.timeoutMs} ms`,
        { params: { seconds: Math.round(request.timeoutMs / 1000) } },
      ),
    );
  }

  private scheduleTimeoutCheck(delayMs: number): void {
    const dueAt = Date.now() + delayMs;
    this.timer = setTimeout(() => {
      const wasSuspended = Date.now() - dueAt > MAX_TIMER_LAG_MS;
      if (wasSuspended) this.scheduleTimeoutCheck(RESUME_GRACE_MS);
      else this.checkTimeout();
    }, delayMs);
  }

  private terminate(cause: AppError | undefined): void {
    if (this.hasClosed) return;
    this.hasClosed = true;
    this.closeCause = cause;
    clearTimeout(this.timer);
    this.transport.close();
    const error = createUnansweredError(cause);
    while (this.sentRequests.size > 0) {
      this.sentRequests.remove()?.reject(error);
    }
    while (this.unsentRequests.size > 0) {
      this.unsentRequests.remove()?.reject(createNotConnectedError());
    }
    this.closed.emit(cause);
  }
}
