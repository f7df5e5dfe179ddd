import { StyleSheet } from 'react-native';
import { space } from '@/theme';

/** Fields that stand two abreast where there is room: narrow ones on a phone, wide on a desktop. */
export const grid = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  narrow: { flexGrow: 1, flexBasis: '40%', minWidth: 140 },
  wide: { flexGrow: 1, flexBasis: '40%', minWidth: 240 },
});
