import { createWriteStream } from "node:fs";
import { access, constants, mkdir, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { StartupError } from "../config/StartupError.ts";

const WRITE_BUFFER_SIZE = 1024 * 1024;

export type ByteChunks = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

/** Holds one directory per file id. A directory is written in staging, then moved in one step. */
export interface FileStore {
  /** Writes or replaces `name` in the staged directory, and returns its path. */
  stageFile(fileId: string, name: string, chunks: ByteChunks): Promise<string>;
  commitFiles(fileId: string): Promise<void>;
  /** Deletes the directory, staged or committed, if it exists. */
  deleteFiles(fileId: string): Promise<void>;
  /** Deletes what a killed process left in staging before `cutoff`. */
  deleteStagedFilesBefore(cutoff: Date): Promise<void>;
  getDirectory(fileId: string): string;
}

function deleteDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true, maxRetries: 3 });
}

export async function createDiskFileStore(mediaDirectory: string): Promise<FileStore> {
  const stagingDirectory = path.resolve(mediaDirectory, "staging");
  const filesDirectory = path.resolve(mediaDirectory, "files");
  try {
    for (const directory of [stagingDirectory, filesDirectory]) {
      await mkdir(directory, { recursive: true });
      await access(directory, constants.W_OK);
    }
  } catch {
    throw new StartupError("MEDIA_DIRECTORY cannot be written: set it to a writable directory");
  }

  return {
    getDirectory: (fileId) => path.join(filesDirectory, fileId),

    async stageFile(fileId, name, chunks) {
      const filePath = path.join(stagingDirectory, fileId, name);
      await mkdir(path.dirname(filePath), { recursive: true });
      await pipeline(
        chunks,
        createWriteStream(filePath, { highWaterMark: WRITE_BUFFER_SIZE, flush: true }),
      );
      return filePath;
    },

    commitFiles: (fileId) =>
      rename(path.join(stagingDirectory, fileId), path.join(filesDirectory, fileId)),

    async deleteFiles(fileId) {
      await deleteDirectory(path.join(stagingDirectory, fileId));
      await deleteDirectory(path.join(filesDirectory, fileId));
    },

    async deleteStagedFilesBefore(cutoff) {
      for (const fileId of await readdir(stagingDirectory)) {
        const directory = path.join(stagingDirectory, fileId);
        // Its upload may have ended since `readdir`.
        const stats = await stat(directory).catch(() => null);
        if (stats && stats.mtime < cutoff) await deleteDirectory(directory);
      }
    },
  };
}
