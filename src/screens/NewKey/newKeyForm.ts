import type { ValidationErrors } from 'final-form';
import { t } from 'i18next';
import { validateTtl } from '../../components/keyDetail/TtlField';
import { validateScore } from '../../components/keyDetail/validateScore';
import { describeJsonError } from '../../components/value/describeJsonError';
import { validateEscapes } from '../../components/value/EscapeToggle';
import { EMPTY_BYTES, encodeUtf8 } from '../../lib/bytes/byteString';
import {
  type EditableText,
  EMPTY_TEXT,
  parseEditableText,
  tryParseEditableText,
} from '../../lib/bytes/escapedText';
import { createId } from '../../lib/createId';
import { findJsonError } from '../../lib/json/validateJson';
import type { NewKey } from '../../lib/keys/createKey';
import { JSON_TYPE } from '../../lib/keys/keyType';
import { parseTtl } from '../../lib/keys/ttl';
import type { CollectionType } from '../../lib/values/Collection';
import {
  getKeyType,
  type InitialElement,
  type KnownKeyType,
} from '../../lib/values/keyTypes';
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

export function hasRowInput(
  type: KnownKeyType,
  input: keyof InitialElement,
): boolean {
  return getKeyType(type).inputs.includes(input);
}

/** The rows to write: those with input, or else the first, as one empty element. */
export function listUsedRows(
  type: CollectionType,
  rows: ElementRow[],
): ElementRow[] {
  const filledRows = rows.filter(
    (row) =>
      row.value.text !== '' ||
      (hasRowInput(type, 'field') && row.field.text !== '') ||
      (hasRowInput(type, 'score') && row.score.trim() !== ''),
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
    if (input !== getKeyType(type).uniqueInput) return false;
    const bytes = tryParseEditableText(row[input]);
    return (
      row !==
      usedRows.find((other) => tryParseEditableText(other[input]) === bytes)
    );
  };
  return rows.map((row) => {
    if (!usedRows.includes(row)) return undefined;
    const fieldError = hasRowInput(type, 'field')
      ? validateEscapes(row.field)
      : undefined;
    return {
      field: isDuplicate(row, 'field')
        ? t('value:newKey.duplicateField')
        : fieldError,
      value: isDuplicate(row, 'value')
        ? t('value:newKey.duplicateMember')
        : validateEscapes(row.value),
      score: hasRowInput(type, 'score') ? validateScore(row.score) : undefined,
    };
  });
}

/** `values` must have passed `validateNewKey`. */
export function toNewKey(values: NewKeyValues): NewKey {
  return {
    key: parseEditableText(values.name),
    type: values.type,
    elements: toElements(values),
    ttlSeconds: parseTtl(values.ttl),
  };
}

function toElements({
  type,
  text,
  json,
  rows,
}: NewKeyValues): InitialElement[] {
  if (type === 'string' || type === JSON_TYPE) {
    const value =
      type === 'string' ? parseEditableText(text) : encodeUtf8(json);
    return [{ field: EMPTY_BYTES, value, score: '' }];
  }
  return listUsedRows(type, rows).map((row) => ({
    field: hasRowInput(type, 'field')
      ? parseEditableText(row.field)
      : EMPTY_BYTES,
    value: parseEditableText(row.value),
    score: hasRowInput(type, 'score') ? parseScore(row.score) : '',
  }));
}
