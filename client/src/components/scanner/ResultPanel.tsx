import { useEffect } from "react";
import type { ReactElement, ReactNode } from "react";
import { AccessibilityInfo, ScrollView, View } from "react-native";
import { Button } from "../buttons/Button";
import { Touchable } from "../buttons/Touchable";
import { Badge } from "../feedback/Badge";
import { Icon } from "../graphics/Icon";
import type { IconName } from "../graphics/Icon";
import { Text } from "../text/Text";
import type { Tone } from "../theme/tokens";

const VARIANT_STYLES = {
  valid: { className: "bg-scan-valid", tone: "light", icon: "check-circle" },
  already_used: { className: "bg-scan-used", tone: "dark", icon: "warning" },
  invalid: { className: "bg-scan-invalid", tone: "light", icon: "cancel" },
  neutral: { className: "bg-background", tone: "default", icon: "qr-code-scanner" },
} as const satisfies Record<string, { className: string; tone: Tone; icon: IconName }>;

interface PanelAction {
  label: string;
  onPress: () => unknown;
}

export interface ResultPanelProps {
  variant?: keyof typeof VARIANT_STYLES;
  icon?: IconName;
  /** Replaces the icon. */
  graphic?: ReactNode;
  title: string;
  holderName?: string;
  message?: string;
  warning?: string;
  lines?: string[];
  button?: PanelAction;
  link?: PanelAction;
}

export function ResultPanel({
  variant = "neutral",
  icon,
  graphic,
  title,
  holderName,
  message,
  warning,
  lines,
  button,
  link,
}: ResultPanelProps): ReactElement {
  const { className, tone, icon: defaultIcon } = VARIANT_STYLES[variant];
  const isNeutral = variant === "neutral";

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(holderName ? `${title}, ${holderName}` : title);
  }, [title, holderName]);

  return (
    <View className={`max-h-[80%] min-h-[42%] ${className}`}>
      <ScrollView tabIndex={0} contentContainerClassName="grow justify-center px-4 py-3">
        <View role="status" testID="scan-result" className="items-center gap-1">
          {warning ? (
            <View className="mb-1">
              <Badge label={warning} tone="warning" icon="warning" />
            </View>
          ) : null}
          {graphic ?? (
            <Icon name={icon ?? defaultIcon} size={isNeutral || lines ? 40 : 64} tone={tone} />
          )}
          <Text
            variant={isNeutral || lines ? "headline" : "title"}
            tone={tone}
            className="text-center"
          >
            {title}
          </Text>
          {holderName ? (
            <Text variant="heading" tone={tone} numberOfLines={2} className="text-center">
              {holderName}
            </Text>
          ) : null}
          {message ? (
            <Text tone={isNeutral ? "muted" : tone} className="text-center">
              {message}
            </Text>
          ) : null}
          {lines && (
            <View className="mt-2 gap-1 self-stretch rounded-control bg-black/15 px-4 py-3">
              {lines.map((line, index) => (
                <Text key={index} variant="heading" tone={tone}>
                  {line}
                </Text>
              ))}
            </View>
          )}
        </View>
        {link && (
          <Touchable
            key={link.label}
            className="mt-1 min-h-11 justify-center self-center px-6"
            onPress={() => link.onPress()}
          >
            <Text variant="label" tone={tone} className="underline">
              {link.label}
            </Text>
          </Touchable>
        )}
      </ScrollView>
      {button && (
        <Button
          key={button.label}
          {...button}
          variant={isNeutral ? "primary" : "secondary"}
          className="mx-4 mb-4"
        />
      )}
    </View>
  );
}
