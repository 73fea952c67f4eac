import { looseKey } from '../../shared/text';

/** Headings as `looseKey` gives them, without their units. */
const HEADINGS = {
  manufacturer: /^(manufacturer|maker|brand|mfr)$/,
  sku: /^(manufacturer)?sku$/,
  name: /^(fabric)?name$/,
  price: /^price(usd)?((per)?(yard|yd))?(usd)?$/,
  currency: /^currency$/,
  unit: /^(unit|uom)$/,
  repeat: /^repeat(size)?(in|inches)?$/,
  discontinued: /^(is)?discontinued$/,
  family: /^(colou?r)?family$/,
  direction: /^((is)?directional|direction|oneway)$/,
};
export type Column = keyof typeof HEADINGS;

/** Words must stand alone, though they may touch a number or an underscore. */
const wordsOrSigns = (words: string, signs: string): RegExp =>
  new RegExp(`(?<!\\p{L})(${words})(?!\\p{L})|${signs}`, 'giu');

const OUR_UNITS = wordsOrSigns(
  'usd?|dollars?|per|a|y(ar)?ds?|in(ch(es)?)?|y(es)? ?(/|or) ?no?|t(rue)?/f(alse)?|1/0|0/1',
  '[$"]',
);
const OTHER_CURRENCIES =
  'eur(os?)?|gbp|cad|aud|nzd|jpy|chf|cny|rmb|inr|idr|mxn|sek|nok|dkk|zar|sgd|hkd|rp|kr|(ca?|au?|nz)\\$';
const OTHER_CURRENCY_SIGNS = '(?!\\$)\\p{Sc}';
const OTHER_MONEY = wordsOrSigns(OTHER_CURRENCIES, OTHER_CURRENCY_SIGNS);
const OTHER_UNITS = wordsOrSigns(`${OTHER_CURRENCIES}|cents|[cm]?m|mtr|met(er|re)s?|bolts?`, OTHER_CURRENCY_SIGNS);

/** A currency or a measure in this text that is not dollars, yards or inches. */
export const otherUnitIn = (text: string): string | undefined => text.match(OTHER_UNITS)?.[0];

/** The currency of a note such as "All prices in EUR", unless it is dollars. */
export const otherCurrencyIn = (note: string): string | undefined =>
  /(price|currency|[(€£¥]).*/i.exec(note)?.[0].match(OTHER_MONEY)?.[0];

const withoutUnits = (text: string): string => looseKey(text.replace(OTHER_UNITS, '').replace(OUR_UNITS, ''));

/** Whether a cell holds nothing but units, as "$/yd" and "Y/N" do. */
export const isOnlyUnits = (cell: string): boolean => withoutUnits(cell) === '';

export function columnOf(heading: string): Column | undefined {
  const key = withoutUnits(heading);
  return (Object.keys(HEADINGS) as Column[]).find(column => HEADINGS[column].test(key));
}

export function isHeader(cells: readonly string[]): boolean {
  const columns = cells.map(columnOf).filter(Boolean);
  return columns.includes('sku') && columns.length > 1;
}
