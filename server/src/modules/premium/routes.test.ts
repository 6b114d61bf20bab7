import { randomUUID } from 'node:crypto';
import { PREMIUM_PRODUCT_ID } from '@ironweek/core/accounts/premium';
import { buildFakeReceipt } from '@ironweek/test/fakes/fake-receipts';
import { expectError } from '@ironweek/test/server/expect-error';
import { createAppStoreSigner, createGooglePlaySigner } from '@ironweek/test/server/store-signers';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser } from '@ironweek/test/server/test-user';
import { describe, expect, it } from 'vitest';
import { createAppStoreVerifier } from './app-store-verifier';
import { createGooglePlayVerifier } from './google-play-verifier';

const APP_IDENTIFIER = 'com.example.ironweek';
const appStore = createAppStoreSigner();
const googlePlay = createGooglePlaySigner();
const appStoreSettings = { rootCertificates: [appStore.rootCertificate], bundleId: APP_IDENTIFIER, appId: 1 };
const receiptVerifiers = {
  app_store: await createAppStoreVerifier({ ...appStoreSettings, acceptsSandbox: false }),
  google_play: createGooglePlayVerifier(APP_IDENTIFIER, googlePlay.publicKey),
};
const server = await createTestServer({ adapters: { receiptVerifiers } });
const freeUser = await createTestUser(server);

function buildAppStoreReceipt(overrides: object = {}, signer = appStore) {
  return signer.signReceipt({
    transactionId: randomUUID(),
    originalTransactionId: randomUUID(),
    bundleId: APP_IDENTIFIER,
    productId: PREMIUM_PRODUCT_ID,
    environment: 'Production',
    signedDate: Date.now(),
    ...overrides,
  });
}

function buildGooglePlayReceipt(overrides: object = {}, signer = googlePlay) {
  const purchase = { packageName: APP_IDENTIFIER, productId: PREMIUM_PRODUCT_ID, purchaseState: 0 };
  return signer.signReceipt({ ...purchase, purchaseToken: randomUUID(), ...overrides });
}

describe.each([
  ['App Store', (purchaseId: string) => buildAppStoreReceipt({ originalTransactionId: purchaseId })],
  ['Google Play', (purchaseId: string) => buildGooglePlayReceipt({ purchaseToken: purchaseId })],
])('POST /me/premium with a valid %s receipt', (_store, buildReceipt) => {
  it('unlocks Premium, and restores it on the same account', async () => {
    const [user, purchaseId] = [await createTestUser(server), randomUUID()];

    expect((await user.post('/me/premium', await buildReceipt(purchaseId))).body).toMatchObject({ premium: true });
    expect((await user.post('/me/premium', await buildReceipt(purchaseId))).status).toBe(200);
  });

  it('unlocks no second account until the first is deleted', async () => {
    const [user, secondUser, purchaseId] = [await createTestUser(server), await createTestUser(server), randomUUID()];
    await user.post('/me/premium', await buildReceipt(purchaseId));
    expectError(await secondUser.post('/me/premium', await buildReceipt(purchaseId)), 'receipt_already_used');
    expect((await secondUser.get('/me')).body).toMatchObject({ premium: false });

    await user.delete('/me', { confirmation: 'DELETE' });
    expect((await secondUser.post('/me/premium', await buildReceipt(purchaseId))).status).toBe(200);
  });
});

it.each([
  ['an App Store receipt of another app', () => buildAppStoreReceipt({ bundleId: 'com.example.other' })],
  ['an App Store receipt of another product', () => buildAppStoreReceipt({ productId: 'other' })],
  ['an App Store sandbox receipt', () => buildAppStoreReceipt({ environment: 'Sandbox' })],
  ['a local StoreKit test receipt', () => buildAppStoreReceipt({ environment: 'Xcode' })],
  ['a refunded App Store receipt', () => buildAppStoreReceipt({ revocationDate: Date.now() })],
  ['an App Store receipt under another root', () => buildAppStoreReceipt({}, createAppStoreSigner())],
  ['a Google Play receipt of another app', () => buildGooglePlayReceipt({ packageName: 'com.example.other' })],
  ['a Google Play receipt of another product', () => buildGooglePlayReceipt({ productId: 'android.test.purchased' })],
  ['a pending Google Play purchase', () => buildGooglePlayReceipt({ purchaseState: 4 })],
  ['a Google Play receipt under another key', () => buildGooglePlayReceipt({}, createGooglePlaySigner())],
  ['altered Google Play data', () => ({ ...buildGooglePlayReceipt(), signature: buildGooglePlayReceipt().signature })],
  ['a receipt of the billing fake', () => buildFakeReceipt('1')],
])('POST /me/premium refuses %s', async (_description, buildReceipt) => {
  expectError(await freeUser.post('/me/premium', await buildReceipt()), 'invalid_receipt');
});

it.each(['Production', 'Sandbox'])('with acceptsSandbox, the App Store verifier accepts %s', async (environment) => {
  const verifyReceipt = await createAppStoreVerifier({ ...appStoreSettings, acceptsSandbox: true });

  expect(await verifyReceipt(await buildAppStoreReceipt({ environment }))).toMatchObject({
    productId: PREMIUM_PRODUCT_ID,
  });
});
