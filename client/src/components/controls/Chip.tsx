import type { ReactElement } from "react";
import { View } from "react-native";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../graphics/Icon";
import type { IconName } from "../graphics/Icon";
import { Text } from "../text/Text";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => unknown;
  icon?: IconName;
  role?: "checkbox" | "radio";
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = "checkbox",
}: ChipProps): ReactElement {
  const tone = isSelected ? "onAccent" : "default";
  const visibleIcon = isSelected && role === "checkbox" ? "check" : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      className="min-h-11 max-w-full justify-center py-1"
      onPress={() => onPress()}
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-[18px] border px-3.5 py-1 ${isSelected ? "border-accent bg-accent" : "border-border bg-surface"}`}
      >
        {visibleIcon && <Icon name={visibleIcon} size={16} tone={tone} />}
        <Text variant="captionStrong" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
