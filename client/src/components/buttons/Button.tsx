import type { ReactElement } from "react";
import { View } from "react-native";
import { Spinner } from "../feedback/Spinner";
import { Icon } from "../graphics/Icon";
import type { IconName } from "../graphics/Icon";
import { Text } from "../text/Text";
import type { Tone } from "../theme/tokens";
import { Touchable } from "./Touchable";
import { useAsyncAction } from "./useAsyncAction";

const VARIANT_STYLES = {
  primary: { className: "bg-accent", tone: "onAccent" },
  secondary: { className: "bg-surface", tone: "default" },
  tonal: { className: "bg-accent-soft", tone: "accent" },
  danger: { className: "bg-danger", tone: "onAccent" },
  dangerTonal: { className: "bg-danger-soft", tone: "danger" },
  text: { className: "bg-transparent", tone: "accent" },
} as const satisfies Record<string, { className: string; tone: Tone }>;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  onLongPress?: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  size?: "regular" | "small";
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  onLongPress,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  isDisabled = false,
  className = "",
}: ButtonProps): ReactElement {
  const { runAction, isRunning } = useAsyncAction(onPress);
  const { className: variantClassName, tone } = VARIANT_STYLES[variant];
  const isBusy = isLoading || isRunning;
  const sizeClassName = size === "small" ? "min-h-11 px-3" : "min-h-[52px] px-4";
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 ${sizeClassName} ${variantClassName} ${isDisabled ? "opacity-50" : ""} ${className}`}
      onPress={() => runAction()}
      onLongPress={onLongPress}
    >
      {isBusy && (
        <View aria-hidden>
          <Spinner tone={tone} />
        </View>
      )}
      {icon && !isBusy && <Icon name={icon} size={20} tone={tone} />}
      <Text
        variant="label"
        tone={tone}
        className="shrink text-center"
        style={size === "regular" && { fontSize: 16 }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
