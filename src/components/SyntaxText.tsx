import { Text as NativeText } from 'react-native';
import { Text } from './ui';
import type { TextProps } from './ui/Text';
import type { SyntaxSpan } from '../lib/cli/highlight';
import { createStyles, fonts } from '../theme';

/** A reply has thousands of spans, so muted ones are bare strings and the rest share their styles. */
export function SyntaxText({
  spans,
  ...props
}: TextProps & { spans: readonly SyntaxSpan[] }) {
  const styles = useStyles();
  return (
    <Text variant="data" color="secondaryText" {...props}>
      {spans.map(({ text, kind }, index) =>
        kind === 'muted' ? (
          text
        ) : (
          <NativeText key={index} style={styles[kind]}>
            {text}
          </NativeText>
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plain: { color: colors.text },
  command: { color: colors.accentText, fontFamily: fonts.monoBold },
  key: { color: colors.hash },
  string: { color: colors.list },
  number: { color: colors.set },
  error: { color: colors.dangerText },
}));
