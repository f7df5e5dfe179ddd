import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { createSignal } from '@/services/signal';

// A sheet or dialog goes when its screen does, so whatever would change the screen looks here first.

const closers: (() => void)[] = [];
const closed = createSignal<void>();

export const isOverlayOpen = (): boolean => closers.length > 0;

/** As Escape would, so one that holds unsaved input asks first. */
export const closeTopOverlay = (): void => closers.at(-1)?.();

export const onOverlayClosed = closed.subscribe;

export function useListedAsOpen(onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const closer = (): void => close();
    closers.push(closer);
    return () => {
      closers.splice(closers.indexOf(closer), 1);
      closed.emit();
    };
  }, []);
}

/** Holds `due` back until no sheet or dialog is open. */
export const useAfterOverlays = (due: boolean): boolean =>
  useSyncExternalStore(onOverlayClosed, () => due && !isOverlayOpen());
