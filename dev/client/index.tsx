import { App } from "@foyer/client/src/App";
import { registerRootComponent } from "expo";
import type { BrowserSettings } from "../browserSettings";
import { browserAdapters } from "./adapters/browserAdapters";
import "./nativeText.css";
import { mountPanel } from "./panel/DevPanel";

declare global {
  var foyerSettings: BrowserSettings | undefined;
}

const { serverUrl, hasPanel } = globalThis.foyerSettings ?? {
  serverUrl: process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:3000",
  hasPanel: true,
};

if (hasPanel) mountPanel(serverUrl);
registerRootComponent(() => <App adapters={browserAdapters} serverUrl={serverUrl} />);
