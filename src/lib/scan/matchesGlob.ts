import type { ByteString } from '../bytes/byteString';

const NO_MATCH = -1;

/** The server compares a range's bytes as C's `char`, which is signed on x86. */
function toSignedByte(character: string): number {
  return (character.charCodeAt(0) << 24) >> 24;
}

function isInRange(byte: string, first: string, last: string): boolean {
  const bounds = [toSignedByte(first), toSignedByte(last)];
  const value = toSignedByte(byte);
  return Math.min(...bounds) <= value && value <= Math.max(...bounds);
}

/** Matches `byte` against the class whose `[` is at `startIndex`. An unclosed class ends with the pattern. */
function matchClass(pattern: string, startIndex: number, byte: string): number {
  const isNegated = pattern[startIndex + 1] === '^';
  let index = startIndex + (isNegated ? 2 : 1);
  let isMember = false;
  while (index < pattern.length && pattern[index] !== ']') {
    const first = pattern.charAt(index);
    if (first === '\\' && index + 1 < pattern.length) {
      isMember ||= pattern[index + 1] === byte;
      index += 2;
    } else if (pattern[index + 1] === '-' && index + 2 < pattern.length) {
      isMember ||= isInRange(byte, first, pattern.charAt(index + 2));
      index += 3;
    } else {
      isMember ||= first === byte;
      index += 1;
    }
  }
  return isMember === isNegated
    ? NO_MATCH
    : Math.min(index + 1, pattern.length);
}

/** Returns the index after the element at `index` if it matches `byte`, or NO_MATCH. */
function matchElement(pattern: string, index: number, byte: string): number {
  const character = pattern[index];
  if (character === '?') return index + 1;
  if (character === '[') return matchClass(pattern, index, byte);
  const isEscape = character === '\\' && index + 1 < pattern.length;
  const literalIndex = isEscape ? index + 1 : index;
  return pattern[literalIndex] === byte ? literalIndex + 1 : NO_MATCH;
}

/** Applies the rules of SCAN's MATCH on the device, to a key that the server did not list. */
export function matchesGlob(pattern: ByteString, name: ByteString): boolean {
  // The server's matcher never accepts a wildcard for the empty name. SCAN skips it for `*`.
  if (name === '') return pattern === '' || pattern === '*';
  let patternIndex = 0;
  let nameIndex = 0;
  let lastStar: { patternIndex: number; nameIndex: number } | undefined;
  while (nameIndex < name.length) {
    if (pattern[patternIndex] === '*') {
      lastStar = { patternIndex: ++patternIndex, nameIndex };
      continue;
    }
    patternIndex = matchElement(pattern, patternIndex, name.charAt(nameIndex));
    if (patternIndex !== NO_MATCH) {
      nameIndex++;
    } else if (lastStar === undefined) {
      return false;
    } else {
      patternIndex = lastStar.patternIndex;
      nameIndex = ++lastStar.nameIndex;
    }
  }
  return /^\**$/.test(pattern.slice(patternIndex));
}
