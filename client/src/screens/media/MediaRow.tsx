import type { MediaItemSummary } from "@foyer/contract/mediaItems";
import type { ReactElement } from "react";
import { ListRow } from "../../components/lists/ListRow";
import { DownloadButton } from "./DownloadButton";
import { ItemCaption } from "./ItemCaption";
import { ItemCover } from "./ItemCover";
import { useOpenItem } from "./useOpenItem";

export function MediaRow({
  item,
  captionPrefix,
}: {
  item: MediaItemSummary;
  captionPrefix?: string;
}): ReactElement {
  return (
    <ListRow
      title={item.title}
      leading={<ItemCover item={item} className="h-14 w-14 rounded-xl" />}
      trailing={item.fileId && <DownloadButton item={item} />}
      onPress={useOpenItem(item)}
    >
      <ItemCaption item={item} prefix={captionPrefix} />
    </ListRow>
  );
}
