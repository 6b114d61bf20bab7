import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StepHeading } from '../../components/common/StepHeading';
import { ApplyWeekButton } from '../../components/planner/ApplyWeekButton';
import { PlanPreview } from '../../components/planner/PlanPreview';
import { useWeekSuggestion } from '../../hooks/use-week-suggestion';

interface FirstPlanStepProps {
  header: ReactNode;
  /** Called once the plan is saved or declined. */
  onDone: () => void;
}

/** The last step of onboarding. Its plan starts with a workout today. */
export function FirstPlanStep({ header, onDone }: FirstPlanStepProps) {
  const { t } = useTranslation();
  const suggestion = useWeekSuggestion();

  return (
    <Screen header={header} footer={<ApplyWeekButton suggestion={suggestion} onApplied={onDone} />}>
      <StepHeading title={t('planner.planWeek.previewTitle')} subtitle={t('planner.planWeek.previewSubtitle')} />
      <PlanPreview suggestion={suggestion} />
      <Button variant="ghost" size="medium" label={t('planner.planWeek.skip')} onPress={onDone} />
    </Screen>
  );
}
