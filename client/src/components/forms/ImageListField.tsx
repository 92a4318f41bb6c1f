import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../buttons/IconButton";
import { Cover } from "../graphics/Cover";
import { AddImageTile } from "./AddImageTile";
import { FieldFrame } from "./FieldFrame";
import { useField } from "./useField";
import type { FieldProps } from "./useField";
import { useImageUpload } from "./useImageUpload";

const TILE_CLASS_NAME = "h-28 w-28 rounded-card";

interface ImageListFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  maxCount: number;
}

/** Holds the ids of at most `maxCount` uploaded images. */
export function ImageListField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  maxCount,
}: ImageListFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { value, setValue, error } = useField<Values, string[]>(form, name);
  const fileIds = value ?? [];
  const upload = useImageUpload(form, (image) => {
    // `fileIds` dates from before the batch, so the current value is read from the form.
    const currentIds: string[] = form.getValues(name) ?? [];
    setValue([...currentIds, image.id]);
  });

  return (
    <FieldFrame label={label} hint={hint} error={upload.uploadError ?? error}>
      <View className="flex-row flex-wrap gap-2">
        {fileIds.map((fileId) => (
          <Cover
            key={fileId}
            url={upload.previewUrls[fileId]}
            seed={fileId}
            icon="image"
            className={`items-end ${TILE_CLASS_NAME}`}
          >
            <View className="absolute right-1.5 top-1.5 h-8 w-8 rounded-full bg-black/60" />
            <IconButton
              icon="close"
              tone="light"
              label={t("common.form.removePicture")}
              onPress={() => setValue(fileIds.filter((id) => id !== fileId))}
            />
          </Cover>
        ))}
        {fileIds.length < maxCount && (
          <AddImageTile
            upload={upload}
            maxCount={maxCount - fileIds.length}
            className={TILE_CLASS_NAME}
          />
        )}
      </View>
    </FieldFrame>
  );
}
