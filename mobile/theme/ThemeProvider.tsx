import { createContext, use, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { tellSystem } from './tellSystem';
import { THEMES, type Appearance, type Theme } from './themes';

const CurrentTheme = createContext(THEMES.light);

interface Props {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];
  useLayoutEffect(() => tellSystem(theme, appearance), [theme, appearance]);
  return <CurrentTheme value={theme}>{children}</CurrentTheme>;
}

export const useTheme = (): Theme => use(CurrentTheme);

/** Makes a hook for a style sheet, which is built once for each theme. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (theme: Theme) => Sheet & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Sheet {
  const sheets: Partial<Record<Theme['scheme'], Sheet>> = {};
  const sheetFor = (theme: Theme): Sheet =>
    (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
