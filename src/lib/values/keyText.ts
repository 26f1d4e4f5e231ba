import { t } from 'i18next';
import { asBytes, type ByteString, encodeUtf8 } from '../bytes/byteString';
import { toDisplayText, toExportText } from '../bytes/escapedText';
import type { Connection } from '../connection/Connection';
import { formatConnectionAddress } from '../connectionList/address';
import { decodeLayers, formatChain } from '../decoders/decodeLayers';
import { formatTree } from '../decoders/tree/formatTree';
import { AppError } from '../errors';
import { formatSize } from '../format';
import { formatJson } from '../json/formatJson';
import type { KeyMetadata } from '../keys/keySnapshot';
import { JSON_TYPE } from '../keys/keyType';
import type { KeySource } from '../keys/ValueReader';
import { runCommand } from '../resp/CommandRunner';
import { expectNumber } from '../resp/reply';
import { runTaskInSlices, type Task } from '../task';
import type { Collection, CollectionElement, PageCursor } from './Collection';
import { DEFAULT_QUERY } from './elementListing';
import { fetchFullDocument } from './fetchFullDocument';
import { HASH } from './hash';
import { isKnownKeyType, type KnownKeyType } from './keyTypes';
import { LIST } from './list/list';
import { fetchModuleSummary, findModuleType } from './moduleSummary';
import { MAX_PART_ROW_COUNT, PART_BYTE_LIMIT } from './rows/Row';
import { SET } from './set';
import { SORTED_SET } from './sortedSet';
import { STREAM } from './stream';
import { MAX_LOADED_BYTE_COUNT } from './stringLimits';

/** Passes the text to `append` in parts, each of whole lines. */
type LineReader = (
  source: KeySource,
  append: (text: string) => void,
) => Promise<void>;

function checkSize(byteCount: number): void {
  if (byteCount <= MAX_LOADED_BYTE_COUNT) return;
  throw new AppError('value.keyTooLarge', `The key has ${byteCount} bytes`, {
    params: { limit: formatSize(MAX_LOADED_BYTE_COUNT) },
  });
}

/** Text stays as it is stored. Encoded binary is decoded, after the names of its layers. */
function* formatValue(bytes: ByteString, isInline: boolean): Task<string> {
  const toText = isInline ? toDisplayText : toExportText;
  const { formats, content, isText, tree, isTruncated } =
    yield* decodeLayers(bytes);
  if (formats.length === 0 || isTruncated || (isText && content === bytes)) {
    return toText(bytes);
  }
  const byteLimit = MAX_LOADED_BYTE_COUNT + 4;
  const text = tree
    ? yield* formatTree(tree, { byteLimit, isInline })
    : content;
  return `(${formatChain(formats)}) ${toText(text)}`;
}

function* formatElements<Element extends CollectionElement>(
  collection: Collection<Element>,
  elements: Element[],
): Task<string> {
  const lines: string[] = [];
  for (const element of elements) {
    const { name, value } = collection.describeElement(element);
    const text = yield* formatValue(value, true);
    lines.push(name === undefined ? text : `${toDisplayText(name)}\t${text}`);
    yield;
  }
  return lines.join('\n');
}

function createElementReader<Element extends CollectionElement>(
  collection: Collection<Element>,
): LineReader {
  return async (source, append) => {
    // A scan can return an element twice.
    const ids = new Set<ByteString>();
    let cursor: PageCursor | null | undefined;
    while (cursor !== null) {
      const page = await collection.fetchPage(source, {
        ...DEFAULT_QUERY,
        cursor,
        count: MAX_PART_ROW_COUNT,
        wholeByteLimit: PART_BYTE_LIMIT,
        isLargeReadAllowed: true,
      });
      if (page.isRestarted) {
        throw new AppError('value.keyChanging', 'The list lost its position');
      }
      // The key's memory is sampled or unknown, so it can miss a large element.
      checkSize(
        page.elements.reduce(
          (sum, { excerpt }) => sum + (excerpt?.byteCount ?? 0),
          0,
        ),
      );
      const elements: Element[] = [];
      for (const part of page.elements) {
        const element = part.excerpt
          ? await collection.fetchWhole(source, part)
          : part;
        if (collection.shiftElement || !ids.has(element.id))
          elements.push(element);
        ids.add(element.id);
      }
      if (elements.length > 0) {
        append(await runTaskInSlices(formatElements(collection, elements)));
      }
      cursor = page.nextCursor;
    }
  };
}

const readString: LineReader = async ({ executor, key }, append) => {
  checkSize(
    expectNumber(await runCommand(executor.forKey(key), ['STRLEN', key])),
  );
  const bytes = await fetchFullDocument(executor, key, false);
  append(await runTaskInSlices(formatValue(bytes, false)));
};

const readDocument: LineReader = async ({ executor, key }, append) => {
  const json = await fetchFullDocument(executor, key, true);
  append(toExportText(await runTaskInSlices(formatJson(json))));
};

const READER_BY_TYPE: Record<KnownKeyType, LineReader> = {
  string: readString,
  [JSON_TYPE]: readDocument,
  hash: createElementReader(HASH),
  list: createElementReader(LIST),
  set: createElementReader(SET),
  zset: createElementReader(SORTED_SET),
  stream: createElementReader(STREAM),
};

function findReader(type: string): LineReader | undefined {
  if (isKnownKeyType(type)) return READER_BY_TYPE[type];
  const command = findModuleType(type)?.command;
  if (!command) return undefined;
  return async ({ executor, key }, append) => {
    const fields = await fetchModuleSummary(executor.forKey(key), key, command);
    for (const { name, value } of fields) append(`${name}\t${value}`);
  };
}

export interface KeyOrigin {
  connection: Connection;
  dbIndex: number;
  nowMs: number;
}

function formatHeader(
  key: ByteString,
  { type, expiresAt }: KeyMetadata,
  { connection, dbIndex, nowMs }: KeyOrigin,
): string {
  const toTime = (timeMs: number) => new Date(timeMs).toISOString();
  const noExpiry = expiresAt === null ? 'noExpiry' : 'unknownExpiry';
  return t('value:shareKey.header', {
    name: toDisplayText(key),
    type,
    expiry: expiresAt ? toTime(expiresAt) : t(`value:shareKey.${noExpiry}`),
    server: `${connection.name} (${formatConnectionAddress(connection)})`,
    dbIndex,
    time: toTime(nowMs),
  });
}

/**
 * All of a key as UTF-8, under its name, server and time. A collection has one
 * line for each element. Rejects with `value.keyTooLarge`.
 */
export async function fetchKeyText(
  source: KeySource,
  metadata: KeyMetadata,
  origin: KeyOrigin,
): Promise<ByteString> {
  checkSize(metadata.memoryBytes ?? 0);
  const parts = [encodeUtf8(`${formatHeader(source.key, metadata, origin)}\n`)];
  let byteCount = 0;
  await findReader(metadata.type)?.(source, (text) => {
    const bytes = encodeUtf8(text);
    checkSize((byteCount += bytes.length));
    parts.push(bytes);
  });
  return asBytes(`${parts.join('\n')}\n`);
}
