import { createContext, useContext } from "react";
import type { AudioPlayer } from "../services/media/AudioPlayer";
import type { DownloadManager } from "../services/media/DownloadManager";

export interface MediaControls {
  player: AudioPlayer;
  downloadManager: DownloadManager;
}

export const MediaContext = createContext<MediaControls | null>(null);

export function useMediaControls(): MediaControls {
  const controls = useContext(MediaContext);
  if (!controls) throw new Error("useMediaControls() was called outside MediaProvider");
  return controls;
}
