import { useEffect } from "react";
import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const DURATION_MS = 200;

interface EnterTransitionProps {
  /** Vertical distance, in points, from which the content slides to its position. */
  offsetY?: number;
  isFading?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function EnterTransition({
  offsetY = 0,
  isFading = false,
  style,
  children,
}: EnterTransitionProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isFading ? progress.get() : 1,
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
