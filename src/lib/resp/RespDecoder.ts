import { type ByteString, decodeUtf8 } from '../bytes/byteString';
import { AppError } from '../errors';
import { createProtocolError } from './protocolErrors';
import { type RespReply, ServerError, StatusReply } from './reply';
import {
  type OpenArray,
  type ReplyLimit,
  TruncatedReply,
} from './TruncatedReply';

export const MAX_REPLY_BYTES = 128 * 1024 * 1024;
export const MAX_REPLY_DEPTH = 128;
/** The longest simple string or error. */
export const MAX_LINE_BYTES = 1024 * 1024;

/** The shortest element, `+\r\n`. */
const MIN_ELEMENT_BYTES = 3;
/** The longest 64-bit integer has 20 digits. */
const MAX_DIGIT_COUNT = 20;
/** Up to this many digits always fit a `number`. */
const SAFE_DIGIT_COUNT = 15;
const MAX_CACHED_STATUS_COUNT = 32;
/** A `ReplyLimit` is checked after each part of this size. */
const LIMIT_CHECK_BYTES = 4096;

// Character codes, since Hermes compares numbers faster than strings.
const BULK = 0x24; // $
const ARRAY = 0x2a; // *
const STATUS = 0x2b; // +
const ERROR = 0x2d; // -
const INTEGER = 0x3a; // :
const MINUS = 0x2d;
const ZERO = 0x30;
const NINE = 0x39;
const CR = 0x0d;

function createSizeError(): AppError {
  return new AppError(
    'connection.replyTooLarge',
    `Reply exceeds ${MAX_REPLY_BYTES} bytes`,
    { params: { limitMb: MAX_REPLY_BYTES / 1024 / 1024 } },
  );
}

function parseLargeInteger(digits: string): number | bigint {
  const integer = Number(digits);
  return Number.isSafeInteger(integer) ? integer : BigInt(digits);
}

/**
 * Decodes a RESP2 stream that arrives in chunks of any size. It works on
 * strings, whose search and copy methods are native code on Hermes.
 * After `push` throws, the decoder must be discarded.
 */
export class RespDecoder {
  /** Undecoded input, which starts at an element's type marker. */
  private chunks: string[] = [];
  private bufferedLength = 0;
  /** Decoding cannot progress until this many bytes are buffered. */
  private requiredLength = 0;
  /** Decoded bytes of the reply that is still incomplete. */
  private partialReplyLength = 0;
  private partialElementCount = 0;
  private openArray?: OpenArray;
  /** Set while the rest of a reply that exceeds its limit is skipped. */
  private truncatedReply?: TruncatedReply;
  /** A pipeline repeats a few statuses, such as OK and the type names. */
  private readonly statusReplies = new Map<ByteString, StatusReply>();

  /** `getLimit` returns the limit of the next reply. */
  constructor(
    private readonly onReply: (reply: RespReply) => void,
    private readonly getLimit?: () => ReplyLimit | undefined,
  ) {}

  push(chunk: ByteString): void {
    const step = this.getLimit?.() ? LIMIT_CHECK_BYTES : chunk.length;
    for (let offset = 0; offset < chunk.length; offset += step) {
      this.pushPart(chunk.slice(offset, offset + step));
    }
  }

  private pushPart(part: string): void {
    if (this.truncatedReply) {
      const result = this.truncatedReply.push(part);
      if (result === undefined) return;
      this.truncatedReply = undefined;
      this.onReply(result.reply);
      return this.pushPart(result.laterInput);
    }

    this.chunks.push(part);
    this.bufferedLength += part.length;
    if (this.bufferedLength >= this.requiredLength) {
      const input = this.chunks.join('');
      const remainder = input.slice(this.decodeElements(input));
      this.chunks = remainder === '' ? [] : [remainder];
      this.bufferedLength = remainder.length;
    }

    const limit = this.getLimit?.();
    if (limit) return this.applyLimit(limit);
    if (this.partialReplyLength + this.requiredLength > MAX_REPLY_BYTES) {
      throw createSizeError();
    }
  }

  /** Ends the incomplete reply if it exceeds `limit`, and starts to skip its rest. */
  private applyLimit(limit: ReplyLimit): void {
    const { partialReplyLength, requiredLength, openArray } = this;
    const isExceeded =
      partialReplyLength + this.bufferedLength > limit.byteCount ||
      this.partialElementCount > limit.elementCount;
    const isInBulk = requiredLength > 0;
    // A status or error line has a limit of its own.
    if (!isExceeded || (!isInBulk && openArray === undefined)) return;

    const partialReply = {
      openArray,
      decodedByteCount: partialReplyLength,
      input: this.chunks.join(''),
      bulkLength: requiredLength,
    };
    this.truncatedReply = new TruncatedReply(partialReply, limit);
    this.chunks = [];
    this.openArray = undefined;
    this.bufferedLength = this.requiredLength = 0;
    this.partialReplyLength = this.partialElementCount = 0;
  }

