import { newDesign, type Catalog, type Design, type Fabric, type Motif, type Placement } from '../../src';
import { materialsOf } from '../../src/yardage';

export const piece = (pieceId: string, pathData: string) => ({
  pieceId,
  name: pieceId,
  pathData,
  defaultFabricId: 'red',
});

export const house = {
  id: 'house',
  title: 'House',
  pieces: [
    piece('wall', 'M-5 -2.5L5 -2.5L5 2.5L-5 2.5Z'),
    piece('window', 'M-5 -5L5 -5L5 5L-5 5Z M-4 -4L-4 4L4 4L4 -4Z'),
  ],
} as Motif;

export const catalog: Catalog = {
  motif: id => (id === house.id ? house : undefined),
  fabric: id =>
    id === 'unknown' ? undefined : ({ id, pricePerYardCents: 1250, directional: id === 'streaks' } as Fabric),
};

/** Each of its pieces is a house’s wall, 10×5 in and red, unless changed. */
export function quilt(
  blockWidthIn: number,
  blockHeightIn: number,
  borders: number[] = [],
  pieces: Partial<Placement>[] = [],
): Design {
  return {
    ...newDesign({ id: 'quilt', name: 'Quilt', blockWidthIn, blockHeightIn, backgroundFabricId: 'sky' }),
    backingFabricId: 'muslin',
    borders: borders.map((widthIn, order) => ({ id: `${order}`, order, widthIn, fabricId: `border-${order + 1}` })),
    placements: pieces.map((changes, z) => ({
      id: `${z}`,
      objectId: `${z}`,
      motifId: 'house',
      pieceId: 'wall',
      fabricId: 'red',
      x: blockWidthIn / 2,
      y: blockHeightIn / 2,
      scale: 1,
      rotationDeg: 0,
      flipH: false,
      flipV: false,
      z,
      groupId: null,
      underBorders: false,
      locked: false,
      stretch: 1,
      ...changes,
    })),
  };
}

export const lineOf = (design: Design, fabricId: string) =>
  materialsOf(design, catalog).lines.find(line => line.fabricId === fabricId);
