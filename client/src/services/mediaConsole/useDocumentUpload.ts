import { formatErrorMessage } from "@foyer/contract/errors/table";
import { getMaxFileSize, MAX_FILE_MEGABYTES } from "@foyer/contract/files";
import type { UploadedFile } from "@foyer/contract/files";
import { getDocumentAsync } from "expo-document-picker";
import type { DocumentPickerAsset } from "expo-document-picker";
import { useState } from "react";
import { useLanguage } from "../../translations/i18n";
import { getErrorMessage, hasErrorCode } from "../requestError";
import { isTransientError } from "../retryRequest";
import { useUpload } from "../uploads";
import type { Upload } from "../uploads";

const PICKER_TYPES = { audio: "audio/*", pdf: "application/pdf" };

export type DocumentKind = keyof typeof PICKER_TYPES;

interface UploadFailure {
  message: string;
  /** Present when sending the same file again can succeed. */
  retryUpload?: () => Promise<void>;
}

interface DocumentUpload extends Omit<Upload, "uploadFile"> {
  pickDocument: () => Promise<void>;
  failure: UploadFailure | undefined;
}

export function useDocumentUpload(
  kind: DocumentKind,
  trackUpload: (upload: Promise<UploadedFile>) => Promise<UploadedFile>,
  onUpload: (file: UploadedFile, fileName: string) => void,
): DocumentUpload {
  const language = useLanguage();
  const { uploadFile, ...upload } = useUpload();
  const [failure, setFailure] = useState<UploadFailure>();

  async function uploadAsset(asset: DocumentPickerAsset): Promise<void> {
    setFailure(undefined);
    try {
      const file = await trackUpload(uploadFile(asset));
      if (file.kind === kind) onUpload(file, asset.name);
      else setFailure({ message: formatErrorMessage(`${kind}_required`, language) });
    } catch (error) {
      if (hasErrorCode(error, "cancelled")) return;
      const retryUpload = isTransientError(error)
        ? (): Promise<void> => uploadAsset(asset)
        : undefined;
      setFailure({ message: getErrorMessage(error), retryUpload });
    }
  }

  async function pickDocument(): Promise<void> {
    const asset = (await getDocumentAsync({ type: PICKER_TYPES[kind], base64: false })).assets?.[0];
    if (!asset) return;
    if ((asset.size ?? 0) <= getMaxFileSize(kind)) return uploadAsset(asset);
    const details = { maxMegabytes: MAX_FILE_MEGABYTES[kind] };
    setFailure({ message: formatErrorMessage("file_too_large", language, details) });
  }

  return { ...upload, pickDocument, failure };
}
