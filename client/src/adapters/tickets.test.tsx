import { renderHook } from "@testing-library/react-native";
import axios from "axios";
import { openAuthSessionAsync } from "expo-web-browser";
import { AppState, Linking, Platform } from "react-native";
import { useOpenWalletPass } from "../services/walletPasses";
import { nativeTicketsAdapters } from "./tickets";
import { AdaptersContext } from "./useAdapters";

const mockDisplay = { userBrightness: 0.3, brightness: 0.3 };

jest.mock("axios", () => ({ get: jest.fn() }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-brightness", () => ({
  getBrightnessAsync: async () => mockDisplay.brightness,
  setBrightnessAsync: async (brightness) => Object.assign(mockDisplay, { brightness }),
  async restoreSystemBrightnessAsync() {
    if (jest.requireActual("react-native").Platform.OS === "android")
      mockDisplay.brightness = mockDisplay.userBrightness;
  },
}));

async function readBrightness() {
  await new Promise((resolve) => setTimeout(resolve));
  return mockDisplay.brightness;
}

function setAppState(state) {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

beforeEach(() => setAppState("active"));

test("restores the brightness in the background and after the last request", async () => {
  const restoreBrightness = nativeTicketsAdapters.maximizeBrightness();
  expect(await readBrightness()).toBe(1);
  setAppState("inactive");
  expect(await readBrightness()).toBe(0.3);
  setAppState("active");
  expect(await readBrightness()).toBe(1);
  restoreBrightness();
  expect(await readBrightness()).toBe(0.3);
});

test("keeps the user's brightness across overlapping requests", async () => {
  const restoreFirst = nativeTicketsAdapters.maximizeBrightness();
  await readBrightness();
  const restoreSecond = nativeTicketsAdapters.maximizeBrightness();
  restoreFirst();
  expect(await readBrightness()).toBe(1);
  restoreSecond();
  expect(await readBrightness()).toBe(0.3);
});

test("opens paymentUrl in an ephemeral session that closes at the return URL", async () => {
  await nativeTicketsAdapters.paymentSheet.presentPage("https://pay.test/1");
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    "https://pay.test/1",
    "foyer://payment-return",
    { preferEphemeralSession: true },
  );
});

test("opens a wallet pass in Safari on iOS and in the share sheet on Android", async () => {
  const shareFile = jest.fn();
  const content = new Uint8Array([80, 75]);
  jest.mocked(axios.get).mockResolvedValue({ data: content.buffer });
  const { result } = renderHook(useOpenWalletPass, {
    wrapper: ({ children }) => <AdaptersContext value={{ shareFile }}>{children}</AdaptersContext>,
  });
  await result.current("https://api.test/pass", "ticket.pkpass");

  const expectedFile = {
    fileName: "ticket.pkpass",
    contentType: "application/vnd.apple.pkpass",
    content,
  };
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual(
    Platform.OS === "ios" ? [["https://api.test/pass"]] : [],
  );
  expect(shareFile.mock.calls).toEqual(Platform.OS === "ios" ? [] : [[expectedFile]]);
});
