import type { KeyObject } from 'node:crypto';
import { jwtVerify } from 'jose';
import { z } from 'zod';

export interface Purchase {
  readonly userId: string;
  readonly productId: string;
  readonly transactionId: string;
}

export abstract class ReceiptVerifier {
  /** Null for a receipt that is not genuine. Throw when that cannot be told now, and the app sends it again later. */
  abstract verify(receipt: string): Promise<Purchase | null>;
}

const claimsSchema = z.object({ sub: z.string(), jti: z.string().min(1), productId: z.string() });

/** Takes JWTs signed with the key's private half. With no key it refuses all. */
export const signedReceipts = (publicKey: KeyObject | undefined): ReceiptVerifier => ({
  verify: async receipt => {
    if (!publicKey) return null;
    try {
      const { sub, jti, productId } = claimsSchema.parse((await jwtVerify(receipt, publicKey)).payload);
      return { userId: sub, transactionId: jti, productId };
    } catch {
      return null;
    }
  },
});
