import { onlineManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { PropsWithChildren, ReactElement } from "react";
import { useAdapters } from "../adapters/useAdapters";
import { AudioPlayer } from "../services/media/AudioPlayer";
import { DownloadManager } from "../services/media/DownloadManager";
import { useSchool } from "../services/school";
import { registerSignOutCleanup } from "../services/signOutCleanup";
import { MediaContext } from "./mediaContext";

export function MediaProvider({ children }: PropsWithChildren): ReactElement {
  const { audioEngine, downloadStore, clearPdfCache } = useAdapters();
  const { name: artist } = useSchool();
  const [controls] = useState(() => {
    const downloadManager = new DownloadManager(downloadStore);
    return { downloadManager, player: new AudioPlayer({ audioEngine, downloadManager, artist }) };
  });

  useEffect(() => {
    const { player, downloadManager } = controls;
    void downloadManager.reconcileFiles();
    const disposers = [
      onlineManager.subscribe((isOnline) => isOnline && player.reconnectNow()),
      registerSignOutCleanup(() => player.dismissEpisode()),
      registerSignOutCleanup(() => downloadManager.deleteAllDownloads()),
      registerSignOutCleanup(() => clearPdfCache?.()),
      () => player.closeSession(),
    ];
    return () => disposers.forEach((dispose) => dispose());
  }, [controls, clearPdfCache]);

  return <MediaContext value={controls}>{children}</MediaContext>;
}
