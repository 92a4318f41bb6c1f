import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenState } from "../../components/feedback/ScreenState";
import { Screen } from "../../components/layout/Screen";
import { ListGroup } from "../../components/lists/ListGroup";
import { ListRow } from "../../components/lists/ListRow";
import type { ScreenProps } from "../../routes/navigation";
import { useFeaturedHubEntries } from "../../services/hubEntries";
import { FeaturedCarousel } from "./FeaturedCarousel";
import { SECTION_ICONS } from "./sectionIcons";

const SECTION_LINKS = [
  { key: "map", icon: "map", screen: "CampusMap" },
  { key: "housing", icon: SECTION_ICONS.housing, screen: "Housing" },
  { key: "carpools", icon: "directions-car", screen: "Carpools" },
  { key: "support", icon: SECTION_ICONS.support, screen: "Support" },
  { key: "partners", icon: SECTION_ICONS.partner, screen: "Partners" },
] as const;

export function HubScreen({ navigation }: ScreenProps<"Hub">): ReactElement {
  const { t } = useTranslation();
  const query = useFeaturedHubEntries();
  return (
    <Screen title={t("hub.title")} onRefresh={query.refetch}>
      <ScreenState query={query}>
        {(entries) => entries.length > 0 && <FeaturedCarousel entries={entries} />}
      </ScreenState>
      <ListGroup title={t("hub.explore")}>
        {SECTION_LINKS.map(({ key, icon, screen }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`hub.${key}.title`)}
            subtitle={t(`hub.${key}.description`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
