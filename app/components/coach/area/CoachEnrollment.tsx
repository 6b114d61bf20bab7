import { useMutation } from '@tanstack/react-query';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import Ticket from '@lucide/icons/icons/ticket';
import TrendingUp from '@lucide/icons/icons/trending-up';
import Users from '@lucide/icons/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { enrollAsCoach } from '../../../services/api/coach-area';
import { spacing } from '../../../theme/tokens';
import { BackHeader } from '../../common/BackHeader';
import { Button } from '../../common/Button';
import { showFailureToast } from '../../common/failure-toast';
import { IconTile } from '../../common/IconTile';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { Screen } from '../../common/Screen';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';

const STEPS = [
  { name: 'invite', icon: Ticket },
  { name: 'follow', icon: TrendingUp },
  { name: 'assign', icon: ClipboardList },
] as const;

/** The Coach area of a user who has not enrolled. */
export function CoachEnrollment() {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({ mutationFn: enrollAsCoach, onError: showFailureToast });
  return (
    <Screen
      header={<BackHeader title={t('coach.area.title')} />}
      footer={<Button label={t('coach.enrollment.enroll')} isLoading={isPending} onPress={() => mutate()} />}
    >
      <Column align="center" gap="sm" style={styles.introduction}>
        <IconTile icon={Users} tone="accent" size={72} />
        <Text role="heading" variant="title" align="center">
          {t('coach.enrollment.heading')}
        </Text>
        <Text variant="bodyLarge" color="textSecondary" align="center">
          {t('coach.enrollment.intro')}
        </Text>
      </Column>
      <ListGroup>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone="accent" />}
            title={t(`coach.enrollment.steps.${name}.title`)}
            subtitle={t(`coach.enrollment.steps.${name}.description`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { paddingVertical: spacing.lg } });
