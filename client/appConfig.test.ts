import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { expect, test } from "vitest";

const require = createRequire(import.meta.url);
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: import.meta.dirname,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      encoding: "utf8",
    },
  ),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

/** Gradle merges these in at build time, so introspection does not list them. */
function readLibraryPermissions() {
  return Object.keys(require("./package.json").dependencies).flatMap((packageName) => {
    const manifestUrl = new URL(
      `../node_modules/${packageName}/android/src/main/AndroidManifest.xml`,
      import.meta.url,
    );
    if (!existsSync(manifestUrl)) return [];
    const matches = readFileSync(manifestUrl, "utf8").matchAll(
      /<uses-permission[^>]*?android:name="([^"]+)"/g,
    );
    return [...matches].map((match) => match[1]);
  });
}

test("enables background audio on iOS and Android", () => {
  expect(infoPlist.UIBackgroundModes).toEqual(["audio"]);
  const serviceTypes = manifest.application[0].service.map(
    (service) => service.$["android:foregroundServiceType"],
  );
  expect(serviceTypes).toEqual(["mediaPlayback"]);
});

test("declares only the iOS permissions in use, each in English and French", () => {
  const keys = Object.keys(infoPlist)
    .filter((key) => key.endsWith("UsageDescription"))
    .sort();
  expect(keys).toEqual([
    "NSCameraUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  for (const key of keys) {
    expect(infoPlist[key]).toMatch(/^Foyer /);
    expect(config.locales.fr.ios[key]).toMatch(/^Foyer /);
  }
});

test("declares only the Android permissions in use", () => {
  const permissions = new Set(readLibraryPermissions());
  for (const { $: attributes } of manifest["uses-permission"]) {
    if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
    else permissions.add(attributes["android:name"]);
  }
  expect([...permissions].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "CAMERA",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "POST_NOTIFICATIONS",
    "VIBRATE",
    "WAKE_LOCK",
  ]);
});

test("registers the URL scheme on iOS and Android", () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("foyer");
  expect(JSON.stringify(manifest.application[0].activity)).toContain('"android:scheme":"foyer"');
});
