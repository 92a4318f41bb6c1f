import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

/** `denied` means that only the system settings can grant it. */
export type PushPermission = "granted" | "undetermined" | "denied";

export interface PushNotifications {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  getDeviceToken: () => Promise<string>;
  revokeDeviceToken: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (onTap: (topic: unknown) => void) => () => void;
}

export interface AccountAdapters {
  pushNotifications: PushNotifications;
  composeMail: (address: string) => Promise<unknown>;
}

/** The `defaultChannel` of the expo-notifications plugin in app.json. */
const ANDROID_CHANNEL_ID = "default";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

/** Android shows its permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: "Foyer",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

const pushNotifications: PushNotifications = {
  getPermission: () => Notifications.getPermissionsAsync().then(toPushPermission),
  async requestPermission() {
    await createAndroidChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },
  async getDeviceToken() {
    await createAndroidChannel();
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },
  revokeDeviceToken: Notifications.unregisterForNotificationsAsync,
  subscribeToTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data?.topic);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

export const nativeAccountAdapters: AccountAdapters = {
  pushNotifications,
  composeMail: (address) => Linking.openURL(`mailto:${address}`),
};
