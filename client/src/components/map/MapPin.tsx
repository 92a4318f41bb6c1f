import type { ReactElement } from "react";
import { View } from "react-native";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../graphics/Icon";
import { Text } from "../text/Text";

/** The top padding equals the label's height, which keeps the icon at the pin's centre. */
export function MapPin({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label={label} className="min-w-11 max-w-32 items-center pt-5" onPress={onPress}>
      <View className="h-8 w-8 items-center justify-center rounded-full border-2 border-surface bg-accent">
        <Icon name="apartment" size={18} tone="onAccent" />
      </View>
      <View className="min-h-5 max-w-full justify-center rounded-full bg-surface px-2">
        <Text variant="micro" numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
