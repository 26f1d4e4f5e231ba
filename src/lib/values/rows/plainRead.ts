import { asBytes, type ByteString } from '../../bytes/byteString';
import type { Command } from '../../resp/encodeCommands';
import {
  expectArray,
  expectBytes,
  expectBytesArray,
  expectNumber,
  expectScanReply,
  type RespReply,
} from '../../resp/reply';
import { escapeGlob } from '../../scan/pattern';
import {
  COUNT_COMMAND_NAMES,
  type RowRead,
  type RowRequest,
  type RowType,
} from './Row';

interface PlainRead {
  command: Command;
  /** Returns the values of each row, and the next position or false at the end. */
  parseReply: (
    reply: RespReply | undefined,
    totalCount: number,
  ) => [ByteString[][], string | false];
}

/** Splits the flat `[first, second, ...]` array of a reply. */
export function splitPairs(values: readonly ByteString[]) {
  const pairs: [ByteString, ByteString][] = [];
  values.forEach((first, index) => {
    const second = values[index + 1];
    if (index % 2 === 0 && second !== undefined) pairs.push([first, second]);
  });
  return pairs;
}

export function parseStreamEntry(reply: RespReply): ByteString[] {
  const [id, fields] = expectArray(reply);
  return [expectBytes(id), ...expectBytesArray(fields)];
}

/** A MATCH pattern for anything that contains `filter`, ignoring ASCII case. */
function createFilterPattern(filter: ByteString): ByteString {
  const pattern = escapeGlob(filter).replace(
    /[a-zA-Z]/g,
    (letter) => `[${letter.toLowerCase()}${letter.toUpperCase()}]`,
  );
  return asBytes(`*${pattern}*`);
}

const PLAIN_READS: Record<
  RowType,
  (key: ByteString, request: RowRequest) => PlainRead
> = {
  hash: (key, { position = '0', count }) => ({
    command: ['HSCAN', key, position, 'COUNT', count],
    parseReply(reply) {
      const { cursor, elements } = expectScanReply(reply);
      return [splitPairs(elements), cursor !== '0' && cursor];
    },
  }),

  list(key, { position = '0', count }) {
    const start = Number(position);
    const stop = start + count - 1;
    return {
      command: ['LRANGE', key, start, start < 0 ? Math.min(stop, -1) : stop],
      parseReply(reply, totalCount) {
        const values = expectBytesArray(reply);
        const firstIndex = start < 0 ? Math.max(0, totalCount + start) : start;
        const nextIndex = firstIndex + values.length;
        return [
          values.map((value) => [value]),
          nextIndex < totalCount && String(nextIndex),
        ];
      },
    };
  },

  set(key, { position = '0', count, filter }) {
    const match = filter ? ['MATCH', createFilterPattern(filter)] : [];
    return {
      command: ['SSCAN', key, position, ...match, 'COUNT', count],
      parseReply(reply) {
        const { cursor, elements } = expectScanReply(reply);
        return [elements.map((member) => [member]), cursor !== '0' && cursor];
      },
    };
  },

  // A filter also goes by rank: ZSCAN has no order, and spells scores differently.
  zset(key, { position = '0', count, isReversed }) {
    const nextRank = Number(position) + count;
    const name = isReversed ? 'ZREVRANGE' : 'ZRANGE';
    return {
      command: [name, key, position, nextRank - 1, 'WITHSCORES'],
      parseReply: (reply, totalCount) => [
        splitPairs(expectBytesArray(reply)).map((pair) => pair.reverse()),
        nextRank < totalCount && String(nextRank),
      ],
    };
  },

  stream: (key, { position, count, isReversed }) => ({
    command: isReversed
      ? ['XRANGE', key, position ?? '-', '+', 'COUNT', count]
      : ['XREVRANGE', key, position ?? '+', '-', 'COUNT', count],
    parseReply(reply) {
      const entries = expectArray(reply).map(parseStreamEntry);
      const lastId = entries[count - 1]?.[0];
      return [entries, lastId !== undefined && `(${lastId}`];
    },
  }),
};

/** Reads `request.count` whole elements without a script. The caller has bounded their size. */
export function createPlainRead(key: ByteString, request: RowRequest): RowRead {
  const { command, parseReply } = PLAIN_READS[request.type](key, request);
  return {
    commands: [[COUNT_COMMAND_NAMES[request.type], key], command],
    parseReplies([countReply, reply]) {
      const totalCount = expectNumber(countReply);
      const [rows, position] = parseReply(reply, totalCount);
      return {
        rows: rows.map((values) => ({ values })),
        nextCursor: position === false ? null : { position },
        totalCount,
        // MATCH hides how many members a scan has examined.
        scannedCount: request.filter
          ? Math.max(rows.length, request.count)
          : rows.length,
      };
    },
  };
}
