import { memo } from 'react';
import { View } from 'react-native';
import type { SyntaxRole, SyntaxSpan } from '../../lib/json/highlightJson';
import {
  type ColorName,
  createStyles,
  spacing,
  typography,
  useLayout,
  withAlpha,
} from '../../theme';
import { Span, Text } from '../ui';
import { MAX_FONT_SCALE } from '../ui/Text';

export const COLOR_BY_SYNTAX_ROLE = {
  plain: 'text',
  property: 'hash',
  string: 'list',
  number: 'set',
  literal: 'string',
} satisfies Record<SyntaxRole, ColorName>;

/** The editor's input and its lines must share these, or they wrap differently. */
export const codeTextStyle = {
  ...typography.data,
  lineHeight: 22,
  includeFontPadding: false,
};
export const CODE_PADDING = spacing.md;

const LINE_NUMBER_FONT_SIZE = 11;
const DIGIT_WIDTH = LINE_NUMBER_FONT_SIZE * 0.62;

/** The distance from a line's left edge to its text. A single line has no number. */
export function useGutterWidth(lineCount: number): number {
  const fontScale = Math.min(useLayout().fontScale, MAX_FONT_SCALE);
  if (lineCount <= 1) return CODE_PADDING;
  const digitCount = Math.max(2, String(lineCount).length);
  return Math.ceil(digitCount * DIGIT_WIDTH * fontScale) + 2 * CODE_PADDING;
}

/** The colored parts of a line, for inside a `Text` or an input. */
export function SyntaxSpans({ spans }: { spans: readonly SyntaxSpan[] }) {
  return spans.map(({ role, text }, index) =>
    role === 'plain' ? (
      text
    ) : (
      <Span key={index} color={COLOR_BY_SYNTAX_ROLE[role]}>
        {text}
      </Span>
    ),
  );
}

interface CodeLineProps {
  number?: number;
  spans: readonly SyntaxSpan[];
  gutterWidth: number;
  hasError?: boolean;
  /** The text only takes up its space. */
  isTextHidden?: boolean;
}

export const CodeLine = memo(function CodeLine({
  number,
  spans,
  gutterWidth,
  hasError = false,
  isTextHidden = false,
}: CodeLineProps) {
  const styles = useStyles();
  const isEmpty = spans.every(({ text }) => text === '');
  return (
    <View style={[styles.line, hasError && styles.errorLine]}>
      <View aria-hidden style={{ width: gutterWidth }}>
        {gutterWidth > CODE_PADDING && (
          <Text
            variant="dataSmall"
            color={hasError ? 'dangerText' : 'secondaryText'}
            align="right"
            style={styles.number}
          >
            {number}
          </Text>
        )}
      </View>
      <Text
        variant="data"
        textBreakStrategy="simple"
        style={[styles.text, isTextHidden && styles.hidden]}
      >
        {isEmpty && ' '}
        <SyntaxSpans spans={spans} />
      </Text>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  line: { flexDirection: 'row', paddingRight: CODE_PADDING },
  errorLine: { backgroundColor: withAlpha(colors.dangerFill, 0.14) },
  number: {
    paddingRight: CODE_PADDING,
    fontSize: LINE_NUMBER_FONT_SIZE,
    lineHeight: codeTextStyle.lineHeight,
  },
  text: { ...codeTextStyle, flex: 1 },
  hidden: { opacity: 0 },
}));
