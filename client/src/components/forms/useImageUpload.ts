import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import type { ImagePickerAsset } from "expo-image-picker";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { getFormDraft, saveFormDraft } from "../../services/formDrafts";
import { getErrorMessage, hasErrorCode } from "../../services/requestError";
import { useUpload } from "../../services/uploads";
import type { Upload } from "../../services/uploads";
import type { SchemaForm } from "./useSchemaForm";

interface UploadedImage {
  id: string;
  url: string;
}

export interface ImageUpload extends Omit<Upload, "uploadFile"> {
  /** Opens the photo library and uploads at most `maxCount` images, in the order chosen. */
  pickImages: (maxCount: number) => Promise<void>;
  /** Preview URL per file id, for the images uploaded here or stored with the form's draft. */
  previewUrls: Record<string, string>;
  uploadError: string | undefined;
}

export function useImageUpload<Values extends FieldValues>(
  { trackUpload, draftName }: SchemaForm<Values>,
  onUpload: (image: UploadedImage) => void,
): ImageUpload {
  const { uploadFile, ...upload } = useUpload();
  const [previewUrls, setPreviewUrls] = useState(getFormDraft(draftName).imageUrls ?? {});
  const [uploadError, setUploadError] = useState<string>();

  function addImage({ id, url }: UploadedImage): void {
    setPreviewUrls((urls) => ({ ...urls, [id]: url }));
    saveFormDraft(draftName, { imageUrls: { ...getFormDraft(draftName).imageUrls, [id]: url } });
    onUpload({ id, url });
  }

  async function uploadAssets(assets: ImagePickerAsset[]): Promise<void> {
    for (const { uri, fileName, mimeType } of assets) {
      try {
        const { id, url, thumbnailUrl } = await uploadFile({ uri, name: fileName, mimeType });
        addImage({ id, url: thumbnailUrl ?? url });
      } catch (error) {
        if (hasErrorCode(error, "cancelled")) return;
        setUploadError(getErrorMessage(error));
      }
    }
  }

  async function pickImages(maxCount: number): Promise<void> {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // The server cannot decode HEIC. Android converts it at a quality under 1, iOS in this mode.
      quality: 0.9,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    if (!assets) return;
    setUploadError(undefined);
    await trackUpload(uploadAssets(assets.slice(0, maxCount)));
  }

  return { ...upload, pickImages, previewUrls, uploadError };
}
