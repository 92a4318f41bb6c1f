import type { MediaItemSummary } from "@foyer/contract/mediaItems";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/buttons/IconButton";
import { useMediaControls } from "../../providers/mediaContext";
import { useIsEpisodePlaying } from "../../services/media/playerState";

type PlayButtonProps = { episode: MediaItemSummary } & Pick<
  ComponentProps<typeof IconButton>,
  "variant" | "size"
>;

export function PlayButton({ episode, ...buttonProps }: PlayButtonProps): ReactElement {
  const { t } = useTranslation();
  const { player } = useMediaControls();
  const isPlaying = useIsEpisodePlaying(episode.id);
  return (
    <IconButton
      {...buttonProps}
      icon={isPlaying ? "pause" : "play-arrow"}
      label={t(isPlaying ? "media.player.pause" : "media.player.play")}
      onPress={() => (isPlaying ? player.pause() : player.playEpisode(episode))}
    />
  );
}
