import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { grid, useNarrowField } from './grid';

test.each([
  [390, 1, 'half'],
  [390, 2, 'whole'],
  [320, 1, 'whole'],
  [1024, 2, 'half'],
])('at %i wide and text size %i, a narrow field takes a %s row', (width, fontScale, share) => {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });
  expect(renderHook(useNarrowField).result.current).toBe(grid[share]);
});
