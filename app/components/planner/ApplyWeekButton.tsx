import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WeekSuggestionState } from '../../hooks/use-week-suggestion';
import { Button } from '../common/Button';

interface ApplyWeekButtonProps {
  suggestion: WeekSuggestionState;
  undoMessage?: string;
  onApplied: () => void;
}

export function ApplyWeekButton({ suggestion, undoMessage, onApplied }: ApplyWeekButtonProps) {
  const { t } = useTranslation();
  const [isApplying, setIsApplying] = useState(false);

  async function applyPlan() {
    setIsApplying(true);
    if (await suggestion.saveWeek(undoMessage)) onApplied();
    setIsApplying(false);
  }

  return (
    <Button
      label={t('planner.planWeek.apply')}
      disabled={suggestion.week.dayCount === 0}
      isLoading={isApplying}
      onPress={applyPlan}
    />
  );
}
