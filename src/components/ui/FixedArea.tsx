import type { ReactNode } from 'react';
import { HEADER_MAX_FONT_SCALE } from './Header';
import { MaxFontScaleContext } from './Text';

/** For content that does not scroll: its text grows only as far as the header's. */
export function FixedArea({ children }: { children: ReactNode }) {
  return (
    <MaxFontScaleContext value={HEADER_MAX_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}
