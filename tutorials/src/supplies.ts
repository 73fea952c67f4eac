import { loadImage, type Canvas, type Image } from '@napi-rs/canvas';
import { fabricIdsOf } from '@pressleaf/core';
import { BatikPainter } from '@pressleaf/library';
import { generatePattern } from '@pressleaf/pattern';
import { POINTS_PER_INCH } from '@pressleaf/pattern/layout';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { catalog, design, plan } from './sample';
import type { Supplies } from './stage/Stage';

const PAGE_PIXELS_PER_INCH = 160;
const CLOTH_PIXELS_PER_INCH = 64;

interface CanvasFactory {
  create(width: number, height: number): { canvas: Canvas };
}

async function picturesOf(pdf: Buffer): Promise<Image[]> {
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const pictures: Image[] = [];
  for (let number = 1; number <= document.numPages; number++) {
    const page = await document.getPage(number);
    const viewport = page.getViewport({ scale: PAGE_PIXELS_PER_INCH / POINTS_PER_INCH });
    const { canvas } = (document.canvasFactory as CanvasFactory).create(viewport.width, viewport.height);
    await page.render({ canvas, viewport }).promise;
    // Printed twice, a pixel apart, or its fine lines would vanish on a phone.
    const context = canvas.getContext('2d');
    context.globalCompositeOperation = 'darken';
    context.drawImage(canvas, 1, 1);
    pictures.push(await loadImage(await canvas.encode('jpeg', 95)));
  }
  await document.destroy();
  return pictures;
}

/** The sample's cloth, and the pages of its pattern exactly as a quilter would print them. */
export async function loadSupplies(): Promise<Supplies> {
  const { pdf } = await generatePattern({ design, catalog, paper: plan.paper });
  return {
    pages: await picturesOf(pdf),
    painter: await BatikPainter.load(catalog, fabricIdsOf(design), CLOTH_PIXELS_PER_INCH),
  };
}
