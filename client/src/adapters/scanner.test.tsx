import { Platform, Vibration } from "react-native";
import { nativeScannerAdapters } from "./scanner";

it.each([
  ["valid", 1],
  ["already_used", 2],
  ["invalid", 3],
])("vibrates for %s with %i pulses", (result, pulseCount) => {
  const vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation(() => {});
  nativeScannerAdapters.vibrateForResult(result);
  // An Android pattern has a delay and a duration per pulse; an iOS pattern has only the delay.
  expect(vibrate.mock.lastCall[0]).toHaveLength(
    Platform.OS === "ios" ? pulseCount : pulseCount * 2,
  );
});
