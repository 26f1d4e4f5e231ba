import { useWindowDimensions } from 'react-native';

const WIDE_MIN_WIDTH = 720;
/** Keeps a phone in landscape on the phone layout. */
const WIDE_MIN_HEIGHT = 480;
const PERMANENT_DRAWER_MIN_WIDTH = 1000;
const COMPACT_MAX_WIDTH = 340;
const LARGE_MIN_FONT_SCALE = 1.3;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= WIDE_MIN_WIDTH && height >= WIDE_MIN_HEIGHT;
  return {
    /** Split view, dialogs instead of bottom sheets. */
    isWide,
    hasPermanentDrawer: isWide && width >= PERMANENT_DRAWER_MIN_WIDTH,
    /** A phone in landscape. */
    isShort: height < WIDE_MIN_HEIGHT,
    /** A narrow window or large text: rows of controls should stack. */
    isCompact: width / fontScale <= COMPACT_MAX_WIDTH,
    /** For rows that stack under large text, but not in a narrow window. */
    isLargeText: fontScale >= LARGE_MIN_FONT_SCALE,
    fontScale,
  };
}
