import { renderHook } from '@testing-library/react-native';
import { useSingleTap } from './useSingleTap';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a double tap counts once, and a later tap counts again', () => {
  const handler = jest.fn();
  const tap = renderHook(() => useSingleTap(handler)).result.current;
  tap('first');
  jest.advanceTimersByTime(300);
  tap('slid under the finger');
  jest.advanceTimersByTime(300);
  tap('next');
  expect(handler.mock.calls).toEqual([['first'], ['next']]);
});

test('it stays the same function, and calls the latest handler', () => {
  const [earlier, later] = [jest.fn(), jest.fn()];
  const { result, rerender } = renderHook(useSingleTap, { initialProps: earlier });
  const tap = result.current;
  rerender(later);
  tap();
  expect(result.current).toBe(tap);
  expect(earlier).not.toHaveBeenCalled();
  expect(later).toHaveBeenCalledTimes(1);
});
