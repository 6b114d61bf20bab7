import type { Client } from '@ironweek/core/coach/clients';
import { useNavigation } from '@react-navigation/native';
import CircleUserRound from '@lucide/icons/icons/circle-user-round';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import UserMinus from '@lucide/icons/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootNavigation } from '../../../navigation/param-lists';
import { removeClient } from '../../../services/api/coach-clients';
import { ActionSheet } from '../../common/ActionSheet';
import { requestConfirmation } from '../../common/confirmation';
import { showFailureToast } from '../../common/failure-toast';
import { IconButton } from '../../common/IconButton';
import { showToast } from '../../common/toast';

export function ClientMenu({ client }: { client: Client }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const [isOpen, setIsOpen] = useState(false);
  const name = client.displayName;

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('coach.client.confirmTitle', { name }),
      message: t('coach.client.confirmMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeClient(client.id);
    showToast({ message: t('coach.client.removed', { name }) });
    if (navigation.isFocused()) navigation.popTo('CoachArea');
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreOptions')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={name}
        actions={[
          {
            label: t('coach.client.viewProfile'),
            icon: CircleUserRound,
            onPress: () => navigation.navigate('UserProfile', { userId: client.id }),
          },
          {
            label: t('coach.client.remove'),
            icon: UserMinus,
            isDestructive: true,
            onPress: () => void confirmRemoval().catch(showFailureToast),
          },
        ]}
      />
    </>
  );
}
