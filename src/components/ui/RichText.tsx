import { Span, Text, type TextProps } from './Text';

// Unicode noncharacters delimit emphasis, so that no user data is read as markup.
const BOLD_START = '\ufdd0';
const CODE_START = '\ufdd1';
const EMPHASIS_END = '\ufdd2';
const EMPHASIZED_SEGMENT = /([\ufdd0\ufdd1][^\ufdd2]*\ufdd2)/;

/** Marks an interpolation value for `RichText`. */
export function markBold(text: string): string {
  return BOLD_START + text + EMPHASIS_END;
}

/** Marks an interpolation value for `RichText`. */
export function markCode(text: string): string {
  return CODE_START + text + EMPHASIS_END;
}

export function removeMarks(text: string): string {
  return text.replace(/[\ufdd0-\ufdd2]/g, '');
}

function renderSegment(segment: string, index: number) {
  // String#split puts the captured separators at odd indexes.
  if (index % 2 === 0) return segment;
  const isMono = segment.startsWith(CODE_START);
  return (
    <Span
      key={index}
      color="text"
      isMono={isMono}
      weight={isMono ? 'regular' : 'semibold'}
    >
      {segment.slice(1, -1)}
    </Span>
  );
}

export function RichText({
  children,
  ...props
}: Omit<TextProps, 'children'> & { children: string }) {
  return (
    <Text {...props}>
      {children.split(EMPHASIZED_SEGMENT).map(renderSegment)}
    </Text>
  );
}
