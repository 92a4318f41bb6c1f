import type { CheckoutRequest } from "@foyer/contract/checkout";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useAdapters } from "../../adapters/useAdapters";
import { useServerTime } from "../serverClock";
import { useIsScreenFocused } from "../useIsScreenFocused";
import { createCheckoutFlow } from "./checkoutFlow";
import type { CheckoutFlow } from "./checkoutFlow";
import { getCheckoutPhase } from "./checkoutState";
import type { CheckoutPhase, CheckoutState } from "./checkoutState";

const POLL_INTERVAL_MS = 4000;

export interface CheckoutSession
  extends CheckoutState, Omit<CheckoutFlow, "store" | "pollCheckout"> {
  phase: CheckoutPhase;
  /** The server's time in epoch milliseconds, updated every second. */
  nowMs: number;
}

/** Runs the checkout of the `request` given at mount. */
export function useCheckout(request: CheckoutRequest): CheckoutSession {
  const { paymentSheet } = useAdapters();
  const [flow] = useState(() => createCheckoutFlow(request, paymentSheet));
  const state = useStore(flow.store);
  const nowMs = useServerTime();
  const isFocused = useIsScreenFocused();

  useEffect(() => void flow.startCheckout(), [flow]);
  useEffect(() => {
    if (!isFocused) return;
    const timer = setInterval(() => void flow.pollCheckout(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [flow, isFocused]);

  return { ...flow, ...state, nowMs, phase: getCheckoutPhase(state, nowMs) };
}
