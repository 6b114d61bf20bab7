import { annotateExercises } from '@ironweek/core/progress/session-detail';
import { sumSessions } from '@ironweek/core/progress/session-totals';
import type { PersonalRecord } from '@ironweek/core/records/schemas';
import type { Session } from '@ironweek/core/sessions/schemas';
import { summarizeSession } from '@ironweek/core/sessions/session-summary';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../locales/number-formats';
import { Card } from '../../common/Card';
import { Divider } from '../../common/Divider';
import { Column } from '../../common/Stack';
import { Stat } from '../../common/Stat';
import { Text } from '../../common/Text';
import { MusclesCard } from '../MusclesCard';
import { TotalsRow } from '../TotalsRow';
import type { DisplayOptions } from '../training-log';
import { PerformedExerciseCard } from './PerformedExerciseCard';

const TOTAL_FIELDS = ['durationSec', 'setCount', 'volumeKg'] as const;
const NO_RECORDS: readonly PersonalRecord[] = [];
/** Later exercises start outside the viewport, and render after the first paint. */
const FIRST_RENDER_EXERCISE_COUNT = 3;

interface SessionDetailProps {
  session: Session;
  /** The records that the session set. */
  records?: readonly PersonalRecord[];
  display: DisplayOptions;
  onSelectExercise?: (exerciseId: string) => void;
}

/** The totals, notes, sets and muscles of a session, as the children of a scrolling `Screen`. */
export function SessionDetail({ session, records = NO_RECORDS, display, onSelectExercise }: SessionDetailProps) {
  const { t } = useTranslation();
  const { unit, lookupExercise } = display;
  const summary = useMemo(() => summarizeSession(session, lookupExercise), [session, lookupExercise]);
  const exercises = useMemo(
    () => annotateExercises(session, records, lookupExercise),
    [session, records, lookupExercise],
  );
  const isFirstRenderDone = useDeferredValue(true, false);
  const totals = sumSessions([summary]);
  return (
    <>
      <Card>
        <Column gap="md">
          <TotalsRow
            totals={totals}
            fields={TOTAL_FIELDS.filter((field) => field === 'setCount' || totals[field] > 0)}
            unit={unit}
          >
            {records.length > 0 && (
              <Stat
                value={formatNumber(records.length)}
                label={t('progress.session.records', { count: records.length })}
                color="record"
              />
            )}
          </TotalsRow>
          {session.notes ? (
            <>
              <Divider />
              <Text>{session.notes}</Text>
            </>
          ) : null}
        </Column>
      </Card>
      {exercises.slice(0, isFirstRenderDone ? undefined : FIRST_RENDER_EXERCISE_COUNT).map((exercise, index) => (
        <PerformedExerciseCard key={index} exercise={exercise} display={display} onSelectExercise={onSelectExercise} />
      ))}
      {isFirstRenderDone &&
        summary.exercises.some(({ exerciseId }) => lookupExercise(exerciseId)?.primaryMuscles.length) && (
          <MusclesCard summaries={[summary]} lookupExercise={lookupExercise} />
        )}
    </>
  );
}
