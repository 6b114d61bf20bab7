import { useNavigation } from '@react-navigation/native';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAchievements } from '../../../hooks/use-achievements';
import { spacing } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { AchievementBadge } from '../../records/AchievementBadge';

/** Shows the highest unlocked tier of each metric, or its first tier while none is unlocked. */
export function AchievementsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const achievements = useAchievements();
  const unlocked = achievements.filter(({ unlockDate }) => unlockDate);
  const badges = achievements
    .filter(({ tier }) => tier === 0)
    .map((firstTier) => unlocked.filter(({ metric }) => metric === firstTier.metric).at(-1) ?? firstTier);
  return (
    <Card onPress={() => navigation.navigate('Achievements')} style={styles.card}>
      <Row gap="sm">
        <Row flex={1} wrap justify="space-between">
          <Text variant="heading">{t('progress.achievements.title')}</Text>
          <Text color="textSecondary">
            {t('progress.fraction', { value: unlocked.length, total: achievements.length })}
          </Text>
        </Row>
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      </Row>
      <Row justify="space-between">
        {badges.map((badge) => (
          <AchievementBadge key={badge.code} achievement={badge} isLocked={!badge.unlockDate} size={66} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
