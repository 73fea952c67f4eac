import Fraction from 'fraction.js';
import { z } from 'zod';

const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const INCH_MARK = /(?:["”“″]|['’′]{2}|in\.?|inch|inches)$/i;
const NUMBER = /^-?(?:\d+ \d+\/\d+|\d+\/\d+|\d*\.\d+|\d+)$/;
const LONGEST_SIZE = 40;

/** Reads `20.5`, `20,5`, `20 1/2`, `20-1/2`, `20½`, `20.5"` and `20.5 in` alike. Null when the text is no size. */
export function parseInches(typed: string): number | null {
  // "1,000" is either one or a thousand.
  if (typed.length > LONGEST_SIZE || typed.includes(',000')) return null;
  const plain = typed
    .trim()
    .replace(INCH_MARK, '')
    .replace(VULGAR_FRACTION, ' $&')
    .normalize('NFKC')
    .replace(/[−–—]/g, '-')
    .replace(/\s*[/⁄]\s*/, '/')
    .replace(/(\d)[\s-]+(?=\d)/, '$1 ')
    .replace(/^-\s+/, '-')
    .replace(',', '.')
    .trim()
    .replace(/(\d)\.$/, '$1');
  if (!NUMBER.test(plain) || /\/0+$/.test(plain)) return null;
  // "201/2" is far more often a missed space than 100½.
  const [, numerator = '0', denominator = '1'] = /(\d+)\/(\d+)/.exec(plain) ?? [];
  return Number(numerator) < Number(denominator) ? new Fraction(plain).valueOf() : null;
}

/** A form field's text, held to the same rule that the stored number is. */
export const typedInches = (rule: z.ZodNumber): z.ZodType<number, string> =>
  z
    .string()
    .transform((typed, context) => {
      const inches = parseInches(typed);
      if (inches === null) context.addIssue({ code: 'custom', message: 'Enter inches, like 20, 20.5 or 20 1/2' });
      return inches ?? z.NEVER;
    })
    .pipe(rule);
