import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StateMessage } from "../../components/feedback/StateMessage";
import { Screen } from "../../components/layout/Screen";
import { Button } from "../../components/buttons/Button";
import { ListGroup } from "../../components/lists/ListGroup";
import { useOverlays } from "../../components/overlays/useOverlays";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import { useMediaControls } from "../../providers/mediaContext";
import { useActiveDownloads, useDownloads } from "../../services/media/downloadState";
import { MediaRow } from "./MediaRow";
import { PlayerScrollView } from "./PlayerScrollView";

export function DownloadsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { requestConfirmation } = useOverlays();
  const { downloadManager } = useMediaControls();
  const activeDownloads = Object.values(useActiveDownloads());
  const downloads = Object.values(useDownloads()).sort(
    (first, second) => second.savedAt - first.savedAt,
  );
  const usedBytes = downloads.reduce((total, { item }) => total + (item.fileSize ?? 0), 0);

  async function confirmDeleteAll(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("media.downloads.deleteAllTitle"),
      message: t("media.downloads.deleteMessage"),
      confirmLabel: t("media.downloads.deleteAll"),
      isDestructive: true,
    });
    if (isConfirmed) await downloadManager.deleteAllDownloads();
  }

  return (
    <Screen title={t("media.downloads.title")} isScrollable={false}>
      <PlayerScrollView>
        {downloads.length + activeDownloads.length === 0 ? (
          <StateMessage
            icon="download-for-offline"
            title={t("media.downloads.empty")}
            message={t("media.downloads.emptyHint")}
          />
        ) : (
          <>
            <Text tone="muted">
              {t("media.downloads.spaceUsed", { size: formatFileSize(usedBytes) })}
            </Text>
            <ListGroup>
              {activeDownloads.map(({ item, fileName, progress }) => {
                const size = item.fileSize ?? 0;
                const sizes = {
                  done: formatFileSize(size * progress),
                  total: formatFileSize(size),
                };
                return (
                  <MediaRow
                    key={fileName}
                    item={item}
                    captionPrefix={t("media.downloads.transferred", sizes)}
                  />
                );
              })}
              {downloads.map(({ item, fileName }) => (
                <MediaRow
                  key={fileName}
                  item={item}
                  captionPrefix={formatFileSize(item.fileSize ?? 0)}
                />
              ))}
            </ListGroup>
            <Button
              label={t("media.downloads.deleteAll")}
              variant="dangerTonal"
              onPress={confirmDeleteAll}
            />
          </>
        )}
      </PlayerScrollView>
    </Screen>
  );
}
