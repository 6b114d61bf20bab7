import type { AchievementProgress } from '@ironweek/core/achievements/achievements';
import { StyleSheet } from 'react-native';
import { formatAchievementName } from '../../../locales/achievement-formats';
import { spacing } from '../../../theme/tokens';
import { ProgressBar } from '../../common/ProgressBar';
import { ACHIEVEMENT_APPEARANCES } from '../../records/AchievementBadge';

export function AchievementProgressBar({ achievement }: { achievement: AchievementProgress }) {
  return (
    <ProgressBar
      label={formatAchievementName(achievement)}
      progress={achievement.fraction}
      color={ACHIEVEMENT_APPEARANCES[achievement.metric].tone}
      height={4}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({ bar: { alignSelf: 'stretch', marginTop: spacing.xs } });
