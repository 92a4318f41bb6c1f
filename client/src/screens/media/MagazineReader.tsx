import type { MediaItem } from "@foyer/contract/mediaItems";
import { useEffect, useRef, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { PdfViewerHandle } from "../../adapters/media/NativePdfViewer";
import { useAdapters } from "../../adapters/useAdapters";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { StateMessage } from "../../components/feedback/StateMessage";
import { Text } from "../../components/text/Text";
import { useOpenLink } from "../../components/text/useOpenLink";
import { useIsOnline } from "../../providers/connectivity";
import { useMediaControls } from "../../providers/mediaContext";
import { saveMediaProgress, useMediaProgress } from "../../services/media/progress";
import { PageToolbar } from "./PageToolbar";

export function MagazineReader({
  item,
  onRefresh,
}: {
  item: MediaItem;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const { PdfViewer } = useAdapters();
  const { downloadManager } = useMediaControls();
  const openLink = useOpenLink();
  const isOnline = useIsOnline();
  const viewerRef = useRef<PdfViewerHandle>(null);
  const [uri, setUri] = useState<string | null>(null);
  const [failedUri, setFailedUri] = useState<string>();
  const [progress, setProgress] = useState(0);
  const [pageCount, setPageCount] = useState(0);
  const [zoom, setZoom] = useState(1);
  const { lastPageIndex = 0 } = useMediaProgress(item.id);
  const pageIndex = Math.min(lastPageIndex, (item.pageCount ?? 1) - 1);
  const isLoaded = pageCount > 0;

  // A stored URL may have expired, so the reader follows the item until a document is open.
  useEffect(() => {
    if (!isLoaded)
      void downloadManager.findLocalUri(item).then((localUri) => setUri(localUri ?? item.fileUrl));
  }, [downloadManager, item, isLoaded]);

  async function retryLoad(): Promise<void> {
    if (isOnline) await onRefresh();
    setProgress(0);
    setFailedUri(undefined);
  }

  if (uri === failedUri) {
    return (
      <StateMessage
        icon={isOnline ? "error-outline" : "cloud-off"}
        title={t(isOnline ? "media.magazine.failed" : "common.offline")}
        message={isOnline ? undefined : t("media.magazine.offlineHint")}
        action={{ label: t("common.retry"), onPress: retryLoad }}
      />
    );
  }

  return (
    <>
      <View className="flex-1 bg-surface-muted">
        {uri ? (
          <PdfViewer
            key={uri}
            ref={viewerRef}
            uri={uri}
            cacheKey={item.fileId ?? item.id}
            label={item.title}
            initialPageIndex={pageIndex}
            zoom={zoom}
            onProgress={setProgress}
            onLoad={setPageCount}
            onPageChange={(index) => saveMediaProgress(item.id, { lastPageIndex: index })}
            onLinkPress={openLink}
            onError={() => {
              setFailedUri(uri);
              setPageCount(0);
            }}
          />
        ) : null}
        {!isLoaded && (
          <View className="absolute inset-0 justify-center gap-3 bg-background px-16">
            <Text tone="muted" className="text-center">
              {t("media.magazine.loading")}
            </Text>
            <ProgressBar progress={progress} label={t("media.magazine.loading")} />
          </View>
        )}
      </View>
      {isLoaded && (
        <PageToolbar
          pageIndex={pageIndex}
          pageCount={pageCount}
          zoom={zoom}
          onShowPage={(index) => viewerRef.current?.showPage(index)}
          onZoomChange={setZoom}
        />
      )}
    </>
  );
}
