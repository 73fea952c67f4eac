import { applyMatrix, boxesOverlap, boxWidth, groupBy, growBox, type Matrix } from '@pressleaf/core';
import { lineOf } from '../../fabricLines';
import { transformBox } from '../../geometry/moves';
import { POINTS_PER_INCH } from '../../layout/paper';
import type { PlacementPage } from '../../layout/placementSheets';
import { CARD_IN, type UnitCard } from '../../layout/unitCards';
import { rangeOf } from '../../pieces/pieceRuns';
import type { StackedPiece } from '../../pieces/stack';
import { boundsOf, type Unit } from '../../pieces/units';
import type { Plan } from '../../plan';
import type { Booklet } from '../Booklet';
import type { GuidePages } from '../chapters/step';
import { fitInto, miniaturePath, paintMiniature, tintOf } from '../figures/miniature';
import { COLORS, TYPE } from '../theme';
import { numbered } from '../words';
import { startGuidePage, windowCorner } from './guidePage';
import { drawLineArt } from './lineArt';

export const PLACEMENT_TITLE = 'Placement sheets';

/** Pieces from earlier stages are faded, so that the new ones stand out. */
const EARLIER_STRENGTH = 0.25;

/** The pieces in a few batches of nearly equal size. The parts of one piece stay together. */
function stagesOf({ unit: { pieces }, stages }: UnitCard): StackedPiece[][] {
  const numbers = [...new Set(pieces.map(piece => piece.number))];
  const stageOf = new Map(numbers.map((number, index) => [number, Math.floor((index * stages) / numbers.length)]));
  return [...groupBy(pieces, piece => stageOf.get(piece.number)).values()];
}

function drawBuildUp(booklet: Booklet, { lines }: Plan, card: UnitCard, toPage: Matrix): void {
  const { unit, box, columns, picture } = card;
  const width = (picture.widthIn - CARD_IN.padding) * POINTS_PER_INCH;
  const height = picture.heightIn * POINTS_PER_INCH;
  // Every stage shows the pieces of those before it, so each path is worked out once and moved to each picture.
  const toPicture = fitInto(boundsOf(unit.pieces), { left: 0, top: 0, right: width, bottom: height });
  const earlier: { path: string; fill: string }[] = [];
  stagesOf(card).forEach((added, stage) => {
    const left = box.left + CARD_IN.padding + (stage % columns) * picture.widthIn;
    const top =
      box.top + CARD_IN.padding + CARD_IN.title + Math.floor(stage / columns) * (picture.heightIn + CARD_IN.caption);
    const { x, y } = applyMatrix(toPage, { x: left, y: top });
    booklet.save().translate(x, y);
    for (const { path, fill } of earlier) paintMiniature(booklet, path, { fill, line: COLORS.rule });
    for (const piece of added) {
      const path = miniaturePath(piece.outline, toPicture);
      const { color } = lineOf(piece, lines).look;
      paintMiniature(booklet, path, { fill: color });
      earlier.push({ path, fill: tintOf(color, EARLIER_STRENGTH) });
    }
    booklet.restore();
    const caption = `${stage === 0 ? 'Lay' : 'Add'} ${rangeOf(added)}`;
    booklet.caption(caption, TYPE.diagram, { x, y: y + height + 2, width, align: 'center' });
  });
}

/** Where a motif is drawn at full size, if not on this page. */
function whereToBuild(unit: Unit, here: PlacementPage, { placement, fusing }: Plan, pages: GuidePages): string {
  if (here.outlined.includes(unit)) return '';
  const outline = pages.placement.find((_, index) => placement[index]?.outlined.includes(unit));
  if (outline) return ` · build on page ${outline}`;
  const bounds = boundsOf(unit.copies[0].pieces);
  const under = fusing.tiles.flatMap((tile, index) =>
    boxesOverlap(fusing.grid.shareOf(tile), bounds) ? (pages.fusing[index] ?? []) : [],
  );
  return ` · fusing guide ${numbered('page', under)}`;
}

const titleOf = ({ copies }: Unit): string => copies[0].title + (copies.length > 1 ? `: make ${copies.length}` : '');

export function drawPlacementPage(booklet: Booklet, plan: Plan, pages: GuidePages, page: PlacementPage): void {
  const note = `Print on plain paper. ${page.outlined.map(titleOf).join(' · ')}`;
  const facing = page.outlined.length > 0 ? 'Not reversed · full size' : 'Build these on the fusing guide';
  startGuidePage(booklet, { title: 'Placement sheet', facing, note });
  const origin = windowCorner(booklet);
  const toPage: Matrix = [POINTS_PER_INCH, 0, 0, POINTS_PER_INCH, origin.x, origin.y];
  drawLineArt(booklet, page.drawing, origin);
  for (const card of page.cards) {
    const { unit } = card;
    booklet.box(transformBox(card.frame, toPage)).lineWidth(0.8).stroke(COLORS.rule);
    const inside = transformBox(growBox(card.box, -CARD_IN.padding), toPage);
    const across = { x: inside.left, width: boxWidth(inside) };
    booklet.caption(titleOf(unit), TYPE.guideTitle, { ...across, y: inside.top });
    booklet.caption(`Pieces ${rangeOf(unit.pieces)}${whereToBuild(unit, page, plan, pages)}`, TYPE.note, {
      ...across,
      y: inside.top + 13,
    });
    drawBuildUp(booklet, plan, card, toPage);
  }
}
