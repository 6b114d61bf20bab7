import { PREMIUM_PRODUCT_ID, type PurchaseReceipt } from '@ironweek/core/accounts/premium';

const FAKE_PREFIX = 'fake-purchase:';

/** Builds an unsigned receipt that only `verifyFakeReceipt` accepts. */
export function buildFakeReceipt(purchaseId: string): PurchaseReceipt {
  return { store: 'app_store', signedTransaction: FAKE_PREFIX + purchaseId };
}

/** The development server's `ReceiptVerifier`. */
export async function verifyFakeReceipt(receipt: PurchaseReceipt) {
  if (receipt.store !== 'app_store' || !receipt.signedTransaction.startsWith(FAKE_PREFIX)) return undefined;
  return { purchaseId: receipt.signedTransaction, productId: PREMIUM_PRODUCT_ID };
}
