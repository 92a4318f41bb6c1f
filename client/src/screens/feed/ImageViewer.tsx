import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../components/buttons/IconButton";
import { Cover } from "../../components/graphics/Cover";
import { ModalLayer } from "../../components/overlays/ModalLayer";
import { Text } from "../../components/text/Text";

interface ImageViewerProps {
  urls: string[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export function ImageViewer({
  urls,
  index,
  onIndexChange,
  onClose,
}: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const label = t("feed.picture", { position: index + 1, total: urls.length });
  return (
    <ModalLayer isOpen isDark label={label} onClose={onClose}>
      <View
        className="flex-1 bg-black"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="items-start p-2">
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </View>
        <Cover
          url={urls[index]}
          seed={label}
          label={label}
          contentFit="contain"
          className="flex-1"
        />
        <View className="h-16 flex-row items-center justify-center gap-6">
          {urls.length > 1 && (
            <>
              <IconButton
                icon="chevron-left"
                label={t("feed.previousPicture")}
                isDisabled={index === 0}
                onPress={() => onIndexChange(index - 1)}
              />
              <Text variant="label">{`${index + 1} / ${urls.length}`}</Text>
              <IconButton
                icon="chevron-right"
                label={t("feed.nextPicture")}
                isDisabled={index === urls.length - 1}
                onPress={() => onIndexChange(index + 1)}
              />
            </>
          )}
        </View>
      </View>
    </ModalLayer>
  );
}
