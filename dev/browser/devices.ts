export interface Device {
  /** In points, like `height` and `insets`. */
  width: number;
  height: number;
  insets: { top?: number; right?: number; bottom?: number; left?: number };
  /** The system's text size. Defaults to 1. */
  fontScale?: number;
}

const phone = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };

export const DEVICES = {
  phone,
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  landscape: {
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
  },
  'large-text': { ...phone, fontScale: 2 },
} satisfies Record<string, Device>;

export type DeviceName = keyof typeof DEVICES;
