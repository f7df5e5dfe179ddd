import { useEffect, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type * as GestureViews from './gestureViews';

const AFTER_FIRST_SCREEN_MS = 500;

let loaded: typeof GestureViews | undefined;

async function load(): Promise<typeof loaded> {
  loaded ??= await import('./gestureViews').catch(() => undefined);
  return loaded;
}

export function GestureRoot({ style = { flex: 1 }, ...view }: ViewProps): ReactNode {
  return <View {...view} style={style} />;
}

/** They are a third of the app's code, so they load just after its first screen. */
export function preloadGestureViews(): void {
  requestAnimationFrame(() => setTimeout(load, AFTER_FIRST_SCREEN_MS));
}

export function useGestureViews(): typeof loaded {
  const [views, setViews] = useState(loaded);
  useEffect(() => {
    const request = (): void => void load().then(setViews);
    request();
    addEventListener('online', request);
    return () => removeEventListener('online', request);
  }, []);
  return views;
}
