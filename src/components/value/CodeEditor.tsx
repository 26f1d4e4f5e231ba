import {
  memo,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type TextInputInstance, View } from 'react-native';
import { highlightJson } from '../../lib/json/highlightJson';
import { findTextOffset, type TextPosition } from '../../lib/json/validateJson';
import { createStyles, radius } from '../../theme';
import { HighlightedInput } from '../HighlightedInput';
import {
  CODE_PADDING,
  CodeLine,
  codeTextStyle,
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
  /** Focuses the input and selects the character at `position`, which scrolls it into view. */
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
 * A native text input under a layer of numbered, highlighted lines that wrap as
 * it does. Long text is edited without that layer, in a field that scrolls.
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

  const inputRef = useRef<TextInputInstance>(null);
  // Controlled only until the input reports a selection of its own.
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  useImperativeHandle(ref, () => ({
    moveCaret(position) {
      const start = findTextOffset(text, position);
      setSelection({ start, end: Math.min(start + 1, text.length) });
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
      <HighlightedInput
        ref={inputRef}
        aria-label={label}
        selection={selection}
        onSelectionChange={() => setSelection(undefined)}
        isTextVisible={!isJson || !isDecorated}
        editable={!isReadOnly}
        scrollEnabled={!isDecorated}
        placeholder={placeholder}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={[styles.input, { paddingLeft: gutterWidth }]}
      >
        <View style={styles.lines}>
          {lines.map((line, index) => (
            <EditorLine
              key={index}
              line={line}
              number={index + 1}
              gutterWidth={gutterWidth}
              isJson={isJson}
              hasError={index + 1 === errorLineNumber}
            />
          ))}
        </View>
      </HighlightedInput>
    </View>
  );
}

interface EditorLineProps {
  line: string;
  number: number;
  gutterWidth: number;
  isJson: boolean;
  hasError: boolean;
}

const EditorLine = memo(function EditorLine({
  line,
  isJson,
  ...lineProps
}: EditorLineProps) {
  return (
    <CodeLine
      {...lineProps}
      spans={isJson ? highlightJson(line) : [{ role: 'plain', text: line }]}
      isTextHidden={!isJson}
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
    paddingTop: CODE_PADDING,
    paddingBottom: CODE_PADDING,
    paddingRight: CODE_PADDING,
  },
}));
