import { Inject, Injectable } from '@nestjs/common';
import { PRODUCTS, type Credit, type StoreStatus } from '@pressleaf/core/api';
import { CONFIG, type Config } from '../../../shared/config';
import { withinSeconds } from '../../../shared/shared-work';
import { receiptRefused, ReceiptVerifier } from '../domain/receipt-verifier';
import { EntitlementsService } from './entitlements.service';

/** Has the billing vendor's receipts verified, and credits the genuine ones. */
@Injectable()
export class ReceiptsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(ReceiptVerifier) private readonly verifier: ReceiptVerifier | null,
    private readonly entitlements: EntitlementsService,
  ) {}

  get status(): StoreStatus {
    return { buyingOpen: this.verifier !== null };
  }

  async claim(userId: string, receipt: string): Promise<Credit> {
    if (!this.verifier) throw receiptRefused();
    const purchase = await withinSeconds(this.config.VENDOR_TIMEOUT_SEC, this.verifier.verify(receipt));
    const product = PRODUCTS.find(({ id }) => id === purchase?.productId);
    if (purchase?.userId !== userId || !product) throw receiptRefused();
    return this.entitlements.credit(purchase, product);
  }
}
