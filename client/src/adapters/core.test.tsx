import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, UploadType } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { runSignOutCleanups } from "../services/signOutCleanup";
import { nativeCoreAdapters } from "./core";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

const { tokenStore, sendUpload, shareFile } = nativeCoreAdapters;

test("tokenStore returns the token until it is deleted", async () => {
  await tokenStore.writeToken("token");
  expect(await tokenStore.readToken()).toBe("token");
  await tokenStore.deleteToken();
  expect(await tokenStore.readToken()).toBeNull();
});

test("tokenStore ignores a token that the keychain kept across a reinstall", async () => {
  await tokenStore.writeToken("token");
  await AsyncStorage.clear();
  expect(await tokenStore.readToken()).toBeNull();
});

test("sendUpload posts a multipart body and reports progress as a ratio", async () => {
  const response = { status: 413, body: "{}" };
  const upload = jest.spyOn(File.prototype, "upload").mockImplementation(async (_url, options) => {
    options.onProgress({ bytesSent: 0, totalBytes: 0 });
    options.onProgress({ bytesSent: 50, totalBytes: 200 });
    return response;
  });
  const onProgress = jest.fn();
  const options = {
    fieldName: "file",
    headers: { Authorization: "Bearer token" },
    signal: new AbortController().signal,
  };
  const file = { uri: "file:///photo.jpg", mimeType: "image/jpeg" };

  expect(await sendUpload({ ...options, url: "https://foyer.test/media", file, onProgress })).toBe(
    response,
  );
  expect(upload.mock.lastCall).toMatchObject([
    "https://foyer.test/media",
    { ...options, httpMethod: "POST", uploadType: UploadType.MULTIPART, mimeType: "image/jpeg" },
  ]);
  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test("shareFile shares a cache file with a safe name, which sign-out deletes", async () => {
  await shareFile({
    fileName: "Gala#1/2.csv",
    contentType: "text/csv; charset=utf-8",
    content: "Zoé",
  });
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect(uri).toMatch(/\/shared\/Gala-1-2\.csv$/);
  expect(options).toEqual({ mimeType: "text/csv" });
  expect(await new File(uri).text()).toBe("Zoé");

  await runSignOutCleanups();
  expect(new File(uri).exists).toBe(false);
});
