import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout/Screen";
import { PagedList } from "../../components/lists/PagedList";
import { useHubEntries } from "../../services/hubEntries";
import { HubEntryCard } from "./HubEntryCard";
import { SECTION_ICONS } from "./sectionIcons";

export function PartnersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useHubEntries("partner");
  return (
    <Screen title={t("hub.partners.title")} isScrollable={false}>
      <PagedList
        query={query}
        empty={{
          icon: SECTION_ICONS.partner,
          title: t("hub.partners.empty"),
          message: t("hub.partners.emptyHint"),
        }}
        renderItem={(entry) => <HubEntryCard entry={entry} />}
      />
    </Screen>
  );
}
