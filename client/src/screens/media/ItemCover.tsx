import type { MediaItemSummary, MediaType } from "@foyer/contract/mediaItems";
import type { ReactElement } from "react";
import { Cover } from "../../components/graphics/Cover";
import type { IconName } from "../../components/graphics/Icon";

export const MEDIA_TYPE_ICONS: Record<MediaType, IconName> = {
  article: "article",
  podcast: "podcasts",
  magazine: "menu-book",
  video: "play-circle",
};

export function ItemCover({
  item,
  className,
}: {
  item: MediaItemSummary;
  className: string;
}): ReactElement {
  return (
    <Cover
      url={item.coverUrl}
      seed={item.id}
      icon={MEDIA_TYPE_ICONS[item.type]}
      className={className}
    />
  );
}
