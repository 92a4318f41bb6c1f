import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../graphics/Icon";
import type { IconName } from "../graphics/Icon";
import { Text } from "../text/Text";

/** VoiceOver has no trait for the `tab` role. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

interface TabBarProps extends BottomTabBarProps {
  /** In the order of `state.routes`. */
  tabs: { name: string; label: string; icon: IconName }[];
}

/** React Navigation's own bar has a fixed height, which clips enlarged text. */
export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement {
  function selectTab(name: string, index: number): void {
    navigation.emit({
      type: "tabPress",
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map(({ name, label, icon }, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? "accent" : "muted";
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(name, index)}
            className="min-h-14 min-w-12 grow items-center justify-center gap-0.5 py-1.5"
          >
            <Icon name={icon} tone={tone} />
            <Text variant="micro" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
