import type { ByteString } from '../bytes/byteString';
import type { ErrorInfo } from '../errors';
import type { AdaptiveReader } from '../keys/ValueReader';
import {
  expectArray,
  expectBytes,
  expectMap,
  expectNumber,
  type RespReply,
  ServerError,
} from '../resp/reply';
import type { ElementPage } from './Collection';
import { createFirstPageReader } from './elementListing';
import { STREAM, type StreamEntry } from './stream';

export interface ConsumerGroup {
  name: ByteString;
  consumerCount: number;
  pendingCount: number;
  /** The group reads on after this ID. */
  lastDeliveredId: ByteString;
  /** Entries not yet delivered. Undefined before Redis 7, and after some deletions. */
  lag?: number;
}

export interface StreamValue {
  page: ElementPage<StreamEntry>;
  groups: ConsumerGroup[];
  groupsError?: ErrorInfo;
}

export function parseGroup(reply: RespReply): ConsumerGroup {
  const fields = expectMap(reply);
  const lag = fields.get('lag');
  return {
    name: expectBytes(fields.get('name')),
    consumerCount: expectNumber(fields.get('consumers')),
    pendingCount: expectNumber(fields.get('pending')),
    lastDeliveredId: expectBytes(fields.get('last-delivered-id')),
    lag: typeof lag === 'number' ? lag : undefined,
  };
}

const pageReader = createFirstPageReader(STREAM);

/** Reads the newest entries together with the consumer groups. */
export const STREAM_READER: AdaptiveReader<StreamValue> = {
  async fetchValue(request) {
    const { executor, key } = request;
    const [[groupsReply], page] = await Promise.all([
      executor.forKey(key).runBatch([['XINFO', 'GROUPS', key]]),
      pageReader.fetchValue(request),
    ]);
    return groupsReply instanceof ServerError
      ? { page, groups: [], groupsError: groupsReply.info }
      : { page, groups: expectArray(groupsReply).map(parseGroup) };
  },
};
