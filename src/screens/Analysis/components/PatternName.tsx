import { Span, Text } from '../../../components/ui';
import type { ByteString } from '../../../lib/bytes/byteString';
import { formatPattern } from '../../../lib/scan/pattern';

/** A wildcard, or an escape, which may be that of a literal asterisk. */
const WILDCARD_OR_ESCAPE = /(\*|\\.)/;

interface PatternNameProps {
  glob: ByteString;
  isHeading?: boolean;
}

/** A pattern as it would be typed, with its wildcards marked. */
export function PatternName({ glob, isHeading = false }: PatternNameProps) {
  const parts = (formatPattern(glob) || '""').split(WILDCARD_OR_ESCAPE);
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      variant="data"
      weight={isHeading ? 'bold' : undefined}
      numberOfLines={isHeading ? undefined : 2}
    >
      {parts.map((part, index) =>
        part === '*' ? (
          <Span key={index} isMono weight="bold" color="accentText">
            {part}
          </Span>
        ) : (
          part
        ),
      )}
    </Text>
  );
}
