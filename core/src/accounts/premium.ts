import { z } from 'zod';

/** The id of the non-consumable product in both stores. */
export const PREMIUM_PRODUCT_ID = 'ironweek_premium';

const signedTextSchema = z.string().min(1).max(16_384);

/** A store's signed proof of a purchase, and the body of `POST /me/premium`. */
export const purchaseReceiptSchema = z.discriminatedUnion('store', [
  z.object({ store: z.literal('app_store'), signedTransaction: signedTextSchema }),
  z.object({ store: z.literal('google_play'), purchaseData: signedTextSchema, signature: signedTextSchema }),
]);
export type PurchaseReceipt = z.infer<typeof purchaseReceiptSchema>;
