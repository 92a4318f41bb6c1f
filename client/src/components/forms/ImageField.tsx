import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../buttons/Button";
import { IconButton } from "../buttons/IconButton";
import { Cover } from "../graphics/Cover";
import { AddImageTile } from "./AddImageTile";
import { FieldFrame } from "./FieldFrame";
import { useField } from "./useField";
import type { FieldProps } from "./useField";
import { useImageUpload } from "./useImageUpload";

const SHAPE_CLASS_NAMES = {
  wide: "h-36 w-full rounded-card",
  square: "h-32 w-32 rounded-card",
  round: "h-32 w-32 rounded-full",
};

interface ImageFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The saved image, shown until it is replaced or removed. */
  initialUrl?: string | null;
  shape?: keyof typeof SHAPE_CLASS_NAMES;
}

/** Holds the id of an uploaded image, or `null` once it is removed. */
export function ImageField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  initialUrl,
  shape = "wide",
}: ImageFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { value, setValue, error } = useField<Values, string>(form, name);
  const upload = useImageUpload(form, (image) => setValue(image.id));
  const hasImage = value === undefined ? Boolean(initialUrl) : value !== null;
  const url = (value && upload.previewUrls[value]) || initialUrl;
  const className = SHAPE_CLASS_NAMES[shape];

  return (
    <FieldFrame label={label} hint={hint} error={upload.uploadError ?? error}>
      {hasImage && !upload.isUploading ? (
        <>
          <Cover url={url} seed={name} icon="image" label={label} className={className} />
          <View className="flex-row items-center gap-2">
            <Button
              label={t("common.form.changePicture")}
              variant="tonal"
              size="small"
              className="shrink"
              onPress={() => upload.pickImages(1)}
            />
            <IconButton
              icon="delete-outline"
              tone="danger"
              label={t("common.form.removePicture")}
              onPress={() => setValue(null)}
            />
          </View>
        </>
      ) : (
        <AddImageTile upload={upload} maxCount={1} className={className} />
      )}
    </FieldFrame>
  );
}
