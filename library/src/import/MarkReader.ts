import {
  chainMatrices,
  IDENTITY,
  intersect,
  invertMatrix,
  type Matrix,
  type Region,
  SAFE_WIDTH_IN,
  subtract,
  transformRegion,
  unite,
} from '@pressleaf/core';
import { shadingOf, shownInk, type Shading } from './gradients';
import type { NormalSvg } from './normalizeSvg';
import { BLEND_MODES, FAINT, inkOf, printInk, type BlendMode, type Ink } from './svgColors';
import { boundsMatrix, enclosedBy, fillRegion, ringsOf, strokeRegion, strokeWidthIn, transformOf } from './svgGeometry';
import { refuseUncuttable } from './uncuttable';
import type { XmlElement } from './xml';

/** One area of one color, in inches. */
export interface Mark {
  readonly name: string | undefined;
  readonly ink: Ink;
  /** For a gradient, whose mean is `ink`. */
  readonly shading?: Shading;
  /** How its ink mixes with what lies beneath, if it does not just cover it. */
  readonly blendMode?: BlendMode;
  readonly region: Region;
}

type Paint = Pick<Mark, 'ink' | 'shading'>;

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
    private readonly isCutFile = false,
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
      const whole = this.quietlyInside(group, IDENTITY).flatMap(mark => mark.region);
      matrix = chainMatrices(boundsMatrix(whole), matrix);
    }
    const marks = this.quietlyInside(stencil, matrix);
    const isDark = ({ ink }: Mark): boolean => ink.r + ink.g + ink.b < 1;
    // An all-dark mask would hide everything, so the artist must have meant its shapes to be what is kept.
    const darkHides =
      stencil.name === 'mask' && !this.svg.alphaMaskIds.includes(stencil.attributes.id) && !marks.every(isDark);
    return marks.reduce<Region>((open, mark) => (darkHides && isDark(mark) ? subtract : unite)(open, mark.region), []);
  }

  /** A path's fill or stroke as one color. */
  private paintOf({ attributes }: XmlElement, part: 'fill' | 'stroke', { matrix, opacity }: Inherited): Paint {
    const faded = (ink: Ink): Ink => ({
      ...ink,
      alpha: ink.alpha * opacity * Number(attributes[`${part}-opacity`] ?? 1),
    });
    const server = this.svg.target(attributes[part]);
    if (!server) return { ink: faded(inkOf(attributes[part])) };
    if (server.name === 'pattern') return { ink: faded(this.patternInk(server)) };

    const outline = ringsOf(attributes.d ?? '', matrix);
    const units =
      server.attributes.gradientUnits === 'userSpaceOnUse'
        ? IDENTITY
        : boundsMatrix(transformRegion(outline, invertMatrix(matrix)));
    const inkAt = shadingOf(server, chainMatrices(units, matrix));
    const shading: Shading = point => faded(inkAt(point));
    return { ink: shownInk(shading, outline), shading };
  }

  private patternInk(pattern: XmlElement): Ink {
    const ink = patternInks.get(pattern) ?? printInk(this.quietlyInside(pattern, IDENTITY));
    patternInks.set(pattern, ink);
    return ink;
  }

  private ofPath(path: XmlElement, inherited: Inherited): Mark[] {
    const { matrix, opacity, name } = inherited;
    if (opacity > 0) refuseUncuttable(path);
    const [fillPaint, strokePaint] = (['fill', 'stroke'] as const).map(part => {
      const paint = this.paintOf(path, part, inherited);
      const { alpha } = paint.ink;
      if (alpha > 0 && alpha < FAINTEST[part]) this.note('left out a nearly transparent shape');
      return alpha < FAINTEST[part] ? undefined : paint;
    });
    if (strokePaint && this.isCutFile) {
      const { region, hasOpenLines } = enclosedBy(path, matrix);
      if (hasOpenLines) this.note(HAIRLINE_NOTE);
      return [{ name, ink: { ...strokePaint.ink, alpha: 1 }, region }];
    }
    const fill = fillPaint && { name, ...fillPaint, region: fillRegion(path, matrix) };
    const widthIn = strokeWidthIn(path, matrix);
    if (strokePaint && widthIn < HAIRLINE_IN) this.note(HAIRLINE_NOTE);
    if (!strokePaint || widthIn < HAIRLINE_IN) return fill ? [fill] : [];

    if (fill?.ink.alpha === 1 && fill.region.length > 0) {
      // A thin frame is hard to cut, so the outline is a whole piece, with the fill as a smaller one on top.
      const line = strokeRegion(path, matrix, widthIn);
      return [
        { name: name && `${name} outline`, ...strokePaint, region: unite(fill.region, line) },
        path.attributes['paint-order'] === 'stroke' ? fill : { ...fill, region: subtract(fill.region, line) },
      ];
    }
    if (widthIn < SAFE_WIDTH_IN) this.note('widened a thin line to ⅛ in');
    const stroke = {
      name,
      ...strokePaint,
      region: strokeRegion(path, matrix, Math.max(widthIn, SAFE_WIDTH_IN + 0.01)),
    };
    return fill ? [fill, stroke] : [stroke];
  }
}
