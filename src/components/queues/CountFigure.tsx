import { formatCount } from '../../lib/format';
import { typography } from '../../theme';
import { Span, Text } from '../ui';

const UNIT_STYLE = { fontSize: typography.caption.fontSize };

/** A count and its unit, for the end of a row. */
export function CountFigure({ count, unit }: { count: number; unit: string }) {
  return (
    <Text variant="heading" color={count === 0 ? 'secondaryText' : 'text'}>
      {formatCount(count)}
      <Span color="secondaryText" weight="regular" style={UNIT_STYLE}>
        {` ${unit}`}
      </Span>
    </Text>
  );
}
