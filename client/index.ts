import { registerRootComponent } from "expo";
import { createElement } from "react";
import { nativeAdapters } from "./src/adapters/nativeAdapters";
import { App } from "./src/App";

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) {
  throw new Error(
    "EXPO_PUBLIC_API_URL is not set: set it to the server's PUBLIC_URL and build again",
  );
}

registerRootComponent(() => createElement(App, { adapters: nativeAdapters, serverUrl }));
