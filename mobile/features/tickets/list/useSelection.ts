import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface Selection {
  /** Undefined while the user isn't selecting. */
  selected: ReadonlySet<string> | undefined;
  select: (ids: readonly string[]) => void;
  toggle: (id: string) => void;
  end: () => void;
}

/** A ticket that leaves the list leaves the selection, so nothing out of view is acted on. */
export function useSelection(listed: readonly string[]): Selection {
  const [ticked, setTicked] = useState<ReadonlySet<string>>();
  const selected = useMemo(
    () => ticked && new Set(listed.filter((id) => ticked.has(id))),
    [ticked, listed],
  );

  const toggle = useCallback((id: string) => {
    setTicked((was) => {
      const next = new Set(was);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  const selecting = ticked !== undefined;
  useFocusEffect(
    useCallback(() => {
      if (!selecting || Platform.OS !== 'android') return undefined;
      const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
        setTicked(undefined);
        return true;
      });
      return () => backButton.remove();
    }, [selecting]),
  );

  return {
    selected,
    toggle,
    select: (ids) => setTicked(new Set(ids)),
    end: () => setTicked(undefined),
  };
}
