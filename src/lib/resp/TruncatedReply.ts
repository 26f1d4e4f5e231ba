import type { ByteString } from '../bytes/byteString';
import { ElementSkipper } from './ElementSkipper';
import type { RespReply } from './reply';

/** Only the start of a larger reply is kept. It replaces `MAX_REPLY_BYTES`. */
export interface ReplyLimit {
  byteCount: number;
  elementCount: number;
  /** Called with the size of the whole reply, before its start is delivered. */
  onExceeded: (totalByteCount: number) => void;
}

export interface OpenArray {
  elements: RespReply[];
  expectedLength: number;
  parent?: OpenArray;
  depth: number;
}

/** The decoder's state within an incomplete reply. */
interface PartialReply {
  openArray?: OpenArray;
  decodedByteCount: number;
  /** The undecoded bytes, which start at an element's type marker. */
  input: string;
  /** The encoded length of the bulk string that `input` starts, or 0. */
  bulkLength: number;
}

/** Returns what has arrived of a reply, and how many elements it lacks, the incomplete one included. */
function closeArrays(innermostArray?: OpenArray, bulkStart?: ByteString) {
  let reply: RespReply | undefined = bulkStart;
  let missingCount = 1;
  for (let array = innermostArray; array; array = array.parent) {
    const { elements, expectedLength } = array;
    missingCount += expectedLength - elements.length - 1;
    if (reply !== undefined) elements.push(reply);
    reply = elements.length > 0 ? elements : undefined;
  }
  return { reply: reply ?? [], missingCount };
}

/** Keeps the start of a reply that exceeds `limit`, and skips its rest. */
export class TruncatedReply {
  private readonly reply: RespReply;
  private readonly decodedByteCount: number;
  private readonly skipper: ElementSkipper;

  constructor(
    { openArray, decodedByteCount, input, bulkLength }: PartialReply,
    private readonly limit: ReplyLimit,
  ) {
    const bulkStart =
      bulkLength > 0
        ? (input.slice(input.indexOf('\n') + 1, bulkLength - 2) as ByteString)
        : undefined;
    const { reply, missingCount } = closeArrays(openArray, bulkStart);
    this.reply = reply;
    this.decodedByteCount = decodedByteCount;
    this.skipper = new ElementSkipper(missingCount);
    this.skipper.push(input);
  }

  /** Returns undefined until the reply ends, and then its start and the input that follows it. */
  push(input: string): { reply: RespReply; laterInput: string } | undefined {
    const laterInput = this.skipper.push(input);
    if (laterInput === undefined) return undefined;
    this.limit.onExceeded(this.decodedByteCount + this.skipper.byteCount);
    return { reply: this.reply, laterInput };
  }
}
