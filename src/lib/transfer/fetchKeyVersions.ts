import type { ByteString } from '../bytes/byteString';
import type { Session } from '../connection/Session';
import { AppError } from '../errors';
import type { LocalFile } from '../files/LocalFile';
import { formatSize } from '../format';
import { readStoredParts } from './file/readKeyFile';
import { formatComparableValue } from './keyDifference';
import { estimateMemory, type KeyPart } from './KeyPart';
import type { KeyDifference } from './previewImport';
import { type KeyReader, runWithKeyReader } from './read/KeyReader';

const MAX_SHOWN_BYTE_COUNT = 4 * 1024 * 1024;

export interface KeyVersion extends Pick<KeyPart, 'type' | 'expiresAt'> {
  /** A result of `formatComparableValue`. */
  value: ByteString;
  expiringFieldCount: number;
}

export interface KeyVersions {
  /** Undefined if the key has been deleted since the preview. */
  current?: KeyVersion;
  stored?: KeyVersion;
}

async function joinParts(
  source: AsyncIterable<KeyPart>,
): Promise<KeyVersion | undefined> {
  const parts: KeyPart[] = [];
  let byteCount = 0;
  for await (const part of source) {
    parts.push(part);
    byteCount += estimateMemory(part);
    if (byteCount <= MAX_SHOWN_BYTE_COUNT) continue;
    throw new AppError(
      'transfer.tooLargeToShow',
      `The key exceeds ${MAX_SHOWN_BYTE_COUNT} bytes`,
      { params: { limit: formatSize(MAX_SHOWN_BYTE_COUNT) } },
    );
  }
  const lastPart = parts.at(-1);
  if (lastPart === undefined) return undefined;
  const rows = parts.flatMap((part) => part.rows);
  const stream = parts.find((part) => part.stream)?.stream;
  return {
    type: lastPart.type,
    expiresAt: lastPart.expiresAt,
    value: formatComparableValue({ ...lastPart, rows, stream }),
    expiringFieldCount: parts.flatMap((part) => part.fieldExpiries ?? [])
      .length,
  };
}

async function* readCurrentParts(keyReader: KeyReader, key: ByteString) {
  for await (const { parts, failures } of keyReader.read([key])) {
    const error = failures[0]?.error;
    if (error) throw new AppError(error.code, 'The key is unreadable', error);
    yield* parts;
  }
}

/** Reads both versions of a key that differs: the file's, and the one that `session` holds now. */
export async function fetchKeyVersions(
  session: Session,
  file: LocalFile,
  { key, position }: KeyDifference,
): Promise<KeyVersions> {
  const stored = await joinParts(readStoredParts(file, position));
  const options = { ask: () => Promise.resolve(false) };
  const current = await runWithKeyReader(session, options, (keyReader) =>
    joinParts(readCurrentParts(keyReader, key)),
  );
  return { current, stored };
}
