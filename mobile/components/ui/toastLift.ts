import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size } from '@/theme';

let lift = 0;
const listeners = new Set<() => void>();

function setLift(value: number): void {
  lift = Math.max(0, value);
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** How far a toast must rise from its usual place above the tabs. */
export const useToastLift = (): number => useSyncExternalStore(subscribe, () => lift);

/** Keeps toasts off the lowest `height` of the window, while its screen has the focus. */
export function ToastsAbove({ height }: { height: number }): null {
  const needed = height - useSafeAreaInsets().bottom - size.tabBar;
  useFocusEffect(
    useCallback(() => {
      setLift(needed);
      return () => setLift(0);
    }, [needed]),
  );
  return null;
}
