import { MAX_DB_INDEX, MAX_PORT } from '../../connection/Connection';
import { AppError, type ErrorCode, type ErrorParams } from '../../errors';

/** One setting in pasted text. Each syntax is read into a list of these. */
export interface Option {
  /** Its meaning, in any case and with any punctuation. Absent if it cannot be applied. */
  name?: string;
  value: string;
  /** As the text spells it, for messages. Never a value, which may be a password. */
  label: string;
}

export function createOption(name: string, value: string): Option {
  return { name, value, label: name };
}

export function createPasteError(
  code: ErrorCode,
  params?: ErrorParams,
): AppError {
  return new AppError(code, `Connection text refused: ${code}`, {
    params: { maxPort: MAX_PORT, maxDbIndex: MAX_DB_INDEX, ...params },
  });
}

export function splitOnce(text: string, separator: string): [string, string?] {
  const index = text.indexOf(separator);
  return index === -1 ? [text] : [text.slice(0, index), text.slice(index + 1)];
}
