import type { PurchaseReceipt } from '@ironweek/core/accounts/premium';

export interface BillingProduct {
  id: string;
  title: string;
  /** Formatted by the store in the buyer's currency. */
  displayPrice: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: PurchaseReceipt } | { status: 'cancelled' } | { status: 'refused' };

export interface Billing {
  getProducts(): Promise<BillingProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Returns the receipts of the store account's earlier purchases. */
  restore(): Promise<PurchaseReceipt[]>;
  /** Whether the store account owns Premium. Only the server sets the user's `premium` field. */
  isPremium(): Promise<boolean>;
}
