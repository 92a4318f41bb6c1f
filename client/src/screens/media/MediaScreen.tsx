import { mediaTypeSchema } from "@foyer/contract/mediaItems";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { SegmentedControl } from "../../components/controls/SegmentedControl";
import { Screen } from "../../components/layout/Screen";
import { PagedList } from "../../components/lists/PagedList";
import type { MoreScreenProps } from "../../routes/navigation";
import { useFeaturedItem, useMediaItems } from "../../services/media/items";
import { MEDIA_TYPE_ICONS } from "./ItemCover";
import { MediaCard } from "./MediaCard";
import { MediaRow } from "./MediaRow";

export function MediaScreen({ route, navigation }: MoreScreenProps<"Media">): ReactElement {
  const { t } = useTranslation();
  const type = mediaTypeSchema.safeParse(route.params?.type).data ?? "article";
  const featuredItem = useFeaturedItem(type);
  const query = useMediaItems(type);
  const isGrouped = type === "article" || type === "podcast";

  return (
    <Screen
      title={t("media.title")}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="download-for-offline"
            label={t("media.downloads.title")}
            onPress={() => navigation.navigate("Downloads")}
          />
          <IconButton
            icon="search"
            label={t("common.search")}
            onPress={() => navigation.navigate("MediaSearch")}
          />
        </>
      }
    >
      <View className="px-4 pb-3">
        <SegmentedControl
          options={mediaTypeSchema.options.map((value) => ({
            value,
            label: t(`media.types.${value}`),
          }))}
          value={type}
          onChange={(value) => navigation.setParams({ type: value })}
        />
      </View>
      <PagedList
        key={type}
        query={query}
        isGrouped={isGrouped}
        columnCount={type === "magazine" ? 2 : 1}
        header={featuredItem && <MediaCard item={featuredItem} isFeatured />}
        headerItemKey={featuredItem?.id}
        empty={{
          icon: MEDIA_TYPE_ICONS[type],
          title: t(`media.empty.${type}`),
          message: t("media.emptyHint"),
        }}
        renderItem={(item) => (isGrouped ? <MediaRow item={item} /> : <MediaCard item={item} />)}
      />
    </Screen>
  );
}
