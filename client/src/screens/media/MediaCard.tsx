import type { MediaItemSummary } from "@foyer/contract/mediaItems";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { DownloadButton } from "./DownloadButton";
import { ItemCaption } from "./ItemCaption";
import { ItemCover } from "./ItemCover";
import { PlayButton } from "./PlayButton";
import { useOpenItem } from "./useOpenItem";

const CLASS_NAMES = {
  article: { card: "", cover: "h-40 w-full", text: "" },
  podcast: { card: "", cover: "h-32 w-full", text: "pr-[72px]" },
  video: { card: "", cover: "aspect-video w-full", text: "" },
  magazine: { card: "", cover: "aspect-[5/7] w-full", text: "" },
  featuredMagazine: { card: "flex-row items-center", cover: "aspect-[5/7] w-32", text: "flex-1" },
};

/** A featured item, a magazine on the shelf or a video. Its button lies over the card, not inside it. */
export function MediaCard({
  item,
  isFeatured = false,
}: {
  item: MediaItemSummary;
  isFeatured?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const isMagazine = item.type === "magazine";
  const classNames = CLASS_NAMES[isMagazine && isFeatured ? "featuredMagazine" : item.type];
  return (
    <View className="grow">
      <Card isPadded={false} className={`grow ${classNames.card}`} onPress={useOpenItem(item)}>
        <ItemCover item={item} className={classNames.cover} />
        <View className={`gap-0.5 p-3.5 ${classNames.text}`}>
          {isFeatured && (
            <Text variant="overline" tone="accent">
              {t("media.featured")}
            </Text>
          )}
          <Text variant={isMagazine && !isFeatured ? "label" : "heading"} numberOfLines={3}>
            {item.title}
          </Text>
          <View className={isMagazine ? "pr-8" : ""}>
            <ItemCaption item={item} isStacked={isMagazine} />
          </View>
        </View>
      </Card>
      {item.type === "podcast" && (
        <View className="absolute bottom-5 right-3.5">
          <PlayButton episode={item} variant="filled" />
        </View>
      )}
      {isMagazine && (
        <View className="absolute bottom-2 right-1">
          <DownloadButton item={item} />
        </View>
      )}
    </View>
  );
}
