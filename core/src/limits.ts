export interface Range {
  readonly min: number;
  readonly max: number;
}

export const LIMITS = {
  nameLength: { min: 1, max: 60 },
  blockSideIn: { min: 6, max: 120 },
  borderWidthIn: { min: 0.5, max: 12 },
  scale: { min: 0.1, max: 10 },
  stretch: { min: 0.1, max: 10 },
  pieces: 4000,
  borders: 12,
  finishedSideIn: 192,
  ownShapeBytes: 1_000_000,
  ownFabrics: 100,
  repeatIn: { min: 1, max: 60 },
  /** The width of the square of cloth that a quilter photographs. */
  fabricPhotoIn: { min: 3, max: 60 },
  fabricPictureBytes: 500_000,
  fabricPicturePx: 1024,
  svgBytes: 5 * 1024 * 1024,
  importedSideIn: { min: 1, max: 120 },
  groupDepth: 20,
  letteringLength: 200,
  /** In a wreath, in a row, or along the top of a border. */
  repeats: { min: 2, max: 36 },
  /** How far from the block's corner a motif's center may be parked. */
  positionIn: 1000,
  motifSideIn: 192,
} as const;

/** An edit was refused. The message names the limit and is fit to show. */
export class LimitError extends Error {}

export const clamp = (value: number, { min, max }: Range): number => Math.min(max, Math.max(min, value));

/** Stored numbers have four decimals. Adding 0 turns -0, which JSON cannot hold, into 0. */
export const roundStored = (value: number): number => Math.round(value * 1e4) / 1e4 + 0;

export const normalizeDegrees = (degrees: number): number => roundStored(((degrees % 360) + 360) % 360) % 360;
