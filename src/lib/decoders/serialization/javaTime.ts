import type { ByteString } from '../../bytes/byteString';
import { ByteCursor } from '../ByteCursor';
import { DecodeError } from '../DecodeError';
import { createLiteral, type ValueNode } from '../tree/ValueNode';
import {
  formatDate,
  formatFraction,
  formatInstant,
  formatTime,
  formatUtcOffset,
  padNumber,
} from './scalars';

const ZONE_REGION_TYPE = 7;
const FULL_OFFSET_MARKER = 127;
const NANOSECONDS_PER_SECOND = 1_000_000_000n;

type TimeReader = (cursor: ByteCursor) => string;

const readDate: TimeReader = (cursor) =>
  formatDate(cursor.readInt(4), cursor.readByte(), cursor.readByte());

/** A complemented field is the last one that is not zero. */
const readTime: TimeReader = (cursor) => {
  const fields: number[] = [];
  let isLast = false;
  while (fields.length < 3 && !isLast) {
    const field = cursor.readInt(1);
    isLast = field < 0;
    fields.push(isLast ? ~field : field);
  }
  const [hour = 0, minute = 0, second = 0] = fields;
  return formatTime(hour, minute, second, isLast ? 0 : cursor.readInt(4));
};

const readDateTime: TimeReader = (cursor) =>
  `${readDate(cursor)}T${readTime(cursor)}`;

const readOffset: TimeReader = (cursor) => {
  const quarterHours = cursor.readInt(1);
  return formatUtcOffset(
    quarterHours === FULL_OFFSET_MARKER
      ? cursor.readInt(4)
      : quarterHours * 900,
  );
};

const readRegion: TimeReader = (cursor) => cursor.readBytes(cursor.readUint(2));

const readZonedDateTime: TimeReader = (cursor) => {
  const text = readDateTime(cursor) + readOffset(cursor);
  return cursor.readByte() === ZONE_REGION_TYPE
    ? `${text}[${readRegion(cursor)}]`
    : text;
};

const readDuration: TimeReader = (cursor) => {
  const total =
    cursor.readInt64() * NANOSECONDS_PER_SECOND + BigInt(cursor.readInt(4));
  const magnitude = total < 0n ? -total : total;
  const seconds = magnitude / NANOSECONDS_PER_SECOND;
  const fraction = formatFraction(Number(magnitude % NANOSECONDS_PER_SECOND));
  return `PT${total < 0n ? '-' : ''}${seconds}${fraction}S`;
};

/** In the order of the type codes in java.time.Ser, which start at 1. */
const TIME_TYPES: [name: string, read: TimeReader][] = [
  ['Duration', readDuration],
  ['Instant', (cursor) => formatInstant(cursor.readInt64(), cursor.readInt(4))],
  ['LocalDate', readDate],
  ['LocalTime', readTime],
  ['LocalDateTime', readDateTime],
  ['ZonedDateTime', readZonedDateTime],
  ['ZoneId', readRegion],
  ['ZoneOffset', readOffset],
  ['OffsetTime', (cursor) => readTime(cursor) + readOffset(cursor)],
  ['OffsetDateTime', (cursor) => readDateTime(cursor) + readOffset(cursor)],
  ['Year', (cursor) => padNumber(cursor.readInt(4), 4)],
  [
    'YearMonth',
    (cursor) =>
      `${padNumber(cursor.readInt(4), 4)}-${padNumber(cursor.readByte())}`,
  ],
  [
    'MonthDay',
    (cursor) =>
      `--${padNumber(cursor.readByte())}-${padNumber(cursor.readByte())}`,
  ],
  [
    'Period',
    (cursor) =>
      `P${cursor.readInt(4)}Y${cursor.readInt(4)}M${cursor.readInt(4)}D`,
  ],
];

/** Returns undefined for block data that no JDK writes, which then stays binary. */
export function readJavaTime(blockData: ByteString): ValueNode | undefined {
  const [name, read] = TIME_TYPES[blockData.charCodeAt(0) - 1] ?? [];
  try {
    return read && createLiteral(read(new ByteCursor(blockData, 1)), name);
  } catch (error) {
    if (error instanceof DecodeError) return undefined;
    throw error;
  }
}

export function readJavaDate(blockData: ByteString): ValueNode | undefined {
  if (blockData.length !== 8) return undefined;
  const timeMs = new ByteCursor(blockData).readInt64();
  const remainderMs = ((timeMs % 1000n) + 1000n) % 1000n;
  return createLiteral(
    formatInstant((timeMs - remainderMs) / 1000n, Number(remainderMs) * 1e6),
  );
}
