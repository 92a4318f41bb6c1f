import type { Localized } from "@foyer/contract/core/language";
import { addDaysToDate, toInstant } from "@foyer/contract/core/time";
import { ApiError } from "@foyer/contract/errors/ApiError";
import type { AppContext } from "../../context.ts";
import { formatInstant } from "../formatting.ts";
import type { PassContent } from "../passes/content.ts";
import { getUser } from "../profile.ts";
import { getCard } from "./card.ts";

function formatCalendarDate(context: AppContext, date: string): Localized {
  const noon = toInstant(date, "12:00", context.config.SCHOOL_TIME_ZONE);
  return formatInstant(context, noon, { dateStyle: "medium" });
}

export async function getCardPassContent(
  context: AppContext,
  userId: string,
): Promise<PassContent> {
  const [{ membership }, user] = await Promise.all([
    getCard(context, userId),
    getUser(context, userId),
  ]);
  if (membership?.status !== "active" || !membership.cardToken) throw new ApiError("not_found");
  return {
    style: "generic",
    // The pass of a renewed membership then replaces the old one in the phone's wallet.
    serialNumber: userId,
    description: { en: "Membership card", fr: "Carte d'adhérent" },
    barcodeMessage: membership.cardToken,
    expiresAt: toInstant(
      addDaysToDate(membership.validTo, 1),
      "00:00",
      context.config.SCHOOL_TIME_ZONE,
    ),
    primaryFields: [
      { key: "name", label: { en: "Member", fr: "Adhérent" }, value: user.displayName },
    ],
    secondaryFields: [
      {
        key: "number",
        label: { en: "Membership number", fr: "Numéro d'adhérent" },
        value: membership.number,
      },
    ],
    auxiliaryFields: [
      {
        key: "validFrom",
        label: { en: "Valid from", fr: "Valable du" },
        value: formatCalendarDate(context, membership.validFrom),
      },
      {
        key: "validTo",
        label: { en: "Valid to", fr: "Valable jusqu'au" },
        value: formatCalendarDate(context, membership.validTo),
      },
    ],
  };
}
