import type { MediaItemSummary } from "@foyer/contract/mediaItems";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../components/buttons/IconButton";
import { Touchable } from "../../components/buttons/Touchable";
import { Text } from "../../components/text/Text";
import { useMediaControls } from "../../providers/mediaContext";
import { useAppNavigation } from "../../routes/navigation";
import { usePlayback, usePlayerSelection } from "../../services/media/playerState";
import { ItemCover } from "./ItemCover";
import { PlayButton } from "./PlayButton";
import { useItemStatus } from "./useItemStatus";

function EpisodeStatus({ episode }: { episode: MediaItemSummary }): ReactElement {
  const { t } = useTranslation();
  const status = usePlayback((playback) => playback.status);
  const { text } = useItemStatus(episode);
  return (
    <Text variant="caption" tone="muted" numberOfLines={1}>
      {status === "playing" || status === "paused" ? text : t(`media.player.statuses.${status}`)}
    </Text>
  );
}

/** `hasBottomInset` is for a screen with no tab bar under the mini-player. */
export function MiniPlayer({ hasBottomInset }: { hasBottomInset?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { player } = useMediaControls();
  const episode = usePlayerSelection((selection) => selection.episode);
  if (!episode) return null;

  return (
    <View
      testID="mini-player"
      className="flex-row items-center bg-surface-muted pr-1"
      style={{ paddingBottom: hasBottomInset ? insets.bottom : 0 }}
    >
      <Touchable
        aria-label={t("media.player.open", { title: episode.title })}
        className="flex-1 flex-row items-center gap-3 py-2 pl-4"
        onPress={() => navigation.navigate("AudioPlayer")}
      >
        <ItemCover item={episode} className="h-10 w-10 rounded-lg" />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {episode.title}
          </Text>
          <EpisodeStatus episode={episode} />
        </View>
      </Touchable>
      <PlayButton episode={episode} />
      <IconButton
        icon="close"
        label={t("media.player.close")}
        onPress={() => player.dismissEpisode()}
      />
    </View>
  );
}
