import type { CoachLink } from '@ironweek/core/coach/links';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { CoachIdentity } from '../../components/coach/link/CoachIdentity';
import { PrivacyNote } from '../../components/coach/link/PrivacyNote';
import { ScopeToggles } from '../../components/coach/link/ScopeToggles';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { requestConfirmation } from '../../components/common/confirmation';
import { showFailureToast } from '../../components/common/failure-toast';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { showToast } from '../../components/common/toast';
import { formatInstantDate } from '../../locales/date-formats';
import { disconnectCoach, useConsentMutation } from '../../services/api/coach-link';
import { useIsOnline } from '../../store/sync-status';

export function ConnectionSettings({ link }: { link: CoachLink }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { coach, coachId, consentedAt } = link;
  const name = coach.displayName;
  const consent = useConsentMutation(showFailureToast);
  const disconnection = useMutation({
    mutationFn: disconnectCoach,
    onError: showFailureToast,
    onSuccess() {
      showToast({ message: t('coach.connection.disconnected', { name }) });
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  async function confirmDisconnection() {
    const isConfirmed = await requestConfirmation({
      title: t('coach.connection.confirmTitle', { name }),
      message: t('coach.connection.confirmMessage'),
      confirmLabel: t('coach.connection.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed) disconnection.mutate();
  }

  const footer = (
    <Button
      variant="secondary"
      tone="error"
      label={t('coach.connection.disconnect')}
      isLoading={disconnection.isPending}
      onPress={confirmDisconnection}
    />
  );
  return (
    <Screen header={<BackHeader title={t('coach.connection.title')} />} footer={footer}>
      {!isOnline && <OfflineBanner message={t('coach.connection.offline')} />}
      <CoachIdentity
        coach={coach}
        caption={consentedAt && t('coach.connection.since', { date: formatInstantDate(consentedAt) })}
      />
      <ScopeToggles
        link={link}
        scopes={consent.isPending ? consent.variables.scopes : link.scopes}
        onChange={(scopes) => consent.mutate({ coachId, scopes })}
      />
      <PrivacyNote text={t('coach.connection.privacy')} />
    </Screen>
  );
}
