import type { ByteString } from '../bytes/byteString';
import { truncateBytes } from '../bytes/escapedText';
import { AppError } from '../errors';
import { MAX_EDITABLE_BYTE_COUNT, PREVIEW_BYTE_COUNT } from './stringLimits';

/** The value of a string or JSON key. */
export interface DocumentValue {
  /** Only the start of the value, if shorter than `totalByteCount`. */
  bytes: ByteString;
  /** For a JSON key that was not read: its memory usage, or Infinity if that is denied. */
  totalByteCount: number;
}

/** A save found another value than the user saw. */
export class DocumentConflictError extends AppError {
  constructor(readonly current: DocumentValue) {
    super('connection.conflict', 'The value changed after it was read');
  }
}

/** Returns the value as it is now, if `error` says that it changed. */
export function getChangedDocument(error: unknown): DocumentValue | undefined {
  return error instanceof DocumentConflictError ? error.current : undefined;
}

export function createCompleteValue(bytes: ByteString): DocumentValue {
  return { bytes, totalByteCount: bytes.length };
}

export function createPartialValue(
  bytes: ByteString,
  totalByteCount: number,
): DocumentValue {
  return { bytes: truncateBytes(bytes, PREVIEW_BYTE_COUNT), totalByteCount };
}

export function isPartialValue(value: DocumentValue): boolean {
  return value.bytes.length < value.totalByteCount;
}

export function isEditableValue(value: DocumentValue): boolean {
  return (
    !isPartialValue(value) && value.totalByteCount <= MAX_EDITABLE_BYTE_COUNT
  );
}

/** Throws `DocumentConflictError` unless `current` is what the user saw. */
export function checkUnchanged(
  expected: DocumentValue,
  current: DocumentValue,
): void {
  const isUnchanged =
    current.totalByteCount === expected.totalByteCount &&
    current.bytes === expected.bytes;
  if (!isUnchanged) throw new DocumentConflictError(current);
}
