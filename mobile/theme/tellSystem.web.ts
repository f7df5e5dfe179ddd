import type { Theme } from './themes';

/** Makes what the browser draws (scroll bars, menus, focus rings) match the app. */
export function tellSystem({ scheme, colors }: Theme): void {
  document.documentElement.style.colorScheme = scheme;
  document.body.style.backgroundColor = colors.page;
}
