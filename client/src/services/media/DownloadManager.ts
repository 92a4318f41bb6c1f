import type { MediaItemSummary } from "@foyer/contract/mediaItems";
import type { DownloadStore } from "../../adapters/media/downloadStore";
import { findDownload, useActiveDownloads, useDownloads } from "./downloadState";
import type { ActiveDownload } from "./downloadState";
import { fetchMediaItem } from "./items";

function omitKey<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  const { [key]: _omitted, ...rest } = record;
  return rest;
}

/** iOS chooses the audio decoder by the file's extension. */
function createFileName({ id, fileUrl }: MediaItemSummary): string {
  const extension = /\.\w+(?=\?)/.exec(fileUrl ?? "")?.[0] ?? "";
  return `${id}-${Date.now()}${extension}`;
}

/** Keeps the stored files and the download records in step. */
export class DownloadManager {
  private lastPruning = Promise.resolve();

  constructor(private readonly store: DownloadStore) {}

  /** Rejects when the download fails, and resolves when it completes or is cancelled. */
  async startDownload(item: MediaItemSummary): Promise<void> {
    if (useActiveDownloads.getState()[item.id]) return;
    const active = {
      item,
      fileName: createFileName(item),
      progress: 0,
      abortController: new AbortController(),
    };
    useActiveDownloads.setState({ [item.id]: active });
    try {
      await this.transferFile(active);
    } catch (error) {
      if (!active.abortController.signal.aborted) throw error;
    } finally {
      // After a cancellation, the item's entry may belong to a newer download.
      if (!active.abortController.signal.aborted) this.cancelDownload(item.id);
      await this.pruneFiles();
    }
  }

  cancelDownload(itemId: string): void {
    useActiveDownloads.getState()[itemId]?.abortController.abort();
    useActiveDownloads.setState((downloads) => omitKey(downloads, itemId), true);
  }

  deleteDownload(itemId: string): Promise<void> {
    useDownloads.setState((downloads) => omitKey(downloads, itemId), true);
    return this.pruneFiles();
  }

  deleteAllDownloads(): Promise<void> {
    for (const itemId of Object.keys(useActiveDownloads.getState())) this.cancelDownload(itemId);
    useDownloads.setState({}, true);
    return this.pruneFiles();
  }

  async findLocalUri(item: MediaItemSummary): Promise<string | undefined> {
    const download = findDownload(useDownloads.getState(), item);
    return download && this.store.getFileUri(download.fileName);
  }

  /** Drops records whose file is gone, and files that a killed download left behind. */
  async reconcileFiles(): Promise<void> {
    const downloads = Object.values(useDownloads.getState());
    const storedNames = await this.store.listFileNames();
    for (const { item, fileName } of downloads) {
      if (!storedNames.includes(fileName)) await this.deleteDownload(item.id);
    }
    await this.pruneFiles();
  }

  private async transferFile(active: ActiveDownload): Promise<void> {
    const {
      fileName,
      abortController: { signal },
    } = active;
    const item = await fetchMediaItem(active.item.id);
    const { id, fileUrl, fileSize } = item;
    if (!fileUrl || !fileSize) throw new Error(`media item id=${id} has no file`);

    const savedSize = await this.store.saveFile(fileName, fileUrl, {
      signal,
      onProgress(byteCount) {
        if (!signal.aborted)
          useActiveDownloads.setState({ [id]: { ...active, progress: byteCount / fileSize } });
      },
    });
    if (savedSize !== fileSize)
      throw new Error(`savedSize (${savedSize}) differs from fileSize (${fileSize}) for id=${id}`);
    if (!signal.aborted) useDownloads.setState({ [id]: { item, fileName, savedAt: Date.now() } });
  }

  /** Runs one at a time, so that two never delete the same file. */
  private pruneFiles(): Promise<void> {
    const deleteUnusedFiles = async (): Promise<void> => {
      const storedNames = await this.store.listFileNames();
      const downloads = [
        ...Object.values(useDownloads.getState()),
        ...Object.values(useActiveDownloads.getState()),
      ];
      const usedNames = new Set(downloads.map((download) => download.fileName));
      await Promise.all(
        storedNames
          .filter((name) => !usedNames.has(name))
          .map((name) => this.store.deleteFile(name)),
      );
    };
    this.lastPruning = this.lastPruning.then(deleteUnusedFiles, deleteUnusedFiles);
    return this.lastPruning;
  }
}
