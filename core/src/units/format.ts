const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

/** "20½" or "20 1/16", as a quilter's ruler reads. Any other size has up to two decimals. Serves yards too. */
export function formatInches(value: number): string {
  const sixteenths = Math.round(Math.abs(value) * 16);
  if (Math.abs(sixteenths / 16 - Math.abs(value)) > 0.0005) return String(Number(value.toFixed(2)));
  if (sixteenths === 0) return '0';
  const [whole, part] = [Math.floor(sixteenths / 16) || '', sixteenths % 16];
  return (value < 0 ? '-' : '') + `${whole}${EIGHTHS[part / 2] ?? ` ${part}/16`}`.trim();
}

/** For a field that is read back: like `formatInches`, but with every decimal that the size has. */
export const formatExactInches = (value: number): string =>
  Number.isInteger(value * 16) ? formatInches(value) : String(value);

export const formatSize = ({ widthIn, heightIn }: { widthIn: number; heightIn: number }): string =>
  `${formatInches(widthIn)}×${formatInches(heightIn)} in`;

export const formatYards = (yards: number): string => `${formatInches(yards)} yd`;

export const formatMoney = (cents: number, currency = 'USD'): string =>
  (cents / 100).toLocaleString('en-US', { style: 'currency', currency });

export const nearestEighth = (value: number): number => Math.round(value * 8) / 8;

/** "1 piece", "1,200 pieces". Locale formatting is too slow for every tile of a scrolling list, so small counts skip it. */
export const counted = (count: number, noun: string): string =>
  `${count < 1000 ? count : count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

/** "a", "a and b", "a, b and c". */
export const wordList = (words: readonly string[]): string =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words[words.length - 1]}` : words.join('');

/** Counts from 0 in letters: A to Z, then AA, AB and so on. */
export function letterCode(index: number, letters: string): string {
  const rounds = Math.floor(index / letters.length);
  return (rounds > 0 ? letterCode(rounds - 1, letters) : '') + letters.charAt(index % letters.length);
}
