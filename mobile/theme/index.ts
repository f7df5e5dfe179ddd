export type { ColorName, PairName } from './colors';
export { radius, size, space } from './scales';
export { themedStyles, ThemeProvider, useTheme } from './ThemeProvider';
export { fonts, typeScale } from './typography';
