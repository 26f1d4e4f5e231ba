import { useEffect, useRef } from 'react';
import {
  StyleSheet,
  Text,
  TextInput,
  View,
  type ViewInstance,
} from 'react-native';
import type { StyledTextInputProps } from '../../src/services/DeviceServices';

/** A native input scrolls to a caret that is set from code. A textarea does not. */
function scrollToOffset(textarea: HTMLTextAreaElement, offset: number): void {
  const { value, selectionStart, selectionEnd, clientHeight } = textarea;
  textarea.value = value.slice(0, offset);
  const caretY = textarea.scrollHeight;
  textarea.value = value;
  textarea.setSelectionRange(selectionStart, selectionEnd);
  textarea.scrollTop = caretY > clientHeight ? caretY - clientHeight / 2 : 0;
}

/** A textarea neither styles its text nor grows, so a copy above it does both. */
export function OverlayTextInput({
  children,
  style,
  ...props
}: StyledTextInputProps) {
  const frameRef = useRef<ViewInstance>(null);
  const { selection } = props;
  useEffect(() => {
    const frame = frameRef.current as unknown as HTMLElement | null;
    const textarea = frame?.querySelector('textarea');
    if (textarea && selection) scrollToOffset(textarea, selection.start);
  }, [selection]);

  return (
    <View ref={frameRef} style={styles.frame}>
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
