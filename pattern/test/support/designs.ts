import { randomUUID } from 'node:crypto';
import { readDesign, newDesign, type Design, type Placement } from '@pressleaf/core';
import fc from 'fast-check';

/** None is its own mirror image, at any angle. */
const PATHS = {
  flag: 'M-1 -1.5L1.2 -1.5L1.2 -0.9L-0.4 -0.9L-0.4 -0.3L0.5 -0.3L0.5 0.2L-0.4 0.2L-0.4 1.5L-1 1.5Z',
  paisley: 'M-1.5 1C-2 -1 0 -1.6 1.8 -1.2C0.6 -0.8 0.4 -0.2 0.5 0.5C0.5 1.8 -1.2 2 -1.5 1Z',
  frame: 'M-2 -1L2 -1.4L1.2 1.5L-1.6 1.1Z M-1 -0.5L-0.9 0.6C0 0.8 0.3 0 0.2 -0.6Z',
  reed: 'M0 -3C0.6 -1 0.7 1 0.2 3L0.05 3C0.5 1 0.45 -1 0 -3Z',
  seed: 'M-0.15 -0.1L0.2 -0.1L-0.1 0.15Z',
  square: 'M-1 -1L1 -1L1 1L-1 1Z',
};
type ShapeName = keyof typeof PATHS;

const FABRICS = ['gold', 'teal', 'plum', 'moss', 'rust'];

const ownMotifs = Object.entries(PATHS).map(([name, pathData]) => ({
  id: `own-${name}`,
  title: `My ${name}`,
  category: 'Basic shapes',
  artistCredit: '',
  license: '',
  svgUrl: '',
  tags: [],
  widthIn: 4,
  heightIn: 6,
  minScale: 0.1,
  retired: false,
  addedAt: '2026-01-01',
  pieces: [{ pieceId: 'body', name: `${name} body`, pathData, defaultFabricId: 'gold' }],
}));

export type PieceSpec = Partial<Placement> & { shape: ShapeName };
type DesignSpec = Partial<Design> & { pieces?: PieceSpec[]; borderWidths?: number[] };

export function designWith({ pieces = [], borderWidths = [], ...rest }: DesignSpec = {}): Design {
  return readDesign({
    ...newDesign({
      id: randomUUID(),
      name: 'Sampler',
      blockWidthIn: 20,
      blockHeightIn: 20,
      backgroundFabricId: 'dawn',
    }),
    ownMotifs,
    borders: borderWidths.map((widthIn, order) => ({
      id: randomUUID(),
      order,
      widthIn,
      fabricId: order % 2 ? 'gold' : 'indigo',
    })),
    placements: pieces.map(({ shape, ...placement }, z) => ({
      id: randomUUID(),
      objectId: randomUUID(),
      motifId: `own-${shape}`,
      pieceId: 'body',
      fabricId: 'gold',
      x: 10,
      y: 10,
      scale: 1,
      rotationDeg: 0,
      flipH: false,
      flipV: false,
      z,
      ...placement,
    })),
    ...rest,
  });
}

const hundredths = (min: number, max: number) => fc.integer({ min: min * 100, max: max * 100 }).map(n => n / 100);

const anyDesign = fc.tuple(hundredths(6, 34), hundredths(6, 34)).chain(([blockWidthIn, blockHeightIn]) =>
  fc.record({
    blockWidthIn: fc.constant(blockWidthIn),
    blockHeightIn: fc.constant(blockHeightIn),
    backingFabricId: fc.constantFrom('dawn', 'navy'),
    borderWidths: fc.array(hundredths(0.5, 4), { maxLength: 2 }),
    pieces: fc.uniqueArray(
      fc.record({
        shape: fc.constantFrom('flag', 'paisley', 'frame', 'reed', 'seed'),
        fabricId: fc.constantFrom(...FABRICS),
        x: hundredths(-4, Math.ceil(blockWidthIn) + 4),
        y: hundredths(-4, Math.ceil(blockHeightIn) + 4),
        scale: fc.oneof({ arbitrary: hundredths(0.25, 2), weight: 4 }, { arbitrary: hundredths(2, 10), weight: 1 }),
        rotationDeg: fc.integer({ min: 0, max: 359 }),
        flipH: fc.boolean(),
        flipV: fc.boolean(),
        underBorders: fc.boolean(),
        z: fc.integer({ min: -50, max: 50 }),
      }),
      { minLength: 12, maxLength: 20, selector: piece => piece.z },
    ),
  }),
);

/** Seeded, with pieces that are flipped, turned, scaled, tucked, over the edge and off the quilt. */
export const randomDesigns = (count: number) =>
  fc.sample(anyDesign, { numRuns: count, unbiased: true }).map(designWith);
