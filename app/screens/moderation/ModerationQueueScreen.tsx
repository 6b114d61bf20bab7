import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';
import { SectionTabs } from '../../components/common/SectionTabs';
import { ModerationActionList } from '../../components/moderation/ModerationActionList';
import { ModerationCaseList } from '../../components/moderation/ModerationCaseList';

const SECTIONS = ['queue', 'suspensions', 'actions'] as const;

export function ModerationQueueScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('queue');
  return (
    <Screen layout="fixed" header={<BackHeader title={t('moderation.queue.title')} />}>
      <SectionTabs
        label={t('moderation.queue.title')}
        sections={SECTIONS}
        getLabel={(name) => t(`moderation.queue.sections.${name}`)}
        value={section}
        onChange={setSection}
      />
      {section === 'queue' ? <ModerationCaseList /> : <ModerationActionList key={section} list={section} />}
    </Screen>
  );
}
