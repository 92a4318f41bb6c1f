import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactElement } from "react";
import type { Tone } from "../theme/tokens";
import { useToneColor } from "../theme/useTheme";

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 24, tone = "default" }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={useToneColor(tone)} />;
}
