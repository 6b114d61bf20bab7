import type { LocalDate } from '@ironweek/core/dates/local-date';
import { findTimeOff } from '@ironweek/core/planner/day-plan';
import type { PlannerContext } from '@ironweek/core/planner/planner-context';
import { findNextWorkout, type DayView } from '@ironweek/core/planner/week-view';
import { useNavigation } from '@react-navigation/native';
import Sparkles from '@lucide/icons/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { formatDate, formatRelativeDate } from '../../locales/date-formats';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Column } from '../common/Stack';
import { SessionLink } from '../planner/SessionLink';
import { RoutineThumbnail } from '../routines/RoutineThumbnail';
import { ImportHistoryButton } from '../transfer/ImportHistoryButton';
import { HeroCard } from './HeroCard';

interface FreeDayCardProps {
  context: PlannerContext;
  day: DayView;
  onOpenMenu: () => void;
  onChooseWorkout: () => void;
  onSelectDate: (date: LocalDate) => void;
}

/** Today's card when no workout is left to do: it is finished, or the day is rest, time off or unplanned. */
export function FreeDayCard({ context, day, onOpenMenu, onChooseWorkout, onSelectDate }: FreeDayCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = day.state === 'done' || day.state === 'rest' || day.state === 'time_off' ? day.state : 'unplanned';
  const nextDay = findNextWorkout(context);
  const endDate = formatDate(findTimeOff(context.plan, day.date)?.endDate ?? day.date, 'long');
  const needsPlan = !nextDay && state !== 'time_off';
  return (
    <HeroCard
      overline={t(`today.${state}.overline`)}
      overlineColor={state === 'done' ? 'success' : 'accent'}
      title={t(`today.${state}.title`)}
      subtitle={t(`today.${state}.message`, { endDate })}
      onOpenMenu={onOpenMenu}
    >
      <Column gap="sm">
        {day.sessions.map((session) => (
          <SessionLink key={session.id} session={session} />
        ))}
        {nextDay?.routine && (
          <Card tone="raised" padding="none">
            <ListRow
              leading={<RoutineThumbnail items={nextDay.routine.items} />}
              title={t('today.nextWorkout', { name: nextDay.routine.name })}
              subtitle={formatRelativeDate(nextDay.date, day.date, 'long')}
              onPress={() => onSelectDate(nextDay.date)}
            />
          </Card>
        )}
        {needsPlan && (
          <Button
            variant={state === 'done' ? 'tinted' : 'primary'}
            icon={Sparkles}
            label={t('planner.planWeek.title')}
            onPress={() => navigation.navigate('PlanWeek')}
          />
        )}
        {state !== 'done' && (
          <Button
            variant="secondary"
            size="medium"
            label={t(state === 'unplanned' ? 'today.chooseWorkout' : 'today.trainAnyway')}
            onPress={onChooseWorkout}
          />
        )}
        {needsPlan && context.sessionsByDate.size === 0 && <ImportHistoryButton />}
      </Column>
    </HeroCard>
  );
}
