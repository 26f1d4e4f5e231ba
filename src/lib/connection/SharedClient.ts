import { AppError, hasErrorCode, isUnanswered } from '../errors';
import type {
  ExclusiveRunner,
  LockableRunner,
  RunOptions,
} from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import { isSocketDroppedByRequest } from '../resp/protocolErrors';
import type { RespReply } from '../resp/reply';
import type { RespClient } from '../resp/RespClient';
import { type CancelTimer, startReplyTimer } from '../resp/startReplyTimer';
import { PERMANENT_FAILURES } from './permanentFailures';

const MAX_SOCKET_COUNT = 3;
/** A server that closes a replacement sooner than this is not just timing out idle clients. */
const MIN_IDLE_TIMEOUT_MS = 1000;

interface Request {
  /** Rejects if the attempt fails, and otherwise resolves the request. */
  run: (client: RespClient) => Promise<void>;
  reject: (error: unknown) => void;
  isRead: boolean;
  isSettled: boolean;
  /** The socket whose failure would be this request's. */
  socket?: Socket;
}

interface Socket {
  client: RespClient;
  /** Oldest first, including those that no caller waits for. */
  requests: Request[];
  isSlow: boolean;
  /** When `requests` last stopped being empty. */
  busySince: number;
  /** Set if the socket was opened beside or after another. */
  verifiedAt?: number;
  cancelTimer?: CancelTimer;
}

export interface SharedClientOptions {
  /** If `shouldVerify`, resolves only once the same server has answered on the socket. */
  openClient: (shouldVerify: boolean) => Promise<RespClient>;
  /** A socket that is already open. */
  client?: RespClient;
  /** A request that takes longer makes its socket slow. */
  slowRequestMs: number;
  /** True if a socket should stay open while idle, so that a failure is noticed. */
  shouldStayOpen: () => boolean;
  /** Calls `task` now, or when the app returns to the foreground. */
  runInForeground: (task: () => void) => void;
  /** True if the server is answering on another socket. */
  isServerAnswering: () => boolean;
  /** Called when the link or the server has failed, rather than one socket. */
  onLost: (cause: unknown) => void;
}

/**
 * The sockets that all screens share to one server. Normally there is one. A
 * slow request delays only itself: later requests take a spare socket, reads
 * behind it move there too, and a slow socket that nobody waits for is closed.
 * A socket that closes while the server still answers is replaced without a reconnect.
 */
export class SharedClient implements LockableRunner {
  private sockets: Socket[] = [];
  private waitingRequests: Request[] = [];
  /** Resolves with the failure, if there is one. */
  private opening?: Promise<unknown>;
  /** The duration of the fastest batch so far. */
  private minRoundTripMs?: number;

  constructor(private readonly options: SharedClientOptions) {
    if (options.client) this.addSocket(options.client);
  }

  runBatch(
    commands: readonly Command[],
    options?: RunOptions,
  ): Promise<RespReply[]> {
    return this.submitRequest(async (client) => {
      const sentAt = Date.now();
      const replies = await client.runBatch(commands, options);
      if (replies.length > 0) {
        const durationMs = Date.now() - sentAt;
        this.minRoundTripMs = Math.min(
          durationMs,
          this.minRoundTripMs ?? Infinity,
        );
      }
      return replies;
    }, options?.signal);
  }

  runExclusive<Result>(
    task: (runner: ExclusiveRunner) => Promise<Result>,
  ): Promise<Result> {
    return this.submitRequest((client) => client.runExclusive(task));
  }

