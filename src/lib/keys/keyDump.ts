import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import type { Command } from '../resp/encodeCommands';
import { expectNumber, type RespReply, ServerError } from '../resp/reply';

/** A key as DUMP serializes it. */
export interface KeyDump {
  key: ByteString;
  payload: ByteString;
  /** The PTTL reply: negative for no expiry. */
  ttlMs: number;
}

export function listDumpCommands(key: ByteString): Command[] {
  return [
    ['PTTL', key],
    ['DUMP', key],
  ];
}

export function createRestoreCommand({
  key,
  payload,
  ttlMs,
}: KeyDump): Command {
  // RESTORE reads 0 as no expiry.
  return ['RESTORE', key, ttlMs < 0 ? 0 : Math.max(1, ttlMs), payload];
}

export function isBusyKeyError(reply: RespReply | undefined): boolean {
  return reply instanceof ServerError && reply.prefix === 'BUSYKEY';
}

export type SizeCheck = 'fits' | 'tooLarge' | 'sizeUnknown';

/**
 * Finds out whether `keys` together take at most `maxByteCount` without reading
 * them. The estimate comes first, since the exact size takes O(n) on the server.
 */
export async function checkKeySizes(
  executor: CommandExecutor,
  keys: readonly ByteString[],
  maxByteCount: number,
): Promise<SizeCheck> {
  for (const sampleOptions of [[], ['SAMPLES', 0]]) {
    const repliesByKey = await executor.runForKeys(
      keys.map((key) => ({
        key,
        commands: [['MEMORY', 'USAGE', key, ...sampleOptions]],
      })),
    );
    let byteCount = 0;
    for (const [reply] of repliesByKey) {
      if (reply instanceof ServerError) {
        return 'sizeUnknown';
      }
      if (reply !== null) byteCount += expectNumber(reply);
    }
    if (byteCount > maxByteCount) return 'tooLarge';
  }
  return 'fits';
}
