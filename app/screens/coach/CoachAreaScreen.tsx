import { isEnrolledCoach } from '@ironweek/core/coach/links';
import { useMutation } from '@tanstack/react-query';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientList } from '../../components/coach/area/ClientList';
import { CoachEnrollment } from '../../components/coach/area/CoachEnrollment';
import { InviteCodeList } from '../../components/coach/area/InviteCodeList';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { showFailureToast } from '../../components/common/failure-toast';
import { Screen } from '../../components/common/Screen';
import { SectionTabs } from '../../components/common/SectionTabs';
import { createInviteCode } from '../../services/api/coach-area';
import { useUser } from '../../store/account';

const SECTIONS = ['clients', 'codes'] as const;

export function CoachAreaScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('clients');
  const { mutate, isPending } = useMutation({
    mutationFn: createInviteCode,
    onSuccess: () => setSection('codes'),
    onError: showFailureToast,
  });
  if (!isEnrolledCoach(user)) return <CoachEnrollment />;

  return (
    <Screen
      layout="fixed"
      header={<BackHeader title={t('coach.area.title')} />}
      footer={<Button icon={Plus} label={t('coach.codes.create')} isLoading={isPending} onPress={() => mutate()} />}
    >
      <SectionTabs
        label={t('coach.area.title')}
        sections={SECTIONS}
        getLabel={(name) => t(`coach.area.${name}`)}
        value={section}
        onChange={setSection}
      />
      {section === 'clients' ? <ClientList /> : <InviteCodeList />}
    </Screen>
  );
}
