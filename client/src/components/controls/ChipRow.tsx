import type { ReactElement } from "react";
import { View } from "react-native";
import type { ViewProps } from "react-native";

export function ChipRow(props: ViewProps): ReactElement {
  return <View className="flex-row flex-wrap gap-x-2" {...props} />;
}
