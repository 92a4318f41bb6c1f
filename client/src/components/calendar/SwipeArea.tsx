import type { ReactElement, ReactNode } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 56;
const DRAG_RATIO = 0.4;

interface SwipeAreaProps {
  /** `step` is 1 for a swipe to the left, which shows the next period. */
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}

/** Follows a horizontal drag, and leaves a vertical one to the enclosing scroll view. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactElement {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < SWIPE_DISTANCE) {
        offset.set(withTiming(0));
        return;
      }
      const step = translationX < 0 ? 1 : -1;
      onSwipe(step);
      offset.set(withSequence(withTiming(step * SWIPE_DISTANCE, { duration: 0 }), withTiming(0)));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[{ flexGrow: 1 }, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
