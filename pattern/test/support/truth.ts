import {
  boxRing,
  cutListOf,
  distanceToEdge,
  intersect,
  islands,
  motifOf,
  regionArea,
  runWhole,
  type Design,
  type Placement,
  type Point,
  type Region,
} from '@pressleaf/core';
import { bundledCatalog } from '@pressleaf/library';

// What a pattern ought to show, worked out from the format's definition and not by the code under test.

export function ringsOfPath(pathData: string, steps = 400): Point[][] {
  const rings: Point[][] = [];
  let ring: Point[] = [];
  for (const [, command, text = ''] of pathData.matchAll(/([MLC])([^MLCZ]+)/g)) {
    const [x1 = 0, y1 = 0, x2 = 0, y2 = 0, x3 = 0, y3 = 0] = (text.match(/-?[\d.]+(e-?\d+)?/g) ?? []).map(Number);
    const { x, y } = ring.at(-1) ?? { x: 0, y: 0 };
    if (command === 'M') rings.push((ring = []));
    if (command !== 'C') ring.push({ x: x1, y: y1 });
    for (let step = 1; command === 'C' && step <= steps; step++) {
      const [t, u] = [step / steps, 1 - step / steps];
      const blend = (a: number, b: number, c: number, d: number) =>
        u ** 3 * a + 3 * u * u * t * b + 3 * u * t * t * c + t ** 3 * d;
      ring.push({ x: blend(x, x1, x2, x3), y: blend(y, y1, y2, y3) });
    }
  }
  return rings;
}

export const mapPoints = (region: Region, move: (point: Point) => Point) => region.map(ring => ring.map(move));

function wholeOutline(
  design: Design,
  { motifId, pieceId, flipH, flipV, scale, stretch, rotationDeg, x, y }: Placement,
  steps?: number,
): Region {
  const pathData =
    motifOf(design, bundledCatalog(), motifId)?.pieces.find(piece => piece.pieceId === pieceId)?.pathData ?? '';
  return mapPoints(ringsOfPath(pathData, steps), drawn => {
    const point = { x: drawn.x, y: drawn.y * stretch };
    const angle = Math.atan2(flipV ? -point.y : point.y, flipH ? -point.x : point.x) + (rotationDeg * Math.PI) / 180;
    const radius = Math.hypot(point.x, point.y) * scale;
    return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
  });
}

export const blockGrownBy = (design: Design, inches: number): Region => [
  boxRing({ left: -inches, top: -inches, right: design.blockWidthIn + inches, bottom: design.blockHeightIn + inches }),
];

/** Every piece that is on the quilt, back to front and cut to its edge. */
export function drawnPieces(design: Design, steps?: number) {
  const bordersIn = design.borders.reduce((sum, border) => sum + border.widthIn, 0);
  return design.placements
    .toSorted((a, b) => Number(b.underBorders) - Number(a.underBorders) || a.z - b.z)
    .flatMap(placement => {
      const whole = wholeOutline(design, placement, steps);
      if (intersect(whole, blockGrownBy(design, placement.underBorders ? 0 : bordersIn)).length === 0) return [];
      return [
        { placement, outline: intersect(whole, blockGrownBy(design, placement.underBorders ? 0.25 : bordersIn)) },
      ];
    });
}

/**
 * Whole shapes are worked out here. Where a trimmed edge runs is the trimming's own choice, which stacking.test.ts
 * checks, so those outlines are taken from it.
 */
export function truePieces(design: Design, wholeShapes: boolean) {
  const drawn = new Map(drawnPieces(design).map(({ placement, outline }) => [placement, islands(outline)]));
  return runWhole(cutListOf(design, bundledCatalog(), { wholeShapes })).pieces.map(piece => {
    const { placement } = piece.placed;
    const shared = (part: Region) => regionArea(intersect(part, piece.outline));
    const [whole = []] = drawn.get(placement)?.toSorted((a, b) => shared(b) - shared(a)) ?? [];
    const outline = piece.trimmed && !wholeShapes ? piece.outline : whole;
    const nodes = (outline === whole ? wholeOutline(design, placement, 1) : outline)
      .flat()
      .filter(node => distanceToEdge(outline, node) < 0.0002);
    const { number, label } = piece;
    return { number, label, nodes, fabricId: placement.fabricId, tucked: placement.underBorders, outline };
  });
}

/** The mirror image, at each quarter turn. */
export function mirrorImages(region: Region): Region[] {
  let image = mapPoints(region, ({ x, y }) => ({ x: -x, y }));
  return [0, 1, 2, 3].map(() => (image = mapPoints(image, ({ x, y }) => ({ x: -y, y: x }))));
}
