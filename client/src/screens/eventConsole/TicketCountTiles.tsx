import { ticketCountsSchema } from "@foyer/contract/eventStatistics";
import type { EventStatistics } from "@foyer/contract/eventStatistics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/layout/Card";
import { ValueRow } from "../../components/layout/ValueRow";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";

interface TicketCountTilesProps {
  statistics: EventStatistics;
  capacity: number;
}

export function TicketCountTiles({ statistics, capacity }: TicketCountTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { revenue, cashRevenue = 0 } = statistics;
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {ticketCountsSchema.keyof().options.map((name) => (
          <Card key={name} className="grow basis-2/5">
            <View accessible testID={name}>
              <Text variant="caption" tone="muted">
                {t(`eventConsole.counts.${name}`)}
              </Text>
              <Text variant="title">
                {formatNumber(statistics[name])}
                {name === "soldCount" && <Text tone="muted"> / {formatNumber(capacity)}</Text>}
              </Text>
            </View>
          </Card>
        ))}
      </View>
      {revenue !== undefined && (
        <Card className="gap-1">
          <ValueRow isStrong label={t("eventConsole.revenue")} value={formatMoney(revenue)} />
          <ValueRow label={t("eventConsole.cashRevenue")} value={formatMoney(cashRevenue)} />
        </Card>
      )}
    </>
  );
}
