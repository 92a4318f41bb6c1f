import type { MediaItemSummary } from "@foyer/contract/mediaItems";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Scrubber } from "../../components/controls/Scrubber";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useMediaControls } from "../../providers/mediaContext";
import { findChapterIndex } from "../../services/media/chapters";
import type { Chapter } from "../../services/media/chapters";
import { usePlayback } from "../../services/media/playerState";
import { useMediaProgress } from "../../services/media/progress";

export function PlayerTimeline({
  episode,
  chapters,
}: {
  episode: MediaItemSummary;
  chapters: Chapter[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatCountdown, formatShortDate } = useFormatters();
  const { player } = useMediaControls();
  const status = usePlayback((playback) => playback.status);
  const { playbackPositionSec = 0 } = useMediaProgress(episode.id);
  // The slider keeps its starting value during a drag, so that playback does not pull the thumb back.
  const [drag, setDrag] = useState<{ startSec: number; currentSec: number } | null>(null);

  const positionSec = drag?.currentSec ?? playbackPositionSec;
  const durationSec = episode.durationSec ?? 0;
  const chapterIndex = findChapterIndex(chapters, positionSec);
  const chapter = chapters[chapterIndex];
  const chapterText =
    chapter && t("media.player.chapter", { position: chapterIndex + 1, title: chapter.title });

  return (
    <View>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {[formatShortDate(episode.publishedAt), chapterText].filter(Boolean).join(" · ")}
      </Text>
      <Scrubber
        label={t("media.player.position")}
        value={drag?.startSec ?? playbackPositionSec}
        valueText={formatCountdown(positionSec)}
        max={durationSec}
        onDragStart={() =>
          setDrag({ startSec: playbackPositionSec, currentSec: playbackPositionSec })
        }
        onDrag={(currentSec) => setDrag((current) => current && { ...current, currentSec })}
        onRelease={(releasedSec) => {
          player.seekTo(releasedSec);
          setDrag(null);
        }}
      />
      <View className="-mt-2 flex-row justify-between gap-2">
        <Text testID="playback-position" variant="caption" tone="muted">
          {formatCountdown(positionSec)}
        </Text>
        {status !== "playing" && status !== "paused" && (
          <Text
            role="status"
            variant="caption"
            tone={status === "failed" ? "danger" : "muted"}
            className="flex-1 text-center"
          >
            {t(`media.player.statuses.${status}`)}
          </Text>
        )}
        <Text
          variant="caption"
          tone="muted"
        >{`−${formatCountdown(Math.max(durationSec - positionSec, 0))}`}</Text>
      </View>
    </View>
  );
}
