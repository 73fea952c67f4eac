import { createPrivateKey, createPublicKey, generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Purchase } from '@pressleaf/server';
import { SignJWT } from 'jose';

interface SignedPurchase extends Purchase {
  readonly receipt: string;
}

/** Stands in for the billing vendor. Its key is kept with the data, so a receipt outlives a restart. */
export class ReceiptSigner {
  readonly publicKey: KeyObject;
  private readonly privateKey: KeyObject;
  private readonly signed: SignedPurchase[] = [];

  constructor(dataDir: string) {
    const keyFile = join(dataDir, 'dev-receipt-key.pem');
    if (!existsSync(keyFile)) {
      mkdirSync(dataDir, { recursive: true });
      writeFileSync(keyFile, generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'pem' }));
    }
    this.privateKey = createPrivateKey(readFileSync(keyFile));
    this.publicKey = createPublicKey(this.privateKey);
  }

  async sign(userId: string, productId: string): Promise<SignedPurchase> {
    const transactionId = randomUUID();
    const claims = new SignJWT({ sub: userId, jti: transactionId, productId });
    const receipt = await claims.setProtectedHeader({ alg: 'EdDSA' }).sign(this.privateKey);
    const purchase = { userId, productId, transactionId, receipt };
    this.signed.push(purchase);
    return purchase;
  }

  signedFor(userId: string): SignedPurchase[] {
    return this.signed.filter(purchase => purchase.userId === userId);
  }
}
