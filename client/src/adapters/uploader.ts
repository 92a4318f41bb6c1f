import { File, UploadType } from "expo-file-system";

/** A file chosen with a picker. */
export interface LocalFile {
  uri: string;
  name?: string | null;
  mimeType?: string | null;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fieldName: string;
  file: LocalFile;
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export function sendNativeUpload({
  url,
  file,
  onProgress,
  ...options
}: UploadRequest): Promise<UploadResponse> {
  return new File(file.uri).upload(url, {
    ...options,
    httpMethod: "POST",
    uploadType: UploadType.MULTIPART,
    mimeType: file.mimeType ?? undefined,
    onProgress: ({ bytesSent, totalBytes }) => {
      if (totalBytes > 0) onProgress(bytesSent / totalBytes);
    },
  });
}
