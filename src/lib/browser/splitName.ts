/** A displayed name, in the order of its text. */
export interface NameParts {
  prefix: string;
  /** What tells the name from the most similar of its neighbors. */
  distinct: string;
  suffix: string;
}

/** Splitting at it alternates words with the punctuation between them. */
const PUNCTUATION = /([:|/._ {}#@=&?,-]+)/;
/** What a shortened prefix or suffix keeps, its ellipsis included. */
const MIN_SHARED_LENGTH = 7;

function splitTokens(text: string): string[] {
  return text.split(PUNCTUATION).filter((token) => token !== '');
}

/** Splits `tokens` around the part that differs from `otherTokens`. If no part does, the last token is distinct. */
function compareTokens(tokens: string[], otherTokens: string[]): NameParts {
  let start = 0;
  while (start < tokens.length - 1 && tokens[start] === otherTokens[start]) {
    start++;
  }
  const lengthDifference = otherTokens.length - tokens.length;
  let end = tokens.length;
  while (
    end > start + 1 &&
    tokens[end - 1] === otherTokens[end - 1 + lengthDifference]
  ) {
    end--;
  }
  // Names of different kinds often end in the same ID.
  if (start === 0 && /^\d+$/.test(tokens.at(-1) ?? '')) {
    end = tokens.length;
  }
  return {
    prefix: tokens.slice(0, start).join(''),
    distinct: tokens.slice(start, end).join(''),
    suffix: tokens.slice(end).join(''),
  };
}

function findDistinctPart(text: string, neighbors: readonly string[]) {
  if (neighbors.length === 0) {
    const offset = text.slice(0, -1).lastIndexOf(':') + 1;
    const prefix = text.slice(0, offset);
    return { prefix, distinct: text.slice(offset), suffix: '' };
  }
  const tokens = splitTokens(text);
  return neighbors
    .map((neighbor) => compareTokens(tokens, splitTokens(neighbor)))
    .reduce((best, parts) =>
      parts.distinct.length < best.distinct.length ? parts : best,
    );
}

function shortenMiddle(text: string, maxLength: number): string {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  const tailLength = Math.ceil((maxLength - 1) / 2);
  const head = characters.slice(0, Math.max(0, maxLength - 1 - tailLength));
  const tail = characters.slice(characters.length - tailLength);
  return `${head.join('')}…${tail.join('')}`;
}

/** Beyond `maxLength` characters, the shared parts are shortened before the distinct one. */
export function splitName(
  text: string,
  neighbors: readonly string[],
  maxLength: number,
): NameParts {
  const parts = findDistinctPart(text, neighbors);
  for (const part of ['suffix', 'prefix', 'distinct'] as const) {
    const excess = Object.values(parts).join('').length - maxLength;
    if (excess <= 0) break;
    const length = Math.max(MIN_SHARED_LENGTH, parts[part].length - excess);
    parts[part] = shortenMiddle(parts[part], length);
  }
  return parts;
}
