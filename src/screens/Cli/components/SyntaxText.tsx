import { Span, Text } from '../../../components/ui';
import type { TextProps } from '../../../components/ui/Text';
import type { SyntaxKind, SyntaxSpan } from '../../../lib/cli/highlight';
import type { ColorName } from '../../../theme';

const COLOR_BY_KIND: Record<SyntaxKind, ColorName> = {
  plain: 'text',
  muted: 'secondaryText',
  command: 'accentText',
  key: 'hash',
  string: 'list',
  number: 'set',
  error: 'dangerText',
};

export function SyntaxText({
  spans,
  ...props
}: TextProps & { spans: readonly SyntaxSpan[] }) {
  return (
    <Text variant="data" {...props}>
      {spans.map(({ text, kind }, index) => (
        <Span
          key={index}
          isMono
          color={COLOR_BY_KIND[kind]}
          weight={kind === 'command' ? 'bold' : 'regular'}
        >
          {text}
        </Span>
      ))}
    </Text>
  );
}
