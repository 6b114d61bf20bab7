import { listRecentRecords } from '@ironweek/core/progress/recent-records';
import { useNavigation } from '@react-navigation/native';
import { maxBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AchievementStatus } from '../../../hooks/use-achievements';
import { useWeightFormat } from '../../../hooks/use-weight-format';
import { formatAchievementName } from '../../../locales/achievement-formats';
import { spacing } from '../../../theme/tokens';
import { Button } from '../../common/Button';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { SectionHeader } from '../../common/SectionHeader';
import { AchievementBadge } from '../../records/AchievementBadge';
import { formatAchievementProgress } from '../achievements/achievement-text';
import { AchievementProgressBar } from '../achievements/AchievementProgressBar';
import { OwnSessionCard } from '../history/OwnSessionCard';
import { RecentRecordRow } from '../records/RecentRecordRow';
import type { TrainingLog } from '../training-log';

const RECORD_LIMIT = 4;
const SESSION_LIMIT = 3;

function LinkedHeader({ title, linkLabel, onPress }: { title: string; linkLabel: string; onPress: () => void }) {
  const { t } = useTranslation();
  const link = (
    <Button
      variant="ghost"
      tone="accent"
      size="medium"
      label={t('progress.seeAll')}
      aria-label={linkLabel}
      onPress={onPress}
      style={styles.link}
    />
  );
  return <SectionHeader title={title} action={link} />;
}

/** The user's latest records and sessions, and the achievement that is nearest to unlocking. */
export function RecentActivity({
  log,
  achievements,
}: {
  log: TrainingLog;
  achievements: readonly AchievementStatus[];
}) {
  const { unit } = useWeightFormat();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = listRecentRecords(log.history.currentRecords).slice(0, RECORD_LIMIT);
  const summaries = log.history.summaries.slice(-SESSION_LIMIT).reverse();
  const nextAchievement = maxBy(
    achievements.filter(({ unlockDate }) => !unlockDate),
    ({ fraction }) => fraction,
  );
  return (
    <>
      {records.length > 0 && (
        <>
          <LinkedHeader
            title={t('progress.overview.recentRecords')}
            linkLabel={t('progress.overview.allRecords')}
            onPress={() => navigation.navigate('PersonalRecords')}
          />
          <ListGroup>
            {records.map((record) => (
              <RecentRecordRow
                key={record.exerciseId}
                record={record}
                display={log.display}
                onSelectExercise={log.onSelectExercise}
              />
            ))}
          </ListGroup>
        </>
      )}
      {nextAchievement && (
        <ListGroup title={t('progress.achievements.next')}>
          <ListRow
            leading={<AchievementBadge achievement={nextAchievement} size={48} isLocked />}
            title={formatAchievementName(nextAchievement, unit)}
            subtitle={<AchievementProgressBar achievement={nextAchievement} />}
            value={formatAchievementProgress(nextAchievement, unit)}
            onPress={() => navigation.navigate('Achievements')}
          />
        </ListGroup>
      )}
      <LinkedHeader
        title={t('workout.records.recentSessions')}
        linkLabel={t('progress.overview.allWorkouts')}
        onPress={() => navigation.navigate('History')}
      />
      {summaries.map((summary) => (
        <OwnSessionCard key={summary.id} summary={summary} log={log} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -spacing.md, paddingHorizontal: 0 } });
