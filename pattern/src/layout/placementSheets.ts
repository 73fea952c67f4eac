import {
  boxOfPoints,
  boxRing,
  chainMatrices,
  convexHull,
  growBox,
  ORIGIN,
  pivotMatrix,
  transformRegion,
  type Box,
  type Matrix,
  type Size,
} from '@pressleaf/core';
import { FreeSpace } from '../geometry/freeSpace';
import { boxOfSize, fitsIn, transformBox } from '../geometry/moves';
import { boxOfPosition, largestFirst, nest, shiftTo, type Nestable } from '../geometry/nesting';
import { silhouetteOf, type Silhouette } from '../geometry/silhouette';
import { transformSpot } from '../geometry/spot';
import type { Unit } from '../pieces/units';
import { BLANK, mergeDrawings, transformDrawing, transformStroke, type Drawing } from './drawing';
import { takeTestSquare } from './joinedPages';
import { numberedDrawing, outlineStrokes, SURROUND_IN } from './numberedOutlines';
import { TileGrid } from './tileGrid';
import { arrangementsOf, isPortrait, PICTURE_IN, type Arrangement, type UnitCard } from './unitCards';

/** Upright if it can be, then on its side, then corner to corner. */
const TURNS_DEG = [0, -90, 20, -20, 40, -40, 65, -65];

export interface PlacedCard extends UnitCard {
  /** Round the card, and round its motif's outline too if that lies beside it. */
  readonly frame: Box;
}

export interface PlacementPage {
  readonly drawing: Drawing;
  readonly cards: readonly PlacedCard[];
  /** Those that are drawn here at full size. */
  readonly outlined: readonly Unit[];
}

/** A motif at full size, at the bottom left of a page. */
interface Outline {
  readonly unit: Unit;
  readonly drawing: Drawing;
  readonly silhouette: Silhouette;
}

interface LooseCard extends Nestable<Arrangement> {
  readonly outline?: Outline;
}

class OpenPage implements PlacementPage {
  drawing: Drawing = BLANK;
  readonly cards: PlacedCard[] = [];
  readonly outlined: Unit[] = [];
  private readonly room: FreeSpace;

  constructor(window: Size, outline?: Outline) {
    this.room = new FreeSpace(boxOfSize(window));
    takeTestSquare(this.room, this.room.box);
    if (!outline) return;
    const { left, top } = outline.silhouette.box;
    this.room.take(outline.silhouette, { x: left, y: top });
    this.drawing = outline.drawing;
    this.outlined.push(outline.unit);
  }

  /** False, and nothing added, if no arrangement of it fits. */
  add(loose: LooseCard): boolean {
    const [position] = nest([loose], this.room).positions;
    if (!position) return false;
    const { card, matrix } = position.orientation;
    const shift = shiftTo(position);
    this.cards.push({ ...card, box: transformBox(card.box, shift), frame: boxOfPosition(position) });
    if (loose.outline) {
      this.drawing = mergeDrawings([
        this.drawing,
        transformDrawing(loose.outline.drawing, chainMatrices(matrix, shift)),
      ]);
      this.outlined.push(card.unit);
    }
    return true;
  }
}

/** Undefined for a motif that is larger than a page. It is built over the fusing guide, not taped together twice. */
function outlineOf(unit: Unit, window: Size): Outline | undefined {
  const hull = convexHull(unit.pieces.flatMap(piece => piece.outline));
  const boundsAt = (turn: Matrix): Box => growBox(boxOfPoints(hull, turn), SURROUND_IN);
  const turn = TURNS_DEG.map(degrees => pivotMatrix(ORIGIN, degrees)).find(each => fitsIn(boundsAt(each), window));
  if (!turn) return undefined;
  const { left, bottom } = boundsAt(turn);
  const matrix = chainMatrices(turn, [1, 0, 0, 1, -left, window.heightIn - bottom]);
  const drawing = numberedDrawing(
    unit.pieces.map(({ label, showing }) => ({ label, showing: transformSpot(showing, matrix) })),
    outlineStrokes(unit.pieces).map(stroke => transformStroke(stroke, matrix)),
    new TileGrid(boxOfSize(window), window),
  );
  const silhouette = silhouetteOf([
    ...transformRegion([hull], matrix),
    ...drawing.labels.map(label => boxRing(label.box)),
  ]);
  return { unit, drawing, silhouette };
}

/** Such a card has to be wide enough to say where its motif is built. */
const apartFromOutline = (arrangements: readonly Arrangement[]): LooseCard => ({
  orientations: arrangements.filter(({ card }) => card.columns > 1),
});

/** Each motif's card and full-size outline. Small ones share pages. */
export function layOutPlacementSheets(units: readonly Unit[], window: Size): PlacementPage[] {
  const pages: OpenPage[] = [];
  const waiting = units.flatMap((unit): LooseCard[] => {
    const outline = outlineOf(unit, window);
    if (!outline) return [apartFromOutline(arrangementsOf(unit, PICTURE_IN[isPortrait(unit) ? 'portrait' : 'large']))];
    const framed = {
      outline,
      orientations: arrangementsOf(unit, PICTURE_IN.small, growBox(outline.silhouette.box, SURROUND_IN)),
    };
    if (new OpenPage(window).add(framed)) return [framed];
    // It takes most of a page, so its card goes in a blank corner, or else on another page.
    const page = new OpenPage(window, outline);
    const card = { orientations: arrangementsOf(unit, PICTURE_IN.small) };
    pages.push(page);
    return page.add(card) ? [] : [apartFromOutline(card.orientations)];
  });
  for (const loose of largestFirst(waiting)) {
    if (pages.some(page => page.add(loose))) continue;
    const page = new OpenPage(window);
    page.add(loose);
    pages.push(page);
  }
  const firstNumber = ({ cards, outlined }: PlacementPage): number =>
    Math.min(...[...outlined, ...cards.map(card => card.unit)].map(unit => unit.copies[0].pieces[0].number));
  return pages.sort((a, b) => firstNumber(a) - firstNumber(b));
}
