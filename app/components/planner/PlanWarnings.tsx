import { CATALOG_EXERCISES } from '@ironweek/catalog/exercises/exercise-catalog';
import type { PlanWarning } from '@ironweek/core/planner/plan-warnings';
import type { PlannerContext } from '@ironweek/core/planner/planner-context';
import { findWarningFix } from '@ironweek/core/planner/warning-fixes';
import { appendToName, createUniqueName } from '@ironweek/core/routines/routine-name';
import type { RoutineFields } from '@ironweek/core/routines/schemas';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrainingProfile } from '../../hooks/use-training-profile';
import { i18n } from '../../locales/i18n';
import { generateId, getEntities } from '../../store/entities';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { commitPlanChanges } from './commit-plan-changes';
import { describeAppliedFix, describeWarning, getFixLabel } from './warning-text';

interface PlanWarningsProps {
  context: PlannerContext;
  warnings: readonly PlanWarning[];
}

const COLLAPSED_WARNING_COUNT = 2;

function createCopyIdentity({ name }: RoutineFields) {
  const suffix = ` ${i18n.t('planner.fixes.adaptedSuffix')}`;
  return {
    id: generateId(),
    name: createUniqueName(name.includes(suffix) ? name : appendToName(name, suffix), getEntities('routine')),
  };
}

export function PlanWarnings({ context, warnings }: PlanWarningsProps) {
  const { t } = useTranslation();
  const profile = useTrainingProfile();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = useMemo(
    () =>
      warnings.slice(0, isExpanded ? undefined : COLLAPSED_WARNING_COUNT).map((warning) => ({
        warning,
        fix: findWarningFix({ ...context, exercises: CATALOG_EXERCISES, profile, createCopyIdentity }, warning),
      })),
    [context, profile, warnings, isExpanded],
  );
  return (
    <>
      {entries.map(({ warning, fix }) => (
        <Banner
          key={`${warning.kind}-${warning.days[0]?.date}`}
          tone={warning.kind === 'injury' && warning.status === 'recovering' ? 'accent' : 'warning'}
          title={describeWarning(warning)}
          action={
            fix && {
              label: getFixLabel(fix),
              onPress: () => void commitPlanChanges(fix.changes, describeAppliedFix(fix)),
            }
          }
        />
      ))}
      {warnings.length > entries.length && (
        <Button
          variant="ghost"
          size="medium"
          label={t('planner.warnings.showMore', { count: warnings.length - entries.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
