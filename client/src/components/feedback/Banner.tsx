import type { ReactElement } from "react";
import { View } from "react-native";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../graphics/Icon";
import type { IconName } from "../graphics/Icon";
import { Text } from "../text/Text";
import { STATUS_STYLES } from "../theme/tokens";
import type { StatusTone } from "../theme/tokens";

const DEFAULT_ICONS: Record<StatusTone, IconName> = {
  neutral: "info",
  accent: "info",
  success: "check-circle",
  warning: "warning",
  danger: "error",
};

export interface BannerProps {
  title: string;
  message?: string | null;
  tone?: StatusTone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({
  title,
  message,
  tone = "neutral",
  icon,
  action,
}: BannerProps): ReactElement {
  const style = STATUS_STYLES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      className={`flex-row items-center gap-3 rounded-card p-3.5 ${style.className}`}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={style.tone} />
      <View className="flex-1">
        <Text
          variant="label"
          tone={style.tone}
          accessibilityLiveRegion={tone === "danger" ? "polite" : undefined}
        >
          {title}
        </Text>
        {message ? (
          <Text variant="caption" tone={style.tone}>
            {message}
          </Text>
        ) : null}
        {action && (
          <Touchable
            className="-mb-2.5 min-h-11 min-w-11 justify-center self-start"
            onPress={() => action.onPress()}
          >
            <Text variant="label" tone={style.tone} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
