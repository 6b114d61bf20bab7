import { useNavigation } from '@react-navigation/native';
import type { LucideIconData } from '@lucide/icons';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import Flame from '@lucide/icons/icons/flame';
import Trophy from '@lucide/icons/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePersonalRecords } from '../../../hooks/use-personal-records';
import { useStreak } from '../../../hooks/use-streak';
import { formatNumber } from '../../../locales/number-formats';
import type { Tone } from '../../../theme/themes';
import { spacing } from '../../../theme/tokens';
import { Divider } from '../../common/Divider';
import { Icon } from '../../common/Icon';
import { ListGroup } from '../../common/ListGroup';
import { PressableScale } from '../../common/PressableScale';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { ActivityGrid } from './ActivityGrid';

interface TotalButtonProps {
  icon: LucideIconData;
  tone: Tone;
  count: number;
  label: string;
  onPress: () => void;
}

function TotalButton({ icon, tone, count, label, onPress }: TotalButtonProps) {
  return (
    <PressableScale onPress={onPress} style={styles.total}>
      <Row gap="xs">
        <Icon icon={icon} color={tone} size={18} />
        <Text variant="value" isFixedLayout>
          {formatNumber(count)}
        </Text>
      </Row>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </PressableScale>
  );
}

export function TrainingTotalsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const streak = useStreak();
  const { summaries, records } = usePersonalRecords();
  return (
    <ListGroup>
      <Row align="stretch">
        <TotalButton
          icon={Flame}
          tone="streak"
          count={streak.current}
          label={t('account.profile.streak')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Train', params: { section: 'plan' } })}
        />
        <Divider isVertical inset={spacing.lg} />
        <TotalButton
          icon={Dumbbell}
          tone="accent"
          count={summaries.length}
          label={t('account.profile.workouts', { count: summaries.length })}
          onPress={() => navigation.navigate('History')}
        />
        <Divider isVertical inset={spacing.lg} />
        <TotalButton
          icon={Trophy}
          tone="record"
          count={records.length}
          label={t('account.profile.records', { count: records.length })}
          onPress={() => navigation.navigate('PersonalRecords')}
        />
      </Row>
      <ActivityGrid />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.lg },
});
