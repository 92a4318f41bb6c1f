import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../graphics/Icon";
import type { IconName } from "../graphics/Icon";
import { Text } from "../text/Text";
import { Touchable } from "./Touchable";

interface ShortcutCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  variant: "filled" | "tonal";
  onPress: () => void;
}

/** A prominent link at the top of a tab, to something that cannot wait. */
export function ShortcutCard({
  icon,
  title,
  subtitle,
  variant,
  onPress,
}: ShortcutCardProps): ReactElement {
  const tone = variant === "filled" ? "onAccent" : "accent";
  return (
    <Touchable
      className={`flex-row items-center gap-3 rounded-card py-3.5 pl-4 pr-3 ${variant === "filled" ? "bg-accent" : "bg-accent-soft"}`}
      onPress={onPress}
    >
      <Icon name={icon} size={34} tone={tone} />
      <View className="flex-1">
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        <Text variant="caption" tone={tone} numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-right" tone={tone} />
    </Touchable>
  );
}
