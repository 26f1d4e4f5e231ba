import type { Task } from '../task';
import {
  type JsonTokenKind,
  type JsonTokenProblem,
  JsonTokenizer,
} from './JsonTokenizer';

export const MAX_JSON_DEPTH = 512;

/** The number of characters that `parseJson` reads between yields. */
const BATCH_LENGTH = 8192;

type Expectation =
  | 'expectedValue'
  | 'expectedProperty'
  | 'expectedColon'
  | 'expectedCommaOrBrace'
  | 'expectedCommaOrBracket'
  | 'expectedEnd';

export type JsonErrorReason =
  | Expectation
  | JsonTokenProblem
  | 'trailingComma'
  | 'curlyQuote'
  | 'singleQuote'
  | 'tooDeep';

export class JsonSyntaxError extends Error {
  constructor(
    readonly reason: JsonErrorReason,
    readonly offset: number,
  ) {
    super(`Invalid JSON at offset ${offset}: ${reason}`);
  }
}

export interface JsonToken {
  readonly kind: JsonTokenKind;
  readonly start: number;
  readonly end: number;
}

/** Receives each token that the grammar accepts. `token` is reused, so copy what must be kept. */
export type JsonVisitor = (token: JsonToken, isPropertyName: boolean) => void;

const CURLY_QUOTE = /[“”„‘’]/;
const CURLY_CLOSING_QUOTE = /[“”](?=\s*(?:[:,}\]]|$))/;

/** Checks the order of tokens with an explicit stack, so depth costs no recursion. */
class JsonParser {
  private readonly tokenizer: JsonTokenizer;
  /** For each open container, what must follow a value inside it. */
  private readonly stack: Expectation[] = [];
  private expectation: Expectation = 'expectedValue';
  private previousKind: JsonTokenKind = 'end';
  private previousStart = 0;
  private previousEnd = 0;

  constructor(
    text: string,
    private readonly visit?: JsonVisitor,
  ) {
    this.tokenizer = new JsonTokenizer(text);
  }

  /** Returns false at the end of the text. */
  parseBatch(): boolean {
    const { tokenizer, visit } = this;
    const batchEnd = tokenizer.end + BATCH_LENGTH;
    while (tokenizer.end < batchEnd) {
      const kind = tokenizer.readToken();
      if (kind === 'end' && this.expectation === 'expectedEnd') return false;
      const isPropertyName = this.expectation === 'expectedProperty';
      this.expectation = this.acceptToken(kind) ?? this.throwSyntaxError();
      visit?.(tokenizer, isPropertyName);
      this.previousKind = kind;
      this.previousStart = tokenizer.start;
      this.previousEnd = tokenizer.end;
    }
    return true;
  }

  /** Returns the next expectation, or undefined if `kind` does not meet the current one. */
  private acceptToken(kind: JsonTokenKind): Expectation | undefined {
    switch (this.expectation) {
      case 'expectedValue':
        return this.acceptValue(kind);
      case 'expectedProperty':
        if (kind === 'string') return 'expectedColon';
        if (kind === 'stringPart') return 'expectedProperty';
        return kind === '}' && this.previousKind === '{'
          ? this.closeContainer()
          : undefined;
      case 'expectedColon':
        return kind === ':' ? 'expectedValue' : undefined;
      case 'expectedCommaOrBrace':
        if (kind === ',') return 'expectedProperty';
        return kind === '}' ? this.closeContainer() : undefined;
      case 'expectedCommaOrBracket':
        if (kind === ',') return 'expectedValue';
        return kind === ']' ? this.closeContainer() : undefined;
      case 'expectedEnd':
        return undefined;
    }
  }

  private acceptValue(kind: JsonTokenKind): Expectation | undefined {
    switch (kind) {
      case 'string':
      case 'number':
      case 'literal':
        return this.getExpectationAfterValue();
      case '{':
        this.openContainer('expectedCommaOrBrace');
        return 'expectedProperty';
      case '[':
        this.openContainer('expectedCommaOrBracket');
        return 'expectedValue';
      case ']':
        return this.previousKind === '[' ? this.closeContainer() : undefined;
      case 'stringPart':
        return 'expectedValue';
      default:
        return undefined;
    }
  }

  private openContainer(expectationAfterValue: Expectation): void {
    if (this.stack.push(expectationAfterValue) > MAX_JSON_DEPTH) {
      throw new JsonSyntaxError('tooDeep', this.tokenizer.start);
    }
  }

  private closeContainer(): Expectation {
    this.stack.pop();
    return this.getExpectationAfterValue();
  }

  private getExpectationAfterValue(): Expectation {
    return this.stack[this.stack.length - 1] ?? 'expectedEnd';
  }

  private throwSyntaxError(): never {
    const { text, kind, start, problem } = this.tokenizer;
    const curlyQuoteOffset = this.findCurlyQuote();
    if (curlyQuoteOffset !== undefined) {
      throw new JsonSyntaxError('curlyQuote', curlyQuoteOffset);
    }
    if (problem) throw new JsonSyntaxError(problem.reason, problem.offset);
    if (text[start] === "'") throw new JsonSyntaxError('singleQuote', start);
    if (this.previousKind === ',' && (kind === '}' || kind === ']')) {
      throw new JsonSyntaxError('trailingComma', this.previousStart);
    }
    // At the end of the text, point at the last token's line, not at a blank one.
    const offset = kind === 'end' ? this.previousEnd : start;
    throw new JsonSyntaxError(this.expectation, offset);
  }

  /**
   * A curly quote that opens a string is the current token. One that should
   * close a string makes it run to the end of the line or to the next quote.
   */
  private findCurlyQuote(): number | undefined {
    const { text, start, end, problem } = this.tokenizer;
    if (CURLY_QUOTE.test(text.charAt(start))) return start;

    const followsString =
      this.previousKind === 'string' && this.previousEnd === start;
    if (!followsString && problem?.reason !== 'unterminatedString') {
      return undefined;
    }
    const searchStart = followsString ? this.previousStart : start;
    const index = text.slice(searchStart, end).search(CURLY_CLOSING_QUOTE);
    return index < 0 ? undefined : searchStart + index;
  }
}

/** Passes each token of `text` to `visit`, in linear time. Throws `JsonSyntaxError`. */
export function* parseJson(text: string, visit?: JsonVisitor): Task<void> {
  const parser = new JsonParser(text, visit);
  while (parser.parseBatch()) yield;
}
