import { PAYMENT_RETURN_URL } from "@foyer/contract/payments";
import { openAuthSessionAsync } from "expo-web-browser";
import { maximizeBrightness } from "./brightness";

export interface PaymentSheet {
  /** Resolves when the processor's page closes, for any reason. Only the server knows the outcome. */
  presentPage: (paymentUrl: string) => Promise<void>;
}

export interface TicketsAdapters {
  paymentSheet: PaymentSheet;
  /** Returns the function that restores the previous brightness. */
  maximizeBrightness: () => () => void;
}

export const nativeTicketsAdapters: TicketsAdapters = {
  maximizeBrightness,
  paymentSheet: {
    async presentPage(paymentUrl) {
      // An ephemeral session skips the iOS prompt that asks to "sign in" to the site.
      await openAuthSessionAsync(paymentUrl, PAYMENT_RETURN_URL, { preferEphemeralSession: true });
    },
  },
};
