import { AppError } from '../errors';
import { expectBytes, type RespReply } from '../resp/reply';
import { REPLY_TIMEOUT_MS, type RespClient } from '../resp/RespClient';
import {
  type ClientEntry,
  createKillCommand,
  parseClientLine,
} from '../server/clients';
import { parseInfoReplies } from '../server/parseInfo';
import { checkCaptureHeadroom, MAX_BUFFER_BYTES } from './checkCaptureHeadroom';
import { expectAvailable } from './expectAvailable';

const CHECK_INTERVAL_MS = 100;
/** How long a check may go unanswered, beyond the link's usual round trip. */
const CHECK_TIMEOUT_MS = 1500;
/** How long after the capture's planned end the server kills it by itself. */
const DEADLINE_MARGIN_MS = 1000;
/** No server has this many replicas, so WAIT blocks for its whole timeout. */
const UNREACHABLE_REPLICA_COUNT = 1_000_000;

/** `overflow`: the server holds too much for the capture. `stalled`: it is unknown how much. */
export type GuardAlarm = 'overflow' | 'stalled';

interface GuardOptions {
  /** Reads the capture's buffer size, and kills it. */
  watchClient: RespClient;
  /** Holds a kill that the server runs at the deadline, also if the phone is out of reach by then. */
  deadlineClient: RespClient;
  /** The socket that will send MONITOR. */
  target: ClientEntry;
  durationMs: number;
  roundTripMs: number;
}

function parseTarget(reply: RespReply | undefined): ClientEntry {
  const line = expectBytes(expectAvailable(reply, 'CLIENT LIST'));
  return parseClientLine(line.trim());
}

/** Keeps the output of MONITOR from piling up in the server's memory. */
export class CaptureGuard {
  private canSetDeadline = false;
  private checkTimer?: ReturnType<typeof setInterval>;
  /** The consecutive checks that found output waiting on the server. */
  private backlogCheckCount = 0;

  constructor(private readonly options: GuardOptions) {}

  /** True while the link is slower than the traffic, so that a kill loses calls. */
  get isBehind(): boolean {
    return this.backlogCheckCount > 1;
  }

  /** Takes one round trip. Rejects unless the capture fits, and can be watched and killed. */
  async checkPreconditions(): Promise<void> {
    const { watchClient, target, durationMs } = this.options;
    const [info, list, kill, wait] = await watchClient.runBatch([
      ['INFO'],
      ['CLIENT', 'LIST', 'ID', target.id],
      // No client has this address, so the command only proves the permission.
      createKillCommand({ id: target.id, address: 'none:0' }),
      ['WAIT', UNREACHABLE_REPLICA_COUNT, 1],
    ]);
    checkCaptureHeadroom(
      parseInfoReplies(expectAvailable(info, 'INFO')),
      durationMs,
    );
    const { address, outputBufferBytes } = parseTarget(list);
    expectAvailable(kill, 'CLIENT KILL');
    if (address !== target.address || outputBufferBytes === undefined) {
      throw new AppError(
        'record.unwatchable',
        `CLIENT LIST gives no omem for client ${target.id}`,
      );
    }
    // A replica refuses WAIT.
    this.canSetDeadline = typeof wait === 'number';
  }

  start(onAlarm: (alarm: GuardAlarm) => void): void {
    const { watchClient, target, roundTripMs } = this.options;
    if (this.canSetDeadline) this.setDeadline();
    // A count, unlike a clock, does not run on while this thread is busy.
    const maxPendingCount =
      (CHECK_TIMEOUT_MS + roundTripMs) / CHECK_INTERVAL_MS;
    let pendingCount = 0;
    const checkBuffer = async () => {
      const [reply] = await watchClient.runBatch([
        ['CLIENT', 'LIST', 'ID', target.id],
      ]);
      pendingCount--;
      const { outputBufferBytes = 0 } = parseTarget(reply);
      this.backlogCheckCount =
        outputBufferBytes > 0 ? this.backlogCheckCount + 1 : 0;
      if (outputBufferBytes > MAX_BUFFER_BYTES) onAlarm('overflow');
    };
    this.checkTimer = setInterval(() => {
      if (pendingCount++ > maxPendingCount) return onAlarm('stalled');
      checkBuffer().catch(() => onAlarm('stalled'));
    }, CHECK_INTERVAL_MS);
  }

  /** Kills the capture, which frees its buffer at once. The deadline stands until the server confirms that. */
  stop(): void {
    const { watchClient, deadlineClient, target } = this.options;
    if (this.checkTimer === undefined) return;
    clearInterval(this.checkTimer);
    this.checkTimer = undefined;
    if (!this.canSetDeadline) deadlineClient.close();
    watchClient
      .runBatch([createKillCommand(target)])
      .then(([reply]) => typeof reply === 'number' && deadlineClient.close())
      .catch(() => undefined)
      .finally(() => watchClient.close());
  }

  private setDeadline(): void {
    const { deadlineClient, target, durationMs } = this.options;
    const delayMs = durationMs + DEADLINE_MARGIN_MS;
    deadlineClient
      .runBatch(
        [
          ['WAIT', UNREACHABLE_REPLICA_COUNT, delayMs],
          createKillCommand(target),
        ],
        { timeoutMs: delayMs + REPLY_TIMEOUT_MS },
      )
      .catch(() => undefined)
      .finally(() => deadlineClient.close());
  }
}
