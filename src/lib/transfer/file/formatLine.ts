import { asBytes, type ByteString } from '../../bytes/byteString';
import { isReadableText } from '../../bytes/escapedText';
import { KEY_TYPES } from '../../values/keyTypes';
import { isDocumentType } from '../../keys/keyType';
import type { KeyPart } from '../KeyPart';

export const FORMAT_NAME = 'keyloupe-keys';
export const FORMAT_VERSION = 1;

/** `JSON.stringify` leaves the bytes from 0x80 as they are, so UTF-8 passes through it undecoded. */
function formatLine(record: object): ByteString {
  return asBytes(`${JSON.stringify(record)}\n`);
}

function encodeBytes(bytes: ByteString) {
  return isReadableText(bytes) ? bytes : { base64: btoa(bytes) };
}

function encodeValue({ type, rows }: KeyPart) {
  const encodedRows = rows.map((row) => row.map(encodeBytes));
  if (type === 'list' || type === 'set') return encodedRows.flat();
  return isDocumentType(type) ? (encodedRows[0]?.[0] ?? '') : encodedRows;
}

export function formatHeaderLine(): ByteString {
  return formatLine({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: new Date().toISOString(),
  });
}

export const END_LINE = formatLine({ end: true });

export function formatKeyLine(part: KeyPart): ByteString {
  const { stream, pending, fieldExpiries } = part;
  return formatLine({
    key: encodeBytes(part.key),
    type: KEY_TYPES[part.type].name,
    value: encodeValue(part),
    fieldsExpireAt: fieldExpiries?.map(([field, expiresAt]) => [
      encodeBytes(field),
      expiresAt,
    ]),
    stream: stream && {
      ...stream,
      groups: stream.groups.map((group) => ({
        ...group,
        name: encodeBytes(group.name),
        consumers: group.consumers.map(encodeBytes),
      })),
    },
    pending: pending?.map((entry) => ({
      ...entry,
      group: encodeBytes(entry.group),
      consumer: encodeBytes(entry.consumer),
    })),
    expiresAt: part.expiresAt,
    more: part.hasMore,
    incomplete: part.isIncomplete,
  });
}
