import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useTheme } from "../theme/useTheme";

const SIZE = 32;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 14, strokeWidth: 3, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ProgressRing({
  progress,
  label,
}: {
  progress: number;
  label: string;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      className="-rotate-90"
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.surfaceMuted} />
        <Circle
          {...RING}
          stroke={colors.accent}
          strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
        />
      </Svg>
    </View>
  );
}
