import type { PdfViewerProps } from "@foyer/client/src/adapters/media/NativePdfViewer";
import type * as PdfJs from "pdfjs-dist";
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import type { ReactElement } from "react";
import { View } from "react-native";
import { PdfPage } from "./PdfPage";

// metro.config.cjs copies both files into public/.
const LIBRARY_URL = "/vendor/pdf.min.mjs";
const WORKER_URL = "/vendor/pdf.worker.min.mjs";

const PAGE_GAP = 10;
/** Pages further than this from the current one keep their space but no canvas. */
const RENDERED_PAGE_DISTANCE = 3;

async function loadPages(
  url: string,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<PdfJs.PDFPageProxy[]> {
  const pdfjs: typeof PdfJs = await import(/* @metro-ignore */ LIBRARY_URL);
  signal.throwIfAborted();
  pdfjs.GlobalWorkerOptions.workerSrc = WORKER_URL;
  const task = pdfjs.getDocument({
    url,
    disableRange: true,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  });
  task.onProgress = ({ loaded, total }: PdfJs.OnProgressParameters) => onProgress(loaded / total);
  signal.addEventListener("abort", () => void task.destroy());
  const document = await task.promise;
  return Promise.all(
    Array.from({ length: document.numPages }, (_value, index) => document.getPage(index + 1)),
  );
}

export function BrowserPdfViewer({
  ref,
  uri,
  label,
  initialPageIndex,
  zoom,
  onProgress,
  onLoad,
  onPageChange,
  onError,
}: PdfViewerProps): ReactElement {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [pages, setPages] = useState<PdfJs.PDFPageProxy[]>([]);
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const [viewWidth, setViewWidth] = useState(0);
  const pageWidth = viewWidth * zoom;

  function listPageElements(): HTMLElement[] {
    return Array.from(scrollerRef.current?.children ?? []) as HTMLElement[];
  }

  function showPage(index: number): void {
    scrollerRef.current?.scrollTo({ top: listPageElements()[index]?.offsetTop });
  }

  function updatePageIndex(scrollTop: number): void {
    const index = listPageElements().findIndex(
      (element) => element.offsetTop + element.offsetHeight / 2 > scrollTop,
    );
    if (index < 0 || index === pageIndex) return;
    setPageIndex(index);
    onPageChange(index);
  }

  const loadDocument = useEffectEvent((url: string, signal: AbortSignal) => {
    loadPages(url, signal, onProgress).then(
      (loadedPages) => {
        setPages(loadedPages);
        onLoad(loadedPages.length);
      },
      () => signal.aborted || onError(),
    );
  });
  useEffect(() => {
    const abortController = new AbortController();
    loadDocument(uri, abortController.signal);
    return () => abortController.abort();
  }, [uri]);

  const restorePage = useEffectEvent(() => showPage(pageIndex));
  useLayoutEffect(() => restorePage(), [pages, pageWidth]);
  useImperativeHandle(ref, () => ({ showPage }));

  return (
    <View
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
    >
      <div
        ref={scrollerRef}
        role="document"
        aria-label={label}
        tabIndex={0}
        style={{
          position: "absolute",
          inset: 0,
          overflow: "auto",
          overflowAnchor: "none",
          scrollbarWidth: "none",
        }}
        onScroll={({ currentTarget }) => updatePageIndex(currentTarget.scrollTop)}
      >
        {pages.map((page, index) => {
          const { width, height } = page.getViewport({ scale: 1 });
          const isRendered = pageWidth > 0 && Math.abs(index - pageIndex) <= RENDERED_PAGE_DISTANCE;
          return (
            // The last page takes the viewer's height, so that it can scroll to the top.
            <div
              key={index}
              style={
                index === pages.length - 1 ? { minHeight: "100%" } : { paddingBottom: PAGE_GAP }
              }
            >
              <div
                style={{
                  width: pageWidth,
                  height: (pageWidth * height) / width,
                  background: "white",
                }}
              >
                {isRendered && <PdfPage page={page} width={pageWidth} />}
              </div>
            </div>
          );
        })}
      </div>
    </View>
  );
}
