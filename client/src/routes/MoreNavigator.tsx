import { useIsFocused } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { MediaScreen } from "../screens/media/MediaScreen";
import { MoreScreen } from "../screens/more/MoreScreen";
import type { MoreParams } from "./navigation";
import { STACK_SCREEN_OPTIONS } from "./StackContainer";

const MoreStack = createStackNavigator<MoreParams>();

export const MORE_PATHS = {
  initialRouteName: "MoreMenu",
  screens: { MoreMenu: "more", Media: "media" },
};

/** In a browser, a nested stack's top card sets `visibility: visible` even under another screen. */
function NestedScene({ children }: PropsWithChildren): ReactElement {
  return <View className={useIsFocused() ? "flex-1" : "flex-1 web:invisible"}>{children}</View>;
}

/** Its screens keep the tab bar and the mini-player. */
export function MoreNavigator(): ReactElement {
  return (
    <MoreStack.Navigator
      screenOptions={STACK_SCREEN_OPTIONS}
      screenLayout={({ children }) => <NestedScene>{children}</NestedScene>}
    >
      <MoreStack.Screen name="MoreMenu" component={MoreScreen} />
      <MoreStack.Screen name="Media" component={MediaScreen} />
    </MoreStack.Navigator>
  );
}
