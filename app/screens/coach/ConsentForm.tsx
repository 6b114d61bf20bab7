import { formatInviteCode } from '@ironweek/core/coach/invite-codes';
import { PRESELECTED_SCOPES, type CoachLink } from '@ironweek/core/coach/links';
import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit/function';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getFirstName } from '../../components/coach/coach-text';
import { CoachIdentity } from '../../components/coach/link/CoachIdentity';
import { LinkHeading } from '../../components/coach/link/LinkHeading';
import { PrivacyNote } from '../../components/coach/link/PrivacyNote';
import { ScopeToggles } from '../../components/coach/link/ScopeToggles';
import { BackHeader } from '../../components/common/BackHeader';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { Column } from '../../components/common/Stack';
import { showToast } from '../../components/common/toast';
import { useConsentMutation } from '../../services/api/coach-link';
import { getErrorMessage } from '../../services/api/error-message';
import { useIsOnline } from '../../store/sync-status';

/** Declining sends nothing, so the link keeps awaiting consent. */
export function ConsentForm({ link }: { link: CoachLink }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [scopes, setScopes] = useState(PRESELECTED_SCOPES);
  const name = getFirstName(link.coach);
  const { mutate, isPending, error } = useConsentMutation(noop, () =>
    showToast({ message: t('coach.consent.connected', { name }), tone: 'success' }),
  );

  // The buttons scroll with the content, so that a small screen shows every switch before them.
  const buttons = (
    <Column gap="sm" style={styles.buttons}>
      {error && <Banner tone="error" title={getErrorMessage(error)} />}
      <Button
        label={t('coach.consent.agree')}
        isLoading={isPending}
        onPress={() => mutate({ coachId: link.coachId, scopes })}
      />
      <Button
        variant="ghost"
        size="medium"
        label={t('common.notNow')}
        disabled={isPending}
        onPress={() => navigation.goBack()}
      />
    </Column>
  );
  return (
    <Screen header={<BackHeader title={t('coach.code.title')} />}>
      {!isOnline && <OfflineBanner />}
      <CoachIdentity
        coach={link.coach}
        caption={t('coach.consent.coachWithCode', { code: formatInviteCode(link.code) })}
      />
      <LinkHeading title={t('coach.consent.heading')} message={t('coach.consent.intro', { name })} />
      <ScopeToggles link={link} scopes={scopes} onChange={setScopes} />
      <PrivacyNote text={t('coach.consent.privacy')} />
      {buttons}
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: 'auto' } });
