import type { CalendarSource } from "@foyer/contract/calendar";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../graphics/Icon";
import { SOURCE_STYLES } from "./sourceStyles";

export function SourceIcon({ source }: { source: CalendarSource }): ReactElement {
  const { icon, tone, surfaceClassName } = SOURCE_STYLES[source];
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-xl ${surfaceClassName}`}>
      <Icon name={icon} size={22} tone={tone} />
    </View>
  );
}
