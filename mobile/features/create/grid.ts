import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { space } from '@/theme';

/** Fields that stand two abreast where there is room: narrow ones on a phone, wide on a desktop. */
export const grid = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  // A browser reports no text size, but with `auto` it keeps a field as wide as its longest word.
  half: { flexGrow: 1, flexBasis: '40%', minWidth: 'auto', maxWidth: '100%' },
  whole: { width: '100%' },
  wide: { flexGrow: 1, flexBasis: '40%', minWidth: 240 },
});

const LEAST_WIDTH_FOR_TWO = 356;

/** A narrow field takes half a row, or all of it on a small phone or with large text. */
export function useNarrowField(): ViewStyle {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_WIDTH_FOR_TWO ? grid.whole : grid.half;
}
