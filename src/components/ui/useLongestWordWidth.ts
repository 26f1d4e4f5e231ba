import { typography, useLayout } from '../../theme';
import { MAX_FONT_SCALE } from './Text';

/** The average width of Inter's semibold letters in a word, in ems, rounded up. */
const LETTER_WIDTH = 0.6;

/**
 * Estimates the width that `label` needs to wrap only between its words. Yoga
 * has no `min-content`, so a label that shares a row takes this as its `minWidth`.
 */
export function useLongestWordWidth(
  label: string,
  variant: keyof typeof typography,
): number {
  const fontScale = Math.min(useLayout().fontScale, MAX_FONT_SCALE);
  const letterCount = Math.max(...label.split(' ').map((word) => word.length));
  return letterCount * LETTER_WIDTH * typography[variant].fontSize * fontScale;
}
