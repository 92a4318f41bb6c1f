import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../graphics/Icon";
import type { IconName } from "../graphics/Icon";
import { Text } from "../text/Text";

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  value?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** Passive content, inside the pressable area. */
  badge?: ReactNode;
  /** A control of its own, beside the pressable area so that buttons are never nested. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  onLongPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  badge,
  trailing,
  onPress,
  onLongPress,
  hasChevron = Boolean(onPress) && !trailing,
  isDestructive,
  isDisabled,
  children,
}: ListRowProps): ReactElement {
  const className = `min-h-[52px] flex-1 flex-row items-center gap-3 py-3 pl-3.5 ${trailing || hasChevron ? "pr-2" : "pr-3.5"} ${isDisabled ? "opacity-50" : ""}`;
  const content = (
    <>
      {icon && <Icon name={icon} tone={isDestructive ? "danger" : "accent"} />}
      {leading}
      <View className="flex-1 gap-0.5">
        <Text
          variant={subtitle || leading ? "label" : "body"}
          tone={isDestructive ? "danger" : "default"}
          numberOfLines={3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value || badge ? (
        <View className="max-w-[40%] items-end gap-1">
          {value ? (
            <Text variant="caption" tone="muted" className="max-w-full text-right">
              {value}
            </Text>
          ) : null}
          {badge ? <View className="max-w-full">{badge}</View> : null}
        </View>
      ) : null}
      {hasChevron && <Icon name="chevron-right" size={22} tone="muted" />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress || onLongPress ? (
        <Touchable
          className={className}
          disabled={isDisabled}
          onPress={() => onPress?.()}
          onLongPress={onLongPress}
        >
          {content}
        </Touchable>
      ) : (
        <View className={className}>{content}</View>
      )}
      {trailing ? <View className="flex-row items-center pr-2">{trailing}</View> : null}
    </View>
  );
}
