import { borderWidthSchema, formatInches, LIMITS, positionSchema, typedInches } from '@pressleaf/core';
import { z } from 'zod';
import { designStrings } from '../../../strings/designs';
import { panelStrings } from '../../../strings/editorPanels';
import type { Measure } from './NudgeField';

const { adjust, wreath } = panelStrings;
const { repeats } = LIMITS;

const inches = (rule: z.ZodNumber, step: number): Measure => ({
  unit: designStrings.inches,
  step,
  // With a fraction slash, the font sets sixteenths small enough to fit a narrow field.
  format: value => formatInches(value).replace('/', '\u2044'),
  schema: typedInches(rule),
});

/** A whole number, typed with or without its unit. */
function whole(unit: string, step: number, least: number, most: number, message: string): Measure {
  const digits = z
    .string()
    .overwrite(typed =>
      typed
        .replace(/[°º%]|deg(rees?)?/i, '')
        .replace('−', '-')
        .trim(),
    )
    .regex(/^[+-]?\d+([.,]0*)?$/, message);
  const schema = digits.transform(text => parseInt(text, 10)).pipe(z.number().min(least, message).max(most, message));
  return { unit, step, schema, format: value => String(Math.round(value)) };
}

export const SIDE = inches(z.number().positive(adjust.badSize), 1 / 4);
export const POSITION = inches(positionSchema, 1 / 8);
export const BORDER_WIDTH = inches(borderWidthSchema, 1 / 4);
export const ANGLE = whole('°', 1, -3600, 3600, adjust.badAngle);
export const TURN: Measure = { ...ANGLE, step: 15 };
export const PERCENT = whole('%', 5, 5, 1000, wreath.badCount(5, 1000));
export const REPEATS = whole('', 1, repeats.min, repeats.max, wreath.badCount(repeats.min, repeats.max));
export const CURVE = whole('°', 15, 15, 360, wreath.badCount(15, 360));
export const MARGIN: Measure = { ...POSITION, step: 1 / 4 };
