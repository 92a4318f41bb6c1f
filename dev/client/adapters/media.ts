import type { MediaAdapters } from "@foyer/client/src/adapters/media";
import { expoAudioEngine } from "@foyer/client/src/adapters/media/audioEngine";
import { BrowserPdfViewer } from "./media/BrowserPdfViewer";
import { BrowserVideoEmbed } from "./media/BrowserVideoEmbed";
import { cacheDownloadStore } from "./media/cacheDownloadStore";

export const browserMediaAdapters: MediaAdapters = {
  audioEngine: expoAudioEngine,
  downloadStore: cacheDownloadStore,
  PdfViewer: BrowserPdfViewer,
  VideoEmbed: BrowserVideoEmbed,
};
