import type { ScanResult } from "@foyer/contract/scan";

/** Pulses and pauses in turn, in milliseconds. */
export const VIBRATION_PATTERNS: Record<ScanResult, number[]> = {
  valid: [90],
  already_used: [200, 120, 200],
  invalid: [350, 120, 350, 120, 350],
};

/** An iOS pulse has a fixed length, so these are the delays from one pulse to the next. */
export const IOS_VIBRATION_PATTERNS: Record<ScanResult, number[]> = {
  valid: [],
  already_used: [600],
  invalid: [600, 600],
};
