import type { ByteString } from '../bytes/byteString';
import { hasErrorCode } from '../errors';
import type { CommandRunner } from '../resp/CommandRunner';
import type { RespReply } from '../resp/reply';
import { type LoggedCall, parseCallLog } from '../server/slowLog';
import { runTaskInSlices } from '../task';

/** At 32 arguments of 128 bytes each, both replies together stay below 600 KB. */
const MAX_ENTRY_COUNT = 64;

export interface LargeCall extends LoggedCall {
  byteCount: number;
}

/** Each is newest first. */
export interface LargeCalls {
  requests: LargeCall[];
  replies: LargeCall[];
}

/** Both logs are empty on a server without COMMANDLOG. Rejects if an ACL denies it. */
export async function fetchLargeCalls(
  node: CommandRunner,
  knownSecrets: readonly ByteString[],
): Promise<LargeCalls> {
  const [requestLog, replyLog] = await node.runBatch([
    ['COMMANDLOG', 'GET', MAX_ENTRY_COUNT, 'LARGE-REQUEST'],
    ['COMMANDLOG', 'GET', MAX_ENTRY_COUNT, 'LARGE-REPLY'],
  ]);
  if (hasErrorCode(requestLog, 'connection.unsupported')) {
    return { requests: [], replies: [] };
  }
  const parseLog = (reply: RespReply | undefined) =>
    runTaskInSlices(
      parseCallLog(reply, knownSecrets, (byteCount) => ({ byteCount })),
    );
  return {
    requests: await parseLog(requestLog),
    replies: await parseLog(replyLog),
  };
}
