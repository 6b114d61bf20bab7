import { PREMIUM_PRODUCT_ID, type PurchaseReceipt, purchaseReceiptSchema } from '@ironweek/core/accounts/premium';
import { unionWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import type { Billing } from '../platform/billing';
import { redeemReceipt } from '../services/api/account';
import { isPermanentError } from '../services/api/api-error';
import { setConfirmedUser } from './account';
import { createPersistedStore } from './persisted-store';

/** `pending` means that the store has charged, and the server has not yet accepted the receipt. */
export type PremiumOutcome = 'unlocked' | 'pending' | 'cancelled' | 'refused' | 'not_found';

const useReceiptStore = createPersistedStore({
  name: 'pending-receipts',
  scope: 'account',
  schema: z.object({ receipts: z.array(purchaseReceiptSchema) }),
  initialState: { receipts: [] },
});

let activeRedemption: Promise<PremiumOutcome> | null = null;

/** Stops at the first receipt that the server accepts. Rejects with the last error if it refuses all of them. */
async function redeemNextReceipt(): Promise<PremiumOutcome> {
  const [receipt] = useReceiptStore.getState().receipts;
  if (!receipt) return 'not_found';
  try {
    await setConfirmedUser(await redeemReceipt(receipt));
    useReceiptStore.setState({ receipts: [] });
    return 'unlocked';
  } catch (error) {
    if (!isPermanentError(error)) return 'pending';
    const remainingReceipts = useReceiptStore.getState().receipts.filter((other) => other !== receipt);
    useReceiptStore.setState({ receipts: remainingReceipts });
    if (remainingReceipts.length === 0) throw error;
    return redeemNextReceipt();
  }
}

/** Concurrent callers share one attempt. */
export function redeemPendingReceipts(): Promise<PremiumOutcome> {
  activeRedemption ??= redeemNextReceipt().finally(() => {
    activeRedemption = null;
  });
  return activeRedemption;
}

function submitReceipts(receipts: PurchaseReceipt[]): Promise<PremiumOutcome> {
  useReceiptStore.setState((state) => ({ receipts: unionWith(state.receipts, receipts, isEqual) }));
  return redeemPendingReceipts();
}

export async function purchasePremium(billing: Billing): Promise<PremiumOutcome> {
  const result = await billing.purchase(PREMIUM_PRODUCT_ID);
  return result.status === 'purchased' ? submitReceipts([result.receipt]) : result.status;
}

export async function restorePremium(billing: Billing): Promise<PremiumOutcome> {
  return submitReceipts(await billing.restore());
}

export function useHasPendingReceipt(): boolean {
  return useReceiptStore(({ receipts }) => receipts.length > 0);
}
