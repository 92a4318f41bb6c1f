import "@rnmapbox/maps/setup-jest";
import { SERVER_TIME_HEADER } from "@foyer/contract/system";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import axios from "axios";
import { registerRootComponent } from "expo";
import * as Notifications from "expo-notifications";
import * as SecureStore from "expo-secure-store";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock("expo-secure-store");
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  getDevicePushTokenAsync: async () => ({ data: "device-token" }),
  unregisterForNotificationsAsync: jest.fn(async () => {}),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { topic: "events" } } } },
  }),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));
jest.mock("react-native-pdf", () => "Pdf");
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

const SERVER_URL = "https://foyer.test";
const WAIT_OPTIONS = { timeout: 20_000 };
const USER = {
  id: "user-1",
  email: "ada@school.test",
  displayName: "Ada Martin",
  programme: "Physics",
  year: 2,
  roles: ["student"],
  associationIds: [],
  language: "en",
};
const RESPONSES = {
  "/school": {
    name: "Test Institute",
    timeZone: "Europe/Paris",
    currency: "EUR",
    emailDomains: ["school.test"],
    hasPush: true,
  },
  "/auth/code": { email: USER.email },
  "/auth/verify": { token: "session-token", user: USER },
  "/me": USER,
  "/card": { membership: null },
};

const requests = [];
// The API client copies the default adapter when it is imported.
axios.defaults.adapter = async (config) => {
  const path = config.url.replace(SERVER_URL, "").split("?")[0];
  requests.push({ path, body: config.data, authorization: config.headers.Authorization });
  const data = JSON.stringify(RESPONSES[path] ?? { items: [], nextCursor: null });
  return { status: 200, headers: { [SERVER_TIME_HEADER]: Date.now() }, data, config };
};

process.env.EXPO_PUBLIC_API_URL = SERVER_URL;
jest.requireActual("./index");
const [[Root]] = jest.mocked(registerRootComponent).mock.calls;

test("the production entry signs in, opens a tapped push, shows each tab and signs out", async () => {
  jest.useFakeTimers();
  const consoleError = jest.spyOn(console, "error");
  render(<Root />);

  fireEvent.changeText(
    await screen.findByLabelText("School e-mail address", {}, WAIT_OPTIONS),
    USER.email,
  );
  fireEvent.press(screen.getByText("Send me a code"));
  fireEvent.changeText(await screen.findByLabelText("Sign-in code", {}, WAIT_OPTIONS), "123456");

  await screen.findByRole("heading", { name: "Events" }, WAIT_OPTIONS);
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    "sessionToken",
    "session-token",
    expect.anything(),
  );
  for (const name of ["Feed", "Shop", "Calendar", "More"]) {
    fireEvent.press(screen.getByLabelText(name));
    await act(() => jest.advanceTimersByTimeAsync(500));
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  }
  expect(requests).toContainEqual({
    path: "/me/push-token",
    body: '{"token":"device-token"}',
    authorization: "Bearer session-token",
  });

  fireEvent.press(screen.getByText("Settings"));
  fireEvent.press(await screen.findByText("Sign out"));
  await screen.findByText("Sign out?");
  fireEvent.press(screen.getAllByText("Sign out").at(-1));
  await screen.findByText("Test Institute");
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("sessionToken");
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});
