import svgpath from 'svgpath';
import { boxCenter, boxHeight, boxWidth } from '../geometry/box';
import { LimitError, LIMITS, roundStored } from '../limits';
import { boundsOf, isBackdrop, objectName, objectsOf } from '../quilt/objects';
import type { PlacedPiece } from '../quilt/placedPieces';
import type { Design } from '../schema/design';
import { BACKDROP_TAG, PIECE_NAME_LENGTH } from '../schema/motif';
import { MOTIF_TOO_INTRICATE, type ShelfMotif } from '../schema/shelfItem';

/** Among several objects, "tail" would not say whose it is. */
function pieceNamesOf(pieces: readonly PlacedPiece[]): Map<PlacedPiece, string> {
  const objects = objectsOf(pieces);
  if (objects.length === 1) return new Map();
  return new Map(
    objects.flatMap(object =>
      object.pieces.map(placed => {
        const name = object.pieces.length === 1 ? objectName(object) : `${objectName(object)} ${placed.piece.name}`;
        return [placed, name.slice(0, PIECE_NAME_LENGTH)] as const;
      }),
    ),
  );
}

/** How much further a piece can shrink and still be cut. */
const leastScaleOf = ({ motif, placement: { scale, stretch } }: PlacedPiece): number =>
  motif.minScale / (scale * Math.min(1, stretch));

/** Makes one motif of some pieces of a design, given back to front, just as they are sized, turned and colored. */
export function savedMotif(
  design: Design,
  placedPieces: readonly PlacedPiece[],
  details: Pick<ShelfMotif, 'id' | 'name' | 'addedAt'>,
): ShelfMotif {
  const bounds = boundsOf(placedPieces);
  const [widthIn, heightIn] = [roundStored(boxWidth(bounds)), roundStored(boxHeight(bounds))];
  if (Math.max(widthIn, heightIn) > LIMITS.motifSideIn) {
    throw new LimitError(`A motif is at most ${LIMITS.motifSideIn} in on a side`);
  }
  const center = boxCenter(bounds);
  const names = pieceNamesOf(placedPieces);
  const pieces = placedPieces.map((placed, index) => ({
    pieceId: `piece-${index + 1}`,
    name: names.get(placed) ?? placed.piece.name,
    pathData: svgpath(placed.piece.pathData)
      .matrix([...placed.matrix])
      .translate(-center.x, -center.y)
      .round(4)
      .toString(),
    defaultFabricId: placed.placement.fabricId,
  }));
  if (JSON.stringify(pieces).length > LIMITS.ownShapeBytes) throw new LimitError(MOTIF_TOO_INTRICATE);
  return {
    ...details,
    kind: 'motif',
    widthIn,
    heightIn,
    minScale: roundStored(Math.max(...placedPieces.map(leastScaleOf))),
    pieces,
    tags: placedPieces.every(isBackdrop) ? [BACKDROP_TAG] : [],
    ownFabrics: design.ownFabrics.filter(fabric => pieces.some(piece => piece.defaultFabricId === fabric.id)),
  };
}
