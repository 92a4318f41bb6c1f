import { hasCoordinates } from "@foyer/contract/coordinates";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/buttons/IconButton";
import { Banner } from "../../../components/feedback/Banner";
import { ScreenState } from "../../../components/feedback/ScreenState";
import { Cover } from "../../../components/graphics/Cover";
import { Screen } from "../../../components/layout/Screen";
import { ListGroup } from "../../../components/lists/ListGroup";
import { BottomSheet } from "../../../components/overlays/BottomSheet";
import type { ScreenProps } from "../../../routes/navigation";
import { useAllHubEntries } from "../../../services/hubEntries";
import { useSchool } from "../../../services/school";
import { HubEntryRow } from "../HubEntryRow";
import { HubEntryText } from "../HubEntryText";
import { SECTION_ICONS } from "../sectionIcons";
import { CampusMap } from "./CampusMap";

type DisplayMode = "map" | "list" | "failed";

export function CampusMapScreen({ route }: ScreenProps<"CampusMap">): ReactElement {
  const { t } = useTranslation();
  const { mapboxAccessToken, mapCenter } = useSchool();
  const query = useAllHubEntries("place");
  const [displayMode, setDisplayMode] = useState<DisplayMode>("map");
  const [selectedId, setSelectedId] = useState(route.params?.entryId);
  const [isSheetOpen, setIsSheetOpen] = useState(selectedId !== undefined);
  const selectedBuilding = query.data?.find(({ id }) => id === selectedId);
  const pinnedBuildings = query.data?.filter(hasCoordinates) ?? [];
  const hasMap =
    mapboxAccessToken !== null &&
    query.data !== undefined &&
    (mapCenter !== null || pinnedBuildings.length > 0);
  const isMapVisible = hasMap && displayMode === "map";

  function openBuilding(buildingId: string): void {
    setSelectedId(buildingId);
    setIsSheetOpen(true);
  }

  return (
    <Screen
      title={t("hub.map.title")}
      isScrollable={!isMapVisible}
      onRefresh={query.refetch}
      actions={
        hasMap && (
          <IconButton
            icon={isMapVisible ? "format-list-bulleted" : "map"}
            label={t(isMapVisible ? "hub.map.list" : "hub.map.title")}
            onPress={() => setDisplayMode(isMapVisible ? "list" : "map")}
          />
        )
      }
    >
      {displayMode === "failed" && (
        <Banner
          tone="warning"
          icon="map"
          title={t("hub.map.loadFailed")}
          action={{ label: t("common.retry"), onPress: () => setDisplayMode("map") }}
        />
      )}
      {isMapVisible ? (
        <CampusMap
          accessToken={mapboxAccessToken}
          buildings={pinnedBuildings}
          onSelect={openBuilding}
          onError={() => setDisplayMode("failed")}
        />
      ) : (
        <ScreenState
          query={query}
          isEmpty={(buildings) => buildings.length === 0}
          empty={{ icon: "map", title: t("hub.map.empty"), message: t("hub.map.emptyHint") }}
        >
          {(buildings) => (
            <ListGroup>
              {buildings.map((building) => (
                <HubEntryRow
                  key={building.id}
                  entry={building}
                  onPress={() => openBuilding(building.id)}
                />
              ))}
            </ListGroup>
          )}
        </ScreenState>
      )}
      {selectedBuilding && (
        <BottomSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          title={selectedBuilding.title}
        >
          <Cover
            url={selectedBuilding.coverUrl}
            seed={selectedBuilding.id}
            icon={SECTION_ICONS.place}
            className="h-32 w-full rounded-card"
          />
          <HubEntryText entry={selectedBuilding} />
        </BottomSheet>
      )}
    </Screen>
  );
}
