import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { splitName } from '../../lib/browser/splitName';
import type { ByteString } from '../../lib/bytes/byteString';
import { formatName } from '../../lib/bytes/nameText';
import { typography } from '../../theme';
import { Span, Text, type TextProps } from './Text';

const MAX_DISPLAYED_BYTE_COUNT = 1000;
/** About what one line holds on a phone. */
const LINE_LENGTH = 34;

interface KeyNameProps extends Omit<TextProps, 'children'> {
  name: ByteString;
  /** The names around this one in a list. */
  neighbors?: readonly ByteString[];
  /** The most characters that fit. */
  maxLength?: number;
  /** Larger and bolder, for the heading of a key. */
  isProminent?: boolean;
}

const formatText = (name: ByteString) =>
  formatName(name, MAX_DISPLAYED_BYTE_COUNT);

/** A name with the part that tells it from its neighbors emphasized, or else its last segment. */
export const KeyName = memo(function KeyName({
  name,
  neighbors = [],
  numberOfLines = 1,
  // The platforms shorten text in its middle only on a single line.
  maxLength = numberOfLines > 1 ? numberOfLines * LINE_LENGTH : Infinity,
  isProminent = false,
  style,
  ...props
}: KeyNameProps) {
  const { prefix, distinct, suffix } = splitName(
    formatText(name),
    neighbors.map(formatText),
    maxLength,
  );
  return (
    <Text
      variant="data"
      weight={isProminent ? 'bold' : undefined}
      numberOfLines={numberOfLines}
      ellipsizeMode={numberOfLines === 1 ? 'middle' : 'tail'}
      {...props}
      style={[styles.name, isProminent && styles.prominent, style]}
    >
      <Span isMono color="secondaryText">
        {prefix}
      </Span>
      {neighbors.length > 0 && prefix + suffix !== '' ? (
        <Span isMono weight="bold">
          {distinct}
        </Span>
      ) : (
        distinct
      )}
      {suffix !== '' && (
        <Span isMono color="secondaryText">
          {suffix}
        </Span>
      )}
    </Text>
  );
});

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  prominent: { fontSize: typography.body.fontSize },
});
