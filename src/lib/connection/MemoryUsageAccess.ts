import type { ByteString } from '../bytes/byteString';
import type { Command } from '../resp/encodeCommands';
import { isUnavailable, type RespReply, ServerError } from '../resp/reply';

/** Stops sending MEMORY USAGE once it is denied, since each refusal counts in the server's errors and ACL log. */
export class MemoryUsageAccess {
  private isDenied = false;

  /** Returns TYPE, PTTL and, unless it is denied, MEMORY USAGE. */
  listMetadataCommands(key: ByteString): Command[] {
    const commands: Command[] = [
      ['TYPE', key],
      ['PTTL', key],
    ];
    return this.isDenied ? commands : [...commands, ['MEMORY', 'USAGE', key]];
  }

  /** Takes the replies to `listMetadataCommands`. If TYPE fails too, the denial is of the key. */
  recordReplies([typeReply, , sizeReply]: readonly RespReply[]): void {
    this.isDenied ||=
      isUnavailable(sizeReply) && !(typeReply instanceof ServerError);
  }
}
