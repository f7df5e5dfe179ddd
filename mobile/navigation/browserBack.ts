/** On a phone, a modal hears of the back button by itself. */
export function giveBrowserBackToOverlays(): void {}
