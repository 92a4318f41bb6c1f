import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import appConfig from "../../app.json";
import { nativeAccountAdapters } from "./account";

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const { pushNotifications } = nativeAccountAdapters;
const notifications = jest.mocked(Notifications);

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

test.each([
  ["granted", { granted: true, canAskAgain: true }],
  ["undetermined", { granted: false, canAskAgain: true }],
  ["denied", { granted: false, canAskAgain: false }],
])("getPermission returns %s for %j", async (expectedPermission, status) => {
  notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await pushNotifications.getPermission()).toBe(expectedPermission);
});

test("requestPermission first creates the defaultChannel of app.json on Android", async () => {
  const [, { defaultChannel }] = appConfig.expo.plugins.find(
    ([name]) => name === "expo-notifications",
  );
  let channelIds;
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true };
  });
  expect(await pushNotifications.requestPermission()).toBe("granted");
  expect(channelIds).toEqual(Platform.OS === "android" ? [defaultChannel] : []);
});

test("subscribeToTaps reports the launching tap once, then each later tap", () => {
  let lastResponse = createResponse({ topic: "events" });
  notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  const onTap = jest.fn();
  const unsubscribe = pushNotifications.subscribeToTaps(onTap);
  unsubscribe();
  pushNotifications.subscribeToTaps(onTap);

  const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(createResponse({ topic: "orders" }));
  emitResponse(createResponse(null));
  expect(onTap.mock.calls).toEqual([["events"], ["orders"], [undefined]]);
});
