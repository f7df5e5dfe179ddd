import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Chip } from './Chip';
import type { ChoiceProps } from './Choice';

/** One of several, in a row that scrolls to keep the choice in view. It pads its own ends. */
export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, { count?: number }>): ReactNode {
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
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.scroller}
      contentContainerStyle={styles.row}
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
  row: { flexDirection: 'row', columnGap: space.sm, paddingHorizontal: space.lg },
});
