import { asBytes, type ByteString } from '../bytes/byteString';
import { escapeGlob } from '../scan/pattern';
import { createSegmenter } from './createSegmenter';
import { getSegmentShape, joinWildcards, WILDCARD } from './segmentShape';

/** What an analysis has learned about the names. It is plain data, and assigns each name to one pattern. */
export interface PatternRules {
  separators: readonly ByteString[];
  /** The glob that was analyzed, unless it was `*`. A name outside it is in no row. */
  scope?: ByteString;
  /**
   * The positions at which a segment takes many values, each as the template up
   * to its wildcard and separator, with the values that keep their own pattern.
   */
  variablePositions: readonly (readonly [string, readonly string[]])[];
}

/** `template` is a name with `WILDCARD` for its variable parts. The glob matches every name of it, and usually more. */
export function toGlob(template: string): ByteString {
  const literalParts = joinWildcards(template).split(WILDCARD);
  return asBytes(
    literalParts.map((part) => escapeGlob(asBytes(part))).join('*'),
  );
}

/** The returned function gives the glob of the one pattern that a name belongs to. */
export function createClassifier(
  rules: PatternRules,
): (name: ByteString) => ByteString {
  const splitSegments = createSegmenter(rules.separators);
  const fixedValuesByPosition = new Map(rules.variablePositions);
  return (name) => {
    const parts = splitSegments(name);
    let template = '';
    for (let index = 0; index < parts.length; index += 2) {
      const shape = getSegmentShape(parts[index] ?? '');
      const separator = parts[index + 1] ?? '';
      const position = template + WILDCARD + separator;
      const isFixed = fixedValuesByPosition.get(position)?.includes(shape);
      template = isFixed === false ? position : template + shape + separator;
    }
    return toGlob(template);
  };
}
