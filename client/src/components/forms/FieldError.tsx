import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../graphics/Icon";
import { Text } from "../text/Text";

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" className="flex-row gap-1">
      <Icon name="error" size={18} tone="danger" />
      <Text variant="caption" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
