// The legacy build also runs in the web views of older phones. The viewer
// finds the library through a global, so the library is imported first.
import * as pdfjs from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  EventBus,
  PDFLinkService,
  PDFViewer,
} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

pdfjs.GlobalWorkerOptions.workerSrc = 'pdf.worker.min.mjs';

/** Draws only the pages in sight. Resolves, once one is drawn, with the zoom control. */
export async function showPdf(
  container: HTMLDivElement,
  data: ArrayBuffer,
  onPage: (page: number, count: number) => void,
): Promise<(zoom: number) => void> {
  const asset = (folder: string): string => new URL(folder, location.href).href;
  const pdf = await pdfjs.getDocument({
    data,
    isEvalSupported: false,
    cMapUrl: asset('cmaps/'),
    iccUrl: asset('iccs/'),
    standardFontDataUrl: asset('standard_fonts/'),
    wasmUrl: asset('wasm/'),
  }).promise;

  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus });
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    removePageBorders: true,
    annotationMode: pdfjs.AnnotationMode.ENABLE,
    annotationEditorMode: pdfjs.AnnotationEditorType.DISABLE,
  });
  linkService.setViewer(viewer);

  let currentZoom = 1;
  function setZoom(zoom: number): void {
    currentZoom = zoom;
    viewer.currentScaleValue = 'page-width';
    viewer.currentScale *= zoom;
  }

  const drawn = new Promise(resolve => eventBus.on('pagerendered', resolve));
  eventBus.on('pagechanging', () =>
    onPage(viewer.currentPageNumber, pdf.numPages),
  );
  eventBus.on('pagesinit', () => {
    setZoom(1);
    onPage(1, pdf.numPages);
    window.addEventListener('resize', () => setZoom(currentZoom));
  });
  viewer.setDocument(pdf);
  linkService.setDocument(pdf);
  await Promise.race([drawn, viewer.pagesPromise.then(() => drawn)]);
  return setZoom;
}
