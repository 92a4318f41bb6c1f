import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import YoutubePlayer from "react-native-youtube-iframe";

/** `unavailable`: removed, private or closed to embedding. `failed`: the player did not load. */
export type VideoFailure = "unavailable" | "failed";

export interface VideoEmbedProps {
  /** Goes into HTML, so the caller checks it with `isYouTubeVideoId`. */
  videoId: string;
  title: string;
  height: number;
  onReady: () => void;
  onPlay: () => void;
  onFullScreenChange: (isFullScreen: boolean) => void;
  onFailure: (failure: VideoFailure) => void;
}

const UNAVAILABLE_ERRORS = ["video_not_found", "embed_not_allowed", "invalid_parameter"];

export function NativeVideoEmbed({
  videoId,
  height,
  onReady,
  onPlay,
  onFullScreenChange,
  onFailure,
}: VideoEmbedProps): ReactElement {
  const { ios, android } = Constants.expoConfig ?? {};
  const applicationId = Platform.OS === "ios" ? ios?.bundleIdentifier : android?.package;
  return (
    <YoutubePlayer
      // The library's default page is on its author's site. YouTube requires the app's id as referrer.
      useLocalHTML
      baseUrlOverride={`https://${applicationId}`.toLowerCase()}
      videoId={videoId}
      height={height}
      initialPlayerParams={{ rel: false }}
      onReady={onReady}
      onChangeState={(state: string) => {
        if (state === "playing") onPlay();
      }}
      onFullScreenChange={onFullScreenChange}
      onError={(errorName: string) =>
        onFailure(UNAVAILABLE_ERRORS.includes(errorName) ? "unavailable" : "failed")
      }
    />
  );
}
