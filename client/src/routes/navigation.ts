import type { MediaType } from "@foyer/contract/mediaItems";
import { useNavigation } from "@react-navigation/native";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { StackNavigationProp, StackScreenProps } from "@react-navigation/stack";
import type { AccountParams } from "./account";
import type { AdminParams } from "./admin";
import type { CalendarParams } from "./calendar";
import type { EventConsoleParams } from "./eventConsole";
import type { FeedParams } from "./feed";
import type { HubParams } from "./hub";
import type { MediaParams } from "./media";
import type { MediaConsoleParams } from "./mediaConsole";
import type { ScannerParams } from "./scanner";
import type { ShopParams } from "./shop";
import type { TicketsParams } from "./tickets";

export type MoreParams = {
  MoreMenu: undefined;
  Media: { type?: MediaType } | undefined;
};

export type TabParams = Record<"Feed" | "Events" | "Shop" | "Calendar", undefined> & {
  More: NavigatorScreenParams<MoreParams> | undefined;
};

export type SignInParams = {
  SignIn: undefined;
  SignInCode: { email: string };
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Console: undefined;
} & AccountParams &
  AdminParams &
  CalendarParams &
  EventConsoleParams &
  FeedParams &
  HubParams &
  MediaParams &
  MediaConsoleParams &
  ScannerParams &
  ShopParams &
  TicketsParams;

export type ScreenName = keyof StackParams;

export type ScreenProps<Name extends ScreenName> = StackScreenProps<StackParams, Name>;

export type MoreScreenProps<Name extends keyof MoreParams> = CompositeScreenProps<
  StackScreenProps<MoreParams, Name>,
  ScreenProps<"Tabs">
>;

export type AppNavigation = StackNavigationProp<StackParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** `initial: false` puts the More menu under the Media screen. */
export function openMedia(navigation: AppNavigation, params?: MoreParams["Media"]): void {
  navigation.popTo("Tabs", { screen: "More", params: { screen: "Media", initial: false, params } });
}
