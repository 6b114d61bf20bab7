import { ACHIEVEMENT_DEFINITIONS } from '@ironweek/core/achievements/achievements';
import { useNavigation } from '@react-navigation/native';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import Flame from '@lucide/icons/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWeightFormat } from '../../../hooks/use-weight-format';
import { formatAchievementName } from '../../../locales/achievement-formats';
import { formatNumber, formatSignedNumber } from '../../../locales/number-formats';
import type { WorkoutResult } from '../../../store/finish-workout';
import { spacing } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { IconTile } from '../../common/IconTile';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { AchievementBadge } from '../../records/AchievementBadge';

const EMBLEM_SIZE = 40;

function Tile({
  emblem,
  note,
  title,
  caption,
}: {
  emblem: ReactNode;
  note?: ReactNode;
  title: string;
  caption?: string;
}) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Achievements')} style={styles.tile}>
      <Row justify="space-between" style={styles.top}>
        {emblem}
        {note}
      </Row>
      <Text variant="heading">{title}</Text>
      {caption && (
        <Text color="textSecondary" style={styles.caption}>
          {caption}
        </Text>
      )}
    </Card>
  );
}

/** The streak and the new achievements. The session count fills the grid's last cell when it would be empty. */
export function MilestoneTiles({
  result: { streak, streakGain, achievements, sessionCount },
}: {
  result: WorkoutResult;
}) {
  const { unit } = useWeightFormat();
  const { t } = useTranslation();
  const nextAchievement = ACHIEVEMENT_DEFINITIONS.find(
    ({ metric, threshold }) => metric === 'sessionCount' && threshold > sessionCount,
  );
  const streakCaption =
    streak.current < streak.longest
      ? t('workout.celebration.longestStreak', { count: streak.longest })
      : t(streak.current > 1 ? 'workout.celebration.longestYet' : 'workout.celebration.streakStarted');

  return (
    <Row wrap gap="md" align="stretch">
      <Tile
        emblem={<IconTile icon={Flame} tone="streak" size={EMBLEM_SIZE} />}
        note={
          streakGain > 0 && (
            <Text variant="value" color="streak">
              {formatSignedNumber(streakGain)}
            </Text>
          )
        }
        title={t('workout.celebration.streak', { count: streak.current })}
        caption={streakCaption}
      />
      {achievements.map((achievement) => (
        <Tile
          key={achievement.code}
          emblem={<AchievementBadge achievement={achievement} size={EMBLEM_SIZE} />}
          note={
            <Text variant="caption" weight="semibold" color="accent" isFixedLayout>
              {t('workout.celebration.unlocked')}
            </Text>
          }
          title={formatAchievementName(achievement, unit)}
          caption={t('workout.celebration.newAchievement')}
        />
      ))}
      {achievements.length % 2 === 0 && (
        <Tile
          emblem={<IconTile icon={Dumbbell} tone="accent" size={EMBLEM_SIZE} />}
          title={t('workout.celebration.sessionNumber', { number: formatNumber(sessionCount) })}
          caption={
            nextAchievement &&
            t('workout.celebration.nextAchievement', {
              count: nextAchievement.threshold - sessionCount,
              threshold: nextAchievement.threshold,
            })
          }
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  top: { marginBottom: spacing.md },
  caption: { fontSize: 13 },
});
