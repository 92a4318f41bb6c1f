import { lockAsync, OrientationLock } from "expo-screen-orientation";
import type { ComponentType } from "react";
import { expoAudioEngine } from "./media/audioEngine";
import type { AudioEngine } from "./media/audioEngine";
import { nativeDownloadStore } from "./media/downloadStore";
import type { DownloadStore } from "./media/downloadStore";
import { clearPdfCache, NativePdfViewer } from "./media/NativePdfViewer";
import type { PdfViewerProps } from "./media/NativePdfViewer";
import { NativeVideoEmbed } from "./media/NativeVideoEmbed";
import type { VideoEmbedProps } from "./media/NativeVideoEmbed";

export interface MediaAdapters {
  audioEngine: AudioEngine;
  downloadStore: DownloadStore;
  PdfViewer: ComponentType<PdfViewerProps>;
  VideoEmbed: ComponentType<VideoEmbedProps>;
  /** Absent where the viewer keeps no files of its own. */
  clearPdfCache?: () => void;
  /** Absent where the app does not control the orientation. */
  setRotationEnabled?: (isEnabled: boolean) => Promise<void>;
}

export const nativeMediaAdapters: MediaAdapters = {
  audioEngine: expoAudioEngine,
  downloadStore: nativeDownloadStore,
  PdfViewer: NativePdfViewer,
  VideoEmbed: NativeVideoEmbed,
  clearPdfCache,
  setRotationEnabled: (isEnabled) =>
    lockAsync(isEnabled ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP),
};
