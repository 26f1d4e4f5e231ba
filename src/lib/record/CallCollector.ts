import type { ByteString } from '../bytes/byteString';
import { tokenizeCommandLine } from '../cli/tokenizeCommandLine';

export const MAX_CALL_COUNT = 20_000;
const MAX_BYTE_COUNT = 8 * 1024 ** 2;
/** As in `1339518083.107412 [0 127.0.0.1:60866] "keys" "*"`. */
const LINE_PREFIX = /^(\d+\.\d+) \[(\d+) (.+?)\] (?=")/;
/** Stands for the address of a command that a script runs. */
const SCRIPT_ADDRESS = 'lua';

export interface CapturedCall {
  atMs: number;
  dbIndex: number;
  clientAddress: string;
  /** Not masked. */
  args: ByteString[];
}

export interface DatabaseKey {
  dbIndex: number;
  name: ByteString;
}

function parseArguments(text: string): ByteString[] {
  return text.includes('\\')
    ? tokenizeCommandLine(text).map(({ bytes }) => bytes)
    : (text.slice(1, -1).split('" "') as ByteString[]);
}

/** Parses the lines of MONITOR, and keeps a bounded number of them. */
export class CallCollector {
  readonly calls: CapturedCall[] = [];
  /** From the first line to the last, by the server's clock. */
  spanMs = 0;
  private firstAtMs?: number;
  private byteCount = 0;
  private lastAddress = SCRIPT_ADDRESS;

  /** With `key`, only calls that have its name as an argument are kept. */
  constructor(
    private readonly ignoredAddresses: readonly string[],
    private readonly key?: DatabaseKey,
  ) {}

  get isFull(): boolean {
    return (
      this.calls.length >= MAX_CALL_COUNT || this.byteCount >= MAX_BYTE_COUNT
    );
  }

  /** Returns false if `line` is not a line of MONITOR. */
  addLine(line: ByteString): boolean {
    const [prefix, seconds, database, address] = LINE_PREFIX.exec(line) ?? [];
    if (prefix === undefined || address === undefined) return false;
    // The commands of a script follow the call that runs it.
    if (address !== SCRIPT_ADDRESS) this.lastAddress = address;
    if (this.ignoredAddresses.includes(this.lastAddress)) return true;
    const call = {
      atMs: Number(seconds) * 1000,
      dbIndex: Number(database),
      clientAddress: this.lastAddress,
      args: parseArguments(line.slice(prefix.length)),
    };
    this.firstAtMs ??= call.atMs;
    this.spanMs = call.atMs - this.firstAtMs;
    if (this.isRelevant(call)) {
      this.calls.push(call);
      this.byteCount += line.length;
    }
    return true;
  }

  private isRelevant({ dbIndex, args }: CapturedCall): boolean {
    const { key } = this;
    return !key || (key.dbIndex === dbIndex && args.includes(key.name, 1));
  }
}
