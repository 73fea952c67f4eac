import type { KeyObject } from 'node:crypto';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../../shared/errors';

export interface Purchase {
  readonly userId: string;
  readonly productId: string;
  readonly transactionId: string;
}

export abstract class ReceiptVerifier {
  /** Null for a receipt that is not genuine. Throw when that cannot be told now, and the app sends it again later. */
  abstract verify(receipt: string): Promise<Purchase | null>;
}

export const receiptRefused = (): ApiError => new ApiError('receipt_refused', 'That purchase could not be verified.');

const claimsSchema = z.object({ sub: z.string(), jti: z.string().min(1), productId: z.string() });

/** Takes JWTs signed with the key's private half. */
export const signedReceipts = (publicKey: KeyObject): ReceiptVerifier => ({
  verify: async receipt => {
    try {
      const { sub, jti, productId } = claimsSchema.parse((await jwtVerify(receipt, publicKey)).payload);
      return { userId: sub, transactionId: jti, productId };
    } catch {
      return null;
    }
  },
});
