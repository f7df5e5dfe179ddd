import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Chip } from './Chip';
import type { ChoiceProps } from './Choice';

interface Props<Value> extends ChoiceProps<Value, { count?: number }> {
  /** Shows every chip at once, for a mouse, which can't swipe. */
  wraps?: boolean;
}

/** One of several, in a row that scrolls to keep the choice in view. It pads its own ends. */
export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
  wraps,
}: Props<Value>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [centres, setCentres] = useState<Record<string, number>>({});
  const centre = value === undefined ? undefined : centres[value];

  useEffect(() => {
    if (centre && width) scroller.current?.scrollTo({ x: Math.max(0, centre - width / 2) });
  }, [centre, width]);

  return (
    <ScrollView
      ref={scroller}
      role="radiogroup"
      aria-label={label}
      horizontal={!wraps}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.scroller}
      contentContainerStyle={[styles.row, wraps && styles.wrapping]}
    >
      {options.map(({ value: own, ...chip }) => (
        <Chip
          key={own}
          {...chip}
          role="radio"
          selected={own === value}
          onPress={() => onChange(own)}
          onLayout={({ nativeEvent: { layout } }) =>
            setCentres((known) => ({ ...known, [own]: layout.x + layout.width / 2 }))
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  wrapping: { flexWrap: 'wrap' },
  row: { flexDirection: 'row', columnGap: space.sm, paddingHorizontal: space.lg },
});
