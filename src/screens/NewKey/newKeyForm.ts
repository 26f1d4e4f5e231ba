import type { ValidationErrors } from 'final-form';
import { t } from 'i18next';
import { validateTtl } from '../../components/keyDetail/TtlField';
import { validateScore } from '../../components/keyDetail/validateScore';
import { describeJsonError } from '../../components/value/describeJsonError';
import { validateEscapes } from '../../components/value/EscapeToggle';
import { encodeUtf8 } from '../../lib/bytes/byteString';
import {
  type EditableText,
  EMPTY_TEXT,
  parseEditableText,
  tryParseEditableText,
} from '../../lib/bytes/escapedText';
import { createId } from '../../lib/createId';
import { findJsonError } from '../../lib/json/validateJson';
import type { InitialValue, NewKey } from '../../lib/keys/createKey';
import { JSON_TYPE, type KnownKeyType } from '../../lib/keys/keyType';
import { parseTtl } from '../../lib/keys/ttl';
import type { CollectionType } from '../../lib/values/Collection';
import { parseScore } from '../../lib/values/sortedSetScore';

/** One element of a collection. Each type reads only the inputs that it shows. */
export interface ElementRow {
  id: string;
  field: EditableText;
  value: EditableText;
  score: string;
}

export type RowErrors = Partial<Record<'field' | 'value' | 'score', string>>;

/** Holds the input of every type, so that switching the type loses nothing. */
export interface NewKeyValues {
  name: EditableText;
  type: KnownKeyType;
  text: EditableText;
  json: string;
  rows: ElementRow[];
  ttl: string;
}

export function createRow(): ElementRow {
  return { id: createId(), field: EMPTY_TEXT, value: EMPTY_TEXT, score: '' };
}

export function createInitialValues(): NewKeyValues {
  return {
    name: EMPTY_TEXT,
    type: 'string',
    text: EMPTY_TEXT,
    json: '',
    rows: [createRow()],
    ttl: '',
  };
}

export function hasFieldNames(type: KnownKeyType): boolean {
  return type === 'hash' || type === 'stream';
}

export function hasMembers(type: KnownKeyType): boolean {
  return type === 'set' || type === 'zset';
}

/** The rows to write: those with input, or else the first, as one empty element. */
export function listUsedRows(
  type: CollectionType,
  rows: ElementRow[],
): ElementRow[] {
  const filledRows = rows.filter(
    (row) =>
      row.value.text !== '' ||
      (hasFieldNames(type) && row.field.text !== '') ||
      (type === 'zset' && row.score.trim() !== ''),
  );
  return filledRows.length > 0 ? filledRows : rows.slice(0, 1);
}

export function hasInput({
  name,
  text,
  json,
  rows,
  ttl,
}: NewKeyValues): boolean {
  const rowTexts = rows.flatMap((row) => [
    row.field.text,
    row.value.text,
    row.score,
  ]);
  return [name.text, text.text, json, ttl, ...rowTexts].some(Boolean);
}

export function validateNewKey(values: NewKeyValues): ValidationErrors {
  return {
    name:
      values.name.text === ''
        ? t('value:newKey.nameRequired')
        : validateEscapes(values.name),
    ttl: validateTtl(values.ttl),
    ...validateInitialValue(values),
  };
}

function validateInitialValue({ type, text, json, rows }: NewKeyValues) {
  if (type === 'string') return { text: validateEscapes(text) };
  if (type !== JSON_TYPE) return { rows: validateRows(type, rows) };
  const jsonError = findJsonError(json);
  return { json: jsonError && describeJsonError(jsonError) };
}

export function validateRows(
  type: CollectionType,
  rows: ElementRow[],
): (RowErrors | undefined)[] {
  const usedRows = listUsedRows(type, rows);
  const isDuplicate = (row: ElementRow, input: 'field' | 'value') => {
    const bytes = tryParseEditableText(row[input]);
    return (
      row !==
      usedRows.find((other) => tryParseEditableText(other[input]) === bytes)
    );
  };
  return rows.map((row) => {
    if (!usedRows.includes(row)) return undefined;
    const fieldError = hasFieldNames(type)
      ? validateEscapes(row.field)
      : undefined;
    return {
      field:
        type === 'hash' && isDuplicate(row, 'field')
          ? t('value:newKey.duplicateField')
          : fieldError,
      value:
        hasMembers(type) && isDuplicate(row, 'value')
          ? t('value:newKey.duplicateMember')
          : validateEscapes(row.value),
      score: type === 'zset' ? validateScore(row.score) : undefined,
    };
  });
}

/** `values` must have passed `validateNewKey`. */
export function toNewKey(values: NewKeyValues): NewKey {
  return {
    key: parseEditableText(values.name),
    value: toInitialValue(values),
    ttlSeconds: parseTtl(values.ttl),
  };
}

function toInitialValue({
  type,
  text,
  json,
  rows,
}: NewKeyValues): InitialValue {
  switch (type) {
    case 'string':
      return { type, bytes: parseEditableText(text) };
    case JSON_TYPE:
      return { type, bytes: encodeUtf8(json) };
    case 'list':
    case 'set':
      return {
        type,
        elements: listUsedRows(type, rows).map((row) =>
          parseEditableText(row.value),
        ),
      };
    case 'hash':
    case 'stream':
      return {
        type,
        fields: listUsedRows(type, rows).map((row) => [
          parseEditableText(row.field),
          parseEditableText(row.value),
        ]),
      };
    case 'zset':
      return {
        type,
        members: listUsedRows(type, rows).map((row) => [
          parseScore(row.score),
          parseEditableText(row.value),
        ]),
      };
  }
}
