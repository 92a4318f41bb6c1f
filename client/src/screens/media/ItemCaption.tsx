import type { MediaItemSummary } from "@foyer/contract/mediaItems";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useItemStatus } from "./useItemStatus";

/** The only part of a row or card that follows the playback position. */
export function ItemCaption({
  item,
  prefix,
  isStacked,
}: {
  item: MediaItemSummary;
  prefix?: string;
  isStacked?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { text, progress } = useItemStatus(item);
  return (
    <View className="gap-1.5">
      <Text variant="caption" tone="muted">
        {[prefix ?? formatShortDate(item.publishedAt), text]
          .filter(Boolean)
          .join(isStacked ? "\n" : " · ")}
      </Text>
      {progress ? <ProgressBar progress={progress} label={t("media.progress")} /> : null}
    </View>
  );
}
