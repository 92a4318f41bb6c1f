import type { MediaItemSummary } from "@foyer/contract/mediaItems";
import { useMediaControls } from "../../providers/mediaContext";
import { useAppNavigation } from "../../routes/navigation";

const SCREEN_NAMES = { article: "Article", magazine: "Magazine", video: "Video" } as const;

export function useOpenItem(item: MediaItemSummary): () => void {
  const navigation = useAppNavigation();
  const { player } = useMediaControls();
  return () => {
    if (item.type === "podcast") {
      player.playEpisode(item);
      navigation.navigate("AudioPlayer");
    } else {
      navigation.navigate(SCREEN_NAMES[item.type], { itemId: item.id });
    }
  };
}
