import { z } from 'zod';
import { isPathData } from '../geometry/pathData';
import { LIMITS } from '../limits';
import { slugSchema } from './ids';

export const MOTIF_CATEGORIES = [
  'Birds',
  'Wild animals',
  'Dogs and cats',
  'Farm and pets',
  'Sea and shore',
  'Insects and pond',
  'Flowers',
  'Leaves and plants',
  'Trees',
  'Land, water and sky',
  'Buildings and boats',
  'Vehicles',
  'Outdoors',
  'People',
  'Babies and children',
  'Dinosaurs and fantasy',
  'Hobbies, music and sports',
  'Kitchen and garden',
  'Fruit and harvest',
  'Holidays and home',
  'Occasions and faith',
  'Folk and medallions',
  'Parts and borders',
  'Basic shapes',
] as const;

export const LETTERS_CATEGORY = 'Letters';

/** A motif with this tag (hills, water) starts as wide as the block and tucked under the borders. */
export const BACKDROP_TAG = 'backdrop';

export const PIECE_NAME_LENGTH = 80;

const pieceSchema = z.object({
  pieceId: slugSchema,
  name: z.string().min(1).max(PIECE_NAME_LENGTH),
  pathData: z.string().refine(isPathData, `Expected closed absolute M/L/C/Z paths within ${LIMITS.motifSideIn} in`),
  defaultFabricId: slugSchema,
  /** It is only the subject's setting, such as a patch of lawn or a branch, and the subject stands whole without it. */
  scenery: z.boolean().optional(),
});
export type Piece = z.infer<typeof pieceSchema>;

export const motifSchema = z.object({
  id: slugSchema,
  title: z.string().min(1).max(80),
  category: z.string().min(1).max(40),
  artistCredit: z.string().max(200),
  license: z.string().max(200),
  svgUrl: z.string().max(500),
  tags: z.array(z.string().max(40)).max(40),
  widthIn: z.number().positive().max(LIMITS.motifSideIn),
  heightIn: z.number().positive().max(LIMITS.motifSideIn),
  /** Below this scale a piece is too small to cut. */
  minScale: z.number().positive(),
  retired: z.boolean(),
  addedAt: z.union([z.iso.date(), z.iso.datetime({ offset: true })]),
  /** Back to front. */
  pieces: z.array(pieceSchema).min(1),
  /** Marks a design's own motif that holds one piece of something larger, whose title it bears. */
  isPart: z.boolean().optional(),
  /** The piece that a design's own motif was reshaped or cut from. It is kept whole, as its motif may not be at hand. */
  original: pieceSchema.extend({ motifId: slugSchema }).optional(),
});
export type Motif = z.infer<typeof motifSchema>;
