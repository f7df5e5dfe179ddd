/** React Native for Web gives the space bar to buttons alone. These props give it to any role. */
export const pressOnSpace = (press?: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    press?.();
  },
});
