import { darkColors, darkPairs, lightColors, lightPairs } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: typeof lightColors;
  /** Fill and text of badges and notices. Each keeps a contrast of 4.5. */
  pairs: typeof lightPairs;
  /** Values for `boxShadow`. */
  shadows: { card: string; floating: string };
}

export type Appearance = Theme['scheme'] | 'system';

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    pairs: lightPairs,
    shadows: { card: '0 1px 4px #0000001F', floating: '0 4px 20px #00000038' },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    pairs: darkPairs,
    shadows: { card: '0 1px 4px #00000066', floating: '0 4px 20px #000000B3' },
  },
};
