import { PAYMENT_RETURN_URL } from "@foyer/contract/payments";
import { openAuthSessionAsync } from "expo-web-browser";
import { Share } from "react-native";
import { maximizeBrightness } from "./brightness";

export interface PaymentSheet {
  /** Resolves when the processor's page closes, for any reason. Only the server knows the outcome. */
  presentPage: (paymentUrl: string) => Promise<void>;
}

export interface TicketsAdapters {
  paymentSheet: PaymentSheet;
  /** Returns the function that restores the previous brightness. */
  maximizeBrightness: () => () => void;
  shareText: (message: string) => Promise<unknown>;
}

export const nativeTicketsAdapters: TicketsAdapters = {
  maximizeBrightness,
  shareText: (message) => Share.share({ message }),
  paymentSheet: {
    async presentPage(paymentUrl) {
      // An ephemeral session skips the iOS prompt that asks to "sign in" to the site.
      await openAuthSessionAsync(paymentUrl, PAYMENT_RETURN_URL, { preferEphemeralSession: true });
    },
  },
};
