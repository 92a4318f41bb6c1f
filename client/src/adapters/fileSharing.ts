import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { registerSignOutCleanup } from "../services/signOutCleanup";

export interface SharedFile {
  fileName: string;
  contentType: string;
  content: Uint8Array<ArrayBuffer> | string;
}

function getSharingDirectory(): Directory {
  return new Directory(Paths.cache, "shared");
}

/** The file stays in the cache, because the receiving app may read it after the sheet has closed. */
export async function shareNativeFile({
  fileName,
  contentType,
  content,
}: SharedFile): Promise<void> {
  const file = new File(getSharingDirectory(), fileName.replace(/[\\/:*?"<>|#%]/g, "-"));
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: contentType.split(";")[0] });
}

registerSignOutCleanup(() => {
  const directory = getSharingDirectory();
  if (directory.exists) directory.delete();
});
