import type { ReactElement } from "react";
import { Pressable } from "react-native";
import type { GestureResponderEvent, PressableProps } from "react-native";
import { useAsyncAction } from "./useAsyncAction";

interface TouchableProps extends Omit<PressableProps, "onPress"> {
  onPress?: (event: GestureResponderEvent) => unknown;
}

export function Touchable({ onPress, className = "", ...props }: TouchableProps): ReactElement {
  const { runAction } = useAsyncAction(onPress);
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${className}`}
      onPress={runAction}
      {...props}
    />
  );
}
