import { fabricSchema, parseInches } from '@pressleaf/core';
import { bundledCatalog } from '@pressleaf/library';
import { z } from 'zod';
import { OperatorError } from '../../shared/errors';
import { looseKey } from '../../shared/text';
import { isOnlyUnits, otherUnitIn } from './headings';
import type { SheetRow } from './sheet';

const listingSchema = fabricSchema
  .pick({
    manufacturer: true,
    name: true,
    pricePerYardCents: true,
    repeatIn: true,
    discontinued: true,
    colorFamily: true,
    directional: true,
  })
  .partial()
  .extend({ sku: fabricSchema.shape.sku });

/** What a row says of a fabric. An empty cell says nothing, except under Discontinued, where it means no. */
export type Listing = z.infer<typeof listingSchema>;

const YES = /^(yes|y|true|t|1|x)$/i;
const NO = /^(no|n|false|f|0|-|)$/i;

function readPrice(cell: string): number {
  const digits = cell
    .normalize('NFKC')
    .replace(/usd?|\$|dollars?|(\/|per|a)? ?y(ar)?d\.?/gi, '')
    .trim();
  // Three digits after the mark could as well be thousands.
  if (/[.,]\d{3}$/.test(digits)) throw new OperatorError(`the price "${cell}" is ambiguous. Write it like 12.50`);
  const cents = /^\d{1,4}([.,]\d+)?(E\+0?[0-2])?$/i.test(digits)
    ? Math.round(Number(digits.replace(',', '.')) * 100)
    : 0;
  if (cents === 0) throw new OperatorError(`the price "${cell}" is not dollars a yard. Write it like 12.50`);
  return cents;
}

function readRepeat(cell: string): number {
  const rule = fabricSchema.shape.repeatIn;
  const inches = rule.safeParse(parseInches(cell)).data;
  if (!inches) throw new OperatorError(`the repeat "${cell}" is not from ${rule.minValue} to ${rule.maxValue} inches`);
  return inches;
}

function readDiscontinued(cell: string): boolean {
  if (YES.test(cell) || looseKey(cell) === 'discontinued') return true;
  if (NO.test(cell)) return false;
  throw new OperatorError(`discontinued is "${cell}". Write yes or no`);
}

function readDirection(cell: string): boolean {
  const key = looseKey(cell);
  if (YES.test(key) || /^(directional|(one|two|1|2)way|vertical|horizontal|striped?)$/.test(key)) return true;
  if (NO.test(key) || /^((non|not|multi)directional|none|any|allover|tossed)$/.test(key)) return false;
  throw new OperatorError(`directional is "${cell}". Write yes or no`);
}

function readFamily(cell: string): string {
  const families = [...new Set(bundledCatalog().fabrics.map(fabric => fabric.colorFamily))];
  const key = looseKey(cell)
    .replace('grey', 'gray')
    .replace('skies', 'sky')
    .replace(/s$|colou?r(ed)?$/, '');
  const family = families.find(name => looseKey(name) === key);
  if (!family) throw new OperatorError(`the family "${cell}" is not one of ${families.join(', ')}`);
  return family;
}

function refuseOtherUnits({ currency = '', unit = '' }: SheetRow['cells']): void {
  const other = [currency, unit].find(cell => otherUnitIn(cell) ?? !isOnlyUnits(cell));
  if (other) throw new OperatorError(`its price is in "${other}". Convert it to US dollars a yard`);
}

function readSku(cell = ''): string {
  // The two ways in which people keep a spreadsheet from dropping leading zeros.
  const sku = cell.replace(/^="(.*)"$/, '$1').replace(/^'/, '');
  if (!sku) throw new OperatorError('the SKU is empty');
  if (/^\d([.,]\d+)?E\+\d+$/i.test(sku)) {
    throw new OperatorError('the spreadsheet rounded the SKU as a number. Format that column as text');
  }
  return sku;
}

export function readListing(cells: SheetRow['cells']): Listing {
  const { manufacturer, sku, name, price, repeat, family, direction } = cells;
  const discontinued = cells.discontinued === undefined ? undefined : readDiscontinued(cells.discontinued);
  // Suppliers put "N/A" or "$0.00" against what they no longer sell.
  const isGiven = (cell: string | undefined): cell is string =>
    discontinued ? /[1-9]/.test(cell ?? '') : Boolean(cell);
  if (isGiven(price)) refuseOtherUnits(cells);
  const listing = listingSchema.safeParse({
    sku: readSku(sku),
    ...(manufacturer && { manufacturer }),
    ...(name && { name }),
    ...(isGiven(price) && { pricePerYardCents: readPrice(price) }),
    ...(isGiven(repeat) && { repeatIn: readRepeat(repeat) }),
    ...(discontinued !== undefined && { discontinued }),
    ...(family && { colorFamily: readFamily(family) }),
    ...(direction && { directional: readDirection(direction) }),
  });
  if (!listing.success) throw new OperatorError(`the ${String(listing.error.issues[0]?.path[0])} is too long`);
  return listing.data;
}
