import { type ByteString, decodeUtf8 } from '../bytes/byteString';
import { isUtf8 } from '../bytes/escapedText';
import { AppError } from '../errors';

/** The value that replaces a scalar. */
export type ScalarInput =
  | { type: 'string'; bytes: ByteString }
  | { type: 'number'; text: string }
  | { type: 'boolean'; isTrue: boolean }
  | { type: 'null' };

/** Encodes `input` to replace `source`, the old scalar as it is stored. Throws `AppError`. */
export type ScalarEncoder = (input: ScalarInput, source: ByteString) => string;

const NUMBER = /^-?(?:0|[1-9]\d*)(?:\.\d+)?(?:[eE][+-]?\d+)?$/;

/** Returns `text` without surrounding spaces. Throws `value.invalidNumber`. */
export function parseNumberText(text: string): string {
  const trimmed = text.trim();
  if (NUMBER.test(trimmed)) return trimmed;
  throw new AppError('value.invalidNumber', `Invalid number ${trimmed}`);
}

/** Returns undefined if `text` has a fraction or an exponent. Throws `value.numberOutOfRange`. */
export function parseInteger(
  text: string,
  maximum: bigint,
): bigint | undefined {
  if (!/^-?\d+$/.test(text)) return undefined;
  const value = text.length <= 20 ? BigInt(text) : undefined;
  if (value !== undefined && value >= -(1n << 63n) && value <= maximum) {
    return value;
  }
  return throwOutOfRange(text);
}

/** Throws `value.numberOutOfRange`. */
export function parseFiniteFloat(text: string): number {
  const value = Number(text);
  return Number.isFinite(value) ? value : throwOutOfRange(text);
}

function throwOutOfRange(text: string): never {
  throw new AppError('value.numberOutOfRange', `${text} exceeds 64 bits`);
}

/** Throws `value.notUtf8`. */
export function parseUtf8(bytes: ByteString): string {
  if (isUtf8(bytes)) return decodeUtf8(bytes);
  throw new AppError('value.notUtf8', 'The string is not valid UTF-8');
}
