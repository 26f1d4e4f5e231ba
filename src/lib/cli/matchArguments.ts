import type { ArgumentDoc } from './argumentHint';
import { getKeyword } from './commandNames';

export interface ArgumentMatch {
  /** The index in `docs` of the argument that the last word belongs to, or -1 if that is open. */
  activeIndex: number;
  /** The first argument that the last word could still start: an option before the active one, or that one. */
  firstPossibleIndex: number;
}

/** Returns the index of the first word after one occurrence of `doc`. */
function skipArgument(
  doc: ArgumentDoc,
  words: readonly string[],
  start: number,
): number {
  const index = doc.keyword ? start + 1 : start;
  if (doc.kind === 'keyword') return start + 1;
  if (doc.kind === 'sequence')
    return matchSequence(doc.parts, words, index).end;
  const word = getKeyword(words, index);
  const choice =
    doc.parts.find((part) => part.leadingKeywords.includes(word)) ??
    doc.parts.find((part) => part.isPositional);
  return choice ? skipArgument(choice, words, index) : index + 1;
}

function matchSequence(
  docs: readonly ArgumentDoc[],
  words: readonly string[],
  start: number,
): ArgumentMatch & { end: number } {
  let end = start;
  let activeIndex = -1;
  let firstPossibleIndex = -1;
  let nextIndex = 0;
  let remainingRepeatCount = Infinity;
  while (end < words.length) {
    const word = getKeyword(words, end);
    const positionalIndex = docs.findIndex(
      (doc, index) => index >= nextIndex && doc.isPositional,
    );
    // A keyword counts only once the positional arguments before it are given.
    const keywordIndex = docs.findIndex(
      (doc, index) =>
        doc.leadingKeywords.includes(word) &&
        (positionalIndex === -1 || index <= positionalIndex),
    );
    const canRepeat = docs[activeIndex]?.isRepeated && remainingRepeatCount > 0;
    activeIndex =
      [keywordIndex, canRepeat ? activeIndex : -1, positionalIndex].find(
        (index) => index !== -1,
      ) ?? -1;
    const doc = docs[activeIndex];
    if (doc === undefined) return { activeIndex, firstPossibleIndex: -1, end };

    const isLastWord = end === words.length - 1;
    firstPossibleIndex = isLastWord
      ? Math.min(nextIndex, activeIndex)
      : activeIndex;
    if (doc.isPositional) nextIndex = activeIndex + 1;
    if (doc.kind === 'count') {
      remainingRepeatCount = Number(word);
      if (remainingRepeatCount === 0) nextIndex++;
    } else if (doc.isRepeated) {
      remainingRepeatCount = (remainingRepeatCount || Infinity) - 1;
    }
    end = Math.max(end + 1, skipArgument(doc, words, end));
  }
  return { activeIndex, firstPossibleIndex, end };
}

/** `words` follow the command path, and the last is the one at the cursor. */
export function matchArguments(
  docs: readonly ArgumentDoc[],
  words: readonly string[],
): ArgumentMatch {
  return matchSequence(docs, words, 0);
}
