import { islands, subtract, unite } from '../../geometry/clipping';
import { crossesItself } from '../../geometry/crossing';
import { CUTTABLE } from '../../geometry/cuttable';
import { withEnoughPoints } from '../../geometry/editable/firstPoints';
import {
  type EditableOutline,
  flattenOutline,
  markPoint,
  nearestPlace,
  type OutlinePoint,
  outlinePathData,
  parseOutline,
  pointsOn,
} from '../../geometry/editable/outline';
import { distance } from '../../geometry/point';
import { regionArea, withoutStrayLoops } from '../../geometry/region';
import { LimitError } from '../../limits';
import type { PlacedPiece } from '../../quilt/placedPieces';
import type { Design } from '../../schema/design';
import type { NewId } from '../../schema/ids';
import type { Piece } from '../../schema/motif';
import { cuttablePiece, isCuttable, isWorthCutting, pieceWithPath, refusePlaceholder, TOO_THIN } from './cuttablePiece';
import { ownPiece, replacePieces } from './ownPieces';

const TOLERANCE_IN = 0.001;
/** The holes of a lacy piece get their points only when they are touched. */
const MOST_HOLES_WITH_POINTS = 2;

/**
 * A piece's outline on the quilt, with a few points to drag. `fingerIn` is a finger's width at the present zoom. After
 * an edit, pass the points that it left, and those that still lie on the outline are used again.
 */
export function editableOutline(
  placed: PlacedPiece,
  fingerIn: number,
  kept: readonly OutlinePoint[] = [],
): EditableOutline {
  const bare = parseOutline(placed.piece.pathData, placed.matrix);
  const isLacy = bare.length - 1 > MOST_HOLES_WITH_POINTS;
  return kept
    .filter(({ at }) => distance(nearestPlace(bare, at).at, at) < fingerIn / 2)
    .reduce(markPoint, bare)
    .map((loop, index) =>
      isLacy && index > 0 && pointsOn([loop]).length === 0 ? loop : withEnoughPoints(loop, fingerIn),
    );
}

/** The curves are kept exactly, unless they are tangled or leave a neck too narrow to cut. */
function reshaped(placed: PlacedPiece, outline: EditableOutline): Piece {
  const rings = flattenOutline(outline, TOLERANCE_IN);
  const [outer = [], ...holes] = rings.map(ring => unite([ring]));
  const cloth = subtract(outer, holes.flat());
  const holesAreInside = Math.abs(regionArea(cloth) - Math.abs(regionArea(rings))) < CUTTABLE.areaSqIn / 2;
  const exact = pieceWithPath(placed, outlinePathData(outline));
  if (holesAreInside && !crossesItself(rings) && isCuttable(placed, exact)) return exact;

  const [main, ...others] = withoutStrayLoops(islands(cloth)).filter(part => isWorthCutting(placed, part));
  if (!main) throw new LimitError(TOO_THIN);
  if (others.length > 0) throw new LimitError('The outline cannot cross itself. To divide a piece, use Cut.');
  return cuttablePiece(placed, main);
}

/** Gives one piece a new outline. Copies of it, and the library's motif, stay as they are. */
export function reshapePiece(design: Design, placed: PlacedPiece, outline: EditableOutline, newId: NewId): Design {
  refusePlaceholder(placed);
  return replacePieces(design, new Map([[placed.placement.id, [ownPiece(placed, reshaped(placed, outline), newId)]]]));
}
