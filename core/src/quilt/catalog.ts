import type { Design } from '../schema/design';
import type { Fabric, FabricLook, OwnFabric } from '../schema/fabric';
import { OWN_PREFIX } from '../schema/ids';
import type { Motif } from '../schema/motif';
import { fabricIdsOf } from './counts';

/** Return the same object for an id each time: parsed geometry is cached on it. */
export interface Catalog {
  motif(id: string): Motif | undefined;
  fabric(id: string): Fabric | undefined;
  /** The photographed fabrics that an edit may use, by id. */
  readonly ownFabrics?: ReadonlyMap<string, OwnFabric>;
}

export const motifOf = (design: Design, catalog: Catalog, motifId: string): Motif | undefined =>
  motifId.startsWith(OWN_PREFIX) ? design.ownMotifs.find(own => own.id === motifId) : catalog.motif(motifId);

export const fabricLookOf = (design: Design, catalog: Catalog, fabricId: string): FabricLook | undefined =>
  design.ownFabrics.find(own => own.id === fabricId) ?? catalog.fabric(fabricId) ?? catalog.ownFabrics?.get(fabricId);

/**
 * The bundled fabrics by id, with the published ones over them. A published change that keeps the bundled picture, such
 * as a new price, also keeps what only the bundle knows about that picture, such as its direction.
 */
export function mergeFabrics(bundled: readonly Fabric[], published: Iterable<Fabric>): Map<string, Fabric> {
  const fabrics = new Map(bundled.map(fabric => [fabric.id, fabric]));
  for (const fabric of published) {
    const original = fabrics.get(fabric.id);
    fabrics.set(fabric.id, original?.swatchUrl === fabric.swatchUrl ? { ...original, ...fabric } : fabric);
  }
  return fabrics;
}

export interface MissingArtwork {
  /** Motifs that are unknown, or that lack a piece which the design names. */
  readonly motifIds: string[];
  readonly fabricIds: string[];
}

export function missingArtwork(design: Design, catalog: Catalog): MissingArtwork {
  const motifIds = new Set<string>();
  for (const { motifId, pieceId } of design.placements) {
    if (!motifOf(design, catalog, motifId)?.pieces.some(piece => piece.pieceId === pieceId)) motifIds.add(motifId);
  }
  return { motifIds: [...motifIds], fabricIds: fabricIdsOf(design).filter(id => !fabricLookOf(design, catalog, id)) };
}

export function lacksArtwork(design: Design, catalog: Catalog): boolean {
  const { motifIds, fabricIds } = missingArtwork(design, catalog);
  return motifIds.length + fabricIds.length > 0;
}
