import { asBytes, type ByteString } from '../../bytes/byteString';
import { truncateBytes } from '../../bytes/escapedText';
import { AppError } from '../../errors';
import { JSON_TYPE } from '../../keys/keyType';
import type { KeySource } from '../../keys/ValueReader';
import { runCommand } from '../../resp/CommandRunner';
import { expectArray, expectBytes } from '../../resp/reply';
import type {
  Collection,
  CollectionElement,
  PageCursor,
} from '../../values/Collection';
import { DEFAULT_QUERY } from '../../values/elementListing';
import { HASH } from '../../values/hash';
import type { KnownKeyType } from '../../values/keyTypes';
import { LIST } from '../../values/list/list';
import { MAX_PART_ROW_COUNT, PART_BYTE_LIMIT } from '../../values/rows/Row';
import { SET } from '../../values/set';
import { SORTED_SET } from '../../values/sortedSet';
import { STREAM } from '../../values/stream';
import type { KeyPart } from '../KeyPart';
import { parsePendingEntry, parseStreamInfo } from './streamInfo';

export interface LargeKeySource extends KeySource {
  /** The key's sampled memory, or Infinity if it is unknown. */
  byteCount: number;
  /** Rejects unless one reply may have `byteCount` bytes. */
  checkReadSize: (byteCount: number) => Promise<void>;
}

type PartContent = Pick<KeyPart, 'rows' | 'stream' | 'pending'>;
type PartReader = (source: LargeKeySource) => AsyncGenerator<PartContent>;

export function createKeyChangedError(): AppError {
  return new AppError('transfer.keyChanged', 'The key changed between parts');
}

function createElementReader<Element extends CollectionElement>(
  collection: Collection<Element>,
  toRow = collection.listContents,
): PartReader {
  return async function* readElements(source) {
    let cursor: PageCursor | null | undefined;
    let isLargeReadAllowed = false;
    while (cursor !== null) {
      const page = await collection.fetchPage(source, {
        ...DEFAULT_QUERY,
        isReversed: collection.type === 'stream',
        cursor,
        count: MAX_PART_ROW_COUNT,
        wholeByteLimit: PART_BYTE_LIMIT,
        isLargeReadAllowed,
      });
      if (page.isRestarted) throw createKeyChangedError();
      if (page.largeReadByteCount !== undefined) {
        await source.checkReadSize(page.largeReadByteCount);
        isLargeReadAllowed = true;
        continue;
      }
      let rows: ByteString[][] = [];
      for (const element of page.elements) {
        if (!element.excerpt) {
          rows.push(toRow(element));
          continue;
        }
        await source.checkReadSize(element.excerpt.byteCount);
        rows.push(toRow(await collection.fetchWhole(source, element)));
        yield { rows };
        rows = [];
      }
      if (rows.length > 0) yield { rows };
      cursor = page.nextCursor;
    }
  };
}

/** A part ends at a character boundary, so that text stays readable in the file. */
async function* readString({ executor, key }: LargeKeySource) {
  for (let offset = 0, isLast = false; !isLast;) {
    const command = ['GETRANGE', key, offset, offset + PART_BYTE_LIMIT];
    const bytes = expectBytes(await runCommand(executor.forKey(key), command));
    const value = truncateBytes(bytes, PART_BYTE_LIMIT);
    isLast = bytes.length <= PART_BYTE_LIMIT;
    offset += value.length;
    yield { rows: [[value]] };
  }
}

async function* readDocument(source: LargeKeySource) {
  const { executor, key } = source;
  await source.checkReadSize(source.byteCount);
  const json = await runCommand(executor.forKey(key), ['JSON.GET', key]);
  if (json !== null) yield { rows: [[expectBytes(json)]] };
}

async function* readPending({ executor, key }: KeySource, group: ByteString) {
  for (let start: string | undefined = '-'; start !== undefined;) {
    const command = ['XPENDING', key, group, start, '+', MAX_PART_ROW_COUNT];
    const reply = await runCommand(executor.forKey(key), command);
    const pending = expectArray(reply).map((entry) =>
      parsePendingEntry(group, entry, (idleMs) => Date.now() - idleMs),
    );
    const lastId: string | undefined = pending[MAX_PART_ROW_COUNT - 1]?.id;
    start = lastId && `(${lastId}`;
    if (pending.length > 0) yield { rows: [], pending };
  }
}

const readEntries = createElementReader(STREAM);

async function* readStream(source: LargeKeySource) {
  const { executor, key } = source;
  yield* readEntries(source);
  const command = ['XINFO', 'STREAM', key, 'FULL', 'COUNT', 1];
  const reply = await runCommand(executor.forKey(key), command);
  const { stream } = parseStreamInfo(reply);
  yield { rows: [], stream };
  for (const { name } of stream.groups) yield* readPending(source, name);
}

/** Each reads a key of any size, in parts that are bounded in bytes and in server time. */
export const PART_READERS: Record<KnownKeyType, PartReader> = {
  string: readString,
  [JSON_TYPE]: readDocument,
  hash: createElementReader(HASH),
  list: createElementReader(LIST),
  set: createElementReader(SET),
  zset: createElementReader(SORTED_SET, ({ score, id }) => [
    asBytes(score),
    id,
  ]),
  stream: readStream,
};
