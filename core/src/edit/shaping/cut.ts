import { MOTIF_UNDERLAP_IN } from '../../finish/underlaps';
import { boxesOverlap, boxOfPoints, growBox } from '../../geometry/box';
import { intersect, offset, simplify, simplifyLine, unite } from '../../geometry/clipping';
import { along, direction } from '../../geometry/cubic';
import { CurveKeeper } from '../../geometry/curveKeeper';
import { partsOf } from '../../geometry/cuttable';
import { Knife } from '../../geometry/knife';
import { distance, type Point } from '../../geometry/point';
import { largestFirst, type Region, regionArea, regionContains } from '../../geometry/region';
import { smoothLine } from '../../geometry/tremor';
import { vertexAt } from '../../geometry/vertices';
import { LimitError } from '../../limits';
import { areaOf, largestPiecesFirst, outlineOf, type PlacedPiece } from '../../quilt/placedPieces';
import type { Design } from '../../schema/design';
import type { NewId } from '../../schema/ids';
import type { Piece } from '../../schema/motif';
import { type Draft, selectPiece } from '../selection';
import type { Stroke } from '../strokeShape';
import { cuttablePiece, exactPiece, isWorthCutting, workingOutline } from './cuttablePiece';
import { ownPieces, replacePieces } from './ownPieces';

const LINE_TOLERANCE_IN = 0.002;
/** Close enough to tell which side of a cut a piece is on. */
const ROUGH_TOLERANCE_IN = 0.02;
const GROWTHS_IN = [0.05, 0.1, 0.15, 0.25];

type Line = readonly Point[];

const lineOf = ({ points, tremorIn }: Stroke): Line => simplifyLine(smoothLine(points, tremorIn), LINE_TOLERANCE_IN);

/** A stroke that stops on the cloth is carried a little further: back to its start if that is near, or else straight on. */
function carriedOn(line: Line, cloth: Region, reachIn: number): Line {
  const [start, end] = [vertexAt(line, 0), vertexAt(line, -1)];
  const isLoop =
    distance(start, end) < reachIn && line.some(point => distance(start, point) > 2 * distance(start, end));
  if (isLoop) return [...line, start];
  const beyond = (fromTip: Line): Point[] => {
    const tip = vertexAt(fromTip, 0);
    const behind = fromTip.find(point => distance(point, tip) > reachIn / 2) ?? vertexAt(fromTip, -1);
    return regionContains(cloth, tip) ? [along(tip, direction(behind, tip), reachIn)] : [];
  };
  return [...beyond(line), ...line, ...beyond([...line].reverse())];
}

/** A piece's parts from back to front, which is from the largest to the smallest, or why it stays whole. */
function divide(placed: PlacedPiece, cloth: Region, knife: Knife): Region[] | 'missed' | 'grazed' {
  const all = knife.divide(cloth);
  if (all.length < 2) return 'missed';
  const parts = all.filter(part => isWorthCutting(placed, part));
  const scraps = all.filter(part => !parts.includes(part));
  return parts.length < 2 ? 'grazed' : knife.withUnderlaps(cloth, parts, scraps);
}

/** Where a cut runs so near an edge that it leaves a neck, the cut gives way, so that the whole keeps its outline. */
function partAsPiece(placed: PlacedPiece, part: Region, curves: CurveKeeper): Piece {
  let piece = exactPiece(placed, part, curves);
  for (const growthIn of GROWTHS_IN) {
    if (piece) break;
    const [grown = []] = largestFirst(partsOf(intersect(offset(part, growthIn), workingOutline(placed, curves))));
    piece = exactPiece(placed, grown, curves);
  }
  return piece ?? cuttablePiece(placed, part, curves);
}

/** Divides each of these pieces that a stroke crosses, and picks the smallest part of the largest one. */
export function cutAlong(design: Design, pieces: readonly PlacedPiece[], stroke: Stroke, newId: NewId): Draft {
  const { reachIn = 0 } = stroke;
  const line = lineOf(stroke);
  const knife = new Knife(line, MOTIF_UNDERLAP_IN);
  const knifeFor = (cloth: Region): Knife => {
    const longer = carriedOn(line, cloth, reachIn);
    return longer.length > line.length ? new Knife(longer, MOTIF_UNDERLAP_IN) : knife;
  };
  const curves = new CurveKeeper();
  const reach = growBox(boxOfPoints(line), reachIn + LINE_TOLERANCE_IN);
  const outcomes = largestPiecesFirst(pieces)
    .filter(placed => boxesOverlap(placed.bounds, reach))
    .map(placed => {
      const cloth = workingOutline(placed, curves);
      return { placed, parts: divide(placed, cloth, knifeFor(cloth)) };
    });
  const cuts = outcomes.flatMap(({ placed, parts }) =>
    typeof parts === 'string'
      ? []
      : [[placed.placement.id, ownPieces(placed, parts, part => partAsPiece(placed, part, curves), newId)] as const],
  );
  const picked = cuts[0]?.[1].at(-1);
  if (!picked) {
    throw new LimitError(
      outcomes.some(({ parts }) => parts === 'grazed')
        ? 'That would cut off a sliver. Cut at least ⅛ in from the edge.'
        : 'Nothing was cut. Draw the line right across, from one edge to another.',
    );
  }
  const cut = replacePieces(design, new Map(cuts));
  return { design: cut, selection: selectPiece(cut, picked.placement) };
}

/**
 * The pieces that would come away with this one if all of them were fused together and then cut along the strokes.
 * If none would stay, as when no stroke goes right through or the other side is gone, that is the piece alone.
 */
export function piecesOnSideOf(
  picked: PlacedPiece,
  pieces: readonly PlacedPiece[],
  strokes: readonly Stroke[],
): PlacedPiece[] {
  if (strokes.length === 0) return [picked];
  const areaIn = (region: Region, piece: PlacedPiece): number => regionArea(intersect(outlineOf(piece), region));
  const holdingPicked = (parts: Region[]): Region =>
    parts.sort((a, b) => areaIn(b, picked) - areaIn(a, picked))[0] ?? [];
  const whole = holdingPicked(partsOf(simplify(unite(...pieces.map(outlineOf)), ROUGH_TOLERANCE_IN)));
  const side = strokes.reduce((cloth, stroke) => {
    const parts = new Knife(carriedOn(lineOf(stroke), cloth, stroke.reachIn ?? 0), MOTIF_UNDERLAP_IN).divide(cloth);
    return parts.length > 1 ? holdingPicked(parts) : cloth;
  }, whole);
  const mostlyIn = (region: Region): PlacedPiece[] =>
    pieces.filter(piece => piece === picked || areaIn(region, piece) > areaOf(piece) / 2);
  const onSide = mostlyIn(side);
  return onSide.length < mostlyIn(whole).length ? onSide : [picked];
}
