import type { ReactElement } from "react";
import { Icon } from "../graphics/Icon";
import type { IconName } from "../graphics/Icon";
import type { Tone } from "../theme/tokens";
import { Touchable } from "./Touchable";

const VARIANT_STYLES = {
  plain: { className: "bg-transparent", tone: "default" },
  filled: { className: "bg-accent", tone: "onAccent" },
  tonal: { className: "bg-accent-soft", tone: "accent" },
} as const satisfies Record<string, { className: string; tone: Tone }>;

const SIZE_STYLES = {
  regular: { className: "h-11 w-11", iconSize: 24 },
  large: { className: "h-[68px] w-[68px]", iconSize: 38 },
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_STYLES;
  size?: keyof typeof SIZE_STYLES;
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  size = "regular",
  tone,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const variantStyle = VARIANT_STYLES[variant];
  const sizeStyle = SIZE_STYLES[size];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      className={`items-center justify-center rounded-full ${sizeStyle.className} ${variantStyle.className} ${isDisabled ? "opacity-40" : ""}`}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={sizeStyle.iconSize} tone={tone ?? variantStyle.tone} />
    </Touchable>
  );
}
