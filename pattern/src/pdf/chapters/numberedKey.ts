import {
  blockBox,
  borderRings,
  boxHeight,
  boxRing,
  boxWidth,
  chainMatrices,
  growBox,
  quiltBox,
  sumOf,
  type Region,
} from '@pressleaf/core';
import { transformBox } from '../../geometry/moves';
import { mayShowRanges, numberKey } from '../../layout/numberedKey';
import { POINTS_PER_INCH } from '../../layout/paper';
import { splitAtBorders } from '../../pieces/patternPieces';
import type { Plan } from '../../plan';
import type { Booklet } from '../Booklet';
import { drawMiniature, fitInto, tintOf } from '../figures/miniature';
import { chapter, introduction, SIDE_MARGIN, textBottom, TOP_MARGIN, type Block } from '../flow';
import { drawLineArt } from '../guides/lineArt';
import { COLORS } from '../theme';

const CLOTH_STRENGTH = 0.38;
/** The size of its numbers against those of the full-size guides. */
const NUMBER_SCALE = 0.8;

function drawKey(booklet: Booklet, plan: Plan, top: number, height: number): void {
  const { design, lines } = plan;
  const quilt = quiltBox(design);
  const [left, right] = [SIDE_MARGIN, booklet.pageWidth - SIDE_MARGIN];
  const bottom = top + Math.min(height, ((right - left) * boxHeight(quilt)) / boxWidth(quilt));
  const toPage = fitInto(quilt, { left, top, right, bottom });
  const fills = new Map(lines.map(line => [line.fabricId, tintOf(line.look.color, CLOTH_STRENGTH)]));
  const paint = (outline: Region, fabricId: string): void =>
    drawMiniature(booklet, outline, toPage, { fill: fills.get(fabricId) ?? COLORS.tint, line: COLORS.muted });

  const { tucked, over } = splitAtBorders(plan.pieces);
  booklet
    .save()
    .box(growBox(transformBox(quilt, toPage), 0.3))
    .clip();
  paint([boxRing(blockBox(design))], design.backgroundFabricId);
  for (const { outline, placed } of tucked) paint(outline, placed.placement.fabricId);
  for (const { border, inner, outer } of borderRings(design))
    paint([boxRing(outer), boxRing(inner).reverse()], border.fabricId);
  for (const { outline, placed } of over) paint(outline, placed.placement.fabricId);
  booklet.restore();
  booklet.box(transformBox(quilt, toPage)).lineWidth(0.6).stroke(COLORS.muted);

  const perPoint = 1 / (NUMBER_SCALE * POINTS_PER_INCH);
  booklet.save().scale(NUMBER_SCALE);
  drawLineArt(booklet, numberKey(plan, chainMatrices(toPage, [perPoint, 0, 0, perPoint, 0, 0])), { x: 0, y: 0 });
  booklet.restore();
}

/** One page, with the whole quilt and the number of every piece. */
export function numberedKeyChapter(booklet: Booklet, plan: Plan): Block[] {
  if (plan.pieces.length === 0) return [];
  const opening = [
    chapter(booklet, 'Numbered key'),
    introduction(
      booklet,
      'Pieces are numbered in the order that they are fused, from the back of the picture to the front. ' +
        'Keep this page beside you as you work. It is not full size.' +
        (mayShowRanges(plan)
          ? ' Where numbers would bury a motif, it has only its first and last. The fusing guide numbers every piece.'
          : '') +
        ` The background${plan.design.borders.length > 0 ? ' and each border count as pieces on the cover, but have' : ' counts as a piece on the cover, but has'} no number.`,
    ),
  ];
  const gap = 18;
  const height =
    textBottom(booklet) - TOP_MARGIN - sumOf(opening, block => block.height + (block.spaceAbove ?? 0)) - gap;
  return [...opening, { height, spaceAbove: gap, draw: y => drawKey(booklet, plan, y, height) }];
}
