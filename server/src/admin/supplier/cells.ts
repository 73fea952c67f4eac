import { fabricSchema, parseInches } from '@pressleaf/core';
import { z } from 'zod';
import { OperatorError } from '../../shared/errors';
import type { SheetRow } from './sheet';

const listingSchema = fabricSchema
  .pick({ manufacturer: true, name: true, pricePerYardCents: true, repeatIn: true, discontinued: true })
  .partial()
  .extend({ sku: fabricSchema.shape.sku });

/** What a row says of a fabric. An empty cell says nothing, except under Discontinued, where it means no. */
export type Listing = z.infer<typeof listingSchema>;

function readPrice(cell: string): number {
  const digits = cell.replace(/usd?|\$/gi, '').trim();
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
  if (/^(yes|y|true|t|1|x|discontinued)$/i.test(cell)) return true;
  if (/^(no|n|false|f|0|-|)$/i.test(cell)) return false;
  throw new OperatorError(`discontinued is "${cell}". Write yes or no`);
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

export function readListing({ cells }: SheetRow): Listing {
  const { manufacturer, sku, name, price, repeat, discontinued } = cells;
  const listing = listingSchema.safeParse({
    sku: readSku(sku),
    ...(manufacturer && { manufacturer }),
    ...(name && { name }),
    ...(price && { pricePerYardCents: readPrice(price) }),
    ...(repeat && { repeatIn: readRepeat(repeat) }),
    ...(discontinued !== undefined && { discontinued: readDiscontinued(discontinued) }),
  });
  if (!listing.success) throw new OperatorError(`the ${String(listing.error.issues[0]?.path[0])} is too long`);
  return listing.data;
}
