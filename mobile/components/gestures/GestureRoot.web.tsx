import { useEffect, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type * as GestureViews from './gestureViews';

const AFTER_FIRST_SCREEN_MS = 1500;

let loaded: typeof GestureViews | undefined;

/** A load that fails is tried again at the next use. */
async function load(): Promise<typeof loaded> {
  loaded ??= await import('./gestureViews').catch(() => undefined);
  return loaded;
}

/** The gesture views are a third of the app's code, so they load after its first screen. */
export function GestureRoot({ style = { flex: 1 }, ...view }: ViewProps): ReactNode {
  useEffect(() => {
    const timer = setTimeout(load, AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View {...view} style={style} />;
}

export function useGestureViews(): typeof loaded {
  const [views, setViews] = useState(loaded);
  useEffect(() => void load().then(setViews), []);
  return views;
}
