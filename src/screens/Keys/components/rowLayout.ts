import { CARD_PADDING } from '../../../components/ui';
import { spacing, typography } from '../../../theme';

const INDENT_WIDTH = 16;
/** Deeper rows are not indented further, which leaves room for their names. */
const MAX_INDENTED_DEPTH = 5;
/** The advance of each character of the data font, in em. */
const CHARACTER_WIDTH = 0.6;
/** With the gap after them. */
const BADGE_WIDTH = 72;
const CHECKBOX_WIDTH = 30;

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

interface NameLayout {
  listWidth: number;
  depth: number;
  fontScale: number;
  hasBadge: boolean;
  hasCheckbox: boolean;
}

/** Returns about how many characters of a name fit on a row. */
export function getMaxNameLength(layout: NameLayout): number {
  const { listWidth, depth, fontScale, hasBadge, hasCheckbox } = layout;
  const margins = 2 * (spacing.lg + 1) + CARD_PADDING;
  const width =
    listWidth -
    margins -
    getIndentStyle(depth).paddingLeft -
    (hasBadge ? BADGE_WIDTH * fontScale : 0) -
    (hasCheckbox ? CHECKBOX_WIDTH : 0);
  const fontSize = typography.data.fontSize * fontScale;
  return Math.floor(width / (CHARACTER_WIDTH * fontSize));
}
