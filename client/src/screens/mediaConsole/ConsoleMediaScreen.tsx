import type { MediaItemSummary } from "@foyer/contract/mediaItems";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SearchField } from "../../components/controls/SearchField";
import { Badge } from "../../components/feedback/Badge";
import { ListRow } from "../../components/lists/ListRow";
import { useFormatters } from "../../formatting/useFormatters";
import type { ScreenProps } from "../../routes/navigation";
import { useConsoleMediaItems } from "../../services/mediaConsole/items";
import { ConsoleList } from "../console/ConsoleList";
import { ItemCover } from "../media/ItemCover";

export function ConsoleMediaScreen({ navigation }: ScreenProps<"ConsoleMedia">): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatShortDate } = useFormatters();
  const [searchText, setSearchText] = useState("");
  const query = useConsoleMediaItems(searchText);

  function renderRow(item: MediaItemSummary): ReactElement {
    const formatPublishedAt = item.isScheduled ? formatDateTime : formatShortDate;
    return (
      <ListRow
        title={item.title}
        subtitle={`${t(`media.typeNames.${item.type}`)} · ${formatPublishedAt(item.publishedAt)}`}
        leading={<ItemCover item={item} className="h-14 w-14 rounded-xl" />}
        onPress={() => navigation.navigate("MediaItemForm", { itemId: item.id })}
      >
        {(item.isScheduled || item.featured) && (
          <View className="flex-row flex-wrap gap-1.5">
            {item.isScheduled && (
              <Badge tone="warning" icon="schedule" label={t("mediaConsole.scheduled")} />
            )}
            {item.featured && <Badge tone="accent" label={t("mediaConsole.fields.featured")} />}
          </View>
        )}
      </ListRow>
    );
  }

  return (
    <ConsoleList
      title={t("mediaConsole.title")}
      createLabel={t("mediaConsole.create")}
      onCreate={() => navigation.navigate("MediaItemForm")}
      query={query}
      header={<SearchField label={t("mediaConsole.search")} onSearch={setSearchText} />}
      isSearching={searchText !== ""}
      empty={{
        icon: "play-circle",
        title: t("mediaConsole.empty"),
        message: t("mediaConsole.emptyHint"),
      }}
      renderItem={renderRow}
    />
  );
}
