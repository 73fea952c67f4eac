import {
  boxArea,
  boxContainsBox,
  boxesOverlap,
  boxHeight,
  boxOfPoints,
  boxRing,
  boxWidth,
  intersect,
  keptBounds,
  regionArea,
  type Box,
  type Matrix,
} from '@pressleaf/core';
import { piecesCutBy } from './cutLines';
import { shownInk } from './gradients';
import { HAIRLINE_NOTE, MarkReader, type Mark } from './MarkReader';
import type { NormalSvg } from './normalizeSvg';
import type { Page } from './pages';
import { numbersIn } from './svgGeometry';
import type { XmlElement } from './xml';

const NEARLY_ALL = 0.98;

interface PageView {
  readonly page: Page;
  /** The length of the page's longer side. */
  readonly pageIn: number;
  /** Whether it was made for a cutter, where a closed line is the edge of a piece. */
  readonly isCutFile?: boolean;
}

export interface PageReading extends PageView {
  /** All that shows on the page, back to front. */
  readonly marks: Mark[];
  readonly notes: string[];
}

function toInches({ attributes }: XmlElement, { page: { box }, pageIn }: PageView): Matrix {
  const [, , width = 1, height = 1] = numbersIn(attributes.viewBox);
  const isStretched = attributes.preserveAspectRatio?.startsWith('none');
  const widening = isStretched ? (Number(attributes.width) * height) / (Number(attributes.height) * width) : 1;
  const down = pageIn / Math.max(boxWidth(box) * widening, boxHeight(box));
  const across = down * widening;
  return [across, 0, 0, down, -box.left * across, -box.top * down];
}

/** A gradient becomes the mean of what shows of it, once it is clipped and the shapes above it are in place. */
const withShownInks = (marks: readonly Mark[]): Mark[] =>
  marks.map((mark, index) => {
    if (!mark.shading) return mark;
    const covers = marks.slice(index + 1).filter(({ ink, blendMode }) => ink.alpha === 1 && !blendMode);
    return {
      ...mark,
      ink: shownInk(
        mark.shading,
        mark.region,
        covers.map(cover => cover.region),
      ),
    };
  });

export function readPage(svg: NormalSvg, view: PageView): PageReading {
  const notes: string[] = [];
  const matrix = toInches(svg.root, view);
  const boxOf = ({ box }: Page): Box => boxOfPoints(boxRing(box), matrix);
  const [edge, allPages] = [boxOf(view.page), svg.pages.map(boxOf)];
  const drawn = new MarkReader(svg, text => notes.push(text), view.isCutFile)
    .inside(svg.root, { matrix, opacity: 1, name: svg.onlyLayerName })
    .filter(mark => mark.region.length > 0);
  if (drawn.some(({ region }) => !allPages.some(box => boxesOverlap(box, keptBounds(region))))) {
    notes.push('left out what lies beside the page');
  }
  const onPage = drawn
    .map(mark =>
      boxContainsBox(edge, keptBounds(mark.region))
        ? mark
        : { ...mark, region: intersect(mark.region, [boxRing(edge)]) },
    )
    .filter(mark => mark.region.length > 0);

  // Figma's frames and Affinity's artboards are saved as a white rectangle behind the drawing, and a cutter's mat as a line.
  const isPaper = ({ ink, region }: Mark): boolean =>
    (view.isCutFile === true || Math.min(ink.r, ink.g, ink.b) > NEARLY_ALL) &&
    regionArea(region) > NEARLY_ALL * boxArea(edge);
  const firstDrawn = onPage.findIndex(mark => !isPaper(mark));
  const hasOnlyHairlines = firstDrawn < 0 && !view.isCutFile && notes.includes(HAIRLINE_NOTE);
  if (firstDrawn > 0) notes.push('left out the white background');
  const marks = hasOnlyHairlines ? [] : onPage.slice(Math.max(firstDrawn, 0));
  return { ...view, notes, marks: view.isCutFile ? piecesCutBy(marks) : withShownInks(marks) };
}
