import type { Totals } from "@foyer/contract/pricing";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/layout/Card";
import { Divider } from "../../components/layout/Divider";
import { ValueRow } from "../../components/layout/ValueRow";
import { useFormatters } from "../../formatting/useFormatters";

export function TotalsCard({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Card className="gap-1">
      <ValueRow label={t("tickets.checkout.subtotal")} value={formatMoney(totals.subtotal)} />
      {totals.discount > 0 && (
        <ValueRow
          label={t("tickets.checkout.discount")}
          value={`−${formatMoney(totals.discount)}`}
          tone="success"
        />
      )}
      <Divider />
      <ValueRow label={t("tickets.checkout.total")} value={formatMoney(totals.total)} isStrong />
    </Card>
  );
}
