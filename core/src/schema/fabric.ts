import { z } from 'zod';
import { LIMITS } from '../limits';
import { OWN_PREFIX, slugSchema } from './ids';

export const fabricSchema = z.object({
  id: slugSchema,
  sku: z.string().min(1).max(60),
  name: z.string().min(1).max(80),
  manufacturer: z.string().min(1).max(80),
  colorFamily: z.string().min(1).max(40),
  /** The mean color of the cloth. */
  color: z.string().regex(/^#[0-9a-f]{6}$/),
  swatchUrl: z.string().max(500),
  /** The side of the square of cloth that one swatch tile shows. */
  repeatIn: z.number().min(LIMITS.repeatIn.min).max(LIMITS.repeatIn.max),
  /** Skies, water, bark and stripes have an up, and are cut the way that the screen shows them. */
  directional: z.boolean().optional(),
  /** How bold its print is, as `printBoldness` measures it. Missing if it was never measured. */
  boldness: z.number().min(0).max(1).optional(),
  /** What its print shows, such as leaves or dots, for search. */
  tags: z.array(z.string().max(40)).max(40).optional(),
  pricePerYardCents: z.int().nonnegative(),
  discontinued: z.boolean(),
});
export type Fabric = z.infer<typeof fabricSchema>;

const fabricLookSchema = fabricSchema.pick({
  id: true,
  name: true,
  color: true,
  repeatIn: true,
  directional: true,
  boldness: true,
});
/** How a fabric looks, apart from how it is sold. */
export type FabricLook = z.infer<typeof fabricLookSchema>;

/** A fabric that the quilter photographed. */
export const ownFabricSchema = fabricLookSchema.extend({
  id: slugSchema.startsWith(OWN_PREFIX),
  /** The SHA-256 of its picture's bytes. */
  pictureId: z.string().regex(/^[0-9a-f]{64}$/),
});
export type OwnFabric = z.infer<typeof ownFabricSchema>;
