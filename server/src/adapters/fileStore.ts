import { mkdir } from "node:fs/promises";

export interface FileStore {
  directory: string;
}

export async function createDiskFileStore(directory: string): Promise<FileStore> {
  await mkdir(directory, { recursive: true });
  return { directory };
}
