import type { CheckoutKind } from "@foyer/contract/checkout";
import type { Language, Localized } from "@foyer/contract/core/language";
import type { SalesQuery, SalesRow } from "@foyer/contract/sales";
import type { AppContext } from "../../context.ts";
import { formatCsv } from "../csv.ts";
import type { CsvColumn } from "../csv.ts";
import { getSalesTotals } from "./salesTotals.ts";

const KIND_LABELS: Record<CheckoutKind, Localized> = {
  ticket: { en: "Tickets", fr: "Billets" },
  order: { en: "Shop", fr: "Boutique" },
  membership: { en: "Memberships", fr: "Adhésions" },
};
const CARD_LABEL: Localized = { en: "Card", fr: "Carte" };
const CASH_LABEL: Localized = { en: "Cash", fr: "Espèces" };

export async function exportSalesTotals(
  context: AppContext,
  query: SalesQuery,
  language: Language,
): Promise<string> {
  const columns: CsvColumn<SalesRow>[] = [
    { header: { en: "Period", fr: "Période" }, getValue: (row) => row.period },
    { header: { en: "Kind", fr: "Type" }, getValue: (row) => KIND_LABELS[row.kind][language] },
    {
      header: { en: "Payment", fr: "Paiement" },
      getValue: (row) => (row.paymentMethod === "card" ? CARD_LABEL : CASH_LABEL)[language],
    },
    { header: { en: "Sales", fr: "Ventes" }, getValue: (row) => row.saleCount },
    { header: { en: "Received", fr: "Encaissé" }, getValue: (row) => row.grossAmount / 100 },
    { header: { en: "Refunded", fr: "Remboursé" }, getValue: (row) => row.refundedAmount / 100 },
    { header: { en: "Net", fr: "Net" }, getValue: (row) => row.netAmount / 100 },
    { header: { en: "Currency", fr: "Devise" }, getValue: () => context.config.CURRENCY },
  ];
  return formatCsv(await getSalesTotals(context, query), columns, language);
}
