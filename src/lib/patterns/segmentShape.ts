/** Stands for a variable part of a name. No byte has this code. */
export const WILDCARD = '\uffff';

/** Text without these holds no ID. */
const ID_HINT = /[\d@A-Z\uffff]|[a-f]{12}/;
const EMAIL_ADDRESS = /^[^@]+@[^@.]+\.[^@]+$/;
const WORD = /[\dA-Za-z\uffff]+/g;
/** Words whose digits are part of their meaning. */
const TECHNICAL_TERM =
  /^(?:v\d{1,2}|s3|ec2|oauth2|utf8|base64|sha\d+|md5|ipv[46])$/i;
const NUMBER_OR_HEX = /^(?:\d+|(?=.*\d)[\da-f]{6,}|[a-f]{12,})$/i;
/** Such as `user42` or `userId42`. */
const WORD_WITH_NUMBER =
  /^([A-Z]?[a-z]{0,12}(?:[A-Z][a-z]{1,12})?)(?:\d+|\uffff)$/;
/** Base64 or a similar alphabet, after an optional word such as `sess_`. */
const ENCODED_TOKEN = /^([a-z]{3,}[_-])?([\w+/=-]{20,})$/;
const MIN_TOKEN_LENGTH = 6;
const MIN_LETTER_TOKEN_LENGTH = 12;
/** An ID that has punctuation inside, such as an IP address, is one wildcard. */
const WILDCARD_RUN = /\uffff(?:[-_. @+=]*\uffff)+/g;

/** Random letters are in upper case about half of the time, and a word in camel case rarely is. */
function hasRandomCase(text: string): boolean {
  const letters = text.replace(/[^A-Za-z]/g, '');
  const upperCaseShare = letters.replace(/[a-z]/g, '').length / letters.length;
  return upperCaseShare > 0.25 && upperCaseShare < 0.8;
}

function isRandomToken(word: string): boolean {
  return /\d/.test(word)
    ? word.length >= MIN_TOKEN_LENGTH
    : word.length >= MIN_LETTER_TOKEN_LENGTH && hasRandomCase(word);
}

function getWordShape(word: string): string {
  if (TECHNICAL_TERM.test(word)) return word;
  if (NUMBER_OR_HEX.test(word)) return WILDCARD;
  const letters = WORD_WITH_NUMBER.exec(word)?.[1];
  if (letters !== undefined) return letters + WILDCARD;
  return word.includes(WILDCARD) || isRandomToken(word) ? WILDCARD : word;
}

export function joinWildcards(text: string): string {
  return text.replace(WILDCARD_RUN, WILDCARD);
}

/** Replaces whatever looks like an ID in `segment` with `WILDCARD`. */
export function getSegmentShape(segment: string): string {
  if (/^\d+$/.test(segment)) return WILDCARD;
  if (!ID_HINT.test(segment)) return segment;
  if (EMAIL_ADDRESS.test(segment)) return WILDCARD;
  const [, label = '', token] = ENCODED_TOKEN.exec(segment) ?? [];
  if (token && (token.endsWith('=') || hasRandomCase(token))) {
    return label + WILDCARD;
  }
  return joinWildcards(segment.replace(WORD, getWordShape));
}
