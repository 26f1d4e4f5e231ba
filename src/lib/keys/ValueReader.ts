import type { ByteString } from '../bytes/byteString';
import type { Command } from '../resp/encodeCommands';
import type { RespReply } from '../resp/reply';

/** Reads the first page of a value, in the round trip that reads the key's metadata. */
export interface ValueReader<Value> {
  listCommands: (key: ByteString) => Command[];
  /** Receives one reply per command, and only if the key has the expected type. */
  parseReplies: (replies: RespReply[]) => Value;
}
