import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLOP = 12;
const COMMIT_AT = 88;
const FARTHEST = 128;
const SLIDE_BACK = { duration: 160 };

interface Swipe {
  gesture: PanGesture;
  style: AnimatedStyle<ViewStyle>;
  /** A mouse that lets go of a row also clicks it, which the row must ignore. */
  isMoving: () => boolean;
}

/** The row always slides back, so a recycled one is never found standing open. */
export function useSwipeRight(enabled: boolean, onSwiped: () => void): Swipe {
  const offset = useSharedValue(0);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(enabled)
        .activeOffsetX(SLOP)
        .failOffsetY([-SLOP, SLOP])
        .onUpdate(({ translationX }) => offset.set(clamp(translationX, 0, FARTHEST)))
        .onEnd(({ translationX }, finished) => {
          if (finished && translationX >= COMMIT_AT) scheduleOnRN(onSwiped);
          offset.set(withTiming(0, SLIDE_BACK));
        }),
    [enabled, offset, onSwiped],
  );
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return { gesture, style, isMoving: () => offset.get() > 0 };
}
