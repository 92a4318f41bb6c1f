import type { ReactElement } from "react";
import { View } from "react-native";

export function PositionMarker({ label }: { label: string }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="h-10 w-10 items-center justify-center rounded-full bg-success/20"
    >
      <View className="h-4 w-4 rounded-full border-2 border-white bg-success" />
    </View>
  );
}
