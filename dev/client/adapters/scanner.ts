import type { ScannerAdapters } from "@foyer/client/src/adapters/scanner";
import { VIBRATION_PATTERNS } from "@foyer/client/src/adapters/vibrationPatterns";
import { ignoreError } from "@foyer/client/src/services/requestError";
import { useEffect } from "react";
import { installBarcodeDetector } from "../barcodeDetector";

installBarcodeDetector();

/** A browser may refuse the lock, for instance in a hidden tab. */
function useKeepAwake(): void {
  useEffect(() => {
    const request = navigator.wakeLock?.request("screen").catch(ignoreError);
    return () => void request?.then((sentinel) => sentinel?.release());
  }, []);
}

export const browserScannerAdapters: ScannerAdapters = {
  vibrateForResult(result) {
    // Chromium logs an error for a vibration before the first gesture.
    if (navigator.userActivation.hasBeenActive) navigator.vibrate?.(VIBRATION_PATTERNS[result]);
  },
  useKeepAwake,
};
