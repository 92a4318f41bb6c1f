import type { QueuedReport } from "@foyer/contract/reports";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Badge } from "../../components/feedback/Badge";
import { Card } from "../../components/layout/Card";
import { useOverlays } from "../../components/overlays/useOverlays";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useReviewReport } from "../../services/reports";
import { PostImages } from "../feed/PostImages";

export function ReportCard({ report }: { report: QueuedReport }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { showToast } = useOverlays();
  const reviewReport = useReviewReport();
  const { target } = report;

  async function settleReport(status: "actioned" | "dismissed"): Promise<void> {
    await reviewReport.mutateAsync({ params: { id: report.id }, body: { status } });
    showToast(t(`feed.queue.outcomes.${status}`));
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text variant="captionStrong" tone="muted" className="flex-1">
          {[t(`feed.queue.targetTypes.${report.targetType}`), target.authorName]
            .filter(Boolean)
            .join(" · ")}
        </Text>
        {target.isHidden && (
          <Badge label={t("feed.queue.hidden")} icon="visibility-off" tone="warning" />
        )}
      </View>
      {target.title ? <Text variant="heading">{target.title}</Text> : null}
      {target.text ? <Text>{target.text}</Text> : null}
      <PostImages urls={target.imageUrls} />
      <View className="gap-1 rounded-control bg-background p-3">
        <Text variant="captionStrong" tone="danger">
          {`${t("feed.queue.reports", { count: report.reportCount })} · ${formatRelativeTime(report.createdAt)}`}
        </Text>
        {report.reasons.map((reason) => (
          <Text key={reason} variant="caption">{`• ${reason}`}</Text>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t(target.isHidden ? "feed.queue.restore" : "feed.queue.dismiss")}
          variant="tonal"
          size="small"
          className="grow"
          onPress={() => settleReport("dismissed")}
        />
        {report.status === "open" && (
          <Button
            label={t(target.isHidden ? "feed.queue.keepHidden" : "feed.queue.hide")}
            variant="dangerTonal"
            size="small"
            className="grow"
            onPress={() => settleReport("actioned")}
          />
        )}
      </View>
    </Card>
  );
}
