import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScreenState } from "../../components/feedback/ScreenState";
import { Card } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { MarkdownView } from "../../components/markdown/MarkdownView";
import { Text } from "../../components/text/Text";
import type { ScreenProps } from "../../routes/navigation";
import { useMediaItem } from "../../services/media/items";
import { ItemCaption } from "./ItemCaption";
import { VideoPlayer } from "./VideoPlayer";

export function VideoScreen({ route }: ScreenProps<"Video">): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("media.typeNames.video")}>
      <ScreenState query={useMediaItem(route.params.itemId)}>
        {(video) => (
          <>
            <VideoPlayer key={video.videoId} videoId={video.videoId ?? ""} title={video.title} />
            <View className="gap-1">
              <Text role="heading" variant="headline">
                {video.title}
              </Text>
              <ItemCaption item={video} />
            </View>
            {video.body ? (
              <Card>
                <MarkdownView isCompact markdown={video.body} />
              </Card>
            ) : null}
          </>
        )}
      </ScreenState>
    </Screen>
  );
}
