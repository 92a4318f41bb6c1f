import { useTranslation } from "react-i18next";
import { useFormatters } from "../../formatting/useFormatters";
import { useCard } from "../../services/card";

/** Returns the card's validity in a few words, or undefined for a user who never had one. */
export function useCardSummary(): string | undefined {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const membership = useCard().data?.membership;
  if (!membership) return undefined;
  if (membership.status !== "active") return t(`shop.card.status.${membership.status}`);
  return t("shop.card.validTo", { date: formatShortDate(membership.validTo) });
}
