import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useAdapters } from "../../adapters/useAdapters";
import { Banner } from "../../components/feedback/Banner";
import { QrCamera } from "../../components/scanner/QrCamera";
import { useCameraPermission } from "../../components/scanner/useCameraPermission";
import { handleDetectedToken } from "../../services/scanSession";

interface CameraAreaProps {
  isTorchOn: boolean;
  isPaused: boolean;
}

export function CameraArea({ isTorchOn, isPaused }: CameraAreaProps): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);

  if (permission === "denied" || hasFailed) {
    const cause = permission === "denied" ? "denied" : "failed";
    const action =
      cause === "denied"
        ? { label: t("scanner.camera.openSettings"), onPress: openSystemSettings }
        : { label: t("common.retry"), onPress: () => setHasFailed(false) };
    return (
      <ScrollView contentContainerClassName="grow justify-center p-4">
        <Banner
          tone="accent"
          icon="no-photography"
          title={t(`scanner.camera.${cause}.title`)}
          message={t(`scanner.camera.${cause}.message`)}
          action={action}
        />
      </ScrollView>
    );
  }
  // A covered camera would check guests in with nobody seeing the result.
  if (permission === "pending" || isPaused || !isFocused) return null;
  return (
    <QrCamera
      isTorchOn={isTorchOn}
      onDetect={handleDetectedToken}
      onError={() => setHasFailed(true)}
    />
  );
}
