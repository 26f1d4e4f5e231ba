export * from './colors';
export * from './metrics';
export * from './useLayout';
export * from './useTheme';
