import { ACHIEVEMENT_DEFINITIONS } from '@ironweek/core/achievements/achievements';
import type { PublicProfile } from '@ironweek/core/community/profile';
import { uniqBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWeightFormat } from '../../hooks/use-weight-format';
import { formatAchievementName } from '../../locales/achievement-formats';
import { formatRelativeDate } from '../../locales/date-formats';
import { formatRecordParts } from '../../locales/record-formats';
import { formatWorkoutTotals } from '../../locales/set-formats';
import { useToday } from '../../store/today';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { Column, Row } from '../common/Stack';
import { Stat } from '../common/Stat';
import { Text } from '../common/Text';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';
import { AchievementBadge } from '../records/AchievementBadge';
import { getSharedExerciseName, getWorkoutName } from './workout-text';

/** The records, achievements and workouts that a profile shares. A section without entries is left out. */
export function ProfileHighlights({ profile }: { profile: PublicProfile }) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  const today = useToday();
  const { personalRecords = [], achievements = [], workouts = [] } = profile;
  const unlocked = ACHIEVEMENT_DEFINITIONS.filter(({ code }) => achievements.some((entry) => entry.code === code));
  const highestTiers = uniqBy(
    unlocked.sort((first, second) => second.tier - first.tier),
    ({ metric }) => metric,
  );

  return (
    <>
      {personalRecords.length > 0 && (
        <Column gap="sm">
          <SectionHeader title={t('community.profile.records')} />
          <Row gap="sm" align="stretch">
            {personalRecords.map((record) => (
              <Card key={record.exerciseId} accessible padding="sm" style={styles.tile}>
                <ExerciseThumbnail exerciseId={record.exerciseId} size={56} style={styles.figure} />
                <Stat align="center" color="record" {...formatRecordParts(record.kind, record.value, unit)} />
                <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
                  {getSharedExerciseName(record)}
                </Text>
              </Card>
            ))}
          </Row>
        </Column>
      )}
      {highestTiers.length > 0 && (
        <Column gap="sm">
          <SectionHeader title={t('community.profile.achievements')} />
          <Card padding="md" style={styles.badges}>
            {highestTiers.map((achievement) => (
              <Column key={achievement.code} gap="xs" style={styles.tile}>
                <AchievementBadge achievement={achievement} size={44} />
                <Text variant="caption" color="textSecondary" align="center" isFixedLayout>
                  {formatAchievementName(achievement, unit)}
                </Text>
              </Column>
            ))}
          </Card>
        </Column>
      )}
      {workouts.length > 0 && (
        <ListGroup title={t('community.profile.workouts')}>
          {workouts.map((workout, index) => (
            <ListRow
              key={index}
              title={getWorkoutName(workout)}
              subtitle={formatWorkoutTotals(workout, unit)}
              value={formatRelativeDate(workout.date, today)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center' },
  figure: { backgroundColor: 'transparent' },
  badges: { flexDirection: 'row', gap: spacing.xs },
});
