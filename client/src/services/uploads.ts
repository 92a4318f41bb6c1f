import { fileRoutes, UPLOAD_FIELD_NAME } from "@foyer/contract/files";
import type { UploadedFile } from "@foyer/contract/files";
import { useCallback, useEffect, useState } from "react";
import type { LocalFile } from "../adapters/uploader";
import { useAdapters } from "../adapters/useAdapters";
import { buildRequestHeaders, buildRouteUrl, parseResponse } from "./api";
import { createTransportError } from "./requestError";
import { useSessionToken } from "./sessionToken";

export interface Upload {
  /** Rejects with a `RequestError`, whose code is `cancelled` after `cancelUpload`. */
  uploadFile: (file: LocalFile) => Promise<UploadedFile>;
  /** Aborts every upload under way. Unmounting does the same. */
  cancelUpload: () => void;
  isUploading: boolean;
  /** From 0 to 1. */
  progress: number;
}

export function useUpload(): Upload {
  const { sendUpload } = useAdapters();
  const [controllers] = useState(() => new Set<AbortController>());
  const [isUploading, setIsUploading] = useState(false);
  const [progress, setProgress] = useState(0);

  const cancelUpload = useCallback(() => {
    for (const controller of controllers) controller.abort();
  }, [controllers]);
  useEffect(() => cancelUpload, [cancelUpload]);

  async function uploadFile(file: LocalFile): Promise<UploadedFile> {
    const token = useSessionToken.getState();
    const controller = new AbortController();
    controllers.add(controller);
    setIsUploading(true);
    setProgress(0);
    try {
      const { status, body } = await sendUpload({
        url: buildRouteUrl(fileRoutes.upload),
        headers: buildRequestHeaders(token),
        fieldName: UPLOAD_FIELD_NAME,
        file,
        signal: controller.signal,
        onProgress: setProgress,
      }).catch(() => {
        throw createTransportError(controller.signal.aborted ? "cancelled" : "offline");
      });
      return parseResponse(status, body, token) as UploadedFile;
    } finally {
      controllers.delete(controller);
      setIsUploading(controllers.size > 0);
    }
  }

  return { uploadFile, cancelUpload, isUploading, progress };
}
