import { fineOffset } from '../../finish/corners';
import { fillEvenOdd, unite } from '../../geometry/clipping';
import { CurveKeeper } from '../../geometry/curveKeeper';
import { holdsCircle, outlinesOf } from '../../geometry/cuttable';
import type { Region } from '../../geometry/region';
import { SLIVER_WIDTH_IN } from '../../geometry/visible';
import { LimitError } from '../../limits';
import type { Catalog } from '../../quilt/catalog';
import { largestPiecesFirst, type PlacedPiece } from '../../quilt/placedPieces';
import { exactOutlineOf } from '../../quilt/trimming';
import type { Design } from '../../schema/design';
import type { NewId } from '../../schema/ids';
import { type Draft, piecesOf, placementsOf, selectPiece } from '../selection';
import { cuttablePiece, workingOutline } from './cuttablePiece';
import { type NewPiece, originalOf, ownPiece, replacePieces } from './ownPieces';
import { partsCutWith, restoreShape } from './restore';

/** On a phone, pieces this far apart look as if they touch. */
const BRIDGED_GAP_IN = 1 / 8;
const CREDIT_LENGTH = 200;

function joinedOutline(pieces: readonly PlacedPiece[], curves: CurveKeeper): Region {
  const united = unite(...pieces.map(placed => workingOutline(placed, curves)));
  if (outlinesOf(united).length === 1) return united;
  const bridged = fineOffset(fineOffset(united, BRIDGED_GAP_IN), -BRIDGED_GAP_IN);
  if (outlinesOf(bridged).length === 1) return bridged;
  throw new LimitError('Only pieces that touch can be joined. Move them until they overlap.');
}

const allOf = (pieces: readonly PlacedPiece[], field: 'artistCredit' | 'license'): string =>
  [...new Set(pieces.flatMap(({ motif }) => motif[field].split('; ')))]
    .filter(Boolean)
    .join('; ')
    .slice(0, CREDIT_LENGTH);

/** The design with the main piece's original shape, if that is what the joined outline comes to. */
function restoredIfSame(
  design: Design,
  catalog: Catalog,
  main: PlacedPiece,
  joined: Region,
  newId: NewId,
): Design | undefined {
  const restored = restoreShape(design, catalog, main, newId);
  const whole = piecesOf(restored, catalog, [main.placement.objectId]).filter(
    each => each.placement.id === main.placement.id,
  );
  const difference = fillEvenOdd([...joined, ...whole.flatMap(placed => exactOutlineOf(placed))]);
  return holdsCircle(difference, SLIVER_WIDTH_IN) ? undefined : restored;
}

/** Makes one piece of several that touch. It takes the fabric, the name, the object and the depth of the largest. */
export function joinPieces(design: Design, catalog: Catalog, pieces: readonly PlacedPiece[], newId: NewId): Draft {
  const [main, ...others] = largestPiecesFirst(pieces);
  if (!main || others.length === 0) throw new LimitError('Choose at least two pieces to join.');
  const picking = (joined: Design): Draft => ({ design: joined, selection: selectPiece(joined, main.placement) });
  const curves = new CurveKeeper();
  const outline = joinedOutline(pieces, curves);

  const replacements = new Map<string, NewPiece[]>(pieces.map(({ placement }) => [placement.id, []]));
  const parts = partsCutWith(design, catalog, main);
  const mendsCut = parts.length === pieces.length && parts.every(({ placement }) => replacements.has(placement.id));
  const restored = mendsCut && restoredIfSame(design, catalog, main, outline, newId);
  if (restored) return picking(restored);

  const original = mendsCut ? originalOf(main) : undefined;
  const piece = { ...cuttablePiece(main, outline, curves), name: original?.name ?? main.piece.name };
  const joined = ownPiece(main, piece, newId, {
    original,
    isPart: placementsOf(design, [main.placement.objectId]).some(({ id }) => !replacements.has(id)),
    artistCredit: allOf(pieces, 'artistCredit'),
    license: allOf(pieces, 'license'),
  });
  return picking(replacePieces(design, replacements.set(main.placement.id, [joined])));
}
