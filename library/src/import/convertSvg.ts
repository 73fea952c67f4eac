import { boxHeight, boxWidth, regionBounds, transformRegion, type Fabric } from '@pressleaf/core';
import type { Dropped } from '../finish/cutPieces';
import { finishLayers, type Geometry } from '../finish/finishLayers';
import { fabricLayers, UNNAMED, type FabricChoices } from './fabricLayers';
import { ImportError, tooIntricate } from './ImportError';
import { normalizeSvg } from './normalizeSvg';
import { svgMarks, type Mark } from './svgMarks';
import { withUnderlaps } from './underlaps';

const FULL_PAGE = 0.9;
const MOST_OUTLINES = 3000;
const MOST_POINTS = 200_000;

export interface Conversion {
  readonly geometry: Geometry;
  /** The fabric that each color, or each layer with a chosen fabric, went to. */
  readonly matches: ReadonlyMap<string, string>;
  /** What was left out or repaired. */
  readonly notes: string[];
}

const DROPPED: Record<Dropped['reason'], string> = {
  empty: 'is empty',
  hidden: 'is hidden by others',
  'too small': 'is too small to cut',
};

function longerSide(marks: readonly Mark[]): number {
  const outlines = marks.flatMap(mark => mark.region);
  if (outlines.length === 0) {
    throw new ImportError(
      'It has no shapes to cut',
      'Give the drawing filled shapes on a visible layer, inside the page',
    );
  }
  if (outlines.length > MOST_OUTLINES || outlines.flat().length > MOST_POINTS) {
    throw tooIntricate('It has far more detail than cloth can hold');
  }
  const bounds = regionBounds(outlines);
  return Math.max(boxWidth(bounds), boxHeight(bounds));
}

function tallied(notes: readonly string[]): string[] {
  return [...new Set(notes)].map(note => {
    const count = notes.filter(other => other === note).length;
    return count > 1 ? `${note} (${count} times)` : note;
  });
}

/** Turns an SVG's text into pieces whose longer side is `sizeIn`. Throws an ImportError for what cannot be cut. */
export function convertSvg(
  text: string,
  sizeIn: number,
  fabrics: readonly Fabric[],
  choices: FabricChoices = new Map(),
): Conversion {
  const notes: string[] = [];
  const note = (remark: string): void => void notes.push(remark);
  const svg = normalizeSvg(text, note);

  // What is too thin depends on the scale, and the scale on how much of its page the drawing fills.
  const firstNotes: string[] = [];
  let marks = svgMarks(svg, sizeIn, remark => firstNotes.push(remark));
  const pageShare = longerSide(marks) / sizeIn;
  if (pageShare < FULL_PAGE) marks = svgMarks(svg, sizeIn / pageShare, note);
  else notes.push(...firstNotes);
  const factor = sizeIn / longerSide(marks);
  const sized = marks.map(mark => ({ ...mark, region: transformRegion(mark.region, [factor, 0, 0, factor, 0, 0]) }));

  const { layers, matches } = fabricLayers(sized, fabrics, choices);
  if (layers.some(layer => layer.name === UNNAMED)) note('some shapes have no layer name for quilters to read');
  const { geometry, dropped, repairs } = finishLayers(withUnderlaps(layers, note), sizeIn);
  notes.push(
    ...repairs,
    ...dropped.map(({ layer, reason }) => `left out a part of "${layer.name}" that ${DROPPED[reason]}`),
  );
  return { geometry, matches, notes: tallied(notes) };
}
