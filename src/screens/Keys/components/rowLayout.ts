import { CARD_PADDING } from '../../../components/ui';

const INDENT_WIDTH = 16;
/** Deeper rows are not indented further, which leaves room for their names. */
const MAX_INDENTED_DEPTH = 5;

export const rowStyle = {
  minHeight: 51,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 10,
  paddingHorizontal: CARD_PADDING,
  paddingVertical: 6,
} as const;

export function getIndentStyle(depth: number) {
  const indent = Math.min(depth, MAX_INDENTED_DEPTH) * INDENT_WIDTH;
  return { paddingLeft: CARD_PADDING + indent };
}
