import { buildYouTubeUrl, isYouTubeVideoId } from "@foyer/contract/youtube";
import { useEffect, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { VideoFailure } from "../../adapters/media/NativeVideoEmbed";
import { useAdapters } from "../../adapters/useAdapters";
import { Button } from "../../components/buttons/Button";
import { Spinner } from "../../components/feedback/Spinner";
import { Icon } from "../../components/graphics/Icon";
import { Card } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { useIsOnline } from "../../providers/connectivity";
import { useMediaControls } from "../../providers/mediaContext";
import { useRotation } from "./useRotation";

const ASPECT_RATIO = 16 / 9;
/** The embed reports nothing when its script cannot be fetched. */
const LOAD_TIMEOUT_MS = 20_000;

export function VideoPlayer({ videoId, title }: { videoId: string; title: string }): ReactElement {
  const { t } = useTranslation();
  const { VideoEmbed, openWebLink } = useAdapters();
  const { player } = useMediaControls();
  const isOnline = useIsOnline();
  const [state, setState] = useState<"loading" | "ready" | VideoFailure>(
    isYouTubeVideoId(videoId) ? "loading" : "unavailable",
  );
  const [width, setWidth] = useState(0);
  const [isFullScreen, setIsFullScreen] = useState(false);
  useRotation(isFullScreen);

  useEffect(() => {
    if (state !== "loading" || !isOnline) return;
    const timer = setTimeout(() => setState("failed"), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state, isOnline]);

  // A loaded player stays through a lost connection, so that it keeps its position.
  if (state === "ready" || (state === "loading" && isOnline)) {
    return (
      <View
        className="aspect-video w-full overflow-hidden rounded-card bg-black"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <VideoEmbed
            videoId={videoId}
            title={title}
            height={width / ASPECT_RATIO}
            onReady={() => setState((current) => (current === "loading" ? "ready" : current))}
            onPlay={() => player.pause()}
            onFullScreenChange={setIsFullScreen}
            onFailure={setState}
          />
        )}
        {state === "loading" && (
          <View className="pointer-events-none absolute inset-0 items-center justify-center">
            <Spinner tone="light" />
          </View>
        )}
      </View>
    );
  }

  const problem = state === "loading" || !isOnline ? "offline" : state;
  return (
    <Card className="gap-3">
      <View role="alert" className="items-center gap-2 py-3">
        <Icon name={problem === "offline" ? "cloud-off" : "videocam-off"} size={36} tone="muted" />
        <Text variant="label" className="text-center">
          {t(`media.video.problems.${problem}`)}
        </Text>
      </View>
      {problem === "failed" && (
        <Button label={t("common.retry")} onPress={() => setState("loading")} />
      )}
      <Button
        label={t("media.video.openInBrowser")}
        icon="open-in-new"
        variant="tonal"
        onPress={() => openWebLink(buildYouTubeUrl(videoId))}
      />
    </Card>
  );
}
