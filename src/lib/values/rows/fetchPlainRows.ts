import { type ByteString, EMPTY_BYTES } from '../../bytes/byteString';
import type { CommandRunner } from '../../resp/CommandRunner';
import {
  expectNumber,
  expectOptionalBytes,
  expectScanReply,
  ServerError,
} from '../../resp/reply';
import { createPlainRead } from './plainRead';
import {
  BUCKET_SIZE,
  COUNT_COMMAND_NAMES,
  countBytes,
  isScanned,
  MAX_READ_BYTE_COUNT,
  PART_BYTE_LIMIT,
  type Row,
  type RowPart,
  type RowRequest,
  WHOLE_ROW_BYTE_LIMIT,
} from './Row';

/** The default of 5 can miss a large element. This many take about 1 ms. */
const SAMPLE_COUNT = 10_000;
/** The first read's size if MEMORY USAGE is denied too. */
const UNMEASURED_COUNT = 8;
const COMPACT_ENCODING = /^(listpack|ziplist|intset)/;

interface KeySize {
  totalCount: number;
  /** Undefined if MEMORY USAGE is denied. */
  byteCount?: number;
  /** The fewest elements that one command returns. */
  minCount: number;
}

async function fetchKeySize(
  runner: CommandRunner,
  key: ByteString,
  { type }: RowRequest,
): Promise<KeySize> {
  const [countReply, memoryReply, encoding] = await runner.runBatch([
    [COUNT_COMMAND_NAMES[type], key],
    ['MEMORY', 'USAGE', key, 'SAMPLES', SAMPLE_COUNT],
    ['OBJECT', 'ENCODING', key],
  ]);
  const totalCount = expectNumber(countReply);
  // A scan of a compact encoding ignores COUNT.
  const isCompact =
    typeof encoding === 'string' && COMPACT_ENCODING.test(encoding);
  const scanCount = isCompact ? totalCount : Math.min(totalCount, BUCKET_SIZE);
  return {
    totalCount,
    byteCount: typeof memoryReply === 'number' ? memoryReply : undefined,
    minCount: isScanned(type) ? scanCount : 1,
  };
}

/** Reads names, then sizes, then the small values. Undefined if the server lacks NOVALUES. */
async function fetchMeasuredFields(
  runner: CommandRunner,
  key: ByteString,
  { position = '0', count, wholeByteLimit = WHOLE_ROW_BYTE_LIMIT }: RowRequest,
): Promise<RowPart | undefined> {
  const [countReply, scanReply] = await runner.runBatch([
    ['HLEN', key],
    ['HSCAN', key, position, 'COUNT', count, 'NOVALUES'],
  ]);
  if (scanReply instanceof ServerError) return undefined;
  const { cursor, elements: fields } = expectScanReply(scanReply);
  const sizeReplies = await runner.runBatch(
    fields.map((field) => ['HSTRLEN', key, field]),
  );

  const rows: Row[] = [];
  const smallFields: ByteString[] = [];
  let remainingByteCount = MAX_READ_BYTE_COUNT;
  fields.forEach((field, index) => {
    const byteCount = expectNumber(sizeReplies[index]);
    if (byteCount > Math.min(wholeByteLimit, remainingByteCount)) {
      rows.push({ values: [field, EMPTY_BYTES], excerpt: { byteCount } });
    } else {
      smallFields.push(field);
      remainingByteCount -= byteCount;
    }
  });
  const valueReplies = await runner.runBatch(
    smallFields.map((field) => ['HGET', key, field]),
  );
  smallFields.forEach((field, index) => {
    const value = expectOptionalBytes(valueReplies[index]);
    if (value !== null) rows.push({ values: [field, value] });
  });
  return {
    rows,
    nextCursor: cursor === '0' ? null : { position: cursor },
    totalCount: expectNumber(countReply),
    scannedCount: fields.length,
  };
}

/** Reads up to `count` rows, and bounds the next read by their sizes and by `nextMaxCount`. */
async function fetchCountedRows(
  runner: CommandRunner,
  key: ByteString,
  request: RowRequest,
  maxCount: number,
  nextMaxCount = maxCount,
): Promise<RowPart> {
  const count = Math.min(request.count, maxCount + (request.knownCount ?? 0));
  const read = createPlainRead(key, { ...request, count });
  const part = read.parseReplies(await runner.runBatch(read.commands));
  const byteCount = countBytes(part.rows.flatMap(({ values }) => values));
  const fittingCount = Math.min(
    nextMaxCount,
    Math.floor((PART_BYTE_LIMIT * (part.rows.length || 1)) / (byteCount + 1)),
  );
  return {
    ...part,
    // Without a `maxCount`, the next read measures the key again.
    nextCursor: part.nextCursor && {
      ...part.nextCursor,
      maxCount: fittingCount >= BUCKET_SIZE ? fittingCount : undefined,
    },
  };
}

/** Without scripts, the key's size has to be known before an element is requested. */
export async function fetchPlainRows(
  runner: CommandRunner,
  key: ByteString,
  request: RowRequest,
): Promise<RowPart> {
  const { type, position, maxCount, isLargeReadAllowed } = request;
  if (maxCount) return fetchCountedRows(runner, key, request, maxCount);

  const size = await fetchKeySize(runner, key, request);
  const { totalCount, byteCount, minCount } = size;
  if (type === 'hash' && (byteCount ?? Infinity) > PART_BYTE_LIMIT) {
    const part = await fetchMeasuredFields(runner, key, request);
    if (part) return part;
  }
  if (byteCount === undefined) {
    return fetchCountedRows(runner, key, request, UNMEASURED_COUNT, Infinity);
  }

  const elementByteCount = byteCount / Math.max(1, totalCount);
  const largeReadByteCount = Math.round(elementByteCount * minCount);
  if (largeReadByteCount > MAX_READ_BYTE_COUNT && !isLargeReadAllowed) {
    const nextCursor = { position };
    return {
      rows: [],
      nextCursor,
      totalCount,
      scannedCount: 0,
      largeReadByteCount,
    };
  }
  const count = Math.max(1, Math.floor(PART_BYTE_LIMIT / elementByteCount));
  return fetchCountedRows(runner, key, request, count);
}
