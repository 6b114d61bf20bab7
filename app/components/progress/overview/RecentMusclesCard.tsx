import { addDays } from '@ironweek/core/dates/local-date';
import { filterSessionsByDate } from '@ironweek/core/progress/session-totals';
import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardMenu } from '../CardMenu';
import { MusclesCard } from '../MusclesCard';
import type { DisplayOptions } from '../training-log';

const DAY_COUNTS = [7, 30, 90] as const;

export function RecentMusclesCard({
  summaries,
  display,
}: {
  summaries: readonly SessionSummary[];
  display: DisplayOptions;
}) {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState<number>(DAY_COUNTS[0]);
  return (
    <MusclesCard
      summaries={filterSessionsByDate(summaries, addDays(display.today, 1 - dayCount), display.today)}
      lookupExercise={display.lookupExercise}
      action={
        <CardMenu
          title={t('progress.muscles.title')}
          options={DAY_COUNTS}
          value={dayCount}
          getLabel={(count) => t('progress.muscles.period', { count })}
          onChange={setDayCount}
        />
      }
    />
  );
}
