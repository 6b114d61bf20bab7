import type { InjuryWarningDetails } from '@ironweek/core/injuries/injury-warning';
import type { RoutineFields } from '@ironweek/core/routines/schemas';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import UserCheck from '@lucide/icons/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { PressableScale } from '../common/PressableScale';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { InjuryWarning } from '../injuries/InjuryWarning';
import { RoutineSummary } from './RoutineSummary';

interface RoutineCardProps {
  routine: RoutineFields;
  /** Lines beside `footerAction`, such as the plan days and the last workout. */
  captions: readonly string[];
  warning?: InjuryWarningDetails | null;
  statusBadge?: ReactNode;
  footerAction?: ReactNode;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function RoutineCard({
  routine,
  captions,
  warning = null,
  statusBadge,
  footerAction,
  onPress,
  onOpenMenu,
}: RoutineCardProps) {
  const { t } = useTranslation();
  const { name, items } = routine;
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <PressableScale accessibilityHint={t('routines.edit')} onPress={onPress}>
        <RoutineSummary name={name} items={items} hasCornerAction>
          {routine.assignedByCoachId ? <Badge tone="accent" icon={UserCheck} label={t('routines.fromCoach')} /> : null}
          <InjuryWarning warning={warning} />
        </RoutineSummary>
      </PressableScale>
      <IconButton icon={Ellipsis} label={t('routines.optionsFor', { name })} onPress={onOpenMenu} style={styles.menu} />
      <Row gap="sm">
        <Column flex={1}>
          {captions.map((caption) => (
            <Text key={caption} variant="caption" color="textSecondary">
              {caption}
            </Text>
          ))}
        </Column>
        {statusBadge}
        {footerAction}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  menu: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