  /**
   * Returns the offset of the first element that is incomplete. This is one
   * loop because on Hermes a function call costs as much as a short element.
   */
  private decodeElements(input: string): number {
    // eslint-disable-next-line @typescript-eslint/unbound-method -- Hermes does not cache a method lookup on a string, which costs as much as the call.
    const { charCodeAt, indexOf, slice } = String.prototype;
    const inputLength = input.length;
    let offset = 0;
    let replyOffset = -this.partialReplyLength;
    let elementCount = this.partialElementCount;
    this.requiredLength = 0;

    while (offset < inputLength) {
      const marker = charCodeAt.call(input, offset);
      let end: number;
      let element: RespReply | undefined;

      if (marker === BULK || marker === INTEGER || marker === ARRAY) {
        let digitsEnd = offset + 1;
        let code = charCodeAt.call(input, digitsEnd);
        const isNegative = code === MINUS;
        if (isNegative) code = charCodeAt.call(input, ++digitsEnd);
        const digitsStart = digitsEnd;
        let integer = 0;
        while (code >= ZERO && code <= NINE) {
          integer = integer * 10 + (code - ZERO);
          code = charCodeAt.call(input, ++digitsEnd);
        }
        const digitCount = digitsEnd - digitsStart;
        if (digitCount > MAX_DIGIT_COUNT)
          throw createProtocolError(input, offset);
        end = digitsEnd + 2;
        if (end > inputLength) break;
        if (digitCount === 0 || code !== CR || input[digitsEnd + 1] !== '\n') {
          throw createProtocolError(input, offset);
        }

        if (marker === INTEGER) {
          if (digitCount > SAFE_DIGIT_COUNT) {
            element = parseLargeInteger(input.slice(offset + 1, digitsEnd));
          } else {
            element = isNegative ? -integer : integer;
          }
        } else if (isNegative) {
          if (integer !== 1) throw createProtocolError(input, offset);
          element = null;
        } else if (marker === ARRAY) {
          element = this.startArray(integer);
        } else {
          const start = end;
          end += integer + 2;
          if (end > inputLength) {
            this.requiredLength = end - offset;
            break;
          }
          if (input[end - 2] !== '\r' || input[end - 1] !== '\n') {
            throw createProtocolError(input, offset);
          }
          element = slice.call(input, start, end - 2) as ByteString;
        }
      } else if (marker === STATUS || marker === ERROR) {
        const lineEnd = indexOf.call(input, '\r\n', offset);
        const lineLength =
          (lineEnd === -1 ? inputLength - 1 : lineEnd) - offset;
        if (lineLength > MAX_LINE_BYTES)
          throw createProtocolError(input, offset);
        if (lineEnd === -1) break;
        const line = slice.call(input, offset + 1, lineEnd) as ByteString;
        element =
          marker === STATUS
            ? (this.statusReplies.get(line) ?? this.createStatusReply(line))
            : new ServerError(decodeUtf8(line));
        end = lineEnd + 2;
      } else {
        throw createProtocolError(input, offset);
      }

      offset = end;
      elementCount++;
      while (element !== undefined) {
        const array = this.openArray;
        if (array === undefined) {
          replyOffset = offset;
          elementCount = 0;
          this.onReply(element);
          break;
        }
        if (array.elements.push(element) < array.expectedLength) break;
        element = array.elements;
        this.openArray = array.parent;
      }
    }
    this.partialReplyLength = offset - replyOffset;
    this.partialElementCount = elementCount;
    return offset;
  }

  private createStatusReply(line: ByteString): StatusReply {
    const reply = new StatusReply(line);
    if (this.statusReplies.size < MAX_CACHED_STATUS_COUNT) {
      this.statusReplies.set(line, reply);
    }
    return reply;
  }

  /** Returns the array if it is empty, and so already complete. */
  private startArray(length: number): RespReply | undefined {
    if (length === 0) return [];
    if (length * MIN_ELEMENT_BYTES > MAX_REPLY_BYTES && !this.getLimit?.()) {
      throw createSizeError();
    }
    const parent = this.openArray;
    const depth = (parent?.depth ?? 0) + 1;
    if (depth > MAX_REPLY_DEPTH) {
      throw new AppError(
        'connection.replyTooDeep',
        `Reply nests more than ${MAX_REPLY_DEPTH} arrays`,
        { params: { limit: MAX_REPLY_DEPTH } },
      );
    }
    this.openArray = { elements: [], expectedLength: length, parent, depth };
    return undefined;
  }
}
