import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../platform/PlatformProvider';
import { setLockEnabled, useIsLockEnabled } from '../../../store/account';
import { showFailureToast } from '../../common/failure-toast';
import { showErrorToast } from '../../common/toast';
import { ToggleRow } from '../../common/ToggleRow';
import { getBiometricIcon, useBiometricAvailability } from './use-biometric-availability';

export function LockToggleRow() {
  const { t } = useTranslation();
  const { biometrics } = usePlatform();
  const availability = useBiometricAvailability();
  const isEnabled = useIsLockEnabled();
  const { mutate: changeLock, isPending } = useMutation({
    async mutationFn(isOn: boolean) {
      const result = await biometrics.authenticate({
        message: t('account.lock.confirmPrompt'),
        cancelLabel: t('common.cancel'),
      });
      // A lock whose biometrics were removed can still be turned off, or every launch would need the password.
      if (result === 'success' || (result === 'unavailable' && !isOn)) await setLockEnabled(isOn);
      else if (result !== 'cancelled') showErrorToast(t('account.lock.notConfirmed'));
    },
    onError: showFailureToast,
  });
  return (
    <ToggleRow
      icon={getBiometricIcon(availability)}
      title={t('account.lock.setting')}
      subtitle={
        availability &&
        t(`account.lock.descriptions.${availability.isAvailable ? availability.method : availability.reason}`)
      }
      value={isEnabled}
      disabled={isPending || !(isEnabled || availability?.isAvailable)}
      onChange={changeLock}
    />
  );
}
