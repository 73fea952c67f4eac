import { createCanvas, Path2D } from '@napi-rs/canvas';
import type { Motif } from '@pressleaf/core';

const SIDE_PX = 96;
const MARGIN_PX = 3;
/** A longer, thinner motif is widened to this ratio, or its lines would blur into a bar that matches any other border. */
const LONGEST_RATIO = 3;
/** Motifs are lookalikes when this share of each one's lines lies within a pixel of the other's. */
const ALIKE = 0.85;

/** A motif as a small line drawing of the edges that show. */
interface Sketch {
  readonly id: string;
  readonly inked: readonly number[];
  readonly inkedMirrored: readonly number[];
  readonly nearInk: Uint8Array;
}

function sketchOf({ id, widthIn, heightIn, pieces }: Motif): Sketch {
  const context = createCanvas(SIDE_PX, SIDE_PX).getContext('2d');
  const pixelsPerInch = (sideIn: number): number =>
    (SIDE_PX - 2 * MARGIN_PX) / Math.min(Math.max(widthIn, heightIn), sideIn * LONGEST_RATIO);
  const toPixels = {
    a: pixelsPerInch(widthIn),
    b: 0,
    c: 0,
    d: pixelsPerInch(heightIn),
    e: SIDE_PX / 2,
    f: SIDE_PX / 2,
  };
  context.strokeStyle = '#fff';
  for (const { pathData } of pieces) {
    const outline = new Path2D(pathData).transform(toPixels);
    context.fill(outline);
    context.stroke(outline);
  }
  const { data } = context.getImageData(0, 0, SIDE_PX, SIDE_PX);
  const nearInk = new Uint8Array(SIDE_PX * SIDE_PX);
  const inked = [...nearInk.keys()].filter(pixel => (data[pixel * 4] ?? 0) * (data[pixel * 4 + 3] ?? 0) > 100 * 255);
  for (const pixel of inked) for (const step of [0, -1, 1, -SIDE_PX, SIDE_PX]) nearInk[pixel + step] = 1;
  return { id, inked, inkedMirrored: inked.map(pixel => pixel + SIDE_PX - 1 - 2 * (pixel % SIDE_PX)), nearInk };
}

function liesOn(inked: readonly number[], { nearInk }: Sketch): boolean {
  let missesLeft = inked.length * (1 - ALIKE);
  return inked.every(pixel => nearInk[pixel] === 1 || --missesLeft >= 0);
}

/** Pairs of ids whose drawings are nearly the same, whatever their fabrics, size or facing. Each has a new motif. */
export function lookalikes(newMotifs: readonly Motif[], others: readonly Motif[]): [string, string][] {
  if (newMotifs.length === 0) return [];
  const sketches = [...newMotifs, ...others].map(sketchOf);
  const areAlike = (a: Sketch, b: Sketch): boolean =>
    (['inked', 'inkedMirrored'] as const).some(way => liesOn(a[way], b) && liesOn(b[way], a));
  return sketches.slice(0, newMotifs.length).flatMap((a, index) =>
    sketches
      .slice(index + 1)
      .filter(b => areAlike(a, b))
      .map((b): [string, string] => [a.id, b.id]),
  );
}
