import type { HubEntry } from "@foyer/contract/hubEntries";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../formatting/useFormatters";

export function useRentLabel({ rent }: HubEntry): string | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return rent === null ? null : t("hub.housing.rent", { amount: formatMoney(rent) });
}
