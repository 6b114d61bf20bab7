import { FakeBilling } from '@ironweek/test/fakes/fake-billing';
import { buildUser } from '@ironweek/test/fixtures/users';
import { redeemReceipt } from '../services/api/account';
import { ApiError, NETWORK_ERROR_CODE } from '../services/api/api-error';
import { purchasePremium, redeemPendingReceipts, restorePremium } from './premium';

jest.mock('../services/api/account', () => ({ redeemReceipt: jest.fn() }));
jest.mock('./account', () => ({ setConfirmedUser: jest.fn() }));

const redeemReceiptMock = jest.mocked(redeemReceipt);

beforeEach(async () => {
  redeemReceiptMock.mockRejectedValueOnce(new ApiError(NETWORK_ERROR_CODE, null, 'no connection'));
  redeemReceiptMock.mockResolvedValue(buildUser({ premium: true }));
  await purchasePremium(new FakeBilling());
});

it('keeps a pending receipt when Restore finds none in the store', async () => {
  expect(await restorePremium(new FakeBilling())).toBe('unlocked');
  expect(await redeemPendingReceipts()).toBe('not_found');
});

it('redeems a receipt that was added while the server refused an earlier one', async () => {
  let purchase: Promise<unknown> | undefined;
  redeemReceiptMock.mockImplementationOnce(async () => {
    purchase = purchasePremium(new FakeBilling());
    await new Promise((resolve) => setTimeout(resolve));
    throw new ApiError('invalid_receipt', 422, 'the signature is invalid');
  });
  expect(await Promise.all([redeemPendingReceipts(), purchase])).toEqual(['unlocked', 'unlocked']);
});
