import { useRef, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../components/buttons/IconButton";
import { Cover } from "../../components/graphics/Cover";
import { ModalLayer } from "../../components/overlays/ModalLayer";
import { Text } from "../../components/text/Text";

interface ImageViewerProps {
  urls: string[];
  initialIndex: number;
  onClose: () => void;
}

export function ImageViewer({ urls, initialIndex, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const pagerRef = useRef<ScrollView>(null);
  const [index, setIndex] = useState(initialIndex);
  const [{ width, height }, setPageSize] = useState({ width: 0, height: 0 });

  function getLabel(pageIndex: number): string {
    return t("feed.picture", { position: pageIndex + 1, total: urls.length });
  }

  function showPage(pageIndex: number, animated = true): void {
    pagerRef.current?.scrollTo({ x: pageIndex * width, animated });
  }

  function trackOffset(offsetX: number): void {
    setIndex(Math.max(0, Math.min(Math.round(offsetX / width), urls.length - 1)));
  }

  return (
    <ModalLayer isOpen isDark label={getLabel(index)} onClose={onClose}>
      <View
        className="flex-1 bg-black"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="items-start p-2">
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </View>
        <View className="flex-1" onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}>
          {width > 0 && (
            <ScrollView
              ref={pagerRef}
              horizontal
              pagingEnabled
              tabIndex={0}
              showsHorizontalScrollIndicator={false}
              scrollEventThrottle={50}
              onContentSizeChange={() => showPage(index, false)}
              onScroll={({ nativeEvent }) => trackOffset(nativeEvent.contentOffset.x)}
            >
              {urls.map((url, pageIndex) => (
                <View key={pageIndex} style={{ width, height }}>
                  <Cover
                    url={url}
                    seed={url}
                    icon="image"
                    label={getLabel(pageIndex)}
                    contentFit="contain"
                    className="flex-1"
                  />
                </View>
              ))}
            </ScrollView>
          )}
        </View>
        <View className="h-16 flex-row items-center justify-center gap-6">
          {urls.length > 1 && (
            <>
              <IconButton
                icon="chevron-left"
                label={t("feed.previousPicture")}
                isDisabled={index === 0}
                onPress={() => showPage(index - 1)}
              />
              <Text variant="label">{`${index + 1} / ${urls.length}`}</Text>
              <IconButton
                icon="chevron-right"
                label={t("feed.nextPicture")}
                isDisabled={index === urls.length - 1}
                onPress={() => showPage(index + 1)}
              />
            </>
          )}
        </View>
      </View>
    </ModalLayer>
  );
}
