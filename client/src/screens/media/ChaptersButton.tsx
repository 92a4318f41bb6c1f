import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/buttons/IconButton";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import { BottomSheet } from "../../components/overlays/BottomSheet";
import { useFormatters } from "../../formatting/useFormatters";
import { useMediaControls } from "../../providers/mediaContext";
import { findChapterIndex } from "../../services/media/chapters";
import type { Chapter } from "../../services/media/chapters";
import { useMediaProgress } from "../../services/media/progress";

interface ChaptersProps {
  episodeId: string;
  chapters: Chapter[];
}

function ChapterList({
  episodeId,
  chapters,
  onSelect,
}: ChaptersProps & { onSelect: () => void }): ReactElement {
  const { formatCountdown } = useFormatters();
  const { player } = useMediaControls();
  const currentIndex = findChapterIndex(
    chapters,
    useMediaProgress(episodeId).playbackPositionSec ?? 0,
  );
  return (
    <ListGroup>
      {chapters.map(({ title, startSec }, index) => (
        <ListRow
          key={index}
          title={title}
          value={formatCountdown(startSec)}
          icon={index === currentIndex ? "graphic-eq" : "play-arrow"}
          hasChevron={false}
          onPress={() => {
            player.seekTo(startSec);
            onSelect();
          }}
        />
      ))}
    </ListGroup>
  );
}

export function ChaptersButton(props: ChaptersProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="format-list-bulleted"
        tone="muted"
        label={t("media.player.chapters")}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} title={t("media.player.chapters")} onClose={closeSheet}>
        <ChapterList {...props} onSelect={closeSheet} />
      </BottomSheet>
    </>
  );
}
