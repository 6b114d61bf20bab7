import { listInjuredAreas } from '@ironweek/core/injuries/injury-warning';
import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array';
import Bandage from '@lucide/icons/icons/bandage';
import CalendarOff from '@lucide/icons/icons/calendar-off';
import Sparkles from '@lucide/icons/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntities } from '../../store/entities';
import { useToday } from '../../store/today';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { formatBodyAreas } from '../injuries/injury-text';
import { TimeOffRow } from './TimeOffRow';
import { TimeOffSheet } from './TimeOffSheet';

/** Links to "Plan my week", time off and injuries. */
export function PlanTools() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const injuredAreas = listInjuredAreas(useEntities('injury'), 'active');
  const upcomingTimeOff = sortBy(
    useEntities('timeOff').filter(({ endDate }) => endDate >= today),
    ['startDate'],
  );
  const [isAddingTimeOff, setIsAddingTimeOff] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Sparkles}
          title={t('planner.planWeek.title')}
          subtitle={t('planner.planWeek.description')}
          onPress={() => navigation.navigate('PlanWeek')}
        />
        <ListRow
          icon={CalendarOff}
          title={t('planner.timeOff.title')}
          subtitle={t('planner.timeOff.description')}
          onPress={() => setIsAddingTimeOff(true)}
        />
        {upcomingTimeOff.map((timeOff) => (
          <TimeOffRow key={timeOff.id} timeOff={timeOff} />
        ))}
        <ListRow
          icon={Bandage}
          title={t('injuries.title')}
          subtitle={
            injuredAreas.length > 0
              ? t('planner.injuries.active', { areas: formatBodyAreas(injuredAreas) })
              : t('planner.injuries.none')
          }
          onPress={() => navigation.navigate('Injuries')}
        />
      </ListGroup>
      {isAddingTimeOff && <TimeOffSheet onClose={() => setIsAddingTimeOff(false)} />}
    </>
  );
}
