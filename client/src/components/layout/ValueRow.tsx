import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../text/Text";
import type { Tone } from "../theme/tokens";

interface ValueRowProps {
  label: string;
  value: string;
  tone?: Tone;
  isStrong?: boolean;
}

export function ValueRow({ label, value, tone, isStrong }: ValueRowProps): ReactElement {
  const variant = isStrong ? "heading" : "body";
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3 py-1">
      <Text variant={variant} tone={isStrong ? "default" : "muted"} className="shrink">
        {label}
      </Text>
      <Text variant={variant} tone={tone} className="shrink grow text-right">
        {value}
      </Text>
    </View>
  );
}
