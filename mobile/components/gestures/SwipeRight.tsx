import { useMemo, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SWIPE, type SwipeProps } from './swipe';

/** The row always slides back, so a recycled one is never found standing open. */
export function SwipeRight({ enabled, onSwiped, children }: SwipeProps): ReactNode {
  const offset = useSharedValue(0);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(enabled)
        .activeOffsetX(SWIPE.slop)
        .failOffsetY([-SWIPE.slop, SWIPE.slop])
        .onUpdate(({ translationX }) => offset.set(clamp(translationX, 0, SWIPE.farthest)))
        .onEnd(({ translationX }, finished) => {
          if (finished && translationX >= SWIPE.commitAt) scheduleOnRN(onSwiped);
          offset.set(withTiming(0, { duration: SWIPE.slideBackMs }));
        }),
    [enabled, offset, onSwiped],
  );
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
