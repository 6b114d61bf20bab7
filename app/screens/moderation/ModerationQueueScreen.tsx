import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ModerationActionList } from '../../components/moderation/ModerationActionList';
import { ModerationCaseList } from '../../components/moderation/ModerationCaseList';
import { spacing } from '../../theme/tokens';

const SECTIONS = ['queue', 'suspensions', 'actions'] as const;

export function ModerationQueueScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('queue');
  return (
    <Screen layout="fixed" header={<BackHeader title={t('moderation.queue.title')} />}>
      <SegmentedControl
        role="tab"
        label={t('moderation.queue.title')}
        options={SECTIONS.map((value) => ({ value, label: t(`moderation.queue.sections.${value}`) }))}
        value={section}
        onChange={setSection}
        style={{ marginHorizontal: spacing.lg, marginBottom: spacing.md }}
      />
      {section === 'queue' ? <ModerationCaseList /> : <ModerationActionList key={section} list={section} />}
    </Screen>
  );
}
