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
  const [pageNumber, setPageNumber] = useState(initialPageIndex + 1);
  // Any changed native prop reloads the document, on iOS at `page`. So `page` changes with `scale` only.
  const [nativeProps, setNativeProps] = useState({ page: pageNumber, scale: zoom });
  if (nativeProps.scale !== zoom) setNativeProps({ page: pageNumber, scale: zoom });
  useImperativeHandle(ref, () => ({
    showPage: (pageIndex) => pdfRef.current?.setPage(pageIndex + 1),
  }));

  return (
    <View
      aria-label={label}
      style={{ flex: 1 }}
      // After a rotation, iOS returns to the page last set from JavaScript, not the one scrolled to.
      onLayout={() => pdfRef.current?.setPage(pageNumber)}
    >
      <Pdf
        ref={pdfRef}
        source={{ uri, cache: true, cacheFileName: `${CACHE_FILE_PREFIX}${cacheKey}.pdf` }}
        trustAllCerts={false}
        {...nativeProps}
        fitPolicy={0}
        style={{ flex: 1, backgroundColor: "transparent" }}
        renderActivityIndicator={() => <View />}
        onLoadProgress={onProgress}
        onLoadComplete={(pageCount) => onLoad(pageCount)}
        onPageChanged={(visiblePageNumber) => {
          setPageNumber(visiblePageNumber);
          onPageChange(visiblePageNumber - 1);
        }}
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
