import { useEffect, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAdapters } from "../../adapters/useAdapters";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { Banner } from "../../components/feedback/Banner";
import { Screen } from "../../components/layout/Screen";
import { useIsOnline } from "../../providers/connectivity";
import type { ScreenProps } from "../../routes/navigation";
import { closeScanSession, openScanSession } from "../../services/scanSession";
import { AttemptPanel } from "./AttemptPanel";
import { CameraArea } from "./CameraArea";
import { CheckInProgress } from "./CheckInProgress";
import { EventPicker } from "./EventPicker";

export function ScannerScreen({ route, navigation }: ScreenProps<"Scanner">): ReactElement {
  const { t } = useTranslation();
  const { useKeepAwake } = useAdapters();
  const isOnline = useIsOnline();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const eventId = route.params?.eventId ?? null;

  useKeepAwake();
  useEffect(() => openScanSession(eventId), [eventId]);
  useEffect(() => closeScanSession, []);

  function selectEvent(selectedId: string | null): void {
    openScanSession(selectedId);
    navigation.setParams({ eventId: selectedId ?? undefined });
    setIsPickerOpen(false);
  }

  const footer = eventId ? (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t("scanner.findByName")}
        icon="search"
        variant="tonal"
        size="small"
        className="min-h-[52px] grow"
        onPress={() => navigation.navigate("AttendeeSearch", { eventId })}
      />
      <Button
        label={t("scanner.lastScans")}
        icon="history"
        variant="tonal"
        size="small"
        className="min-h-[52px] grow"
        onPress={() => navigation.navigate("LastScans", { eventId })}
      />
    </View>
  ) : (
    <Button
      label={t("scanner.chooseEvent")}
      icon="confirmation-number"
      variant="tonal"
      onPress={() => setIsPickerOpen(true)}
    />
  );

  return (
    <Screen
      isDark
      header="close"
      isScrollable={false}
      titleContent={
        <EventPicker
          eventId={eventId}
          isOpen={isPickerOpen}
          onOpenChange={setIsPickerOpen}
          onSelect={selectEvent}
        />
      }
      actions={
        <IconButton
          icon="flashlight-on"
          variant={isTorchOn ? "filled" : "plain"}
          label={t(isTorchOn ? "scanner.turnTorchOff" : "scanner.turnTorchOn")}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      footer={footer}
    >
      {eventId && <CheckInProgress eventId={eventId} />}
      <View className="flex-1">
        <View className="flex-1">
          <CameraArea isTorchOn={isTorchOn} isPaused={isPickerOpen} />
          {!isOnline && (
            <View className="absolute left-4 right-4 top-3">
              <Banner
                tone="warning"
                icon="cloud-off"
                title={t("common.offline")}
                message={t("scanner.needsConnection")}
              />
            </View>
          )}
        </View>
        <AttemptPanel onSelectEvent={selectEvent} />
      </View>
    </Screen>
  );
}
