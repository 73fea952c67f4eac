import {
  boxHeight,
  boxRing,
  boxWidth,
  intersect,
  regionArea,
  regionBounds,
  subtract,
  transformRegion,
  unite,
  boxContainsBox,
  type Matrix,
  type Region,
} from '@pressleaf/core';
import { SAFE_WIDTH_IN } from '../finish/repair';
import { FAINT } from './glazes';
import { refuseUncuttable, type NormalSvg } from './normalizeSvg';
import { paintOf, type Ink } from './svgColors';
import { compose, fillRegion, numbersIn, strokeRegion, strokeWidthIn } from './svgGeometry';
import type { XmlElement } from './xml';

/** One area of one color, in inches. */
export interface Mark {
  readonly name: string | undefined;
  readonly ink: Ink;
  readonly region: Region;
}

interface Inherited {
  readonly matrix: Matrix;
  readonly opacity: number;
  readonly name?: string;
}

/** Anything fainter cannot be seen. */
const FAINTEST = { fill: 0.03, stroke: FAINT };
/** A finer line would change the picture if it were made wide enough to cut. */
const HAIRLINE_IN = 0.04;
export const HAIRLINE_NOTE = 'left out a hairline';
const NEARLY_ALL = 0.98;
const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

class MarkReader {
  constructor(
    private readonly svg: NormalSvg,
    private readonly note: (text: string) => void,
  ) {}

  inside(parent: XmlElement, inherited: Inherited): Mark[] {
    return parent.children.flatMap(element => {
      const { attributes } = element;
      const own = {
        matrix: compose(inherited.matrix, numbersIn(attributes.transform)),
        opacity: inherited.opacity * Number(attributes.opacity ?? 1),
        name: this.svg.nameOf(element) ?? inherited.name,
      };
      if (attributes.filter) this.note('ignored a blur, shadow or other filter');
      if (element.name === 'g') return this.trimmed(this.inside(element, own), element, element, own.matrix);
      return element.name === 'path' && !attributes.visibility ? this.ofPath(element, own) : [];
    });
  }

  /** Applies the clip and the mask that `owner` names, which may have their own in turn. */
  private trimmed(marks: Mark[], owner: XmlElement, group: XmlElement, matrix: Matrix): Mark[] {
    const stencils = ['clip-path', 'mask'].flatMap(attribute => this.svg.target(owner.attributes[attribute]) ?? []);
    return stencils.reduce((rest, stencil) => {
      const opening = this.openingOf(stencil, group, matrix);
      const cut = rest.map(mark => ({ ...mark, region: intersect(mark.region, opening) }));
      return this.trimmed(cut, stencil, group, matrix);
    }, marks);
  }

  private openingOf(stencil: XmlElement, group: XmlElement, outer: Matrix): Region {
    const quiet = new MarkReader(this.svg, () => undefined);
    const { transform, clipPathUnits, maskContentUnits } = stencil.attributes;
    let matrix = compose(outer, numbersIn(transform));
    if ((clipPathUnits ?? maskContentUnits) === 'objectBoundingBox') {
      const box = regionBounds(quiet.inside(group, { matrix: IDENTITY, opacity: 1 }).flatMap(mark => mark.region));
      matrix = compose(matrix, [boxWidth(box), 0, 0, boxHeight(box), box.left, box.top]);
    }
    const marks = quiet.inside(stencil, { matrix, opacity: 1 });
    const isDark = ({ ink }: Mark): boolean => ink.r + ink.g + ink.b < 1;
    // A mask with nothing light in it is one of Figma's, which go by shape alone.
    const darkHides = stencil.name === 'mask' && !marks.every(isDark);
    return marks.reduce<Region>((open, mark) => (darkHides && isDark(mark) ? subtract : unite)(open, mark.region), []);
  }

  private ofPath(path: XmlElement, { matrix, opacity, name }: Inherited): Mark[] {
    if (opacity > 0) refuseUncuttable(path);
    const [fillInk, strokeInk] = (['fill', 'stroke'] as const).map(part => {
      const ink = paintOf(this.svg, path, part);
      const alpha = ink.alpha * opacity;
      if (alpha > 0 && alpha < FAINTEST[part]) this.note('left out a nearly transparent shape');
      return alpha < FAINTEST[part] ? undefined : { ...ink, alpha };
    });
    const fill = fillInk && { name, ink: fillInk, region: fillRegion(path, matrix) };
    const widthIn = strokeWidthIn(path, matrix);
    if (strokeInk && widthIn < HAIRLINE_IN) this.note(HAIRLINE_NOTE);
    if (!strokeInk || widthIn < HAIRLINE_IN) return fill ? [fill] : [];

    if (fill?.ink.alpha === 1 && fill.region.length > 0) {
      // A thin frame is hard to cut, so the outline is a whole piece, with the fill as a smaller one on top.
      const line = strokeRegion(path, matrix, widthIn);
      return [
        { name: name && `${name} outline`, ink: strokeInk, region: unite(fill.region, line) },
        path.attributes['paint-order'] === 'stroke' ? fill : { ...fill, region: subtract(fill.region, line) },
      ];
    }
    if (widthIn < SAFE_WIDTH_IN) this.note('widened a thin line to ⅛ in');
    const stroke = {
      name,
      ink: strokeInk,
      region: strokeRegion(path, matrix, Math.max(widthIn, SAFE_WIDTH_IN + 0.01)),
    };
    return fill ? [fill, stroke] : [stroke];
  }
}

/** All that shows on the page, back to front, when the page's longer side is `pageIn`. */
export function svgMarks(svg: NormalSvg, pageIn: number, note: (text: string) => void): Mark[] {
  const [left = 0, top = 0, width = 1, height = 1] = numbersIn(svg.root.attributes.viewBox);
  const factor = pageIn / Math.max(width, height);
  const matrix: Matrix = [factor, 0, 0, factor, -left * factor, -top * factor];
  const page = transformRegion([boxRing({ left, top, right: left + width, bottom: top + height })], matrix);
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
