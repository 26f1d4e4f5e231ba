import { asBytes, type ByteString, decodeUtf8 } from '../bytes/byteString';
import { AppError } from '../errors';
import { createProtocolError } from './protocolErrors';
import { type RespReply, ServerError, StatusReply } from './reply';

export const MAX_REPLY_BYTES = 128 * 1024 * 1024;
export const MAX_REPLY_DEPTH = 128;
/** The longest simple string, error or header line. */
export const MAX_LINE_BYTES = 1024 * 1024;

/** The shortest element, `+\r\n`. */
const MIN_ELEMENT_BYTES = 3;
const LENGTH = /^(-1|\d+)$/;
const INTEGER = /^-?\d{1,20}$/;
const TYPE_MARKERS = '$*+:-';

interface OpenArray {
  elements: RespReply[];
  expectedLength: number;
}

function createSizeError(): AppError {
  return new AppError(
    'connection.replyTooLarge',
    `Reply exceeds ${MAX_REPLY_BYTES} bytes`,
    { params: { limitMb: MAX_REPLY_BYTES / 1024 / 1024 } },
  );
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
  private readonly openArrays: OpenArray[] = [];

  constructor(private readonly onReply: (reply: RespReply) => void) {}

  push(chunk: ByteString): void {
    this.chunks.push(chunk);
    this.bufferedLength += chunk.length;
    if (this.bufferedLength < this.requiredLength) return;

    const input = this.chunks.join('');
    const remainder = input.slice(this.decodeElements(input));
    this.chunks = remainder === '' ? [] : [remainder];
    this.bufferedLength = remainder.length;
    if (this.partialReplyLength + this.requiredLength > MAX_REPLY_BYTES) {
      throw createSizeError();
    }
  }

  /** Returns the offset of the first element that is incomplete. */
  private decodeElements(input: string): number {
    let offset = 0;
    let replyOffset = -this.partialReplyLength;
    this.requiredLength = 0;

    while (offset < input.length) {
      const marker = input.charAt(offset);
      const lineEnd = input.indexOf('\r\n', offset);
      if (lineEnd === -1) {
        const isTooLong = input.length - offset > MAX_LINE_BYTES + 1;
        if (isTooLong || !TYPE_MARKERS.includes(marker)) {
          throw createProtocolError(input.slice(offset));
        }
        break;
      }
      const line = input.slice(offset + 1, lineEnd);
      let end = lineEnd + 2;
      let element: RespReply | undefined;

      if (marker === '$' && LENGTH.test(line)) {
        const length = Number(line);
        if (length === -1) {
          element = null;
        } else {
          const start = end;
          end += length + 2;
          if (end > input.length) {
            this.requiredLength = end - offset;
            break;
          }
          if (!input.startsWith('\r\n', end - 2)) {
            throw createProtocolError(input.slice(offset));
          }
          element = asBytes(input.slice(start, end - 2));
        }
      } else if (marker === '*' && LENGTH.test(line)) {
        element = this.openArray(Number(line));
      } else if (marker === ':' && INTEGER.test(line)) {
        const integer = Number(line);
        element = Number.isSafeInteger(integer) ? integer : BigInt(line);
      } else if (marker === '+' && line.length < MAX_LINE_BYTES) {
        element = new StatusReply(asBytes(line));
      } else if (marker === '-' && line.length < MAX_LINE_BYTES) {
        element = new ServerError(decodeUtf8(asBytes(line)));
      } else {
        throw createProtocolError(input.slice(offset));
      }

      offset = end;
      if (element !== undefined && this.addElement(element)) {
        replyOffset = offset;
      }
    }
    this.partialReplyLength = offset - replyOffset;
    return offset;
  }

  /** Returns the array if its header completes it. */
  private openArray(length: number): RespReply | undefined {
    if (length === -1) return null;
    if (length === 0) return [];
    if (length * MIN_ELEMENT_BYTES > MAX_REPLY_BYTES) throw createSizeError();
    if (this.openArrays.length === MAX_REPLY_DEPTH) {
      throw new AppError(
        'connection.replyTooDeep',
        `Reply nests more than ${MAX_REPLY_DEPTH} arrays`,
        { params: { limit: MAX_REPLY_DEPTH } },
      );
    }
    this.openArrays.push({ elements: [], expectedLength: length });
    return undefined;
  }

  /** Returns true if `element` completed a reply. */
  private addElement(element: RespReply): boolean {
    const { openArrays } = this;
    let completed = element;
    for (;;) {
      const parent = openArrays[openArrays.length - 1];
      if (parent === undefined) {
        this.onReply(completed);
        return true;
      }
      if (parent.elements.push(completed) < parent.expectedLength) return false;
      openArrays.pop();
      completed = parent.elements;
    }
  }
}
