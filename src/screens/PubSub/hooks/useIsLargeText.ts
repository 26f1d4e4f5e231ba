import { useLayout } from '../../../theme';

const LARGE_FONT_SCALE = 1.3;

/** Rows stack only under large text. A narrow phone needs its height for the feed. */
export function useIsLargeText(): boolean {
  return useLayout().fontScale >= LARGE_FONT_SCALE;
}
