import { PREMIUM_PRODUCT_ID } from '@ironweek/core/accounts/premium';
import { useMutation, useQuery } from '@tanstack/react-query';
import CloudOff from '@lucide/icons/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import type { Billing } from '../../../platform/billing';
import { getErrorMessage } from '../../../services/api/error-message';
import { purchasePremium, redeemPendingReceipts, restorePremium, useHasPendingReceipt } from '../../../store/premium';
import { useIsOnline } from '../../../store/sync-status';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { OfflineBanner } from '../../common/OfflineBanner';
import { SkeletonList } from '../../common/Skeleton';
import { Text } from '../../common/Text';

export function PurchasesUnavailableBanner() {
  const { t } = useTranslation();
  return <Banner title={t('account.premium.unavailable.title')} message={t('account.premium.unavailable.message')} />;
}

async function loadOffer(billing: Billing) {
  const [products, isOwned] = await Promise.all([billing.getProducts(), billing.isPremium()]);
  return { product: products.find(({ id }) => id === PREMIUM_PRODUCT_ID), isOwned };
}

export function PurchaseActions({ billing }: { billing: Billing }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasPendingReceipt = useHasPendingReceipt();
  const offerQuery = useQuery({ queryKey: ['premium-offer'], queryFn: () => loadOffer(billing), gcTime: 0 });
  const {
    mutate: runAction,
    data: outcome,
    variables: lastAction,
    error,
    isPending,
  } = useMutation({
    mutationFn: (action: typeof purchasePremium) => action(billing),
    onSettled: () => void offerQuery.refetch(),
  });

  function getActionProps(action: typeof purchasePremium) {
    return { disabled: isPending, isLoading: isPending && lastAction === action, onPress: () => runAction(action) };
  }

  // A receipt is also pending during its first request, which is not yet a failure.
  if (hasPendingReceipt && (!isPending || lastAction === redeemPendingReceipts)) {
    return (
      <>
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t('account.premium.pending.title')}
          message={t('account.premium.pending.message')}
        />
        <Button tone="record" label={t('common.retry')} {...getActionProps(redeemPendingReceipts)} />
      </>
    );
  }
  if (!isOnline) return <OfflineBanner />;
  if (offerQuery.isPending) return <SkeletonList shape="button" itemCount={2} />;
  if (!offerQuery.data) {
    const retryAction = { label: t('common.retry'), onPress: () => void offerQuery.refetch() };
    return <Banner tone="error" title={t('account.premium.storeError')} action={retryAction} />;
  }

  const { product, isOwned } = offerQuery.data;
  const restoreProps = { label: t('account.premium.restore'), ...getActionProps(restorePremium) };
  return (
    <>
      {error && <Banner tone="error" title={getErrorMessage(error)} />}
      {outcome && outcome !== 'pending' && (
        <Banner tone={outcome === 'refused' ? 'error' : 'accent'} title={t(`account.premium.outcomes.${outcome}`)} />
      )}
      {product || isOwned ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t(isOwned ? 'account.premium.owned' : 'account.premium.terms')}
        </Text>
      ) : (
        <PurchasesUnavailableBanner />
      )}
      {product && !isOwned && (
        <Button
          tone="record"
          label={t('account.premium.buy', { price: product.displayPrice })}
          {...getActionProps(purchasePremium)}
        />
      )}
      {isOwned ? (
        <Button tone="record" {...restoreProps} />
      ) : (
        <Button variant="ghost" size="medium" {...restoreProps} />
      )}
    </>
  );
}
