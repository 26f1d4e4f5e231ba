/** Sizes and safe-area insets, in points. */
export const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
};

export type DeviceName = keyof typeof DEVICES;