  private submitRequest<Result>(
    run: (client: RespClient) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const markSettled = () => {
        request.isSettled = true;
        signal?.removeEventListener('abort', abandonRead);
      };
      const request: Request = {
        run: (client) => run(client).then(resolve).then(markSettled),
        reject: (error) => {
          reject(error instanceof Error ? error : new Error(String(error)));
          markSettled();
        },
        isRead: signal !== undefined,
        isSettled: false,
      };
      const abandonRead = () => {
        request.reject(new Error('The signal of the read aborted'));
        if (request.socket) this.closeIfAbandoned(request.socket);
      };
      if (signal?.aborted) return abandonRead();
      signal?.addEventListener('abort', abandonRead);
      this.waitingRequests.push(request);
      this.dispatchRequests();
    });
  }

  /** Synchronous if a socket is free, so that one tick is one write. */
  private dispatchRequests(): void {
    const requests = this.waitingRequests.filter(({ isSettled }) => !isSettled);
    const socket = this.sockets.find(({ isSlow }) => !isSlow);
    this.waitingRequests = socket ? [] : requests;
    if (socket) {
      for (const request of requests) void this.runRequest(request, socket);
    } else if (requests.length > 0 && this.sockets.length < MAX_SOCKET_COUNT) {
      void this.openSocket(this.sockets.length > 0);
    }
  }

  private async runRequest(request: Request, socket: Socket): Promise<void> {
    request.socket = socket;
    if (socket.requests.push(request) === 1) {
      socket.busySince = Date.now();
      this.startSlowTimer(socket);
    }
    try {
      await request.run(socket.client);
    } catch (error) {
      if (request.socket === socket) {
        request.reject(await this.explainFailure(error, request, socket));
      }
    }
    const wasOldest = socket.requests[0] === request;
    socket.requests.splice(socket.requests.indexOf(request), 1);
    if (socket.client.isClosed) return;
    if (socket.requests.length === 0) {
      socket.cancelTimer?.();
      socket.isSlow = false;
      this.dispatchRequests();
    } else if (socket.isSlow) {
      this.closeIfAbandoned(socket);
    } else if (wasOldest) {
      this.startSlowTimer(socket);
    }
  }

  /** A server that closes a socket during a read, and answers on the next, has refused that read. */
  private async explainFailure(
    error: unknown,
    { isRead }: Request,
    { client }: Socket,
  ): Promise<unknown> {
    const isSuspect = isRead && isUnanswered(error) && client.wasClosedByPeer;
    if (!isSuspect || !this.opening || (await this.opening)) return error;
    return new AppError(
      'connection.requestDropped',
      'The server closed the socket instead of answering the read',
    );
  }

  private startSlowTimer(socket: Socket): void {
    socket.cancelTimer?.();
    socket.cancelTimer = startReplyTimer(this.options.slowRequestMs, () => {
      socket.isSlow = true;
      this.requeueReads(socket.requests.slice(1));
      this.closeIfAbandoned(socket);
      this.dispatchRequests();
    });
  }

  private requeueReads(requests: readonly Request[]): void {
    for (const request of requests) {
      if (!request.isRead) continue;
      request.socket = undefined;
      this.waitingRequests.push(request);
    }
  }

  private closeIfAbandoned(socket: Socket): void {
    const isAwaited = socket.requests.some(
      (request) => request.socket === socket && !request.isSettled,
    );
    if (socket.isSlow && !isAwaited && !socket.client.isIdle) {
      socket.client.close();
    }
  }

  private openSocket(shouldVerify: boolean): Promise<unknown> {
    this.opening ??= this.options.openClient(shouldVerify).then(
      (client) => {
        this.opening = undefined;
        this.addSocket(client, shouldVerify ? Date.now() : undefined);
        return undefined;
      },
      (error: unknown) => {
        this.opening = undefined;
        // Without a spare, as at the server's client limit, requests wait for a slow socket.
        if (this.sockets.length === 0) this.rejectWaitingRequests(error);
        return error;
      },
    );
    return this.opening;
  }

  private rejectWaitingRequests(error: unknown): void {
    for (const request of this.waitingRequests.splice(0)) request.reject(error);
  }

  private addSocket(client: RespClient, verifiedAt?: number): void {
    const socket: Socket = {
      client,
      requests: [],
      isSlow: false,
      busySince: 0,
      verifiedAt,
    };
    this.sockets.push(socket);
    client.closed.subscribe((cause) => this.handleClose(socket, cause));
    this.dispatchRequests();
  }

  private handleClose(socket: Socket, cause?: AppError): void {
    const { shouldStayOpen, runInForeground, onLost } = this.options;
    socket.cancelTimer?.();
    this.sockets = this.sockets.filter((other) => other !== socket);
    if (cause && !this.isReplaceable(socket, cause)) {
      onLost(cause);
      return this.dispatchRequests();
    }
    const wasClosedDuringRequest =
      socket.client.wasClosedByPeer && socket.requests.length > 0;
    if (wasClosedDuringRequest) {
      if (this.wasClosedWhileIdle(socket)) this.requeueReads(socket.requests);
      void this.replaceSocket(cause);
    } else if (this.sockets.length === 0 && shouldStayOpen()) {
      // In the background, the server would close one replacement after another.
      runInForeground(() => void this.replaceSocket(cause));
    }
    this.dispatchRequests();
  }

  /** True if the close arrived less than a round trip after the first request of an idle socket, which thus never reached the server. */
  private wasClosedWhileIdle({ client, busySince }: Socket): boolean {
    const wasIdle = busySince - client.lastDataAt >= MIN_IDLE_TIMEOUT_MS;
    return wasIdle && Date.now() - busySince < (this.minRoundTripMs ?? 0);
  }

  private async replaceSocket(cause?: AppError): Promise<void> {
    const error = await this.openSocket(true);
    if (error === undefined || this.sockets.length > 0) return;
    const isPermanent = hasErrorCode(error, ...PERMANENT_FAILURES);
    this.options.onLost(isPermanent ? error : (cause ?? error));
  }

  /** False if `cause` points to the link, whose other sockets have then failed as well. */
  private isReplaceable(socket: Socket, cause: AppError): boolean {
    if (cause.code === 'connection.replyTimeout') {
      return this.options.isServerAnswering();
    }
    if (!socket.client.wasClosedByPeer) return isSocketDroppedByRequest(cause);
    const ageMs = Date.now() - (socket.verifiedAt ?? 0);
    return socket.requests.length > 0 || ageMs >= MIN_IDLE_TIMEOUT_MS;
  }
}
