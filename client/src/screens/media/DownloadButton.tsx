import type { MediaItemSummary } from "@foyer/contract/mediaItems";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { ProgressRing } from "../../components/feedback/ProgressRing";
import { useOverlays } from "../../components/overlays/useOverlays";
import { useMediaControls } from "../../providers/mediaContext";
import { findDownload, useActiveDownloads, useDownloads } from "../../services/media/downloadState";
import { RequestError } from "../../services/requestError";

export function DownloadButton({ item }: { item: MediaItemSummary }): ReactElement {
  const { t } = useTranslation();
  const { showError, requestConfirmation } = useOverlays();
  const { downloadManager } = useMediaControls();
  const isDownloaded = useDownloads((downloads) => findDownload(downloads, item) !== undefined);
  const progress = useActiveDownloads((downloads) => downloads[item.id]?.progress);
  const { title } = item;

  function showFailure(error: unknown): void {
    const message = t("media.downloads.failed");
    showError(
      error instanceof RequestError ? error : new RequestError(0, { code: "offline", message }),
    );
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("media.downloads.deleteTitle"),
      message: t("media.downloads.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await downloadManager.deleteDownload(item.id);
  }

  if (isDownloaded) {
    return (
      <IconButton
        icon="download-done"
        tone="accent"
        label={t("media.downloads.delete", { title })}
        onPress={confirmDeletion}
      />
    );
  }
  if (progress === undefined) {
    return (
      <IconButton
        icon="download"
        tone="accent"
        label={t("media.downloads.start", { title })}
        onPress={() => void downloadManager.startDownload(item).catch(showFailure)}
      />
    );
  }
  return (
    <View className="items-center justify-center">
      <View className="absolute">
        <ProgressRing progress={progress} label={t("media.progress")} />
      </View>
      <IconButton
        icon="stop"
        tone="accent"
        label={t("media.downloads.cancel", { title })}
        onPress={() => downloadManager.cancelDownload(item.id)}
      />
    </View>
  );
}
