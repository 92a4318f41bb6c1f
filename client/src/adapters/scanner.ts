import type { ScanResult } from "@foyer/contract/scan";
import { useKeepAwake } from "expo-keep-awake";
import { Platform, Vibration } from "react-native";
import { IOS_VIBRATION_PATTERNS, VIBRATION_PATTERNS } from "./vibrationPatterns";

export interface ScannerAdapters {
  /** One pulse for valid, two for already used, three for invalid. */
  vibrateForResult: (result: ScanResult) => void;
  /** Keeps the screen on while the calling component is mounted. */
  useKeepAwake: () => void;
}

/** Not expo-haptics: iOS turns the Taptic Engine off while the camera is active. */
function vibrateForResult(result: ScanResult): void {
  const patterns = Platform.OS === "ios" ? IOS_VIBRATION_PATTERNS : VIBRATION_PATTERNS;
  const initialDelayMs = 0;
  // On iOS, React Native ignores a pattern while another one is playing.
  Vibration.cancel();
  Vibration.vibrate([initialDelayMs, ...patterns[result]]);
}

export const nativeScannerAdapters: ScannerAdapters = { vibrateForResult, useKeepAwake };
