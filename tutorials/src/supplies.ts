import { loadImage, type Canvas, type Image } from '@napi-rs/canvas';
import { fabricIdsOf } from '@pressleaf/core';
import { BatikPainter } from '@pressleaf/library';
import { generatePattern, type Plan } from '@pressleaf/pattern';
import { JOINING_TITLE, POINTS_PER_INCH } from '@pressleaf/pattern/layout';
import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { catalog, design, joinedTemplatePages, plan, wholePlan } from './sample';
import type { Supplies } from './stage/Stage';

const PAGE_PIXELS_PER_INCH = 160;
const CLOTH_PIXELS_PER_INCH = 64;

interface CanvasFactory {
  create(width: number, height: number): { canvas: Canvas };
}

async function open({ paper, wholeShapes }: Plan): Promise<PDFDocumentProxy> {
  const { pdf } = await generatePattern({ design, catalog, paper, wholeShapes });
  return getDocument({ data: new Uint8Array(pdf) }).promise;
}

async function pictureOf(document: PDFDocumentProxy, index: number): Promise<Image> {
  const page = await document.getPage(index + 1);
  const viewport = page.getViewport({ scale: PAGE_PIXELS_PER_INCH / POINTS_PER_INCH });
  const { canvas } = (document.canvasFactory as CanvasFactory).create(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  // Printed twice, a pixel apart, or its fine lines would vanish on a phone.
  const context = canvas.getContext('2d');
  context.globalCompositeOperation = 'darken';
  context.drawImage(canvas, 1, 1);
  return loadImage(await canvas.encode('jpeg', 95));
}

async function findMap(document: PDFDocumentProxy): Promise<Supplies['map']> {
  for (let index = 0; index < document.numPages; index++) {
    const page = await document.getPage(index + 1);
    for (const item of (await page.getTextContent()).items) {
      if (!('str' in item) || item.str !== JOINING_TITLE) continue;
      return { index, y: (page.getViewport({ scale: 1 }).height - item.transform[5]) / POINTS_PER_INCH };
    }
  }
  throw new Error('The sample’s pattern has no map of its fusing guide.');
}

/** The sample's cloth, and the pages of its pattern exactly as a quilter would print them. */
export async function loadSupplies(shots: Supplies['shots']): Promise<Supplies> {
  const [document, whole] = [await open(plan), await open(wholePlan)];
  const { tracing, placement, fusing } = wholePlan;
  const firstTracing = whole.numPages - fusing.tiles.length - placement.length - tracing.length;
  const supplies = {
    shots,
    pages: await Promise.all(Array.from({ length: document.numPages }, (_, index) => pictureOf(document, index))),
    joinedPages: await Promise.all(
      joinedTemplatePages.map(page => pictureOf(whole, firstTracing + tracing.indexOf(page))),
    ),
    map: await findMap(document),
    painter: await BatikPainter.load(catalog, fabricIdsOf(design), CLOTH_PIXELS_PER_INCH),
  };
  await Promise.all([document.destroy(), whole.destroy()]);
  return supplies;
}
