import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigationState, useRoute } from "@react-navigation/native";
import type { ComponentType, PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ErrorBoundary } from "../components/feedback/ErrorBoundary";
import type { IconName } from "../components/graphics/Icon";
import { TabBar } from "../components/layout/TabBar";
import { CalendarScreen } from "../screens/calendar/CalendarScreen";
import { EventsScreen } from "../screens/events/EventsScreen";
import { FeedScreen } from "../screens/feed/FeedScreen";
import { MiniPlayer } from "../screens/media/MiniPlayer";
import { ShopScreen } from "../screens/shop/ShopScreen";
import { MORE_PATHS, MoreNavigator } from "./MoreNavigator";
import type { TabParams } from "./navigation";
import { useNotificationTaps } from "./useNotificationTaps";

const Tab = createBottomTabNavigator<TabParams>();

const TABS: { name: keyof TabParams; icon: IconName; component: ComponentType }[] = [
  { name: "Feed", icon: "dynamic-feed", component: FeedScreen },
  { name: "Events", icon: "confirmation-number", component: EventsScreen },
  { name: "Shop", icon: "storefront", component: ShopScreen },
  { name: "Calendar", icon: "calendar-month", component: CalendarScreen },
  { name: "More", icon: "menu", component: MoreNavigator },
];

export const TAB_PATHS = {
  Feed: "feed",
  Events: "events",
  Shop: "shop",
  Calendar: "calendar",
  More: MORE_PATHS,
};

/** A browser keeps unselected tabs in the page, where the keyboard would reach their controls. */
function TabScene({ children }: PropsWithChildren): ReactElement {
  const { key } = useRoute();
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === key);
  return (
    <View className={isSelected ? "flex-1" : "flex-1 web:invisible"}>
      <ErrorBoundary header="none">{children}</ErrorBoundary>
    </View>
  );
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const tabs = TABS.map(({ name, icon }) => ({ name, icon, label: t(`navigation.tabs.${name}`) }));
  useNotificationTaps();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => (
        <>
          <MiniPlayer />
          <TabBar {...props} tabs={tabs} />
        </>
      )}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
