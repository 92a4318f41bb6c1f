import type { ReactElement } from "react";
import { Text as NativeText } from "react-native";
import type { TextProps as NativeTextProps } from "react-native";
import { MAX_FONT_SCALE, TEXT_STYLES } from "../theme/tokens";
import type { TextVariant, Tone } from "../theme/tokens";
import { useToneColor } from "../theme/useTheme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function Text({
  variant = "body",
  tone = "default",
  style,
  ...props
}: TextProps): ReactElement {
  const color = useToneColor(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color }, style]}
      {...props}
    />
  );
}
