// GET  /store                      -> StoreStatus
// POST /entitlements  ReceiptClaim -> Credit; receipt_refused
// GET  /entitlements  ?PageQuery   -> Page<Entitlement>, newest first
import { z } from 'zod';
import { userSchema } from './account';
import { timeSchema } from './values';

const productSchema = z.object({
  id: z.string(),
  kind: z.enum(['gems', 'pass']),
  /** Gems; 0 for a pass. */
  quantity: z.int(),
  /** 0 for gems. */
  daysGranted: z.int(),
});
export type Product = z.infer<typeof productSchema>;

/** What each product id grants. Prices are the billing vendor's. */
export const PRODUCTS: readonly Product[] = [
  { id: 'gems-1', kind: 'gems', quantity: 1, daysGranted: 0 },
  { id: 'gems-5', kind: 'gems', quantity: 5, daysGranted: 0 },
  { id: 'gems-12', kind: 'gems', quantity: 12, daysGranted: 0 },
  { id: 'pass-30', kind: 'pass', quantity: 0, daysGranted: 30 },
  { id: 'pass-365', kind: 'pass', quantity: 0, daysGranted: 365 },
];

/** The `productId` of gems or a pass that staff gave. */
export const GRANT_PRODUCT_ID = 'grant';

export const storeStatusSchema = z.object({
  /** False when the server has no way to verify a receipt. */
  buyingOpen: z.boolean(),
});
export type StoreStatus = z.infer<typeof storeStatusSchema>;

export const receiptClaimSchema = z.strictObject({
  /** A signed JWT: `sub` is the user's id, `jti` the transaction's and `productId` the product's. */
  receipt: z.string().min(1).max(20_000),
});
export type ReceiptClaim = z.infer<typeof receiptClaimSchema>;

export const entitlementSchema = productSchema.extend({
  userId: z.string(),
  productId: z.string(),
  transactionId: z.string(),
  createdAt: timeSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const creditSchema = userSchema.pick({ gemBalance: true, passExpiresAt: true, hasActivePass: true }).extend({
  /** False when the receipt had been credited before. */
  credited: z.boolean(),
  entitlement: entitlementSchema,
});
export type Credit = z.infer<typeof creditSchema>;
