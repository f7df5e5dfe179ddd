import { closeTopOverlay, isOverlayOpen } from '@/components/ui/openOverlays';

/**
 * While a sheet or dialog is open, Back closes it and leaves the screen alone: the step is hidden
 * from React Navigation and taken back. Call this before React Navigation starts to listen.
 */
export function giveBrowserBackToOverlays(): void {
  const browser: Navigation | undefined = window.navigation;
  let step: { byUser: boolean; fromKey?: string } = { byUser: true };
  let returning = false;

  browser?.addEventListener('navigate', ({ userInitiated }) => {
    if (!returning) step = { byUser: userInitiated, fromKey: browser.currentEntry?.key };
  });

  window.addEventListener('popstate', (event) => {
    if (!returning && !(step.byUser && isOverlayOpen())) return;
    event.stopImmediatePropagation();
    const hasReturned = returning && browser?.currentEntry?.key === step.fromKey;
    returning = !hasReturned;
    if (hasReturned) closeTopOverlay();
    else if (step.fromKey) browser?.traverseTo(step.fromKey);
    // Without the Navigation API, the step is taken to be one Back.
    else history.forward();
  });
}
