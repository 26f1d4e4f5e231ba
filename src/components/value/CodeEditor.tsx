import {
  memo,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, type TextInputInstance, View } from 'react-native';
import { highlightJson } from '../../lib/json/highlightJson';
import { findTextOffset, type TextPosition } from '../../lib/json/validateJson';
import { createStyles, radius } from '../../theme';
import { HighlightedInput } from '../HighlightedInput';
import { Span } from '../ui';
import { useSheetDragLock } from '../ui/sheets/useSheetDragLock';
import {
  CODE_PADDING,
  CodeLine,
  codeTextStyle,
  SyntaxSpans,
  useGutterWidth,
} from './CodeLine';

const MAX_DECORATED_LENGTH = 8 * 1024;
const MAX_DECORATED_LINE_COUNT = 200;

/** True if `text` is short enough to redraw with line numbers and colors on every keystroke. */
export function canDecorateText(text: string): boolean {
  return (
    text.length <= MAX_DECORATED_LENGTH &&
    text.split('\n').length <= MAX_DECORATED_LINE_COUNT
  );
}

export interface CodeEditorHandle {
  /** Focuses the input with its caret at `position`, which scrolls it into view. */
  moveCaret: (position: TextPosition) => void;
}

interface CodeEditorProps {
  ref?: Ref<CodeEditorHandle>;
  /** The accessibility label. */
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  isJson?: boolean;
  errorLineNumber?: number;
  placeholder?: string;
  isReadOnly?: boolean;
  onFocusChange?: (isFocused: boolean) => void;
}

/**
 * A native text input with colors and line numbers. Long text is edited without
 * them, in a field that scrolls.
 */
export function CodeEditor({
  ref,
  label,
  text,
  onChangeText,
  isJson = false,
  errorLineNumber,
  placeholder,
  isReadOnly = false,
  onFocusChange,
}: CodeEditorProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isDecorated = canDecorateText(text);
  const lines = isDecorated ? text.split('\n') : [];
  const gutterWidth = useGutterWidth(lines.length);

  useSheetDragLock(!isDecorated);

  const inputRef = useRef<TextInputInstance>(null);
  // Controlled only until the input reports a selection of its own.
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  useImperativeHandle(ref, () => ({
    moveCaret(position) {
      const start = findTextOffset(text, position);
      setSelection({ start, end: start });
    },
  }));
  useEffect(() => {
    if (selection) inputRef.current?.focus();
  }, [selection]);

  function changeFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View
      style={[
        styles.card,
        !isDecorated && styles.scrollingCard,
        isFocused && styles.focusedCard,
      ]}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.lines]}>
        {lines.map((line, index) => (
          <GutterLine
            key={index}
            line={line}
            number={index + 1}
            gutterWidth={gutterWidth}
            hasError={index + 1 === errorLineNumber}
          />
        ))}
      </View>
      <HighlightedInput
        ref={inputRef}
        aria-label={label}
        selection={selection}
        onSelectionChange={() => setSelection(undefined)}
        editable={!isReadOnly}
        scrollEnabled={!isDecorated}
        placeholder={placeholder}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={[styles.input, { paddingLeft: gutterWidth }]}
      >
        {isJson && isDecorated && text !== '' && (
          <Span>
            {lines.map((line, index) => (
              <HighlightedLine
                key={index}
                line={line}
                isLast={index === lines.length - 1}
              />
            ))}
          </Span>
        )}
      </HighlightedInput>
    </View>
  );
}

const HighlightedLine = memo(function HighlightedLine({
  line,
  isLast,
}: {
  line: string;
  isLast: boolean;
}) {
  return (
    <>
      <SyntaxSpans spans={highlightJson(line)} />
      {!isLast && '\n'}
    </>
  );
});

interface GutterLineProps {
  line: string;
  number: number;
  gutterWidth: number;
  hasError: boolean;
}

/** Its hidden text wraps as the input's does, which aligns the number. */
const GutterLine = memo(function GutterLine({
  line,
  ...lineProps
}: GutterLineProps) {
  return (
    <CodeLine
      {...lineProps}
      spans={[{ role: 'plain', text: line }]}
      isTextHidden
    />
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: {
    minHeight: 136,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  scrollingCard: { height: 320 },
  focusedCard: { borderColor: colors.accentStroke },
  lines: { paddingVertical: CODE_PADDING },
  input: {
    ...codeTextStyle,
    flexGrow: 1,
    flexShrink: 1,
    paddingTop: CODE_PADDING,
    paddingBottom: CODE_PADDING,
    paddingRight: CODE_PADDING,
  },
}));
