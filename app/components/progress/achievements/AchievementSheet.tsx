import type { WeightUnit } from '@ironweek/core/units/weight';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AchievementStatus } from '../../../hooks/use-achievements';
import { formatAchievementDescription, formatAchievementName } from '../../../locales/achievement-formats';
import { formatDate } from '../../../locales/date-formats';
import { spacing } from '../../../theme/tokens';
import { ImageShareSheet } from '../../common/ImageShareSheet';
import { Sheet } from '../../common/Sheet';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { AchievementBadge } from '../../records/AchievementBadge';
import { formatAchievementProgress } from './achievement-text';
import { AchievementProgressBar } from './AchievementProgressBar';

interface AchievementSheetProps {
  achievement: AchievementStatus;
  unit: WeightUnit;
  onClose: () => void;
}

/** Shares an unlocked achievement, or shows what a locked one requires. The sheet is open while mounted. */
export function AchievementSheet({ achievement, unit, onClose }: AchievementSheetProps) {
  const { t } = useTranslation();
  const { unlockDate } = achievement;
  const description = (
    <Column align="center" gap="xs" style={styles.description}>
      <AchievementBadge achievement={achievement} isLocked={!unlockDate} size={128} />
      <Text variant="title" align="center" style={styles.name}>
        {formatAchievementName(achievement, unit)}
      </Text>
      <Text color="textSecondary" align="center">
        {formatAchievementDescription(achievement, unit)}
      </Text>
    </Column>
  );

  if (unlockDate) {
    const title = t('progress.achievements.unlockedOn', { date: formatDate(unlockDate, 'withYear') });
    return (
      <ImageShareSheet title={title} date={unlockDate} onClose={onClose}>
        {description}
      </ImageShareSheet>
    );
  }
  return (
    <Sheet isOpen title={t('progress.achievements.locked')} onClose={onClose}>
      {description}
      <AchievementProgressBar achievement={achievement} />
      <Text variant="label" align="center">
        {formatAchievementProgress(achievement, unit)}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ description: { paddingVertical: spacing.md }, name: { marginTop: spacing.md } });
