import { motifPlacements, newDesign, type Fabric, type Motif } from '@pressleaf/core';
import { randomUUID } from 'node:crypto';
import type { Bundle } from '../../src/data/catalog/types';

export const aMotif = (id: string, changes: Partial<Motif> = {}): Motif => ({
  id,
  title: id,
  category: 'Birds',
  artistCredit: 'Pressleaf Studio',
  license: 'Make and sell quilts',
  svgUrl: `/motifs/${id}/svg`,
  tags: [],
  widthIn: 2,
  heightIn: 2,
  minScale: 0.5,
  retired: false,
  addedAt: '2026-12-01',
  pieces: [{ pieceId: 'body', name: 'body', pathData: 'M-1 -1L1 -1L0 1Z', defaultFabricId: 'red' }],
  ...changes,
});

export const aFabric = (id: string, changes: Partial<Fabric> = {}): Fabric => ({
  id,
  sku: `SKU-${id}`,
  name: id,
  manufacturer: 'Pressleaf Batiks',
  colorFamily: 'Red',
  color: '#cc2420',
  swatchUrl: `fabrics/${id}.jpg`,
  repeatIn: 8,
  pricePerYardCents: 1250,
  discontinued: false,
  ...changes,
});

export const BUNDLED_PICTURE = 7;

export const aBundle = (motifs = [aMotif('heron')], fabrics = [aFabric('red')]): Bundle => ({
  motifSummaries: motifs.map(({ pieces, ...rest }) => ({ ...rest, pieceCount: pieces.length, fabricCount: 1 })),
  fabrics,
  alphabets: [],
  motifGeometry: new Map(motifs.map(motif => [motif.id, jest.fn(() => motif)])),
  motifThumbnails: new Map(motifs.map(({ id }) => [id, () => BUNDLED_PICTURE])),
  fabricTiles: new Map(fabrics.map(({ id }) => [id, () => BUNDLED_PICTURE])),
});

export const designWith = (motifs: Motif[], backgroundFabricId = 'red') => ({
  ...newDesign({ id: randomUUID(), name: 'Sampler', blockWidthIn: 20, blockHeightIn: 20, backgroundFabricId }),
  placements: motifs
    .flatMap(motif => motifPlacements(motif, { x: 10, y: 10, scale: 1 }, randomUUID))
    .map((placement, z) => ({ ...placement, z })),
});
