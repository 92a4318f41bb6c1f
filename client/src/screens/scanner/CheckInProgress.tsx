import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useIsOnline } from "../../providers/connectivity";
import { useTicketCounts } from "../../services/scans";

export function CheckInProgress({ eventId }: { eventId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { data: counts } = useTicketCounts(eventId);
  const isOnline = useIsOnline();
  if (!counts && !isOnline) return null;

  const { checkedInCount = 0, soldCount = 0 } = counts ?? {};
  const summary = counts
    ? t("scanner.checkedInCount", {
        checkedIn: formatNumber(checkedInCount),
        sold: formatNumber(soldCount),
      })
    : t("scanner.counting");

  return (
    <View className="gap-2 px-4 pb-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label">{summary}</Text>
        {counts && (
          <Text variant="caption" tone="muted">
            {t("scanner.remainingCount", { remaining: formatNumber(soldCount - checkedInCount) })}
          </Text>
        )}
      </View>
      <ProgressBar progress={checkedInCount / Math.max(soldCount, 1)} label={summary} />
    </View>
  );
}
