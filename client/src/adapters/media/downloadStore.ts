import { Directory, File, Paths } from "expo-file-system";

/** Files kept on the device. A failed `saveFile` can leave a partial file, which the caller deletes. */
export interface DownloadStore {
  /** Resolves with the saved size in bytes. */
  saveFile(
    name: string,
    url: string,
    options: { signal: AbortSignal; onProgress: (byteCount: number) => void },
  ): Promise<number>;
  getFileUri(name: string): Promise<string>;
  listFileNames(): Promise<string[]>;
  deleteFile(name: string): Promise<unknown>;
}

// Resolved on each use and never stored: iOS moves the app's directory at each update.
function getDownloadDirectory(): Directory {
  const directory = new Directory(Paths.document, "downloads");
  directory.create({ idempotent: true });
  return directory;
}

export const nativeDownloadStore: DownloadStore = {
  async saveFile(name, url, { signal, onProgress }) {
    const file = await File.downloadFileAsync(url, new File(getDownloadDirectory(), name), {
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return file.size;
  },
  getFileUri: async (name) => new File(getDownloadDirectory(), name).uri,
  listFileNames: async () =>
    getDownloadDirectory()
      .list()
      .map((entry) => entry.name),
  deleteFile: async (name) => new File(getDownloadDirectory(), name).delete(),
};
