import { findChangedRanges } from '../diff/findChangedRanges';
import { runTask } from '../task';
import { minifyJson } from './formatJson';
import { parseJson } from './JsonParser';

interface TokenList {
  texts: string[];
  /** The whitespace before each token, and last the whitespace after all. */
  gaps: string[];
  /** For each gap, the punctuation around it, such as `,"`, then its depth. */
  contexts: string[];
}

function listTokens(json: string): TokenList {
  const list: TokenList = { texts: [], gaps: [], contexts: [] };
  let previousEnd = 0;
  let previousSymbol = '^';
  let depth = 0;
  let isInsideString = false;
  runTask(
    parseJson(json, ({ kind, start, end }) => {
      const text = json.slice(start, end);
      if (isInsideString) list.texts[list.texts.length - 1] += text;
      else {
        const symbol = kind.length === 1 ? kind : '"';
        list.texts.push(text);
        list.gaps.push(json.slice(previousEnd, start));
        list.contexts.push(`${previousSymbol}${symbol}${depth}`);
        previousSymbol = symbol;
      }
      if (kind === '{' || kind === '[') depth++;
      if (kind === '}' || kind === ']') depth--;
      isInsideString = kind === 'stringPart';
      previousEnd = end;
    }),
  );
  list.gaps.push(json.slice(previousEnd));
  return list;
}

/** For each token of `edited`, its index in `original`, if it was kept or replaced one for one. */
function alignTokens(original: string[], edited: string[]): number[] {
  const indexes: number[] = [];
  let originalIndex = 0;
  const alignUpTo = (end: number) => {
    while (indexes.length < end) indexes.push(originalIndex++);
  };
  for (const range of findChangedRanges(original, edited)) {
    const { beforeStart, beforeEnd, afterStart, afterEnd } = range;
    if (beforeEnd - beforeStart === afterEnd - afterStart) continue;
    alignUpTo(afterStart);
    while (indexes.length < afterEnd) indexes.push(NaN);
    originalIndex = beforeEnd;
  }
  alignUpTo(edited.length);
  return indexes;
}

/**
 * The tokens of `edited` with the whitespace of `original`. New tokens are
 * spaced as `original` spaces similar ones. Throws `JsonSyntaxError`.
 */
export function restoreWhitespace<Text extends string>(
  original: Text,
  edited: Text,
): Text {
  if (runTask(minifyJson(original)) === original) {
    return runTask(minifyJson(edited));
  }
  const source = listTokens(original);
  const target = listTokens(edited);
  const gapByContext = new Map<string, string>();
  // Without a comma to learn from, a second child is spaced like the first.
  source.contexts.forEach((context, index) => {
    const gap = source.gaps[index];
    if (gap && /^[[{]/.test(context)) {
      gapByContext.set(`,${context.slice(1)}`, gap);
    }
  });
  source.contexts.forEach((context, index) => {
    const gap = source.gaps[index] ?? '';
    gapByContext.set(context, gap).set(context.slice(0, 2), gap);
    // After a comma or a colon, the kind of value that follows rarely matters.
    if (/^[,:]/.test(context)) gapByContext.set(context.charAt(0), gap);
  });

  const indexes = alignTokens(source.texts, target.texts);
  const parts = target.texts.map((text, index) => {
    const sourceIndex = indexes[index] ?? NaN;
    const context = target.contexts[index] ?? '';
    const isConsecutive = sourceIndex - 1 === (indexes[index - 1] ?? -1);
    const gap =
      isConsecutive && source.contexts[sourceIndex] === context
        ? source.gaps[sourceIndex]
        : (gapByContext.get(context) ??
          gapByContext.get(context.slice(0, 2)) ??
          gapByContext.get(context.charAt(0)));
    return (gap ?? '') + text;
  });
  return (parts.join('') + (source.gaps.at(-1) ?? '')) as Text;
}
