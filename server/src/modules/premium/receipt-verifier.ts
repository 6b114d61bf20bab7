import type { PurchaseReceipt } from '@ironweek/core/accounts/premium';

export interface VerifiedPurchase {
  /** The same for every receipt of one purchase, including restored ones. */
  purchaseId: string;
  productId: string;
}

/** Returns undefined unless the verifier's store signed `receipt` for a completed purchase in this app. */
export type ReceiptVerifier = (receipt: PurchaseReceipt) => Promise<VerifiedPurchase | undefined>;

export type ReceiptVerifiers = Partial<Record<PurchaseReceipt['store'], ReceiptVerifier>>;
