import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { useTheme } from "../theme/useTheme";

interface ScrubberProps {
  label: string;
  value: number;
  valueText: string;
  max: number;
  onDragStart: () => void;
  onDrag: (value: number) => void;
  onRelease: (value: number) => void;
}

export function Scrubber({
  label,
  value,
  valueText,
  max,
  onDragStart,
  onDrag,
  onRelease,
}: ScrubberProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Slider
      tapToSeek
      accessibilityLabel={label}
      // The native slider reads `accessibilityValue`, and a browser the `aria-value*` props.
      accessibilityValue={{ text: valueText }}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      value={value}
      maximumValue={max}
      step={1}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.accent}
      style={{ height: 44 }}
      onSlidingStart={onDragStart}
      onValueChange={onDrag}
      onSlidingComplete={onRelease}
    />
  );
}
