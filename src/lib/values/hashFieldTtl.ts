import type { ByteString } from '../bytes/byteString';
import { toExpiryTime } from '../keys/ttl';
import { type CommandRunner, runCommand } from '../resp/CommandRunner';
import type { Command } from '../resp/encodeCommands';
import {
  expectArray,
  expectNumber,
  type RespReply,
  ServerError,
} from '../resp/reply';

type FieldTtlCommandName =
  'HPTTL' | 'HPEXPIRETIME' | 'HEXPIRE' | 'HPEXPIRE' | 'HPEXPIREAT';

export function createFieldTtlCommand(
  name: FieldTtlCommandName,
  key: ByteString,
  field: ByteString,
  time?: number,
): Command {
  return [name, key, ...(time === undefined ? [] : [time]), 'FIELDS', 1, field];
}

/**
 * Reads the HPTTL or HPEXPIRETIME reply for one field: null if the field has no
 * TTL or the server has no field TTLs. A denial throws, since writing the field
 * would then clear a TTL unnoticed.
 */
export function parseFieldTime(reply: RespReply | undefined): number | null {
  if (reply instanceof ServerError && reply.code === 'connection.unsupported') {
    return null;
  }
  const time = expectNumber(expectArray(reply)[0]);
  return time < 0 ? null : time;
}

/** A hash leaves the `listpack` and `ziplist` encodings when a field gets a TTL. */
export function canHoldFieldTtls(
  encodingReply: RespReply | undefined,
): boolean {
  return encodingReply !== 'listpack' && encodingReply !== 'ziplist';
}

/** Returns the expiry time of each of `fields` that has one. */
export async function fetchFieldExpiries(
  runner: CommandRunner,
  key: ByteString,
  fields: readonly ByteString[],
): Promise<Map<ByteString, number>> {
  const replies = expectArray(
    await runCommand(runner, [
      'HPTTL',
      key,
      'FIELDS',
      fields.length,
      ...fields,
    ]),
  );
  const expiries = new Map<ByteString, number>();
  fields.forEach((field, index) => {
    const expiresAt = toExpiryTime(expectNumber(replies[index]));
    if (expiresAt !== null) expiries.set(field, expiresAt);
  });
  return expiries;
}
