import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "../../components/buttons/Touchable";
import { Cover } from "../../components/graphics/Cover";
import { ImageViewer } from "./ImageViewer";

interface PostImagesProps {
  urls: string[];
  thumbnailUrls?: string[];
  onLongPress?: () => void;
}

/** A grid of two columns. With an odd count, the first picture takes a whole row. */
export function PostImages({
  urls,
  thumbnailUrls = urls,
  onLongPress,
}: PostImagesProps): ReactElement | null {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (urls.length === 0) return null;

  return (
    <View className="-m-0.5 flex-row flex-wrap">
      {thumbnailUrls.map((url, index) => {
        const isWide = index === 0 && urls.length % 2 === 1;
        return (
          <Touchable
            key={index}
            aria-label={t("feed.picture", { position: index + 1, total: urls.length })}
            className={`p-0.5 ${isWide ? "w-full" : "w-1/2"}`}
            onPress={() => setOpenIndex(index)}
            onLongPress={onLongPress}
          >
            <Cover
              url={url}
              seed={url}
              icon="image"
              className={`w-full rounded-xl ${isWide ? "aspect-video" : "aspect-[4/3]"}`}
            />
          </Touchable>
        );
      })}
      {openIndex !== null && (
        <ImageViewer urls={urls} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
