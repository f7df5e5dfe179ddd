import { useLayoutEffect, type ReactNode, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  index: number;
  ref: RefObject<(View & HTMLElement) | null>;
}

/** The cells that stand in order, each with its row. */
const rows = new WeakMap<Element, number>();

function moveIntoOrder(cell: Element, index: number): void {
  rows.set(cell, index);
  const placed = [...(cell.parentElement?.children ?? [])].filter((other) => rows.has(other));
  const next = placed.find((other) => (rows.get(other) ?? 0) > index);
  if (placed[placed.indexOf(cell) + 1] === next) return;
  cell.parentElement?.insertBefore(cell, next ?? null);
}

/** FlashList recycles cells where they stand, but Tab and screen readers follow the page's order. */
export function ListCell({ index, ref, onLayout, ...view }: Props): ReactNode {
  useLayoutEffect(() => {
    const cell = ref.current;
    if (!cell) return undefined;
    moveIntoOrder(cell, index);
    return () => void rows.delete(cell);
  }, [ref, index]);

  return (
    <View
      {...view}
      ref={ref}
      onLayout={(event) => {
        // A browser reports layout late, and FlashList throws for a row that has gone since.
        if (ref.current && rows.get(ref.current) === index) onLayout?.(event);
      }}
    />
  );
}
