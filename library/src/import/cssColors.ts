import { color, serializeRGB } from '@csstools/css-color-parser';
import { parseComponentValue } from '@csstools/css-parser-algorithms';
import { tokenize } from '@csstools/css-tokenizer';
import { formatRgb } from 'culori';

/** The page's own colors, which a browser takes from its theme. */
const SYSTEM_COLORS = new Map([
  ['canvas', 'white'],
  ['canvastext', 'black'],
]);

/** Any CSS color as `rgb()` or `rgba()` with whole numbers. Undefined if the text is no color. */
export function plainColor(css: string): string | undefined {
  const node = parseComponentValue(tokenize({ css: SYSTEM_COLORS.get(css.toLowerCase()) ?? css }));
  const parsed = node && color(node);
  // Browsers clip a color that the screen cannot show, so it is not mapped into the gamut here either.
  return parsed ? formatRgb(serializeRGB(parsed, false).toString()) : undefined;
}
