import type { DownloadStore } from "@foyer/client/src/adapters/media/downloadStore";
import axios from "axios";

const CACHE_NAME = "foyer-downloads";

/** Keeps downloads in the browser's Cache Storage. */
export const cacheDownloadStore: DownloadStore = {
  async saveFile(name, url, { signal, onProgress }) {
    const { data: blob } = await axios.get<Blob>(url, {
      signal,
      responseType: "blob",
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    await (await caches.open(CACHE_NAME)).put(`/${name}`, new Response(blob));
    return blob.size;
  },
  async getFileUri(name) {
    const response = await caches.match(`/${name}`, { cacheName: CACHE_NAME });
    if (!response) throw new Error(`no download is stored for name=${name}`);
    return URL.createObjectURL(await response.blob());
  },
  async listFileNames() {
    const requests = await (await caches.open(CACHE_NAME)).keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },
  deleteFile: async (name) => (await caches.open(CACHE_NAME)).delete(`/${name}`),
};
