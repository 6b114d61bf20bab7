import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { ApplyWeekButton } from '../../components/planner/ApplyWeekButton';
import { PlanPreview } from '../../components/planner/PlanPreview';
import { TrainingProfilePills } from '../../components/routines/TrainingProfilePills';
import { useWeekSuggestion } from '../../hooks/use-week-suggestion';
import type { ScreenProps } from '../../navigation/param-lists';
import { useEntities } from '../../store/entities';

export function PlanWeekScreen({ navigation }: ScreenProps<'PlanWeek'>) {
  const { t } = useTranslation();
  const suggestion = useWeekSuggestion();
  const hasPlan = useEntities('planVersion').length > 0;

  return (
    <Screen
      header={<BackHeader title={t('planner.planWeek.title')} />}
      footer={
        <ApplyWeekButton
          suggestion={suggestion}
          undoMessage={t('planner.toast.planApplied')}
          onApplied={() => navigation.popToTop()}
        />
      }
    >
      <TrainingProfilePills />
      <PlanPreview suggestion={suggestion} />
      {hasPlan && (
        <Text variant="caption" color="textSecondary">
          {t('planner.planWeek.replaceNote')}
        </Text>
      )}
    </Screen>
  );
}
