/**
 * The app's mark: a loupe with a keyhole, whose handle is a key's blade. The
 * in-app mark, the icons and the launch screens are all drawn from these paths.
 */
export const APP_MARK = {
  /** The paths lie on Android's adaptive icon canvas. */
  canvasSize: 108,
  /** The part of the canvas that a launcher shows. */
  viewBox: '18 18 72 72',
  strokeWidth: 5.5,
  strokePath:
    'M49,31.5 a16,16 0 1,0 0,32 a16,16 0 1,0 0,-32 M60.5,59 L74.5,73 L70.5,77 M67.5,66 L64,69.5',
  fillPath: 'M46.8,48.4 a4.8,4.8 0 1,1 4.4,0 L52.8,55.5 L45.2,55.5 Z',
} as const;
