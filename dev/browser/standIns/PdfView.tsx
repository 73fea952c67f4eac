import type { PdfViewProps } from '@pressleaf/app/src/domain/services';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { loadPdfJs } from './loadPdfJs';

const PIXELS_PER_POINT = 2;

async function openPdf(url: string): Promise<PDFDocumentProxy> {
  const { getDocument, GlobalWorkerOptions, PDFWorker } = await loadPdfJs();
  return getDocument({ url, worker: PDFWorker.create({ port: GlobalWorkerOptions.workerPort ?? undefined }) }).promise;
}

async function drawPage(pdf: PDFDocumentProxy, number: number): Promise<string> {
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({ scale: PIXELS_PER_POINT });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
  return canvas.toDataURL();
}

/** A tap zooms in and out, in place of a phone's pinch. */
export default function PdfView({ uri, page, onLoad, onError }: PdfViewProps): ReactElement {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const [drawn, setDrawn] = useState<{ page: number; picture: string }>();
  const [zoomed, setZoomed] = useState(false);
  const loaded = useEffectEvent(onLoad);
  const failed = useEffectEvent(onError);

  useEffect(() => {
    const opening = openPdf(uri).then(
      opened => {
        setPdf(opened);
        loaded(opened.numPages);
        return opened;
      },
      error => void failed(error),
    );
    return () => void opening.then(opened => opened?.destroy());
  }, [uri]);

  useEffect(() => {
    if (!pdf) return undefined;
    let wanted = true;
    drawPage(pdf, page).then(
      picture => wanted && setDrawn({ page, picture }),
      error => wanted && failed(error),
    );
    return () => {
      wanted = false;
    };
  }, [pdf, page]);

  return (
    <div style={{ position: 'absolute', inset: 0, overflow: 'auto' }}>
      {drawn && (
        <img
          alt={`PDF page ${drawn.page}`}
          src={drawn.picture}
          onClick={() => setZoomed(!zoomed)}
          style={
            zoomed
              ? { width: '250%', cursor: 'zoom-out' }
              : { display: 'block', width: '100%', height: '100%', objectFit: 'contain', cursor: 'zoom-in' }
          }
        />
      )}
    </div>
  );
}
