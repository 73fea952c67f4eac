import { z } from 'zod';
import { LIMITS, type Range } from '../limits';
import { formatInches } from '../units/format';

function inchesWithin({ min, max }: Range): z.ZodNumber {
  const message = `Enter a size from ${formatInches(min)} to ${formatInches(max)} in`;
  return z.number(message).min(min, message).max(max, message);
}

export const blockSideSchema = inchesWithin(LIMITS.blockSideIn);
export const borderWidthSchema = inchesWithin(LIMITS.borderWidthIn);
export const positionSchema = inchesWithin({ min: -LIMITS.positionIn, max: LIMITS.positionIn });
export const fabricPhotoWidthSchema = inchesWithin(LIMITS.fabricPhotoIn);
