import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../graphics/Icon";
import type { IconName } from "../graphics/Icon";
import { Text } from "../text/Text";

/** From this text size, a value or badge goes under the title, so that words are not broken. */
const STACKED_LAYOUT_FONT_SCALE = 1.5;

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
  const isStacked = useWindowDimensions().fontScale >= STACKED_LAYOUT_FONT_SCALE;
  const summary = Boolean(value || badge) && (
    <View className={`gap-1 ${isStacked ? "items-start" : "max-w-[40%] items-end"}`}>
      {value ? (
        <Text
          variant="caption"
          tone="muted"
          className={`max-w-full ${isStacked ? "text-left" : "text-right"}`}
        >
          {value}
        </Text>
      ) : null}
      {badge ? <View className="max-w-full">{badge}</View> : null}
    </View>
  );
  const content = (
    <>
      {icon && <Icon name={icon} tone={isDestructive ? "danger" : "accent"} />}
      {leading}
      <View className="flex-1 gap-0.5">
        <Text
          variant={subtitle || leading || children ? "label" : "body"}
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
        {isStacked && summary}
      </View>
      {!isStacked && summary}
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
