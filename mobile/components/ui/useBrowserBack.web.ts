import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

const listeners: (() => void)[] = [];

/** Older browsers lack the Navigation API. */
const browserHistory: Navigation | undefined = window.navigation;

/** Gives the browser's Back to the latest caller, and keeps the screen that it would remove. */
export function useBrowserBack(onBack: () => void): void {
  const navigation = useNavigation();
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    function listener(): void {
      if (listeners.at(-1) === listener) goBack();
    }
    listeners.push(listener);
    const entry = browserHistory?.currentEntry;
    const stopKeeping = navigation.addListener('beforeRemove', (event) => {
      const { type, source, payload } = event.data.action;
      // An action with a source is a screen leaving of its own accord.
      if (source) return;
      // React Navigation doesn't know the entries from before a reload. It resets to such an
      // entry's link, with a state that has no key yet, and can't find its way back from there.
      const isLost = entry && type === 'RESET' && !(payload && 'key' in payload);
      if (type !== 'GO_BACK' && !isLost) return;
      event.preventDefault();
      if (isLost) browserHistory?.traverseTo(entry.key);
      listener();
    });
    // A change of tab removes no screen, so it can only be followed.
    const stopFollowing = navigation.addListener('blur', listener);
    return () => {
      listeners.splice(listeners.indexOf(listener), 1);
      stopKeeping();
      stopFollowing();
    };
  }, [navigation]);
}
