import type { TimeSeries } from "@foyer/contract/eventStatistics";
import { minutesInDay, secondsInMinute } from "date-fns/constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BarChart } from "../../components/charts/BarChart";
import { Card } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";

interface TimeSeriesCardProps {
  kind: "sales" | "arrivals";
  series: TimeSeries;
}

export function TimeSeriesCard({
  kind,
  series: { intervalMinutes, buckets },
}: TimeSeriesCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatDuration, formatTime } = useFormatters();
  const title = t(`eventConsole.charts.${kind}.title`);
  const dayCount = intervalMinutes / minutesInDay;
  const counts = buckets.map((bucket) => bucket.count);

  function formatBucket(index: number): string {
    const startsAt = buckets.at(index)?.startsAt ?? 0;
    if (dayCount >= 1) return formatDate(startsAt);
    // The day of the arrivals is that of the event.
    return kind === "arrivals" && buckets.length * dayCount < 1
      ? formatTime(startsAt)
      : formatDateTime(startsAt);
  }

  function getSummary(): string {
    if (buckets.length === 0) return t(`eventConsole.charts.${kind}.empty`);
    const peak = Math.max(...counts);
    const interval =
      dayCount >= 1
        ? t("eventConsole.charts.days", { count: dayCount })
        : formatDuration(intervalMinutes * secondsInMinute);
    return t("eventConsole.charts.summary", {
      interval,
      peak,
      time: formatBucket(counts.indexOf(peak)),
    });
  }

  const summary = getSummary();
  return (
    <Card className="gap-5">
      <View className="gap-0.5">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="muted">
          {summary}
        </Text>
      </View>
      {buckets.length > 0 && (
        <BarChart
          label={`${title}. ${summary}`}
          values={counts}
          startLabel={formatBucket(0)}
          endLabel={formatBucket(-1)}
        />
      )}
    </Card>
  );
}
