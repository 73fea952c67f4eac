import { namePieces } from '../../finish/pieceNames';
import type { Region } from '../../geometry/region';
import { hasNamedPieces } from '../../quilt/objects';
import { inStackOrder, type PlacedPiece, restacked } from '../../quilt/placedPieces';
import { plainMotif } from '../../quilt/plainMotif';
import type { Design, Placement } from '../../schema/design';
import { type NewId, OWN_PREFIX } from '../../schema/ids';
import { BACKDROP_TAG, type Motif, type Piece } from '../../schema/motif';
import { withinLimits } from '../placements';
import { withoutUnused } from '../unused';
import { safeScaleOf } from './cuttablePiece';

/** A placement, with its motif if that is new to the design. */
export interface NewPiece {
  readonly placement: Placement;
  readonly motif?: Motif;
}

/** What a piece was before it was first reshaped or cut, which for most is what it is now. */
export function originalOf({ motif, piece }: PlacedPiece): NonNullable<Motif['original']> {
  const { pieceId, name, pathData, defaultFabricId } =
    motif.pieces.find(each => each.pieceId === piece.pieceId) ?? piece;
  return motif.original ?? { pieceId, name, pathData, defaultFabricId, motifId: motif.id };
}

/** Puts a piece in a motif of the design's own, with the title and the credit of the artwork that it was made from. */
export function ownPiece(source: PlacedPiece, piece: Piece, newId: NewId, details: Partial<Motif> = {}): NewPiece {
  const { title, category, widthIn, heightIn, addedAt, artistCredit, license, tags } = source.motif;
  const minScale = safeScaleOf(source);
  const motif: Motif = {
    ...plainMotif({ id: OWN_PREFIX + newId(), title, category, widthIn, heightIn, minScale, addedAt, pieces: [piece] }),
    artistCredit,
    license,
    tags: tags.filter(tag => tag === BACKDROP_TAG),
    isPart: hasNamedPieces(source.motif),
    original: originalOf(source),
    ...details,
  };
  return { motif, placement: { ...source.placement, motifId: motif.id, pieceId: piece.pieceId } };
}

/** A new piece of the source's object for each island on the quilt. Several are told apart, as in "left wing". */
export function ownPieces(
  source: PlacedPiece,
  islands: readonly Region[],
  toPiece: (island: Region) => Piece,
  newId: NewId,
  details: Partial<Motif> = {},
): NewPiece[] {
  const { name } = source.piece;
  const { fabricId } = source.placement;
  const isPart = islands.length > 1 || hasNamedPieces(source.motif);
  return namePieces(islands.map(region => ({ name, fabricId, region }))).map(named => {
    const piece = { ...toPiece(named.region), name: named.name };
    const { motif, placement } = ownPiece(source, piece, newId, { isPart, ...details });
    return { motif, placement: { ...placement, id: newId() } };
  });
}

/** Puts new pieces, given back to front, at the depth of each placement whose id is listed. An empty list deletes it. */
export function replacePieces(design: Design, replacements: ReadonlyMap<string, readonly NewPiece[]>): Design {
  const stacked = new Map<Placement, Placement[]>();
  let below: Placement | undefined;
  for (const old of inStackOrder(design.placements)) {
    const placements = replacements.get(old.id)?.map(({ placement }) => placement) ?? [old];
    const raised = placements.map(placement => {
      const z = below?.underBorders === old.underBorders ? Math.max(old.z, below.z + 1) : old.z;
      return (below = z === placement.z ? placement : restacked(placement, z, old.underBorders));
    });
    stacked.set(old, raised);
  }
  const motifs = [...replacements.values()].flat().flatMap(({ motif }) => motif ?? []);
  return withinLimits(
    withoutUnused({
      ...design,
      placements: design.placements.flatMap(old => stacked.get(old) ?? []),
      ownMotifs: [...design.ownMotifs, ...motifs],
    }),
  );
}
