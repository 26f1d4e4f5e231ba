import { StyleSheet, Text, TextInput, View } from 'react-native';
import type { StyledTextInputProps } from '../../src/services/DeviceServices';

/** A textarea neither styles its text nor grows, so a copy above it does both. */
export function OverlayTextInput({
  children,
  style,
  ...props
}: StyledTextInputProps) {
  return (
    <View style={styles.frame}>
      <TextInput
        {...props}
        style={[
          StyleSheet.absoluteFill,
          style,
          !props.scrollEnabled && styles.clipped,
          !!children && styles.transparent,
        ]}
      />
      {!props.scrollEnabled && (
        <Text
          aria-hidden
          style={[style, styles.copy, !children && styles.transparent]}
        >
          {children || props.value}
          {/* Gives an empty last line its height. */}{' '}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  clipped: { overflow: 'hidden' },
  transparent: { color: 'transparent' },
  copy: { pointerEvents: 'none' },
});
