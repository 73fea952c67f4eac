import { strFromU8, unzipSync } from 'fflate';

export async function readPdf(bytes: Buffer) {
  // The minified build has no source map, which Playwright would spend seconds reading.
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist/legacy/build/pdf.min.mjs');
  GlobalWorkerOptions.workerSrc = './pdf.worker.min.mjs';
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
  const contents = await Promise.all(pages.map(page => page.getTextContent()));
  const words = contents.flatMap(({ items }) => items.map(item => ('str' in item ? item.str : '')));
  const sizesInPoints = new Set(pages.map(({ view }) => view.slice(2).map(Math.round).join('×')));
  await pdf.destroy();
  return { pageCount: pages.length, text: words.join(' ').replace(/\s+/g, ' '), sizesInPoints: [...sizesInPoints] };
}

export const readSvgs = (zip: Buffer) =>
  Object.entries(unzipSync(zip))
    .filter(([name]) => name.endsWith('.svg'))
    .map(([name, bytes]) => ({ name, markup: strFromU8(bytes) }));
