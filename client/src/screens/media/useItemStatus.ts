import type { MediaItemSummary } from "@foyer/contract/mediaItems";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../formatting/useFormatters";
import { useMediaProgress } from "../../services/media/progress";

interface ItemStatus {
  /** The item's length, or how far the user is. */
  text: string | null;
  /** From 0 to 1 for a started and unfinished item. */
  progress?: number;
}

export function useItemStatus({
  id,
  durationSec,
  pageCount,
  readingMinutes,
}: MediaItemSummary): ItemStatus {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { playbackPositionSec, isPlayed, lastPageIndex, readRatio } = useMediaProgress(id);

  if (playbackPositionSec && durationSec) {
    const duration = formatDuration(durationSec - playbackPositionSec);
    return { text: t("media.timeLeft", { duration }), progress: playbackPositionSec / durationSec };
  }
  if (isPlayed) return { text: t("media.played") };
  if (lastPageIndex && pageCount) {
    const page = Math.min(lastPageIndex + 1, pageCount);
    return { text: t("media.pageOf", { page, total: pageCount }), progress: page / pageCount };
  }
  if (pageCount) return { text: t("media.pages", { count: pageCount }) };
  if (readRatio === 1) return { text: t("media.read") };
  if (readingMinutes)
    return { text: t("media.readingTime", { count: readingMinutes }), progress: readRatio };
  return { text: durationSec ? formatDuration(durationSec) : null };
}
