// POST /kit-orders/quote  KitChoice   -> KitQuote
// POST /kit-orders        NewKitOrder -> KitOrder; fabric_discontinued, price_changed, order_changed, ordering_closed,
//                                        checkout_unavailable
// GET  /kit-orders        ?PageQuery  -> Page<KitOrder>, newest first
// GET  /kit-orders/:id                -> KitOrder; open its checkoutUrl, then poll until it is paid or failed
// POST /kit-orders/:id/checkout       -> KitOrder, with a checkoutUrl if it is pending; checkout_unavailable
// POST /kit-orders/:id/cancel         -> KitOrder; one that is already paid stays paid
// POST /kit-orders/payment-result  open, for the card processor -> 204
//
// An unpaid order is also closed when a kit for the same quilt is ordered, or one of its fabrics is discontinued.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { fabricSchema } from '../schema/fabric';
import { slugSchema, uuidSchema } from '../schema/ids';
import { addressSchema, storedAddressSchema } from './address';
import { APP_LINK_PREFIX } from './gallery';
import { timeSchema } from './values';

/** Where the hosted checkout sends the quilter afterwards. */
export const kitOrderLink = (id: string): string => `${APP_LINK_PREFIX}orders/${id}`;

export const kitChoiceSchema = z.strictObject({
  patternId: uuidSchema,
  /** From a line's `patternFabricId` to the fabric to send in its place. */
  swaps: z.record(slugSchema, slugSchema).default({}),
  /** The `patternFabricId`s of the lines to leave out, because the quilter has that cloth already. */
  atHome: z.array(slugSchema).max(LIMITS.pieces).default([]),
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
  /** False when it is at home. Its price is then not in the total. */
  included: z.boolean(),
  /** Fabrics still sold, nearest in color first. Empty unless this one or the pattern's is discontinued. */
  matches: z.array(fabricSchema),
});
export type KitQuoteLine = z.infer<typeof kitQuoteLineSchema>;

export const kitQuoteSchema = z.object({
  name: z.string(),
  lines: z.array(kitQuoteLineSchema),
  /** How many of the pattern's fabrics were photographed by a quilter. They have no line. */
  ownFabricCount: z.int(),
  totalCents: z.int(),
  currency: z.string(),
  /** False when the server has no card processor. */
  orderingOpen: z.boolean(),
  /** From the last order. */
  address: storedAddressSchema.nullable(),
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

const kitOrderClosureSchema = z.enum(['cancelled', 'replaced', 'discontinued']);
export type KitOrderClosure = z.infer<typeof kitOrderClosureSchema>;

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
  /** Why a failed order can never be paid. Null when its card was declined. */
  closure: kitOrderClosureSchema.nullable(),
  /** A payment that arrives for a closed order is refunded, and nothing ships. */
  refund: z.enum(['none', 'due', 'made']),
  /** Null once the account is deleted. */
  address: storedAddressSchema.nullable(),
  /** A full address, while the order is pending. Null if the card processor has not opened a page yet. */
  checkoutUrl: z.string().nullable(),
  createdAt: timeSchema,
});
export type KitOrder = z.infer<typeof kitOrderSchema>;
