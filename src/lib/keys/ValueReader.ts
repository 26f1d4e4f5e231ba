import type { ByteString } from '../bytes/byteString';
import type { CommandExecutor } from '../connection/CommandExecutor';
import type { MemoryUsageAccess } from '../connection/MemoryUsageAccess';
import type { ScriptAccess } from '../connection/ScriptAccess';
import type { Session } from '../connection/Session';
import type { Command } from '../resp/encodeCommands';
import type { RespReply } from '../resp/reply';

/** A key, and the means to read it. */
export interface KeySource {
  executor: CommandExecutor;
  scripts: ScriptAccess;
  memoryUsage: MemoryUsageAccess;
  key: ByteString;
}

export function createKeySource(
  session: Session,
  key: ByteString,
  executor = session.main,
): KeySource {
  const { scripts, memoryUsage } = session;
  return { executor, scripts, memoryUsage, key };
}

export interface ValueRequest extends KeySource {
  /** The key list's MEMORY USAGE. It is sampled, and is absent unless the key was listed recently. */
  sizeHint?: number;
  /** The current MEMORY USAGE, or undefined if it is denied. Awaiting it costs a round trip. */
  memoryBytes: Promise<number | undefined>;
}

/** For a value whose commands are bounded whatever its size. */
export interface BatchReader<Value> {
  listCommands: (key: ByteString) => Command[];
  /** Receives one reply per command. */
  parseReplies: (replies: RespReply[]) => Value;
}

/** For a value whose size decides how it is read. */
export interface AdaptiveReader<Value> {
  fetchValue: (request: ValueRequest) => Promise<Value>;
}

/** Reads the first part of a value. Its first commands share the round trip of the key's metadata. */
export type ValueReader<Value> = BatchReader<Value> | AdaptiveReader<Value>;

export async function fetchValue<Value>(
  reader: ValueReader<Value>,
  request: ValueRequest,
): Promise<Value> {
  if ('fetchValue' in reader) return reader.fetchValue(request);
  const { executor, key } = request;
  return reader.parseReplies(
    await executor.forKey(key).runBatch(reader.listCommands(key)),
  );
}
