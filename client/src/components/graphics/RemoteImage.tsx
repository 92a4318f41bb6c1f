import { Image } from "expo-image";
import type { ImageProps } from "expo-image";
import { useState } from "react";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

interface RemoteImageProps {
  url: string;
  label?: string;
  contentFit?: "cover" | "contain";
  /** Drawn instead of the image when `url` fails to load. */
  fallback: ReactElement;
  onLoad?: ImageProps["onLoad"];
}

/** Fills its parent. The cache key omits the query, so a renewed signature reuses the stored copy. */
export function RemoteImage({
  url,
  label,
  contentFit = "cover",
  fallback,
  onLoad,
}: RemoteImageProps): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string>();
  if (failedUrl === url) return fallback;

  const [cacheKey] = url.split("?");
  return (
    <Image
      source={{ uri: url, cacheKey }}
      recyclingKey={cacheKey}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ""}
      onLoad={onLoad}
      onError={() => setFailedUrl(url)}
      style={StyleSheet.absoluteFill}
    />
  );
}
