import type { PrivacySettings } from '@ironweek/core/community/profile';
import { previewSharedWorkout } from '@ironweek/core/community/shared-training';
import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import EyeOff from '@lucide/icons/icons/eye-off';
import Trophy from '@lucide/icons/icons/trophy';
import { useTranslation } from 'react-i18next';
import { usePersonalRecords } from '../../hooks/use-personal-records';
import { usePrivacySettings } from '../../services/api/people';
import { Banner } from '../common/Banner';
import { showCommunityFailure } from './community-errors';
import { RemovableAttachment } from './RemovableAttachment';
import { WorkoutSummaryCard } from './WorkoutSummaryCard';

/** The workout of a draft, with an offer to turn on each privacy setting that would keep a part of it from others. */
export function AttachedWorkout({ session, onRemove }: { session: SessionSummary; onRemove: () => void }) {
  const { t } = useTranslation();
  const { query, saveSettings } = usePrivacySettings();
  const privacy = query.data;
  const records = usePersonalRecords().recordsBySessionId.get(session.id) ?? [];
  const enableSetting = (setting: keyof PrivacySettings) =>
    saveSettings({ [setting]: true }).catch(showCommunityFailure);

  return (
    <>
      {privacy?.showWorkouts === false && (
        <Banner
          icon={EyeOff}
          title={t('community.composer.workoutsPrivateTitle')}
          message={t('community.composer.workoutsPrivateMessage')}
          action={{ label: t('community.composer.showWorkouts'), onPress: () => enableSetting('showWorkouts') }}
        />
      )}
      <RemovableAttachment removeLabel={t('community.composer.removeWorkout')} onRemove={onRemove}>
        <WorkoutSummaryCard workout={previewSharedWorkout(session)} records={privacy?.showPRs ? records : []} />
      </RemovableAttachment>
      {privacy?.showWorkouts && !privacy.showPRs && records.length > 0 && (
        <Banner
          tone="record"
          icon={Trophy}
          title={t('community.composer.recordsPrivateTitle')}
          message={t('community.composer.recordsPrivateMessage')}
          action={{ label: t('community.composer.showRecords'), onPress: () => enableSetting('showPRs') }}
        />
      )}
    </>
  );
}
