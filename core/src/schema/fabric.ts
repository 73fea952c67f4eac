import { z } from 'zod';
import { slugSchema } from './ids';

export const fabricSchema = z.object({
  id: slugSchema,
  sku: z.string().min(1).max(60),
  name: z.string().min(1).max(80),
  manufacturer: z.string().min(1).max(80),
  colorFamily: z.string().min(1).max(40),
  /** The mean colour of the cloth. */
  color: z.string().regex(/^#[0-9a-f]{6}$/),
  swatchUrl: z.string().max(500),
  /** The side of the square of cloth that one swatch tile shows. */
  repeatIn: z.number().min(1).max(60),
  pricePerYardCents: z.int().nonnegative(),
  discontinued: z.boolean(),
});
export type Fabric = z.infer<typeof fabricSchema>;
