import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../buttons/IconButton";
import { Touchable } from "../buttons/Touchable";
import { ProgressBar } from "../feedback/ProgressBar";
import { Icon } from "../graphics/Icon";
import { Text } from "../text/Text";
import type { ImageUpload } from "./useImageUpload";

interface AddImageTileProps {
  upload: ImageUpload;
  maxCount: number;
  className: string;
}

/** Opens the picker, then shows the upload's progress. */
export function AddImageTile({ upload, maxCount, className }: AddImageTileProps): ReactElement {
  const { t } = useTranslation();
  const tileClassName = `items-center justify-center gap-1 border border-border bg-surface p-3 ${className}`;
  if (upload.isUploading) {
    return (
      <View className={tileClassName}>
        <IconButton icon="close" label={t("common.cancel")} onPress={upload.cancelUpload} />
        <ProgressBar progress={upload.progress} label={t("common.form.uploading")} />
      </View>
    );
  }
  return (
    <Touchable className={tileClassName} onPress={() => upload.pickImages(maxCount)}>
      <Icon name="add-photo-alternate" size={28} tone="accent" />
      <Text
        variant="captionStrong"
        tone="accent"
        className="text-center"
        maxFontSizeMultiplier={1.2}
      >
        {t("common.form.addPicture")}
      </Text>
    </Touchable>
  );
}
