import { blockBox, boxCenter, type Design, type PixelSize } from '@pressleaf/core';
import { z } from 'zod';
import { photoSizeIn } from '../photo/placePhoto';

/** A photo to draw over. It belongs to this device, and is no part of the design. */
export const tracePhotoSchema = z.object({
  /** Its name in the FileService. */
  file: z.string(),
  center: z.object({ x: z.number(), y: z.number() }),
  widthIn: z.number(),
  heightIn: z.number(),
  angleDeg: z.number(),
  opacity: z.number(),
  /** Under the pieces, it still lies over the background. */
  lies: z.enum(['under', 'over', 'hidden']),
});
export type TracePhoto = z.infer<typeof tracePhotoSchema>;

export const newTracePhoto = (file: string, picture: PixelSize, design: Design): TracePhoto => ({
  file,
  center: boxCenter(blockBox(design)),
  ...photoSizeIn(design, picture),
  angleDeg: 0,
  opacity: 0.7,
  lies: 'under',
});
