import {
  boxContainsBox,
  boxRing,
  intersect,
  regionArea,
  regionBounds,
  transformRegion,
  type Matrix,
  type Region,
} from '@pressleaf/core';
import { MarkReader, type Mark } from './MarkReader';
import type { NormalSvg } from './normalizeSvg';
import { numbersIn } from './svgGeometry';
import type { XmlElement } from './xml';

const NEARLY_ALL = 0.98;

function pageOf({ attributes }: XmlElement, pageIn: number): { page: Region; matrix: Matrix } {
  const [left = 0, top = 0, width = 1, height = 1] = numbersIn(attributes.viewBox);
  const isStretched = attributes.preserveAspectRatio?.startsWith('none');
  const widening = isStretched ? (Number(attributes.width) * height) / (Number(attributes.height) * width) : 1;
  const down = pageIn / Math.max(width * widening, height);
  const across = down * widening;
  const matrix: Matrix = [across, 0, 0, down, -left * across, -top * down];
  return { page: transformRegion([boxRing({ left, top, right: left + width, bottom: top + height })], matrix), matrix };
}

/** All that shows on the page, back to front, when the page's longer side is `pageIn`. */
export function pageMarks(svg: NormalSvg, pageIn: number, note: (text: string) => void): Mark[] {
  const { page, matrix } = pageOf(svg.root, pageIn);
  const onPage = (region: Region): Region =>
    boxContainsBox(regionBounds(page), regionBounds(region)) ? region : intersect(region, page);
  const marks = new MarkReader(svg, note)
    .inside(svg.root, { matrix, opacity: 1, name: svg.onlyLayerName })
    .map(mark => ({ ...mark, region: onPage(mark.region) }))
    .filter(mark => mark.region.length > 0);

  // Figma's frames and Affinity's artboards are saved as a white rectangle behind the drawing.
  const isPaper = ({ ink, region }: Mark): boolean =>
    Math.min(ink.r, ink.g, ink.b) > NEARLY_ALL && regionArea(region) > NEARLY_ALL * regionArea(page);
  const firstDrawn = marks.findIndex(mark => !isPaper(mark));
  if (firstDrawn <= 0) return marks;
  note('left out the white background');
  return marks.slice(firstDrawn);
}
