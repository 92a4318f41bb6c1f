import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "../../components/controls/SearchField";
import { Screen } from "../../components/layout/Screen";
import { PagedList } from "../../components/lists/PagedList";
import { useMediaSearch } from "../../services/media/items";
import { MediaRow } from "./MediaRow";
import { MiniPlayer } from "./MiniPlayer";

export function MediaSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  return (
    <Screen title={t("common.search")} isScrollable={false}>
      <PagedList
        isGrouped
        query={useMediaSearch(searchText)}
        header={<SearchField autoFocus label={t("media.search")} onSearch={setSearchText} />}
        empty={{
          icon: "search-off",
          title: t("common.noResults"),
          message: t("common.noResultsHint"),
        }}
        renderItem={(item) => (
          <MediaRow item={item} captionPrefix={t(`media.typeNames.${item.type}`)} />
        )}
      />
      <MiniPlayer hasBottomInset />
    </Screen>
  );
}
