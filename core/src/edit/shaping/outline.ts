import { finishOwnMotif } from '../../finish/ownMotif';
import { fillSmallHoles } from '../../finish/repair';
import { islands, offset, unite } from '../../geometry/clipping';
import { CUTTABLE } from '../../geometry/cuttable';
import type { Region } from '../../geometry/region';
import { LimitError } from '../../limits';
import { objectsOf } from '../../quilt/objects';
import type { PlacedPiece } from '../../quilt/placedPieces';
import { exactOutlineOf } from '../../quilt/trimming';
import type { Design } from '../../schema/design';
import type { NewId } from '../../schema/ids';
import { runWhole } from '../../work';
import { motifPlacements } from '../addMotif';
import { DRAWN_CATEGORY } from '../drawing';
import { groupObjects, plainGroup } from '../groups';
import { type Draft, selectPiece } from '../selection';
import { cuttablePiece, refusePlaceholder } from './cuttablePiece';
import { type NewPiece, ownPieces, replacePieces } from './ownPieces';

const NAME = 'outline';
const TOLERANCE_IN = 0.001;

export interface OutlineLayer {
  /** How far it shows beyond the pieces. */
  readonly widthIn: number;
  readonly fabricId: string;
}

/** Grown a little too far and shrunk back, which fills the notches that scissors could not get into. */
function regionAround(pieces: readonly PlacedPiece[], widthIn: number): Region {
  pieces.forEach(refusePlaceholder);
  const silhouette = unite(
    ...objectsOf(pieces).map(object => unite(...object.pieces.map(placed => exactOutlineOf(placed)))),
  );
  const extraIn = CUTTABLE.widthIn / 2;
  return fillSmallHoles(offset(offset(silhouette, widthIn + extraIn, TOLERANCE_IN), -extraIn, TOLERANCE_IN));
}

function asPartOfObject(back: PlacedPiece, region: Region, fabricId: string, newId: NewId): NewPiece[] {
  const source = {
    ...back,
    piece: { ...back.piece, pieceId: NAME, name: NAME },
    placement: { ...back.placement, fabricId },
  };
  return ownPieces(source, islands(region), island => cuttablePiece(source, island), newId, {
    isPart: true,
    original: undefined,
  });
}

function asNewObject(back: PlacedPiece, region: Region, fabricId: string, newId: NewId): NewPiece[] {
  const details = { title: 'Outline', category: DRAWN_CATEGORY, madeAt: new Date(back.motif.addedAt), overhang: false };
  const { motif, center } = runWhole(finishOwnMotif([{ name: NAME, fabricId, region }], details, newId));
  const { z, underBorders } = back.placement;
  return motifPlacements(motif, { ...center, scale: 1, underBorders }, newId).map((placement, index) => ({
    placement: { ...placement, z },
    motif: index === 0 ? motif : undefined,
  }));
}

/**
 * Adds a layer just behind some pieces, given back to front, that shows evenly all around them, and picks it. So that it
 * moves with them, it joins their object, or is grouped with their objects if there are several.
 */
export function addOutline(
  design: Design,
  pieces: readonly PlacedPiece[],
  { widthIn, fabricId }: OutlineLayer,
  newId: NewId,
): Draft {
  const [back] = pieces;
  if (!back) throw new LimitError('Select something to outline.');
  const objectIds = objectsOf(pieces).map(({ id }) => id);
  const added = (objectIds.length === 1 ? asPartOfObject : asNewObject)(
    back,
    regionAround(pieces, widthIn),
    fabricId,
    newId,
  );
  const { placement } = added[0] ?? back;
  const layered = replacePieces(design, new Map([[back.placement.id, [...added, { placement: back.placement }]]]));
  const outlined =
    objectIds.length === 1 ? layered : groupObjects(layered, [placement.objectId, ...objectIds], plainGroup(newId()));
  return { design: outlined, selection: selectPiece(outlined, placement) };
}
