// With its worker module loaded, PDF.js parses on this thread and requests no worker script.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { toByteArray } from 'base64-js';
import {
  getDocument,
  type PDFPageProxy,
  RenderingCancelledException,
  type RenderTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** About 200 dpi for A4, which keeps small print legible when zoomed. */
const PAGE_PIXEL_COUNT = 4_000_000;

type ErrorHandler = (error: Error) => void;

async function readPageText(page: PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent();
  return items.map((item) => ('str' in item ? item.str : '')).join(' ');
}

/** The canvas holds pixels only near the viewport, so a long document fits in memory. */
function createPageCanvas(page: PDFPageProxy, onError: ErrorHandler): HTMLCanvasElement {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.sqrt(PAGE_PIXEL_COUNT / (width * height)) });
  const canvas = document.createElement('canvas');
  canvas.setAttribute('role', 'img');
  canvas.style.aspectRatio = `${width} / ${height}`;
  let renderTask: RenderTask | undefined;

  async function drawPage(): Promise<void> {
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const canvasContext = canvas.getContext('2d');
    if (canvasContext === null) throw new Error(`No 2D context: pageNumber=${page.pageNumber}`);
    renderTask = page.render({ canvasContext, viewport });
    await renderTask.promise;
    canvas.setAttribute('aria-label', await readPageText(page));
  }

  function releasePage(): void {
    renderTask?.cancel();
    canvas.width = 0;
    canvas.height = 0;
    page.cleanup();
  }

  function handleIntersection(entries: IntersectionObserverEntry[]): void {
    releasePage();
    if (!entries.at(-1)?.isIntersecting) return;
    drawPage().catch((error: Error) => {
      if (!(error instanceof RenderingCancelledException)) onError(error);
    });
  }

  new IntersectionObserver(handleIntersection, { root: document, rootMargin: '100% 0px' }).observe(
    canvas,
  );
  return canvas;
}

/** Resolves once every page is laid out. `onError` receives the failures of drawing a page. */
export async function renderPdf(base64: string, onError: ErrorHandler): Promise<void> {
  const pdf = await getDocument({ data: toByteArray(base64), isEvalSupported: false }).promise;

  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const caption = document.createElement('figcaption');
    caption.textContent = `${pageNumber} / ${pdf.numPages}`;
    const figure = document.createElement('figure');
    figure.append(createPageCanvas(await pdf.getPage(pageNumber), onError), caption);
    document.body.append(figure);
  }
}
