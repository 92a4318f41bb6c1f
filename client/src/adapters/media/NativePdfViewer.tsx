import { Paths } from "expo-file-system";
import { useImperativeHandle, useRef, useState } from "react";
import type { ReactElement, Ref } from "react";
import { View } from "react-native";
import Pdf from "react-native-pdf";
import type { PdfRef } from "react-native-pdf";

const CACHE_FILE_PREFIX = "magazine-";

export interface PdfViewerHandle {
  showPage(pageIndex: number): void;
}

/** Pages scroll vertically. At `zoom` 1 they fill the width. */
export interface PdfViewerProps {
  ref?: Ref<PdfViewerHandle>;
  uri: string;
  /** Identifies the content, whose `uri` changes with its signature. */
  cacheKey: string;
  label: string;
  initialPageIndex: number;
  zoom: number;
  onProgress: (progress: number) => void;
  onLoad: (pageCount: number) => void;
  onPageChange: (pageIndex: number) => void;
  onLinkPress: (url: string) => void;
  onError: () => void;
}

export function NativePdfViewer({
  ref,
  uri,
  cacheKey,
  label,
  initialPageIndex,
  zoom,
  onProgress,
  onLoad,
  onPageChange,
  onLinkPress,
  onError,
}: PdfViewerProps): ReactElement {
  const pdfRef = useRef<PdfRef>(null);
  // Android reloads the document whenever `page` changes.
  const [initialPageNumber] = useState(initialPageIndex + 1);
  useImperativeHandle(ref, () => ({
    showPage: (pageIndex) => pdfRef.current?.setPage(pageIndex + 1),
  }));

  return (
    <View aria-label={label} style={{ flex: 1 }}>
      <Pdf
        ref={pdfRef}
        source={{ uri, cache: true, cacheFileName: `${CACHE_FILE_PREFIX}${cacheKey}.pdf` }}
        trustAllCerts={false}
        page={initialPageNumber}
        scale={zoom}
        fitPolicy={0}
        style={{ flex: 1, backgroundColor: "transparent" }}
        renderActivityIndicator={() => <View />}
        onLoadProgress={onProgress}
        onLoadComplete={(pageCount) => onLoad(pageCount)}
        onPageChanged={(pageNumber) => onPageChange(pageNumber - 1)}
        onPressLink={onLinkPress}
        onError={() => onError()}
      />
    </View>
  );
}

export function clearPdfCache(): void {
  for (const entry of Paths.cache.list()) {
    if (entry.name.startsWith(CACHE_FILE_PREFIX)) entry.delete();
  }
}
