import type { ByteString } from '../bytes/byteString';
import { toExpiryTime, type TtlSeconds } from '../keys/ttl';
import { type CommandRunner, runCommand } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import {
  expectArray,
  expectNumber,
  type RespReply,
  ServerError,
} from '../resp/reply';

export interface FieldTtl {
  seconds: TtlSeconds;
  /** The exact time, if the server can set one. */
  expiryTimeMs?: number;
}

function isUnsupported(reply: RespReply | undefined): boolean {
  return (
    reply instanceof ServerError && reply.code === 'connection.unsupported'
  );
}

/** Pass the replies to `parseFieldTtl`. */
export function listFieldTtlReads(
  key: ByteString,
  field: ByteString,
): Command[] {
  return ['HTTL', 'HPTTL', 'HPEXPIRETIME'].map((name) => [
    name,
    key,
    'FIELDS',
    1,
    field,
  ]);
}

/** A denial of HTTL throws, since writing the field would then clear a TTL unnoticed. */
export function parseFieldTtl([
  secondsReply,
  millisecondsReply,
  timeReply,
]: RespReply[]): FieldTtl {
  if (isUnsupported(secondsReply)) return { seconds: null };
  const seconds = expectNumber(expectArray(secondsReply)[0]);
  if (seconds < 0) return { seconds: null };
  // Dragonfly has HPEXPIRETIME, but neither HPTTL nor HPEXPIREAT.
  const isExact = Array.isArray(millisecondsReply) && Array.isArray(timeReply);
  return {
    // HEXPIRE with 0 would delete the field.
    seconds: Math.max(1, seconds),
    expiryTimeMs: isExact ? expectNumber(timeReply[0]) : undefined,
  };
}

/** HSET clears a field's TTL, so these follow it. */
export function listFieldTtlWrites(
  key: ByteString,
  field: ByteString,
  { seconds, expiryTimeMs }: FieldTtl,
): Command[] {
  if (seconds === null) return [];
  return expiryTimeMs === undefined
    ? [['HEXPIRE', key, seconds, 'FIELDS', 1, field]]
    : [['HPEXPIREAT', key, expiryTimeMs, 'FIELDS', 1, field]];
}

/** Returns the expiry time of each of `fields` that has one. */
export async function fetchFieldExpiries(
  runner: CommandRunner,
  key: ByteString,
  fields: readonly ByteString[],
): Promise<Map<ByteString, number>> {
  const replies = expectArray(
    await runCommand(runner, ['HTTL', key, 'FIELDS', fields.length, ...fields]),
  );
  const expiries = new Map<ByteString, number>();
  fields.forEach((field, index) => {
    const expiresAt = toExpiryTime(expectNumber(replies[index]) * 1000);
    if (expiresAt !== null) expiries.set(field, expiresAt);
  });
  return expiries;
}
