import type { Design } from '../schema/design';
import { bindingFabricIdOf } from './counts';
import { borderRings } from './frame';
import { inStackOrder } from './placedPieces';

/**
 * The same text for two designs that make the same quilt. It leaves out what changes no cloth: names, ids, locks, pins
 * and groups. The server stores its hash to know what is paid for, so the text of an existing design must never change.
 */
export function clothText(design: Design): string {
  const stack = inStackOrder(design.placements);
  // Where two pieces of a motif share an id, the first is the one that is cut, so it must be the one that is paid for.
  const ownOutlines = new Map(
    design.ownMotifs.flatMap(({ id, pieces }) =>
      [...pieces].reverse().map(piece => [`${id}/${piece.pieceId}`, piece.pathData]),
    ),
  );
  const ownFabrics = new Map(design.ownFabrics.map(own => [own.id, [own.pictureId, own.repeatIn, !!own.directional]]));
  const fabric = (id: string): unknown => ownFabrics.get(id) ?? id;

  // An outline is written once, however many pieces share it.
  const outlines = new Map<string, number>();
  const pieces = stack.map(placement => {
    const { motifId, pieceId, fabricId, x, y, scale, stretch, rotationDeg, flipH, flipV, underBorders } = placement;
    const outline = ownOutlines.get(`${motifId}/${pieceId}`) ?? `${motifId}/${pieceId}`;
    if (!outlines.has(outline)) outlines.set(outline, outlines.size);
    return [outlines.get(outline), fabric(fabricId), x, y, scale, stretch, rotationDeg, flipH, flipV, underBorders];
  });

  return JSON.stringify([
    [design.blockWidthIn, design.blockHeightIn],
    [design.backgroundFabricId, design.backingFabricId, bindingFabricIdOf(design)].map(fabric),
    borderRings(design).map(({ border }) => [border.widthIn, fabric(border.fabricId)]),
    [...outlines.keys()],
    pieces,
  ]);
}
