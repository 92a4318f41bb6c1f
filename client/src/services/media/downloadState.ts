import type { MediaItem, MediaItemSummary } from "@foyer/contract/mediaItems";
import { create } from "zustand";
import { createUserStore } from "../userStore";

export interface Download {
  item: MediaItem;
  fileName: string;
  /** Epoch milliseconds. */
  savedAt: number;
}

export interface ActiveDownload {
  item: MediaItemSummary;
  fileName: string;
  /** From 0 to 1. */
  progress: number;
  abortController: AbortController;
}

/** Complete downloads by item id. A file without an entry here is partial or abandoned. */
export const useDownloads = createUserStore<Record<string, Download>>("downloads", () => ({}));

export const useActiveDownloads = create<Record<string, ActiveDownload>>(() => ({}));

/** Ignores the download of a file that staff have since replaced. */
export function findDownload(
  downloads: Record<string, Download>,
  item: MediaItemSummary,
): Download | undefined {
  const download = downloads[item.id];
  return download?.item.fileId === item.fileId ? download : undefined;
}
