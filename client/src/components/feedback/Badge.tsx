import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../graphics/Icon";
import type { IconName } from "../graphics/Icon";
import { Text } from "../text/Text";
import { STATUS_STYLES } from "../theme/tokens";
import type { StatusTone } from "../theme/tokens";

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactElement {
  const style = STATUS_STYLES[tone];
  // The outer row keeps the pill as wide as its label in a column, and centred in a row.
  return (
    <View className="max-w-full flex-row items-center">
      <View
        className={`shrink flex-row items-center gap-1 rounded-xl px-2.5 py-1 ${style.className}`}
      >
        {icon && <Icon name={icon} size={14} tone={style.tone} />}
        <Text variant="micro" tone={style.tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
