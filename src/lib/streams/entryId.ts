import dayjs from 'dayjs';
import { asBytes, type ByteString } from '../bytes/byteString';
import { AppError } from '../errors';

/** `<ms>-<sequence>`, or only `<ms>`. */
export type EntryId = ByteString;

export const ZERO_ID = asBytes('0-0');

const ONE = BigInt(1);
const MAX_ID_PART = BigInt('18446744073709551615');
const MS_BY_UNIT = { s: 1000, m: 60_000, h: 3_600_000, d: 86_400_000 };

const ID = /^\d+(-\d+)?$/;
const AGE = /^(\d+(?:\.\d+)?) ?([smhd])( ago)?$/;
const CLOCK_TIME = /^([01]?\d|2[0-3]):[0-5]\d(:[0-5]\d)?$/;
const DATE_TIME =
  /^(\d{4}-\d\d-\d\d)([ t]([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(z|[+-]\d\d:\d\d)?)?$/;

function splitId(id: string): [bigint, bigint] {
  const [milliseconds = '0', sequence = '0'] = id.split('-');
  return [BigInt(milliseconds), BigInt(sequence)];
}

export function compareIds(first: EntryId, second: EntryId): number {
  const [firstMs, firstSequence] = splitId(first);
  const [secondMs, secondSequence] = splitId(second);
  return Number(firstMs - secondMs || firstSequence - secondSequence);
}

/** Adds the sequence 0 to an ID that has none. */
export function completeId(id: EntryId): EntryId {
  return asBytes(splitId(id).join('-'));
}

/** The highest ID below `id`, or `0-0`. */
export function getPreviousId(id: EntryId): EntryId {
  const [milliseconds, sequence] = splitId(id);
  if (sequence > 0) return asBytes(`${milliseconds}-${sequence - ONE}`);
  if (milliseconds > 0) return asBytes(`${milliseconds - ONE}-${MAX_ID_PART}`);
  return ZERO_ID;
}

/** The lowest ID above `id`. */
export function getNextId(id: EntryId): EntryId {
  const [milliseconds, sequence] = splitId(id);
  return asBytes(
    sequence === MAX_ID_PART
      ? `${milliseconds + ONE}-0`
      : `${milliseconds}-${sequence + ONE}`,
  );
}

/** NaN if `text` is no time. */
function parseTimeMs(text: string, nowMs: number): number {
  const [, amount, unit] = AGE.exec(text) ?? [];
  if (unit) {
    const unitMs = MS_BY_UNIT[unit as keyof typeof MS_BY_UNIT];
    return nowMs - Math.round(Number(amount) * unitMs);
  }
  if (CLOCK_TIME.test(text)) {
    const time = dayjs(`${dayjs(nowMs).format('YYYY-MM-DD')} ${text}`);
    return (time.isAfter(nowMs) ? time.subtract(1, 'day') : time).valueOf();
  }
  const [, date] = DATE_TIME.exec(text) ?? [];
  // dayjs reads 31 February as a day in March.
  if (!date || dayjs(date).format('YYYY-MM-DD') !== date) return NaN;
  const isoText = text.toUpperCase().replace(' ', 'T');
  return text === date ? dayjs(date).valueOf() : Date.parse(isoText);
}

export interface StreamPosition {
  id: EntryId;
  /** Defined if the position was given as a time. */
  timeMs?: number;
}

/** Reads an entry ID, an age such as `15m`, the latest `09:41`, or a date in the device's time zone. */
export function parsePosition(
  input: string,
  nowMs = Date.now(),
): StreamPosition {
  const text = input.trim().toLowerCase().replace(/\s+/g, ' ');
  if (ID.test(text) && splitId(text).every((part) => part <= MAX_ID_PART)) {
    return { id: asBytes(text) };
  }
  const timeMs = parseTimeMs(text, nowMs);
  if (timeMs >= 0) return { id: asBytes(String(timeMs)), timeMs };
  throw new AppError(
    'streams.invalidPosition',
    'The input is neither an entry ID nor a time since the epoch',
  );
}
