import type { ReceiptVerifier } from './receipt-verifier';

export interface AppStoreSettings {
  rootCertificates: Buffer[];
  bundleId: string;
  appId: number;
  acceptsSandbox: boolean;
}

/** Verifies StoreKit 2 signed transactions without a network request. */
export async function createAppStoreVerifier(settings: AppStoreSettings): Promise<ReceiptVerifier> {
  // The library is large, so a server without App Store settings does not load it.
  const { Environment, SignedDataVerifier } = await import('@apple/app-store-server-library');
  const { rootCertificates, bundleId, appId, acceptsSandbox } = settings;
  const enableOnlineChecks = false;
  const verifiers = [Environment.PRODUCTION, ...(acceptsSandbox ? [Environment.SANDBOX] : [])].map(
    (environment) => new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appId),
  );

  return async (receipt) => {
    if (receipt.store !== 'app_store') return undefined;
    const verifications = verifiers.map((verifier) => verifier.verifyAndDecodeTransaction(receipt.signedTransaction));
    const transaction = await Promise.any(verifications).catch(() => undefined);
    if (!transaction?.originalTransactionId || !transaction.productId || transaction.revocationDate) return undefined;
    return { purchaseId: transaction.originalTransactionId, productId: transaction.productId };
  };
}
