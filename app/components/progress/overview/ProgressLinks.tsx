import type { RecordHistory } from '@ironweek/core/records/record-history';
import { useNavigation } from '@react-navigation/native';
import Award from '@lucide/icons/icons/award';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import Trophy from '@lucide/icons/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AchievementStatus } from '../../../hooks/use-achievements';
import { formatNumber } from '../../../locales/number-formats';
import { spacing } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';

interface ProgressLinksProps {
  history: RecordHistory;
  achievements: readonly AchievementStatus[];
}

/** The tiles that open the history, the records and the achievements, each with its count. */
export function ProgressLinks({ history, achievements }: ProgressLinksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unlockedCount = achievements.filter(({ unlockDate }) => unlockDate).length;
  const links = [
    { route: 'History', name: 'history', icon: CalendarDays, color: 'accent', count: history.summaries.length },
    { route: 'PersonalRecords', name: 'records', icon: Trophy, color: 'record', count: history.records.length },
    { route: 'Achievements', name: 'achievements', icon: Award, color: 'success', count: unlockedCount },
  ] as const;
  return (
    <Row gap="sm" align="stretch">
      {links.map(({ route, name, icon, color, count }) => (
        <Card
          key={route}
          aria-label={`${t(`progress.${name}.title`)}, ${formatNumber(count)}`}
          padding="md"
          onPress={() => navigation.navigate(route)}
          style={styles.tile}
        >
          <Row gap="sm">
            <Icon icon={icon} color={color} size={18} />
            <Text variant="heading" weight="bold" isFixedLayout>
              {formatNumber(count)}
            </Text>
          </Row>
          <Text color="textSecondary" weight="medium" numberOfLines={1} isFixedLayout style={styles.title}>
            {t(`progress.${name}.title`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexShrink: 1, gap: spacing.xs }, title: { fontSize: 13 } });
