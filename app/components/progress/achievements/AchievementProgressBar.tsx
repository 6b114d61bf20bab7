import type { AchievementProgress } from '@ironweek/core/achievements/achievements';
import { StyleSheet } from 'react-native';
import { useWeightFormat } from '../../../hooks/use-weight-format';
import { formatAchievementName } from '../../../locales/achievement-formats';
import { spacing } from '../../../theme/tokens';
import { ProgressBar } from '../../common/ProgressBar';
import { ACHIEVEMENT_APPEARANCES } from '../../records/AchievementBadge';

export function AchievementProgressBar({ achievement }: { achievement: AchievementProgress }) {
  const { unit } = useWeightFormat();
  return (
    <ProgressBar
      label={formatAchievementName(achievement, unit)}
      progress={achievement.fraction}
      color={ACHIEVEMENT_APPEARANCES[achievement.metric].tone}
      height={4}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({ bar: { alignSelf: 'stretch', marginTop: spacing.xs } });
