import type { ByteString } from '../../bytes/byteString';
import {
  expectArray,
  expectBytes,
  expectMap,
  expectNumber,
  type RespReply,
} from '../../resp/reply';
import { parseStreamEntry } from '../../values/rows/plainRead';
import type { PendingEntry, StreamGroup, StreamState } from '../KeyPart';

const readCount = (reply: RespReply | undefined) =>
  typeof reply === 'number' && reply >= 0 ? reply : undefined;

function parseGroup(fields: Map<string, RespReply>): StreamGroup {
  return {
    name: expectBytes(fields.get('name')),
    lastId: expectBytes(fields.get('last-delivered-id')),
    entriesRead: readCount(fields.get('entries-read')),
    consumers: expectArray(fields.get('consumers')).map((consumer) =>
      expectBytes(expectMap(consumer).get('name')),
    ),
  };
}

/** A row of XINFO STREAM FULL or XPENDING. They differ in their third value. */
export function parsePendingEntry(
  group: ByteString,
  reply: RespReply,
  toDeliveryTime = (timeMs: number) => timeMs,
): PendingEntry {
  const [id, consumer, time, deliveryCount] = expectArray(reply);
  return {
    group,
    id: expectBytes(id),
    consumer: expectBytes(consumer),
    deliveredAt: toDeliveryTime(expectNumber(time)),
    deliveryCount: expectNumber(deliveryCount),
  };
}

/** Reads the reply of XINFO STREAM FULL, whose COUNT limits `rows` and `pending`. */
export function parseStreamInfo(reply: RespReply | undefined) {
  const fields = expectMap(reply);
  const groups = expectArray(fields.get('groups')).map(expectMap);
  const maxDeletedId = fields.get('max-deleted-entry-id');
  const stream: StreamState = {
    lastId: expectBytes(fields.get('last-generated-id')),
    entriesAdded: readCount(fields.get('entries-added')),
    maxDeletedId: maxDeletedId ? expectBytes(maxDeletedId) : undefined,
    groups: groups.map(parseGroup),
  };
  const pending = groups.flatMap((group) =>
    expectArray(group.get('pending')).map((entry) =>
      parsePendingEntry(expectBytes(group.get('name')), entry),
    ),
  );
  return {
    rows: expectArray(fields.get('entries')).map(parseStreamEntry),
    stream,
    pending: pending.length > 0 ? pending : undefined,
  };
}
