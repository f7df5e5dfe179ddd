import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const WIDE_FROM = 900;

/** Whether there is room for tabs at the side, and for the list beside a ticket. */
export const isWide = (): boolean => Dimensions.get('window').width >= WIDE_FROM;

function onResize(handler: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', handler);
  return () => subscription.remove();
}

export const useIsWide = (): boolean => useSyncExternalStore(onResize, isWide);
