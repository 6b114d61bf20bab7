import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { PlanPreview } from '../../components/planner/PlanPreview';
import { TrainingProfilePills } from '../../components/routines/TrainingProfilePills';
import { useWeekSuggestion } from '../../hooks/use-week-suggestion';
import type { ScreenProps } from '../../navigation/param-lists';
import { useEntities } from '../../store/entities';

export function PlanWeekScreen({ navigation }: ScreenProps<'PlanWeek'>) {
  const { t } = useTranslation();
  const suggestion = useWeekSuggestion();
  const hasPlan = useEntities('planVersion').length > 0;

  async function applyPlan() {
    if (await suggestion.saveWeek(t('planner.toast.planApplied'))) navigation.popToTop();
  }

  return (
    <Screen
      header={<BackHeader title={t('planner.planWeek.title')} />}
      footer={
        <Button
          label={t('planner.planWeek.apply')}
          disabled={suggestion.week.dayCount === 0}
          isLoading={suggestion.isApplying}
          onPress={applyPlan}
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
