import type { Coordinates } from "@foyer/contract/coordinates";
import type { HubEntry } from "@foyer/contract/hubEntries";
import { useContext, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { MapMarker } from "../../../adapters/hub";
import { useAdapters } from "../../../adapters/useAdapters";
import { IconButton } from "../../../components/buttons/IconButton";
import { Banner } from "../../../components/feedback/Banner";
import { BottomPaddingContext } from "../../../components/layout/bottomPadding";
import { Divider } from "../../../components/layout/Divider";
import { MapPin } from "../../../components/map/MapPin";
import { PositionMarker } from "../../../components/map/PositionMarker";
import { useTheme } from "../../../components/theme/useTheme";
import { computeCampusViewport } from "../../../services/mapViewport";
import { useSchool } from "../../../services/school";
import { requestUserPosition } from "../../../services/userPosition";

interface CampusMapProps {
  accessToken: string;
  buildings: (HubEntry & Coordinates)[];
  onSelect: (buildingId: string) => void;
  onError: () => void;
}

export function CampusMap({
  accessToken,
  buildings,
  onSelect,
  onError,
}: CampusMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView, openSystemSettings } = useAdapters();
  const { scheme } = useTheme();
  const { mapCenter } = useSchool();
  const paddingBottom = useContext(BottomPaddingContext);
  const [viewport, setViewport] = useState(() => computeCampusViewport(mapCenter, buildings));
  const [userPosition, setUserPosition] = useState<Coordinates | null>(null);
  const [locationError, setLocationError] = useState<"refused" | "unavailable" | null>(null);

  async function showUserPosition(): Promise<void> {
    try {
      const position = await requestUserPosition();
      setUserPosition(position);
      setLocationError(position ? null : "refused");
      if (position) setViewport({ ...viewport, ...position });
    } catch {
      setLocationError("unavailable");
    }
  }

  const markers: MapMarker[] = buildings.map(({ id, lat, lng, title }) => ({
    id,
    lat,
    lng,
    element: <MapPin label={title} onPress={() => onSelect(id)} />,
  }));
  if (userPosition) {
    markers.unshift({
      id: "userPosition",
      ...userPosition,
      element: <PositionMarker label={t("hub.map.position")} />,
    });
  }

  return (
    <View className="flex-1 gap-3 px-4" style={{ paddingBottom }}>
      {locationError === "refused" && (
        <Banner
          icon="location-off"
          title={t("hub.map.locationRefused")}
          message={t("hub.map.locationRefusedHint")}
          action={{ label: t("hub.map.openSettings"), onPress: openSystemSettings }}
        />
      )}
      {locationError === "unavailable" && (
        <Banner tone="warning" icon="location-off" title={t("hub.map.positionUnavailable")} />
      )}
      <View className="flex-1 overflow-hidden rounded-card bg-surface-muted">
        <MapView
          accessToken={accessToken}
          isDark={scheme === "dark"}
          viewport={viewport}
          markers={markers}
          onError={onError}
        />
        <View className="absolute right-3 top-3 rounded-control bg-surface">
          <IconButton
            icon="my-location"
            tone="accent"
            label={t("hub.map.showPosition")}
            onPress={showUserPosition}
          />
          <Divider />
          <IconButton
            icon="school"
            tone="accent"
            label={t("hub.map.showCampus")}
            onPress={() => setViewport(computeCampusViewport(mapCenter, buildings))}
          />
        </View>
      </View>
    </View>
  );
}
