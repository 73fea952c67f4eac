import { fillSmallHoles } from '../../finish/repair';
import { boxCenter, boxHeight, boxWidth } from '../../geometry/box';
import { islands, offset, simplify, unite } from '../../geometry/clipping';
import { CUTTABLE } from '../../geometry/cuttable';
import type { Region } from '../../geometry/region';
import { LimitError, LIMITS } from '../../limits';
import { boundsOf, objectsOf } from '../../quilt/objects';
import { type PlacedPiece, placementMatrix } from '../../quilt/placedPieces';
import { plainMotif } from '../../quilt/plainMotif';
import { exactOutlineOf } from '../../quilt/trimming';
import { type Design, objectNameSchema } from '../../schema/design';
import type { NewId } from '../../schema/ids';
import type { Motif } from '../../schema/motif';
import { motifPlacements } from '../addMotif';
import { DRAWN_CATEGORY } from '../drawing';
import { groupObjects, plainGroup, setName } from '../groups';
import { type Draft, selectPiece } from '../selection';
import { cuttablePiece, refusePlaceholder } from './cuttablePiece';
import { type NewPiece, ownPieces, replacePieces } from './ownPieces';

export const OUTLINE_PIECE = 'outline';
const TOLERANCE_IN = 0.002;
/** More would hold a phone's screen still for many seconds. */
const MOST_PIECES = 400;

export interface OutlineLayer {
  /** How far it shows beyond the pieces. */
  readonly widthIn: number;
  readonly fabricId: string;
  /** For the group that is made of several objects and their outline. */
  readonly groupName?: string;
}

/** Grown a little too far and shrunk back, which fills the notches that scissors could not get into. */
function regionAround(pieces: readonly PlacedPiece[], widthIn: number): Region {
  pieces.forEach(refusePlaceholder);
  const silhouette = unite(
    ...objectsOf(pieces).map(object => unite(...object.pieces.map(placed => exactOutlineOf(placed)))),
  );
  const extraIn = CUTTABLE.widthIn / 2;
  return fillSmallHoles(
    offset(offset(simplify(silhouette, TOLERANCE_IN), widthIn + extraIn, TOLERANCE_IN), -extraIn, TOLERANCE_IN),
  );
}

/** Stands for a new, upright object in the middle of the pieces, at the depth of the one at the back. */
function newObjectBehind(back: PlacedPiece, pieces: readonly PlacedPiece[], newId: NewId): PlacedPiece {
  const bounds = boundsOf(pieces);
  const size = {
    widthIn: Math.min(boxWidth(bounds), LIMITS.motifSideIn),
    heightIn: Math.min(boxHeight(bounds), LIMITS.motifSideIn),
  };
  const { id, addedAt, minScale } = back.motif;
  const motif = plainMotif({
    id,
    addedAt,
    minScale,
    ...size,
    title: 'Outline',
    category: DRAWN_CATEGORY,
    pieces: [back.piece],
  });
  const { underBorders } = back.placement;
  const placement = {
    ...back.placement,
    ...motifPlacements(motif, { ...boxCenter(bounds), scale: 1, underBorders }, newId)[0],
  };
  return { ...back, motif, placement, matrix: placementMatrix(placement) };
}

function outlinePieces(
  owner: PlacedPiece,
  region: Region,
  fabricId: string,
  newId: NewId,
  details: Partial<Motif>,
): NewPiece[] {
  const source = {
    ...owner,
    piece: { ...owner.piece, pieceId: OUTLINE_PIECE, name: OUTLINE_PIECE },
    placement: { ...owner.placement, fabricId },
  };
  return ownPieces(source, islands(region), island => cuttablePiece(source, island), newId, {
    ...details,
    original: undefined,
  });
}

/**
 * Adds a layer just behind some pieces, given back to front, that shows evenly all around them, and picks it. So that it
 * moves with them, it joins their object, or is grouped with their objects if there are several.
 */
export function addOutline(
  design: Design,
  pieces: readonly PlacedPiece[],
  { widthIn, fabricId, groupName = '' }: OutlineLayer,
  newId: NewId,
): Draft {
  const [back] = pieces;
  if (!back) throw new LimitError('Select something to outline.');
  if (pieces.length > MOST_PIECES) throw new LimitError(`Outline at most ${MOST_PIECES} pieces at a time`);
  const objectIds = objectsOf(pieces).map(({ id }) => id);
  const region = regionAround(pieces, widthIn);
  const added =
    objectIds.length === 1
      ? outlinePieces(back, region, fabricId, newId, { isPart: true })
      : outlinePieces(newObjectBehind(back, pieces, newId), region, fabricId, newId, {});
  const { placement } = added[0] ?? back;
  const layered = replacePieces(design, new Map([[back.placement.id, [...added, { placement: back.placement }]]]));
  if (objectIds.length === 1) return { design: layered, selection: selectPiece(layered, placement) };

  const group = plainGroup(newId());
  const name = objectNameSchema.safeParse(groupName).data ?? '';
  const grouped = setName(groupObjects(layered, [placement.objectId, ...objectIds], group), group.id, name);
  return { design: grouped, selection: selectPiece(grouped, placement) };
}
