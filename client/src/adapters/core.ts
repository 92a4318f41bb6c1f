import { openBrowserAsync } from "expo-web-browser";
import { Linking } from "react-native";
import { shareNativeFile } from "./fileSharing";
import type { SharedFile } from "./fileSharing";
import { secureTokenStore } from "./tokenStore";
import type { TokenStore } from "./tokenStore";
import { sendNativeUpload } from "./uploader";
import type { UploadRequest, UploadResponse } from "./uploader";

export interface CoreAdapters {
  tokenStore: TokenStore;
  /** Resolves on any HTTP status. Rejects when no response arrives or `signal` aborts. */
  sendUpload: (request: UploadRequest) => Promise<UploadResponse>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Opens an `http(s)` URL in the in-app browser. */
  openWebLink: (url: string) => Promise<unknown>;
  openSystemSettings: () => Promise<void>;
}

export const nativeCoreAdapters: CoreAdapters = {
  tokenStore: secureTokenStore,
  sendUpload: sendNativeUpload,
  shareFile: shareNativeFile,
  openWebLink: (url) => openBrowserAsync(url),
  openSystemSettings: () => Linking.openSettings(),
};
