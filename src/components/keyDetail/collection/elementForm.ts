import {
  type EditableText,
  parseEditableText,
  toEditableText,
} from '../../../lib/bytes/escapedText';
import { parseTtl } from '../../../lib/keys/ttl';
import type { ElementDraft } from '../../../lib/values/Collection';
import { parseScore } from '../../../lib/values/sortedSetScore';
import type { ElementInputName } from './CollectionView';

export interface PairTexts {
  field: EditableText;
  value: EditableText;
}

/** An `ElementDraft` as the user types it. */
export interface ElementFormValues extends PairTexts {
  score: string;
  ttl: string;
  listEnd: ElementDraft['listEnd'];
  pairs: PairTexts[];
}

export const EMPTY_PAIR: PairTexts = {
  field: { text: '', isEscaped: false },
  value: { text: '', isEscaped: false },
};

export function toFormValues(
  { field, value, score, listEnd }: ElementDraft,
  ttlSeconds: number | undefined,
): ElementFormValues {
  return {
    field: toEditableText(field),
    value: toEditableText(value, { isMultiline: true }),
    score,
    ttl: String(ttlSeconds ?? ''),
    listEnd,
    pairs: [EMPTY_PAIR],
  };
}

function parsePair({ field, value }: PairTexts) {
  return { field: parseEditableText(field), value: parseEditableText(value) };
}

/**
 * Returns undefined if an input is invalid or incomplete. The inputs show why.
 * `storedTtl` is the TTL text of the element being replaced; empty for a new one.
 */
export function parseFormValues(
  inputs: readonly ElementInputName[],
  values: ElementFormValues,
  storedTtl: string,
): ElementDraft | undefined {
  try {
    const pairs = values.pairs
      .map(parsePair)
      .filter(({ field, value }) => field !== '' || value !== '');
    if (inputs.includes('pairs') && pairs.length === 0) return undefined;
    return {
      ...parsePair(values),
      score: inputs.includes('score') ? parseScore(values.score) : '',
      // The text is a countdown's reading, so an untouched one must not be written back.
      ttlSeconds: values.ttl === storedTtl ? undefined : parseTtl(values.ttl),
      listEnd: values.listEnd,
      pairs,
    };
  } catch {
    return undefined;
  }
}

export function isSameDraft(first: ElementDraft, second: ElementDraft) {
  return (
    first.field === second.field &&
    first.value === second.value &&
    first.score === second.score &&
    first.ttlSeconds === second.ttlSeconds &&
    first.pairs.length === second.pairs.length
  );
}
