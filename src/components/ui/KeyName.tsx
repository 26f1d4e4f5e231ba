import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ByteString } from '../../lib/bytes/byteString';
import { toPreviewText } from '../../lib/bytes/escapedText';
import { typography } from '../../theme';
import { Span, Text, type TextProps } from './Text';

const MAX_DISPLAYED_BYTE_COUNT = 1000;

interface KeyNameProps extends Omit<TextProps, 'children'> {
  name: ByteString;
  /** Larger and bolder, for the heading of a key. */
  isProminent?: boolean;
}

/** A key name with everything up to its last colon dimmed. */
export const KeyName = memo(function KeyName({
  name,
  isProminent = false,
  numberOfLines = 1,
  style,
  ...props
}: KeyNameProps) {
  const { t } = useTranslation();
  const text = toPreviewText(name, MAX_DISPLAYED_BYTE_COUNT);
  const prefixLength = text.slice(0, -1).lastIndexOf(':') + 1;
  return (
    <Text
      variant="data"
      weight={isProminent ? 'bold' : undefined}
      numberOfLines={numberOfLines}
      // Android truncates in the middle only on a single line.
      ellipsizeMode={numberOfLines === 1 ? 'middle' : 'tail'}
      {...props}
      style={[styles.name, isProminent && styles.prominent, style]}
    >
      <Span isMono color="secondaryText">
        {text === '' ? t('emptyKeyName') : text.slice(0, prefixLength)}
      </Span>
      {text.slice(prefixLength)}
    </Text>
  );
});

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  prominent: { fontSize: typography.body.fontSize },
});
