import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout/Screen";
import { PagedList } from "../../components/lists/PagedList";
import { useHubEntries } from "../../services/hubEntries";
import { HubEntryCard } from "./HubEntryCard";
import { SECTION_ICONS } from "./sectionIcons";

export function HousingScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useHubEntries("housing");
  return (
    <Screen title={t("hub.housing.title")} isScrollable={false}>
      <PagedList
        query={query}
        empty={{
          icon: SECTION_ICONS.housing,
          title: t("hub.housing.empty"),
          message: t("hub.housing.emptyHint"),
        }}
        renderItem={(entry) => <HubEntryCard entry={entry} />}
      />
    </Screen>
  );
}
