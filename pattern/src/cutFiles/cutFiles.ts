import { boxOfBoxes, groupBy, slugOf, type CutPiece } from '@pressleaf/core';
import type { ClothArea } from '@pressleaf/core/yardage';
import { clothOf, type FabricLine } from '../fabricLines';
import { transformBox } from '../geometry/moves';
import { piecesByLabel } from '../pieces/patternPieces';
import { shapeOfBox, shapeOfPiece, sheetOf, type CutShape } from './cutShapes';
import { svgOf, zipOf } from './formats';

const WIDEST_GAP_IN = 0.25;

export function cutFileName({ code, fabric, look }: FabricLine): string {
  const words =
    (fabric?.sku ?? look.name)
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .match(/[A-Za-z0-9]+/g) ?? [];
  return `${[code, ...words].join('-')}.svg`;
}

/** The strips or panels of one cut, which are numbered if there are several. */
const rectanglesOf = (areas: readonly ClothArea[]): CutShape[] =>
  areas.map(({ kind, label, box }, index) => {
    const name = kind === 'applique' ? `piece-${label}-panel` : slugOf(kind === 'border' ? `${label} strip` : label);
    return shapeOfBox(areas.length > 1 ? `${name}-${index + 1}` : name, box);
  });

/** In the cutting layout, rectangles touch, and would open as one slab. Half of the spare cloth goes to part them. */
function spreadOut(line: FabricLine): ClothArea[] {
  const { layout } = line;
  const spareIn = clothOf(line).heightIn - boxOfBoxes(layout.map(area => area.box)).bottom;
  const gapIn = Math.min(WIDEST_GAP_IN, spareIn / 2 / layout.length);
  return layout.map((area, index) => ({
    ...area,
    box: transformBox(area.box, [1, 0, 0, 1, area.box.left > 0 ? gapIn : 0, index * gapIn]),
  }));
}

/**
 * A fabric's appliqué, or its rectangles if it has none, where its cutting layout has them. A piece that is wider than
 * the cloth is there as the panels that are joined for it.
 */
function shapesOnCloth(line: FabricLine, pieces: ReadonlyMap<string, CutPiece>): CutShape[] {
  const applique = line.layout.filter(area => area.kind === 'applique');
  const byLabel = groupBy(applique.length > 0 ? applique : spreadOut(line), area => area.label);
  return [...byLabel].flatMap(([label, areas]) => {
    const [piece, { matrix }] = [pieces.get(label), areas[0]];
    return piece && matrix ? [shapeOfPiece(piece, matrix)] : rectanglesOf(areas);
  });
}

/** A zip of exactly one SVG for each fabric. */
export function zipCutFiles(lines: readonly FabricLine[], pieces: readonly CutPiece[]): Buffer {
  const byLabel = piecesByLabel(pieces);
  return zipOf(lines.map(line => [cutFileName(line), svgOf(sheetOf(shapesOnCloth(line, byLabel)), line.look.color)]));
}
