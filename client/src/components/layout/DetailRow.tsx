import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../graphics/Icon";
import type { IconName } from "../graphics/Icon";
import { Text } from "../text/Text";

interface DetailRowProps {
  icon: IconName;
  title: string;
  subtitle?: string | null;
}

export function DetailRow({ icon, title, subtitle }: DetailRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-11 w-11 items-center justify-center rounded-xl bg-surface">
        <Icon name={icon} tone="accent" />
      </View>
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
