import { createPublicKey, verify } from 'node:crypto';
import { z } from 'zod';
import type { ReceiptVerifier } from './receipt-verifier';

// The value in the signed JSON, which differs from the Billing Library's `PurchaseState.PURCHASED`.
const PURCHASED_STATE = 0;

/** Verifies a purchase's original JSON against its signature. `publicKey` is the app's Base64 licensing key. */
export function createGooglePlayVerifier(packageName: string, publicKey: string): ReceiptVerifier {
  const key = createPublicKey({ key: Buffer.from(publicKey, 'base64'), format: 'der', type: 'spki' });
  const purchaseSchema = z.object({
    packageName: z.literal(packageName),
    purchaseState: z.literal(PURCHASED_STATE),
    productId: z.string(),
    purchaseToken: z.string().min(1),
  });

  return async (receipt) => {
    if (receipt.store !== 'google_play') return undefined;
    if (!verify('sha1', Buffer.from(receipt.purchaseData), key, Buffer.from(receipt.signature, 'base64')))
      return undefined;
    const purchase = purchaseSchema.safeParse(JSON.parse(receipt.purchaseData)).data;
    return purchase && { purchaseId: purchase.purchaseToken, productId: purchase.productId };
  };
}
