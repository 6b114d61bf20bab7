import { uniq } from 'es-toolkit/array';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';
import { AchievementGroup } from '../../components/progress/achievements/AchievementGroup';
import { AchievementSheet } from '../../components/progress/achievements/AchievementSheet';
import { useAchievements, type AchievementStatus } from '../../hooks/use-achievements';
import { useWeightFormat } from '../../hooks/use-weight-format';

/** Later groups start outside the viewport, and render after the first paint. */
const FIRST_RENDER_GROUP_COUNT = 2;

export function AchievementsScreen() {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  const achievements = useAchievements();
  const [selectedAchievement, setSelectedAchievement] = useState<AchievementStatus | null>(null);
  const metrics = uniq(achievements.map(({ metric }) => metric));
  const groupCount = useDeferredValue(metrics.length, FIRST_RENDER_GROUP_COUNT);
  const subtitle = t('progress.achievements.unlockedCount', {
    value: achievements.filter(({ unlockDate }) => unlockDate).length,
    total: achievements.length,
  });
  return (
    <Screen header={<BackHeader title={t('progress.achievements.title')} subtitle={subtitle} />}>
      {metrics.slice(0, groupCount).map((metric) => (
        <AchievementGroup
          key={metric}
          title={t(`progress.achievements.groups.${metric}`)}
          achievements={achievements.filter((achievement) => achievement.metric === metric)}
          onSelect={setSelectedAchievement}
        />
      ))}
      {selectedAchievement && (
        <AchievementSheet achievement={selectedAchievement} unit={unit} onClose={() => setSelectedAchievement(null)} />
      )}
    </Screen>
  );
}
