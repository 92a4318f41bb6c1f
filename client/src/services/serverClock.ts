import { useEffect, useState } from "react";
import { create } from "zustand";

/** A smaller difference is network jitter, and following it would make countdowns stutter. */
const MAX_DRIFT_MS = 1000;

const useClockOffsetMs = create<number>(() => 0);

/**
 * The server read its clock between `sentAtMs` and now. An offset that agrees with that is kept, so
 * that a slow response does not set the clock back just as sales open.
 */
export function recordServerTime(serverTimeMs: number, sentAtMs: number): void {
  const minOffsetMs = serverTimeMs - Date.now();
  const maxOffsetMs = serverTimeMs - sentAtMs;
  const offsetMs = useClockOffsetMs.getState();
  if (offsetMs < minOffsetMs - MAX_DRIFT_MS || offsetMs > maxOffsetMs + MAX_DRIFT_MS) {
    useClockOffsetMs.setState(minOffsetMs);
  }
}

/** Returns the server's time in epoch milliseconds; the device's until a response has arrived. */
export function getServerTime(): number {
  return Date.now() + useClockOffsetMs.getState();
}

/** Returns the server's time in epoch milliseconds, and renders again every `intervalMs`. */
export function useServerTime(intervalMs = 1000): number {
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return deviceTimeMs + useClockOffsetMs();
}
