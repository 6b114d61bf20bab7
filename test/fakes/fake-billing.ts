import type { Billing, PurchaseResult } from '@ironweek/app/platform/billing';
import { PREMIUM_PRODUCT_ID } from '@ironweek/core/accounts/premium';
import { createStore } from 'zustand/vanilla';

import { buildFakeReceipt } from './fake-receipts';

export const FAKE_PRODUCT = { id: PREMIUM_PRODUCT_ID, title: 'Ironweek Premium', displayPrice: '$19.99' };

/** An app store that charges nothing. Only the development server accepts its receipts. */
export class FakeBilling implements Billing {
  /** The store account's purchase. */
  readonly store = createStore<{ purchaseId: string | null }>(() => ({ purchaseId: null }));

  /** Stands in for the payment sheet. */
  requestPayment = async (): Promise<PurchaseResult['status']> => 'purchased';

  async getProducts() {
    return [FAKE_PRODUCT];
  }

  async purchase(): Promise<PurchaseResult> {
    const status = await this.requestPayment();
    return status === 'purchased' ? { status, receipt: buildFakeReceipt(this.grantPurchase()) } : { status };
  }

  async restore() {
    const { purchaseId } = this.store.getState();
    return purchaseId === null ? [] : [buildFakeReceipt(purchaseId)];
  }

  async isPremium() {
    return this.store.getState().purchaseId !== null;
  }

  /** Gives the store account a purchase, as if made on another phone. Returns its id. */
  grantPurchase(): string {
    const purchaseId = `${Date.now()}-${Math.random()}`;
    this.store.setState({ purchaseId });
    return purchaseId;
  }
}
