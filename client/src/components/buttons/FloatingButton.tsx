import type { ReactElement } from "react";
import { Icon } from "../graphics/Icon";
import type { IconName } from "../graphics/Icon";
import { Touchable } from "./Touchable";

interface FloatingButtonProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
}

export function FloatingButton({
  label,
  onPress,
  icon = "add",
}: FloatingButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className="h-14 w-14 items-center justify-center rounded-full bg-accent"
      style={{ boxShadow: "0 4px 12px rgba(23, 24, 38, 0.3)" }}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={28} tone="onAccent" />
    </Touchable>
  );
}
