import type * as PdfJs from 'pdfjs-dist';

let loading: Promise<typeof PdfJs> | undefined;

/**
 * pdf.js is an ES module with a worker, which Metro cannot bundle, so tools/expo.ts serves its own build. The worker
 * is started here and kept, so that a PDF opens offline, as it does on a phone.
 */
export function loadPdfJs(): Promise<typeof PdfJs> {
  loading ??= new Promise((resolve, reject) => {
    const workerPort = new Worker('/dist/pdf.worker.min.mjs', { type: 'module' });
    const onload = (): void => {
      const { pdfjsLib } = globalThis as unknown as { pdfjsLib: typeof PdfJs };
      pdfjsLib.GlobalWorkerOptions.workerPort = workerPort;
      resolve(pdfjsLib);
    };
    const script = { type: 'module', src: '/dist/pdf.min.mjs', onload, onerror: reject };
    document.head.append(Object.assign(document.createElement('script'), script));
  });
  return loading;
}
