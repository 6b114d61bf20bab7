import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { AchievementStatus } from '../../../hooks/use-achievements';
import { useWeightFormat } from '../../../hooks/use-weight-format';
import { formatAchievementName } from '../../../locales/achievement-formats';
import { formatDate } from '../../../locales/date-formats';
import { spacing } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { FlatPressable } from '../../common/FlatPressable';
import { SectionHeader } from '../../common/SectionHeader';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { AchievementBadge } from '../../records/AchievementBadge';
import { formatAchievementProgress } from './achievement-text';
import { AchievementProgressBar } from './AchievementProgressBar';

interface AchievementGroupProps {
  title: string;
  achievements: readonly AchievementStatus[];
  onSelect: (achievement: AchievementStatus) => void;
}

function AchievementTile({ achievement, onPress }: { achievement: AchievementStatus; onPress: () => void }) {
  const { unit } = useWeightFormat();
  const { t } = useTranslation();
  const name = formatAchievementName(achievement, unit);
  const date = achievement.unlockDate && formatDate(achievement.unlockDate, 'withYear');
  const status = date ? t('progress.achievements.unlockedOn', { date }) : formatAchievementProgress(achievement, unit);
  return (
    <FlatPressable aria-label={`${name}, ${status}`} onPress={onPress} style={styles.tile}>
      <AchievementBadge achievement={achievement} isLocked={!date} size={68} />
      <Text
        variant="label"
        color={date ? 'textPrimary' : 'textSecondary'}
        align="center"
        isFixedLayout
        style={styles.name}
      >
        {name}
      </Text>
      <Text variant="caption" color="textMuted" align="center" isFixedLayout>
        {date ?? status}
      </Text>
      {!date && (
        <Column style={styles.progress}>
          <AchievementProgressBar achievement={achievement} />
        </Column>
      )}
    </FlatPressable>
  );
}

/** The tiers of one metric, in three columns. */
export function AchievementGroup({ title, achievements, onSelect }: AchievementGroupProps) {
  return (
    <Column gap="sm">
      <SectionHeader title={title} />
      <Card padding="xs" style={styles.grid}>
        {achievements.map((achievement) => (
          <AchievementTile key={achievement.code} achievement={achievement} onPress={() => onSelect(achievement)} />
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { width: '33.33%', alignItems: 'center', paddingVertical: spacing.md },
  name: { marginTop: spacing.sm, fontSize: 13 },
  progress: { width: 64 },
});
