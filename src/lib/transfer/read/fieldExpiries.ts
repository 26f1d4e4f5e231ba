import type { ByteString } from '../../bytes/byteString';
import type { CommandExecutor } from '../../connection/CommandExecutor';
import { hasErrorCode } from '../../errors';
import {
  expectArray,
  expectNumber,
  type RespReply,
  ServerError,
} from '../../resp/reply';
import { type KeyPart, toExpiresAt } from '../KeyPart';

const TTL_OF_MISSING_FIELD = -2;

/** Leaves out a field that has expired or been deleted since its value was read. */
function applyTtls(part: KeyPart, reply: RespReply | undefined): KeyPart {
  const ttlsMs = expectArray(reply).map(expectNumber);
  const fieldExpiries: [ByteString, number][] = [];
  const rows = part.rows.filter(([field], index) => {
    const ttlMs = ttlsMs[index] ?? TTL_OF_MISSING_FIELD;
    const expiresAt = toExpiresAt(ttlMs);
    if (field !== undefined && expiresAt)
      fieldExpiries.push([field, expiresAt]);
    return ttlMs !== TTL_OF_MISSING_FIELD;
  });
  return fieldExpiries.length > 0
    ? { ...part, rows, fieldExpiries }
    : { ...part, rows };
}

/** Adds the TTLs of hash fields to parts, until the server proves to have none. */
export class FieldExpiryReader {
  private isSupported = true;

  constructor(private readonly executor: CommandExecutor) {}

  /** Takes at most one round trip. Returns each of `parts`, or the refusal of its TTLs. */
  async addExpiries(
    parts: readonly KeyPart[],
  ): Promise<(KeyPart | ServerError)[]> {
    const hashes = parts.filter(
      ({ type, rows }) => this.isSupported && type === 'hash' && rows.length,
    );
    if (hashes.length === 0) return [...parts];
    const replies = await this.executor.runForKeys(
      hashes.map(({ key, rows }) => {
        const fields = rows.map(([field = '']) => field);
        return {
          key,
          commands: [['HPTTL', key, 'FIELDS', fields.length, ...fields]],
        };
      }),
    );
    const replyByPart = new Map(
      hashes.map((part, index) => [part, replies[index]?.[0]]),
    );
    return parts.map((part) => {
      const reply = replyByPart.get(part);
      if (reply === undefined) return part;
      if (!(reply instanceof ServerError)) return applyTtls(part, reply);
      const isUnknown: boolean = hasErrorCode(reply, 'connection.unsupported');
      if (isUnknown) this.isSupported = false;
      return isUnknown ? part : reply;
    });
  }
}
