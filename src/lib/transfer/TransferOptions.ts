import type { ByteString } from '../bytes/byteString';
import { AppError, hasErrorCode } from '../errors';
import type { MemoryShortage } from '../keys/headroom';

export type TransferQuestion =
  /** `key` has an element or a document that the server can only send in one reply. */
  | { kind: 'largeRead'; key: ByteString; byteCount: number }
  | { kind: 'shortage'; shortage: MemoryShortage }
  /** The server does not report its memory. */
  | { kind: 'unknownHeadroom'; requiredByteCount: number };

/** Resolves with true to go on. */
export type AskTransferQuestion = (
  question: TransferQuestion,
) => Promise<boolean>;

export interface TransferProgress {
  keyCount: number;
  /** From 0 to 1. */
  fraction: number;
}

export interface TransferOptions {
  ask: AskTransferQuestion;
  signal?: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
}

/** Throws `transfer.cancelled`. */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (!signal?.aborted) return;
  throw new AppError('transfer.cancelled', 'signal is aborted');
}

/** A `catch` handler for a job whose counts show that it was stopped. */
export function ignoreCancellation(error: unknown): void {
  if (!hasErrorCode(error, 'transfer.cancelled')) throw error;
}
