import { AppError } from '../errors';
import type { Task } from '../task';
import { JsonSyntaxError, MAX_JSON_DEPTH, parseJson } from './JsonParser';
import type { JsonTokenKind } from './JsonTokenizer';

/** Indentation can multiply the size of a deeply nested document by hundreds. */
const MAX_FORMATTED_LENGTH = 64 * 1024 * 1024;

const PARTS_PER_CHUNK = 4096;
const INDENT = '  ';

/** Joins parts in chunks, so that neither the part count nor one join grows with the output. */
class TextBuilder {
  private readonly chunks: string[] = [];
  private parts: string[] = [];
  private length = 0;

  append(part: string): void {
    if (this.parts.push(part) < PARTS_PER_CHUNK) return;
    const chunk = this.parts.join('');
    this.chunks.push(chunk);
    this.parts = [];
    this.length += chunk.length;
    if (this.length > MAX_FORMATTED_LENGTH) {
      throw new AppError(
        'value.formatTooLarge',
        `The output exceeds MAX_FORMATTED_LENGTH (${MAX_FORMATTED_LENGTH})`,
      );
    }
  }

  build(): string {
    return [...this.chunks, this.parts.join('')].join('');
  }
}

const LINE_BREAK_BY_DEPTH = new Array<string | undefined>(MAX_JSON_DEPTH + 1);

function getLineBreak(depth: number): string {
  return (LINE_BREAK_BY_DEPTH[depth] ??= `\n${INDENT.repeat(depth)}`);
}

/**
 * Indents `text` by two spaces. Only whitespace between tokens changes, so a
 * `ByteString` stays one. With `isPartial`, what follows a syntax error is kept
 * as it is. Throws `JsonSyntaxError` or `value.formatTooLarge`.
 */
export function* formatJson<Text extends string>(
  text: Text,
  isPartial = false,
): Task<Text> {
  const output = new TextBuilder();
  let depth = 0;
  let previousKind: JsonTokenKind = 'end';
  let previousEnd = 0;

  try {
    yield* parseJson(text, ({ kind, start, end }) => {
      const followsOpening = previousKind === '{' || previousKind === '[';
      if (kind === '}' || kind === ']') {
        depth--;
        if (!followsOpening) output.append(getLineBreak(depth));
      } else if (followsOpening || previousKind === ',') {
        output.append(getLineBreak(depth));
      }
      output.append(kind === ':' ? ': ' : text.slice(start, end));
      if (kind === '{' || kind === '[') depth++;
      previousKind = kind;
      previousEnd = end;
    });
  } catch (error) {
    if (!isPartial || !(error instanceof JsonSyntaxError)) throw error;
    output.append(text.slice(previousEnd));
  }
  yield;
  return output.build() as Text;
}

/** Removes the whitespace between the tokens of `text`. Throws `JsonSyntaxError`. */
export function* minifyJson<Text extends string>(text: Text): Task<Text> {
  const output = new TextBuilder();
  yield* parseJson(text, ({ start, end }) =>
    output.append(text.slice(start, end)),
  );
  return output.build() as Text;
}
