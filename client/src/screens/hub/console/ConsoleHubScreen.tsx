import type { HubEntry } from "@foyer/contract/hubEntries";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components/feedback/Badge";
import type { ScreenProps } from "../../../routes/navigation";
import { useHubEntries } from "../../../services/hubEntries";
import { ConsoleList } from "../../console/ConsoleList";
import { HubEntryRow } from "../HubEntryRow";
import { SECTION_ICONS } from "../sectionIcons";
import { parseSectionParam } from "./parseSectionParam";

export function ConsoleHubScreen({ route, navigation }: ScreenProps<"ConsoleHub">): ReactElement {
  const { t } = useTranslation();
  const section = parseSectionParam(route.params.section);
  const query = useHubEntries(section);

  function renderBadge({ isHidden, featured }: HubEntry): ReactNode {
    if (isHidden) return <Badge tone="warning" label={t("hub.hidden")} />;
    return featured && <Badge tone="accent" label={t("hub.featured")} />;
  }

  return (
    <ConsoleList
      title={t(`hub.console.sections.${section}`)}
      createLabel={t(`hub.console.create.${section}`)}
      onCreate={() => navigation.navigate("HubEntryForm", { section })}
      query={query}
      empty={{
        icon: SECTION_ICONS[section],
        title: t("hub.console.empty"),
        message: t("hub.console.emptyHint"),
      }}
      renderItem={(entry) => (
        <HubEntryRow
          entry={entry}
          badge={renderBadge(entry)}
          onPress={() => navigation.navigate("HubEntryForm", { section, entryId: entry.id })}
        />
      )}
    />
  );
}
