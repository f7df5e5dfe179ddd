import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance as SystemAppearance } from 'react-native';
import type { Appearance, Theme } from './themes';

/** Makes what the system draws (keyboard, pickers, the window's ground) match the app. */
export function tellSystem(theme: Theme, appearance: Appearance): void {
  SystemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  void setBackgroundColorAsync(theme.colors.page);
}
