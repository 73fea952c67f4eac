import { z } from 'zod';
import { slugSchema, uuidSchema } from './ids';
import { borderWidthSchema } from './sizes';

export const borderSchema = z.object({
  id: uuidSchema,
  order: z.int().nonnegative(),
  widthIn: borderWidthSchema,
  fabricId: slugSchema,
});
export type Border = z.infer<typeof borderSchema>;
