import type { CheckoutLine } from "@foyer/contract/checkout";
import type { AppContext } from "../../context.ts";
import type { CheckoutRow, StoredLine } from "../../models/checkouts.ts";
import { signImageUrl } from "../files/urls.ts";

export type CheckoutResponse = Omit<CheckoutRow, "lines"> & { lines: CheckoutLine[] };

export function toLineResponses(context: AppContext, lines: StoredLine[]): CheckoutLine[] {
  return lines.map((line) => ({
    imageUrl: line.imageFileId && signImageUrl(context, line.imageFileId, "thumbnail"),
    ...line,
  }));
}

export function toCheckoutResponse(context: AppContext, checkout: CheckoutRow): CheckoutResponse {
  return { ...checkout, lines: toLineResponses(context, checkout.lines) };
}

export function joinLineTitles(lines: StoredLine[]): string {
  return lines.map((line) => line.title).join(", ");
}
