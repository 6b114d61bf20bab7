import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import KeyRound from '@lucide/icons/icons/key-round';
import MonitorSmartphone from '@lucide/icons/icons/monitor-smartphone';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { signOutOtherDevices } from '../../../services/api/account';
import { useIsLockEnabled } from '../../../store/account';
import { useTheme } from '../../../theme/use-theme';
import { requestConfirmation } from '../../common/confirmation';
import { showFailureToast } from '../../common/failure-toast';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { showToast } from '../../common/toast';
import { LockToggleRow } from '../lock/LockToggleRow';

export function SecuritySection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isLockEnabled = useIsLockEnabled();
  const { mutate: revokeOtherLogins, isPending } = useMutation({
    mutationFn: signOutOtherDevices,
    onSuccess: () => showToast({ message: t('account.otherDevices.done'), tone: 'success' }),
    onError: showFailureToast,
  });

  async function confirmOtherSignOuts() {
    const isConfirmed = await requestConfirmation({
      title: t('account.otherDevices.title'),
      message: t('account.otherDevices.message'),
      confirmLabel: t('account.otherDevices.confirm'),
    });
    if (isConfirmed) revokeOtherLogins();
  }

  return (
    <ListGroup title={t('account.settings.security')} footnote={isLockEnabled ? t('account.lock.note') : undefined}>
      <LockToggleRow />
      <ListRow
        icon={KeyRound}
        title={t('account.password.change')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow
        icon={MonitorSmartphone}
        title={t('account.otherDevices.action')}
        trailing={isPending ? <ActivityIndicator aria-hidden color={colors.textSecondary} /> : null}
        disabled={isPending}
        onPress={confirmOtherSignOuts}
      />
    </ListGroup>
  );
}
