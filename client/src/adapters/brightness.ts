import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from "expo-brightness";
import { AppState, Platform } from "react-native";
import { ignoreError } from "../services/requestError";

let queueTail = Promise.resolve();
let savedBrightness: number | null = null;
let requestCount = 0;

async function applyBrightness(): Promise<void> {
  // On iOS the level applies to the whole phone, so it is restored whenever the app is left.
  const shouldBrighten = requestCount > 0 && AppState.currentState === "active";
  if (shouldBrighten && savedBrightness === null) {
    savedBrightness = await getBrightnessAsync();
    await setBrightnessAsync(1);
  } else if (!shouldBrighten && savedBrightness !== null) {
    // `restoreSystemBrightnessAsync` does nothing on iOS.
    await (Platform.OS === "ios"
      ? setBrightnessAsync(savedBrightness)
      : restoreSystemBrightnessAsync());
    savedBrightness = null;
  }
}

/** Updates run in sequence: overlapping ones would save the maximum as the user's own level. */
function updateBrightness(): void {
  queueTail = queueTail.then(applyBrightness).catch(ignoreError);
}

export function maximizeBrightness(): () => void {
  const subscription = AppState.addEventListener("change", updateBrightness);
  requestCount++;
  updateBrightness();
  return function restoreBrightness() {
    subscription.remove();
    requestCount--;
    updateBrightness();
  };
}
