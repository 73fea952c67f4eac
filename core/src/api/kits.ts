// POST /kit-orders/quote  KitChoice   -> KitQuote
// POST /kit-orders        NewKitOrder -> KitOrder; fabric_discontinued, price_changed, order_changed, ordering_closed,
//                                        checkout_unavailable
// GET  /kit-orders        ?PageQuery  -> Page<KitOrder>, newest first
// GET  /kit-orders/:id                -> KitOrder; open its checkoutUrl, then poll until it is paid or failed
// POST /kit-orders/payment-result  open, for the card processor -> 204
//
// An unpaid order also fails when its pattern is ordered again, or one of its fabrics is discontinued.
import { z } from 'zod';
import { fabricSchema } from '../schema/fabric';
import { slugSchema, uuidSchema } from '../schema/ids';
import { APP_LINK_PREFIX } from './gallery';
import { timeSchema, typedText } from './values';

/** Where the hosted checkout sends the quilter afterwards. */
export const kitOrderLink = (id: string): string => `${APP_LINK_PREFIX}orders/${id}`;

export const addressSchema = z.strictObject({
  name: typedText(80, 'Enter the name for the parcel'),
  line1: typedText(100, 'Enter the street address'),
  line2: typedText(100).default(''),
  city: typedText(60, 'Enter the city or town'),
  /** State or province. Not every country has one. */
  region: typedText(60).default(''),
  postalCode: typedText(16, 'Enter the ZIP or postal code'),
  country: typedText(60, 'Enter the country'),
});
export type Address = z.infer<typeof addressSchema>;

export const kitChoiceSchema = z.strictObject({
  patternId: uuidSchema,
  /** From a line's `patternFabricId` to the fabric to send in its place. */
  swaps: z.record(slugSchema, slugSchema).default({}),
});
export type KitChoice = z.infer<typeof kitChoiceSchema>;

const kitQuoteLineSchema = z.object({
  patternFabricId: slugSchema,
  /** What would be sent, after swaps. */
  fabric: fabricSchema,
  /** The Yardage figure. */
  yards: z.number(),
  /** What the kit holds and is priced by. */
  buyYards: z.number(),
  priceCents: z.int(),
  /** Fabrics still sold, nearest in color first. Empty unless this one or the pattern's is discontinued. */
  matches: z.array(fabricSchema),
});
export type KitQuoteLine = z.infer<typeof kitQuoteLineSchema>;

export const kitQuoteSchema = z.object({
  name: z.string(),
  lines: z.array(kitQuoteLineSchema),
  totalCents: z.int(),
  currency: z.string(),
  /** False when the server has no card processor. */
  orderingOpen: z.boolean(),
  /** From the last order. */
  address: addressSchema.nullable(),
});
export type KitQuote = z.infer<typeof kitQuoteSchema>;

export const newKitOrderSchema = kitChoiceSchema.extend({
  /** The same id on a retry returns the same order. Take a new one after a decline or any change. */
  id: uuidSchema,
  address: addressSchema,
  /** The total that the quilter saw. */
  expectedTotalCents: z.int().optional(),
});
export type NewKitOrder = z.infer<typeof newKitOrderSchema>;

export const kitOrderStatusSchema = z.enum(['pending', 'paid', 'shipped', 'failed']);
export type KitOrderStatus = z.infer<typeof kitOrderStatusSchema>;

const kitOrderLineSchema = fabricSchema
  .pick({ name: true, manufacturer: true, sku: true })
  .extend({ fabricId: slugSchema, yards: z.number(), priceCents: z.int() });
export type KitOrderLine = z.infer<typeof kitOrderLineSchema>;

export const kitOrderSchema = z.object({
  id: uuidSchema,
  /** Short, for people: KIT-1001. */
  number: z.string(),
  patternId: uuidSchema,
  designId: uuidSchema,
  name: z.string(),
  lines: z.array(kitOrderLineSchema),
  totalCents: z.int(),
  currency: z.string(),
  status: kitOrderStatusSchema,
  /** Null once the account is deleted. */
  address: addressSchema.nullable(),
  /** A full address, while the order is pending. */
  checkoutUrl: z.string().nullable(),
  createdAt: timeSchema,
});
export type KitOrder = z.infer<typeof kitOrderSchema>;
