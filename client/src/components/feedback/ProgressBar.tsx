import type { ReactElement } from "react";
import { View } from "react-native";
import type { Tone } from "../theme/tokens";
import { useToneColor } from "../theme/useTheme";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone = "accent" }: ProgressBarProps): ReactElement {
  const percentage = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-[5px] w-full overflow-hidden rounded-full bg-surface-muted"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percentage}%`, backgroundColor: useToneColor(tone) }}
      />
    </View>
  );
}
