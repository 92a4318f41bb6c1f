import type { CoreAdapters } from "@foyer/client/src/adapters/core";
import type { SharedFile } from "@foyer/client/src/adapters/fileSharing";
import type { UploadRequest, UploadResponse } from "@foyer/client/src/adapters/uploader";
import axios from "axios";
import { TOKEN_STORAGE_KEY } from "../../browserSettings";

async function sendUpload({
  url,
  headers,
  fieldName,
  file,
  signal,
  onProgress,
}: UploadRequest): Promise<UploadResponse> {
  const form = new FormData();
  form.append(fieldName, await (await fetch(file.uri)).blob(), file.name ?? "upload");
  const { status, data } = await axios.post<string>(url, form, {
    headers,
    signal,
    responseType: "text",
    validateStatus: null,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return { status, body: data };
}

async function downloadFile({ fileName, contentType, content }: SharedFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: contentType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const browserCoreAdapters: CoreAdapters = {
  tokenStore: {
    readToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_STORAGE_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
  },
  sendUpload,
  shareFile: downloadFile,
  openWebLink: async (url) => window.open(url, "_blank", "noopener"),
  openSystemSettings: async () =>
    window.alert(
      "A phone opens its settings here. In a browser, use the icon left of the address.",
    ),
};
