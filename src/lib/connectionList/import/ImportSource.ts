import type { SecretRefField } from '../../connection/Connection';
import {
  AppError,
  type ErrorCode,
  type ErrorInfo,
  type ErrorParams,
} from '../../errors';
import type { ConnectionFormValues } from '../connectionForm';

export const MAX_IMPORT_LENGTH = 2_000_000;
export const MAX_IMPORT_CONNECTION_COUNT = 1000;

/** One connection of a file, before validation. Each format is read into a list of these. */
export interface SourceEntry {
  values: Partial<ConnectionFormValues>;
  /** Passwords that the server needs and the file omits. */
  omittedSecrets?: SecretRefField[];
  /** The source had certificate verification off, which the import does not carry over. */
  wasUnverified?: boolean;
  /** The settings that were not applied and may affect security or routing. */
  unusedOptions?: string[];
}

/** A connection that cannot be imported. The others in its file still are. */
export interface RejectedEntry {
  /** Its name, or its line number in a list of URLs. */
  label: string | number;
  error: ErrorInfo;
}

export function createImportError(
  code: ErrorCode,
  params?: ErrorParams,
): AppError {
  return new AppError(code, `Import refused: ${code}`, { params });
}

export function checkEntryCount(count: number): void {
  if (count === 0) throw createImportError('connections.importEmpty');
  if (count > MAX_IMPORT_CONNECTION_COUNT) {
    throw createImportError('connections.importTooMany', {
      limit: MAX_IMPORT_CONNECTION_COUNT,
    });
  }
}

export function checkImportLength(length: number): void {
  if (length <= MAX_IMPORT_LENGTH) return;
  throw createImportError('connections.importTooLarge', {
    limit: MAX_IMPORT_LENGTH,
  });
}
