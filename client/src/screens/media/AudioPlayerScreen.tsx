import type { MediaItemSummary } from "@foyer/contract/mediaItems";
import { useMemo, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../components/buttons/IconButton";
import { StateMessage } from "../../components/feedback/StateMessage";
import { Card } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { MarkdownView } from "../../components/markdown/MarkdownView";
import { Text } from "../../components/text/Text";
import { useMediaControls } from "../../providers/mediaContext";
import { openMedia, useAppNavigation } from "../../routes/navigation";
import { parseChapters } from "../../services/media/chapters";
import { useMediaItem } from "../../services/media/items";
import { usePlayerSelection } from "../../services/media/playerState";
import { ChaptersButton } from "./ChaptersButton";
import { DownloadButton } from "./DownloadButton";
import { ItemCover } from "./ItemCover";
import { PlayButton } from "./PlayButton";
import { PlayerTimeline } from "./PlayerTimeline";
import { SleepTimerButton } from "./SleepTimerButton";
import { SpeedButton } from "./SpeedButton";

const SKIP_BACK_SEC = 10;
const SKIP_FORWARD_SEC = 30;
const MIN_COVER_SIZE = 140;
const MAX_COVER_SIZE = 340;
/** The header, a title of two lines and the controls, which must fit on screen with the cover. */
const CONTROLS_HEIGHT = 380;

function EpisodePlayer({
  episode,
  coverSize,
}: {
  episode: MediaItemSummary;
  coverSize: number;
}): ReactElement {
  const { t } = useTranslation();
  const { player } = useMediaControls();
  const notes = useMediaItem(episode.id).data?.body ?? "";
  const { chapters, remainingNotes } = useMemo(
    () => parseChapters(notes, episode.durationSec ?? 0),
    [notes, episode.durationSec],
  );

  return (
    <View className="gap-4 px-2">
      <View className="w-full self-center" style={{ maxWidth: coverSize }}>
        <ItemCover item={episode} className="aspect-square w-full rounded-card" />
      </View>
      <View className="gap-0.5">
        <Text role="heading" variant="headline">
          {episode.title}
        </Text>
        <PlayerTimeline episode={episode} chapters={chapters} />
      </View>
      <View className="flex-row items-center justify-center gap-4">
        <IconButton
          icon="replay-10"
          size="large"
          label={t("media.player.skipBack")}
          onPress={() => player.seekBy(-SKIP_BACK_SEC)}
        />
        <PlayButton episode={episode} variant="filled" size="large" />
        <IconButton
          icon="forward-30"
          size="large"
          label={t("media.player.skipForward")}
          onPress={() => player.seekBy(SKIP_FORWARD_SEC)}
        />
      </View>
      <View className="flex-row items-center justify-around">
        <SpeedButton />
        <SleepTimerButton />
        {chapters.length > 0 && <ChaptersButton episodeId={episode.id} chapters={chapters} />}
        <DownloadButton item={episode} />
      </View>
      {remainingNotes !== "" && (
        <Card>
          <Text variant="label">{t("media.player.notes")}</Text>
          <MarkdownView isCompact markdown={remainingNotes} />
        </Card>
      )}
    </View>
  );
}

export function AudioPlayerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const episode = usePlayerSelection((selection) => selection.episode);
  const insets = useSafeAreaInsets();
  const [screenHeight, setScreenHeight] = useState(Infinity);
  const availableHeight = screenHeight - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const coverSize = Math.max(MIN_COVER_SIZE, Math.min(availableHeight, MAX_COVER_SIZE));
  const browseAction = {
    label: t("media.player.browse"),
    onPress: () => openMedia(navigation, { type: "podcast" }),
  };
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setScreenHeight(nativeEvent.layout.height)}
    >
      <Screen header="collapse">
        {episode ? (
          <EpisodePlayer episode={episode} coverSize={coverSize} />
        ) : (
          <StateMessage icon="podcasts" title={t("media.player.empty")} action={browseAction} />
        )}
      </Screen>
    </View>
  );
}
