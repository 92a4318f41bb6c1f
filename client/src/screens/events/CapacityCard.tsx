import type { UnionEvent } from "@foyer/contract/events";
import { secondsInHour } from "date-fns/constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Card } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useServerTime } from "../../services/serverClock";
import { useSalesRestriction } from "../../services/ticketOffer";

export function CapacityCard({ event }: { event: UnionEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatCountdown, formatTimestamp } = useFormatters();
  const restriction = useSalesRestriction(event);
  const secondsUntilOpen = Math.ceil((Date.parse(event.salesOpenAt) - useServerTime()) / 1000);

  function describeSalesPeriod(): string | null {
    if (restriction === "sales_closed" || restriction === "sold_out") return null;
    if (secondsUntilOpen > secondsInHour)
      return t("tickets.events.salesOpen", { time: formatTimestamp(event.salesOpenAt) });
    if (secondsUntilOpen > 0)
      return t("tickets.events.salesOpenIn", { countdown: formatCountdown(secondsUntilOpen) });
    return t("tickets.events.salesClose", { time: formatTimestamp(event.salesCloseAt) });
  }

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">
          {t("tickets.events.remaining", { count: event.remainingCapacity })}
        </Text>
        <Text variant="caption" tone="muted" className="shrink">
          {describeSalesPeriod()}
        </Text>
      </View>
      <ProgressBar
        progress={event.soldCount / event.capacity}
        label={t("tickets.events.soldShare")}
      />
    </Card>
  );
}
