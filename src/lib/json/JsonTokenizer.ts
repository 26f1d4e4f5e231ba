export type JsonTokenKind =
  | '{'
  | '}'
  | '['
  | ']'
  | ':'
  | ','
  | 'string'
  /** A leading part of a long string. More parts follow, and the last is a `string`. */
  | 'stringPart'
  | 'number'
  | 'literal'
  | 'invalid'
  | 'end';

export type JsonTokenProblem =
  'unterminatedString' | 'controlCharacter' | 'invalidEscape' | 'invalidNumber';

/** Bounds the work for one token, so that a caller can pause inside a long string. */
const STRING_PART_LENGTH = 256;

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
const QUOTE = 0x22;
const BACKSLASH = 0x5c;

const ESCAPE = /\\(?:["\\/bfnrt]|u[\da-fA-F]{4})/y;
/** The lookahead rejects a number that continues wrongly, such as `01` or `1.`. */
const NUMBER = /-?(?:0|[1-9]\d*)(?:\.\d+)?(?:[eE][+-]?\d+)?(?![\d.eE])/y;
const NUMBER_LIKE = /[-\d][-+\d.eE]*/y;

/**
 * Splits JSON (RFC 8259) into tokens without converting them, so their spelling
 * survives. The syntax is ASCII, so `text` may also be a `ByteString` of UTF-8.
 * The current token is held in fields, which avoids an allocation per token.
 * Tokenizing can continue after an `invalid` token.
 */
export class JsonTokenizer {
  kind: JsonTokenKind;
  start: number;
  end: number;
  /** Why the current token is `invalid`, if it began as a string or a number. */
  problem?: { reason: JsonTokenProblem; offset: number };

  constructor(
    readonly text: string,
    offset = 0,
    isInsideString = false,
  ) {
    this.kind = isInsideString ? 'stringPart' : 'end';
    this.start = offset;
    this.end = offset;
  }

  readToken(): JsonTokenKind {
    this.problem = undefined;
    if (this.kind === 'stringPart' && this.end < this.text.length) {
      this.start = this.end;
      this.kind = this.readString(this.start);
    } else {
      this.kind = this.readAfterWhitespace();
    }
    return this.kind;
  }

  /** Hermes indexes a string several times faster than it calls `charCodeAt` or a RegExp. */
  private readAfterWhitespace(): JsonTokenKind {
    const { text } = this;
    for (let offset = this.end; offset < text.length; offset++) {
      this.start = offset;
      this.end = offset + 1;
      const character = text[offset];
      switch (character) {
        case '"':
          return this.readString(offset + 1);
        case ':':
        case ',':
        case '{':
        case '}':
        case '[':
        case ']':
          return character;
        case ' ':
        case '\n':
        case '\r':
        case '\t':
          continue;
        case 't':
          return this.readLiteral('true');
        case 'f':
          return this.readLiteral('false');
        case 'n':
          return this.readLiteral('null');
        default:
          return this.readNumber();
      }
    }
    this.start = this.end;
    return 'end';
  }

  private readLiteral(literal: string): JsonTokenKind {
    if (!this.text.startsWith(literal, this.start)) return 'invalid';
    this.end = this.start + literal.length;
    return 'literal';
  }

  private readNumber(): JsonTokenKind {
    if (this.readMatch(NUMBER)) return 'number';
    if (this.readMatch(NUMBER_LIKE)) {
      this.problem = { reason: 'invalidNumber', offset: this.start };
    }
    return 'invalid';
  }

  private readMatch(pattern: RegExp): boolean {
    pattern.lastIndex = this.start;
    if (!pattern.test(this.text)) return false;
    this.end = pattern.lastIndex;
    return true;
  }

  private readString(contentStart: number): JsonTokenKind {
    const { text } = this;
    const textLength = text.length;
    const partEnd = contentStart + STRING_PART_LENGTH;
    let offset = contentStart;
    while (offset < textLength) {
      const code = text.charCodeAt(offset);
      if (code === QUOTE) {
        this.end = offset + 1;
        return 'string';
      }
      if (offset >= partEnd && !isContinuation(code)) {
        this.end = offset;
        return 'stringPart';
      }
      if (code === BACKSLASH) {
        ESCAPE.lastIndex = offset;
        if (!ESCAPE.test(text))
          return this.rejectString('invalidEscape', offset);
        offset = ESCAPE.lastIndex;
      } else if (code >= SPACE) {
        offset++;
      } else if (code === LINE_FEED || code === CARRIAGE_RETURN) {
        break;
      } else {
        return this.rejectString('controlCharacter', offset);
      }
    }
    return this.rejectString('unterminatedString', offset);
  }

  private rejectString(reason: JsonTokenProblem, offset: number): 'invalid' {
    this.problem = { reason, offset };
    this.end = offset;
    return 'invalid';
  }
}

/** True for a UTF-8 continuation byte or a UTF-16 low surrogate. */
function isContinuation(code: number): boolean {
  return (code & 0xffc0) === 0x80 || (code & 0xfc00) === 0xdc00;
}
