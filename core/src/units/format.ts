const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

/** "20½" for whole eighths, as a quilter's ruler reads; otherwise up to two decimals. Serves yards too. */
export function formatInches(value: number): string {
  const eighths = Math.round(Math.abs(value) * 8);
  if (Math.abs(eighths / 8 - Math.abs(value)) > 0.0005) return String(Number(value.toFixed(2)));
  if (eighths === 0) return '0';
  return `${value < 0 ? '-' : ''}${Math.floor(eighths / 8) || ''}${EIGHTHS[eighths % 8] ?? ''}`;
}

export const formatSize = ({ widthIn, heightIn }: { widthIn: number; heightIn: number }): string =>
  `${formatInches(widthIn)}×${formatInches(heightIn)} in`;

export const formatYards = (yards: number): string => `${formatInches(yards)} yd`;

export const formatMoney = (cents: number, currency = 'USD'): string =>
  (cents / 100).toLocaleString('en-US', { style: 'currency', currency });

export const nearestEighth = (value: number): number => Math.round(value * 8) / 8;

/** "1 piece", "1,200 pieces". Locale formatting is too slow for every tile of a scrolling list, so small counts skip it. */
export const counted = (count: number, noun: string): string =>
  `${count < 1000 ? count : count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
