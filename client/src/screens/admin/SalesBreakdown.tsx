import { sumSales } from "@foyer/contract/sales";
import type { SalesQuery, SalesRow } from "@foyer/contract/sales";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/layout/Card";
import { Divider } from "../../components/layout/Divider";
import { ValueRow } from "../../components/layout/ValueRow";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { groupSales } from "../../services/sales";

interface SalesGroupProps {
  title: string;
  rows: SalesRow[];
  getLabel: (row: SalesRow) => string;
}

function SalesGroup({ title, rows, getLabel }: SalesGroupProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <ListGroup title={title}>
      {groupSales(rows, getLabel).map(({ label, saleCount, refundedAmount, netAmount }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={[
            t("admin.sales.saleCount", { count: saleCount }),
            refundedAmount > 0 &&
              t("admin.sales.refundedAmount", { amount: formatMoney(refundedAmount) }),
          ]
            .filter(Boolean)
            .join(" · ")}
          badge={<Text variant="label">{formatMoney(netAmount)}</Text>}
        />
      ))}
    </ListGroup>
  );
}

export function SalesBreakdown({
  rows,
  interval,
}: {
  rows: SalesRow[];
  interval: SalesQuery["interval"];
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatMonth } = useFormatters();
  const { grossAmount, refundedAmount, netAmount } = sumSales(rows);
  const formatPeriod = interval === "day" ? formatDate : formatMonth;
  return (
    <>
      <Card className="gap-1">
        <Text variant="overline" tone="accent">
          {t("admin.sales.net")}
        </Text>
        <Text variant="display" className="mb-2">
          {formatMoney(netAmount)}
        </Text>
        <Divider />
        <ValueRow label={t("admin.sales.gross")} value={formatMoney(grossAmount)} />
        <ValueRow label={t("admin.sales.refunded")} value={formatMoney(refundedAmount)} />
      </Card>
      <SalesGroup
        title={t("admin.sales.byKind")}
        rows={rows}
        getLabel={(row) => t(`admin.sales.kinds.${row.kind}`)}
      />
      <SalesGroup
        title={t("admin.sales.byPaymentMethod")}
        rows={rows}
        getLabel={(row) =>
          t(row.paymentMethod === "card" ? "admin.sales.card" : "admin.sales.cash")
        }
      />
      <SalesGroup
        title={t(`admin.sales.byInterval.${interval}`)}
        rows={[...rows].reverse()}
        getLabel={(row) => formatPeriod(row.period)}
      />
      <Text variant="caption" tone="muted">
        {t("admin.sales.refundHint")}
      </Text>
    </>
  );
}
