import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

const listeners: (() => void)[] = [];

/** Gives the browser's Back to the latest caller, and keeps the screen that it would remove. */
export function useBrowserBack(onBack: () => void): void {
  const navigation = useNavigation();
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    function listener(): void {
      if (listeners.at(-1) === listener) goBack();
    }
    listeners.push(listener);
    const stopKeeping = navigation.addListener('beforeRemove', (event) => {
      const { type, source } = event.data.action;
      // An action with a source is a screen leaving of its own accord.
      if (type !== 'GO_BACK' || source) return;
      event.preventDefault();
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
