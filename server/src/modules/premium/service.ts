import { PREMIUM_PRODUCT_ID, type PurchaseReceipt } from '@ironweek/core/accounts/premium';
import { eq } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import type { Executor } from '../../database/database';
import type { ServerContext } from '../../server-context';
import { updateUser, type UserRow } from '../accounts/users';
import { purchases } from './tables';

/** A purchase unlocks the first account that redeems it. That account can redeem it again. */
export async function redeemReceipt(
  { adapters, database }: ServerContext,
  userId: string,
  receipt: PurchaseReceipt,
): Promise<UserRow> {
  const { store } = receipt;
  const verifyReceipt = adapters.receiptVerifiers?.[store];
  if (!verifyReceipt) throw new ApiError('purchases_unavailable', `this server has no keys for ${store}`);
  const purchase = await verifyReceipt(receipt);
  if (purchase?.productId !== PREMIUM_PRODUCT_ID) {
    throw new ApiError('invalid_receipt', `the receipt does not prove a purchase of ${PREMIUM_PRODUCT_ID}`);
  }

  return database.transaction(async (transaction) => {
    const user = await updateUser(transaction, userId, { premium: true });
    const { rowCount } = await transaction
      .insert(purchases)
      .values({ store, purchaseId: purchase.purchaseId, userId })
      .onConflictDoUpdate({
        target: [purchases.store, purchases.purchaseId],
        set: { userId },
        setWhere: eq(purchases.userId, userId),
      });
    if (rowCount === 0) throw new ApiError('receipt_already_used', 'the purchase has unlocked another account');
    return user;
  });
}

/** Lets the buyer restore Premium on a new account. */
export async function releasePurchases(transaction: Executor, userId: string): Promise<void> {
  await transaction.delete(purchases).where(eq(purchases.userId, userId));
}
