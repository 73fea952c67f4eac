import {
  boxHeight,
  boxWidth,
  chainMatrices,
  IDENTITY,
  intersect,
  type Matrix,
  type Region,
  regionBounds,
  SAFE_WIDTH_IN,
  subtract,
  unite,
} from '@pressleaf/core';
import type { NormalSvg } from './normalizeSvg';
import { BLEND_MODES, FAINT, gradientInk, inkOf, printInk, type BlendMode, type Ink } from './svgColors';
import { fillRegion, strokeRegion, strokeWidthIn, transformOf } from './svgGeometry';
import { refuseUncuttable } from './uncuttable';
import type { XmlElement } from './xml';

/** One area of one color, in inches. */
export interface Mark {
  readonly name: string | undefined;
  readonly ink: Ink;
  /** How its ink mixes with what lies beneath, if it does not just cover it. */
  readonly blendMode?: BlendMode;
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

// A pattern is slow to measure, and may fill any number of shapes.
const patternInks = new WeakMap<XmlElement, Ink>();

/** Reads the shapes of a drawing, back to front, with their clips and masks applied. */
export class MarkReader {
  constructor(
    private readonly svg: NormalSvg,
    private readonly note: (text: string) => void,
  ) {}

  inside(parent: XmlElement, inherited: Inherited): Mark[] {
    return parent.children.flatMap(element => {
      const { attributes } = element;
      const own = {
        matrix: chainMatrices(transformOf(element), inherited.matrix),
        opacity: inherited.opacity * Number(attributes.opacity ?? 1),
        name: this.svg.nameOf(element) ?? inherited.name,
      };
      if (attributes.filter) this.note('ignored a blur, shadow or other filter');
      if (element.name === 'g') return this.ofGroup(element, own);
      return element.name === 'path' && !attributes.visibility ? this.ofPath(element, own) : [];
    });
  }

  private ofGroup(group: XmlElement, own: Inherited): Mark[] {
    const marks = this.trimmed(this.inside(group, own), group, group, own.matrix);
    const [, wanted = 'normal'] = group.attributes.style?.match(/mix-blend-mode:([\w-]+)/) ?? [];
    const blendMode = BLEND_MODES.find(mode => mode === wanted);
    if (!blendMode && wanted !== 'normal') this.note(`ignored the blend mode "${wanted}"`);
    return marks.map(mark => ({ ...mark, blendMode: mark.blendMode ?? blendMode }));
  }

  /** Makes no notes, for reading shapes that do not become pieces themselves. */
  private quietlyInside(parent: XmlElement, matrix: Matrix): Mark[] {
    return new MarkReader(this.svg, () => undefined).inside(parent, { matrix, opacity: 1 });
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
    const { clipPathUnits, maskContentUnits } = stencil.attributes;
    let matrix = chainMatrices(transformOf(stencil), outer);
    if ((clipPathUnits ?? maskContentUnits) === 'objectBoundingBox') {
      const box = regionBounds(this.quietlyInside(group, IDENTITY).flatMap(mark => mark.region));
      matrix = chainMatrices([boxWidth(box), 0, 0, boxHeight(box), box.left, box.top], matrix);
    }
    const marks = this.quietlyInside(stencil, matrix);
    const isDark = ({ ink }: Mark): boolean => ink.r + ink.g + ink.b < 1;
    // An all-dark mask would hide everything, so the artist must have meant its shapes to be what is kept.
    const darkHides =
      stencil.name === 'mask' && !this.svg.alphaMaskIds.includes(stencil.attributes.id) && !marks.every(isDark);
    return marks.reduce<Region>((open, mark) => (darkHides && isDark(mark) ? subtract : unite)(open, mark.region), []);
  }

  /** A path's fill or stroke as one color. */
  private paintOf({ attributes }: XmlElement, part: 'fill' | 'stroke'): Ink {
    const server = this.svg.target(attributes[part]);
    const ink = server ? this.serverInk(server) : inkOf(attributes[part]);
    return { ...ink, alpha: ink.alpha * Number(attributes[`${part}-opacity`] ?? 1) };
  }

  private serverInk(server: XmlElement): Ink {
    if (server.name !== 'pattern') return gradientInk(server);
    const ink = patternInks.get(server) ?? printInk(this.quietlyInside(server, IDENTITY));
    patternInks.set(server, ink);
    return ink;
  }

  private ofPath(path: XmlElement, { matrix, opacity, name }: Inherited): Mark[] {
    if (opacity > 0) refuseUncuttable(path);
    const [fillInk, strokeInk] = (['fill', 'stroke'] as const).map(part => {
      const ink = this.paintOf(path, part);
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
