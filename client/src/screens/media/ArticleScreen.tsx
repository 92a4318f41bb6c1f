import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { NativeScrollEvent } from "react-native";
import { ScreenState } from "../../components/feedback/ScreenState";
import { Screen } from "../../components/layout/Screen";
import { MarkdownView } from "../../components/markdown/MarkdownView";
import { Text } from "../../components/text/Text";
import { useFormatters } from "../../formatting/useFormatters";
import type { ScreenProps } from "../../routes/navigation";
import { useMediaItem } from "../../services/media/items";
import { getMediaProgress, saveMediaProgress } from "../../services/media/progress";
import { ItemCover } from "./ItemCover";
import { PlayerScrollView } from "./PlayerScrollView";

/** Progress is stored in this many steps, so that scrolling causes few writes. */
const READ_RATIO_STEP_COUNT = 20;

function saveReadRatio(
  itemId: string,
  { contentOffset, layoutMeasurement, contentSize }: NativeScrollEvent,
): void {
  const exactRatio = Math.min((contentOffset.y + layoutMeasurement.height) / contentSize.height, 1);
  const readRatio = Math.round(exactRatio * READ_RATIO_STEP_COUNT) / READ_RATIO_STEP_COUNT;
  if (readRatio > (getMediaProgress(itemId).readRatio ?? 0))
    saveMediaProgress(itemId, { readRatio });
}

export function ArticleScreen({ route }: ScreenProps<"Article">): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { itemId } = route.params;
  return (
    <Screen title={t("media.typeNames.article")} isScrollable={false}>
      <PlayerScrollView
        scrollEventThrottle={200}
        onScroll={({ nativeEvent }) => saveReadRatio(itemId, nativeEvent)}
      >
        <ScreenState query={useMediaItem(itemId)}>
          {(article) => (
            <View className="gap-2">
              {article.coverUrl ? (
                <ItemCover item={article} className="mb-2 aspect-video w-full rounded-card" />
              ) : null}
              <Text variant="overline" tone="accent">
                {`${formatShortDate(article.publishedAt)} · ${t("media.readingTime", { count: article.readingMinutes ?? 1 })}`}
              </Text>
              <Text role="heading" variant="title">
                {article.title}
              </Text>
              <MarkdownView markdown={article.body ?? ""} />
            </View>
          )}
        </ScreenState>
      </PlayerScrollView>
    </Screen>
  );
}
