import type { PDFPageProxy } from "pdfjs-dist";
import { useEffect, useRef } from "react";
import type { ReactElement } from "react";

/** Draws `page` at `width` CSS pixels. */
export function PdfPage({ page, width }: { page: PDFPageProxy; width: number }): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const viewport = page.getViewport({
      scale: (width * devicePixelRatio) / page.getViewport({ scale: 1 }).width,
    });
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const task = page.render({ canvas, viewport });
    task.promise.catch((error: Error) => {
      if (error.name !== "RenderingCancelledException") throw error;
    });
    return () => task.cancel();
  }, [page, width]);

  return (
    <canvas
      ref={canvasRef}
      data-page-number={page.pageNumber}
      style={{ display: "block", width: "100%", height: "100%" }}
    />
  );
}
