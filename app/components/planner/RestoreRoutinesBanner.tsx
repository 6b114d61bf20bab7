import type { PlannerContext } from '@ironweek/core/planner/planner-context';
import { findRestoreOffer } from '@ironweek/core/planner/restore-offer';
import Undo2 from '@lucide/icons/icons/undo-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatList } from '../../locales/list-format';
import { useEntities } from '../../store/entities';
import { Banner } from '../common/Banner';
import { commitPlanChanges } from './commit-plan-changes';

/** Offers the routines that were adapted for an injury again, once that injury is resolved or deleted. */
export function RestoreRoutinesBanner({ context }: { context: PlannerContext }) {
  const { t } = useTranslation();
  const injuries = useEntities('injury');
  const offer = useMemo(() => findRestoreOffer(context, injuries), [context, injuries]);
  if (!offer) return null;

  const names = formatList(offer.originals.map(({ name }) => name).sort());
  const count = offer.originals.length;
  const exerciseNames = offer.exerciseIds.flatMap((exerciseId) => context.lookupExercise(exerciseId)?.name ?? []);
  return (
    <Banner
      tone="success"
      icon={Undo2}
      title={t('planner.restore.title', { names })}
      message={
        exerciseNames.length > 0 ? t('planner.restore.message', { exercises: formatList(exerciseNames) }) : undefined
      }
      action={{
        label: t('planner.restore.accept'),
        onPress: () => void commitPlanChanges(offer.acceptChanges, t('planner.restore.accepted', { names, count })),
      }}
      onDismiss={() => void commitPlanChanges(offer.declineChanges, t('planner.restore.declined'))}
    />
  );
}
