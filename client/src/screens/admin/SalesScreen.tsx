import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../adapters/useAdapters";
import { Button } from "../../components/buttons/Button";
import { SegmentedControl } from "../../components/controls/SegmentedControl";
import { ScreenState } from "../../components/feedback/ScreenState";
import { Screen } from "../../components/layout/Screen";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import { useDateRangeFormatter } from "../../formatting/useDateRangeFormatter";
import { fetchSalesCsv, useSalesTotals } from "../../services/sales";
import { countPeriodDays, getTrailingPeriod, toSalesQuery } from "../../services/salesPeriods";
import { useToday } from "../../services/useToday";
import { SalesBreakdown } from "./SalesBreakdown";
import { SalesPeriodSheet } from "./SalesPeriodSheet";

const PRESET_DAY_COUNTS = [1, 7, 30, 365] as const;
const DEFAULT_DAY_COUNT = 30;

export function SalesScreen(): ReactElement {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();
  const { shareFile } = useAdapters();
  const today = useToday();
  const [period, setPeriod] = useState(() => getTrailingPeriod(today, DEFAULT_DAY_COUNT));
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const salesQuery = toSalesQuery(period);
  const query = useSalesTotals(salesQuery);

  async function exportSales(): Promise<void> {
    await shareFile({
      fileName: `${t("admin.sales.fileName")}-${period.firstDate}-${period.lastDate}.csv`,
      contentType: "text/csv",
      content: await fetchSalesCsv(salesQuery),
    });
  }

  return (
    <Screen
      title={t("admin.sales.title")}
      onRefresh={query.refetch}
      footer={
        Boolean(query.data?.length) && (
          <Button
            label={t("admin.sales.export")}
            icon="ios-share"
            variant="tonal"
            onPress={exportSales}
          />
        )
      }
    >
      <SegmentedControl<number>
        options={PRESET_DAY_COUNTS.map((value) => ({
          value,
          label: t(`admin.sales.presets.days${value}`),
        }))}
        value={period.lastDate === today ? countPeriodDays(period) : 0}
        onChange={(dayCount) => setPeriod(getTrailingPeriod(today, dayCount))}
      />
      <ListGroup>
        <ListRow
          icon="date-range"
          title={formatDateRange(period.firstDate, period.lastDate)}
          onPress={() => setIsPeriodSheetOpen(true)}
        />
      </ListGroup>
      <ScreenState
        query={query}
        isEmpty={(rows) => rows.length === 0}
        empty={{
          icon: "payments",
          title: t("admin.sales.empty"),
          message: t("admin.sales.emptyHint"),
        }}
      >
        {(rows) => <SalesBreakdown rows={rows} interval={salesQuery.interval} />}
      </ScreenState>
      {isPeriodSheetOpen && (
        <SalesPeriodSheet
          period={period}
          onApply={setPeriod}
          onClose={() => setIsPeriodSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
