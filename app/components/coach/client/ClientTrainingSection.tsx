import type { Client, ClientTraining } from '@ironweek/core/coach/clients';
import { getWeekStart } from '@ironweek/core/dates/local-date';
import { listRecentRecords } from '@ironweek/core/progress/recent-records';
import { sumSessionsByWeek } from '@ironweek/core/progress/session-totals';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import Trophy from '@lucide/icons/icons/trophy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstWeekday } from '../../../hooks/use-first-weekday';
import { formatNumber } from '../../../locales/number-formats';
import { Card } from '../../common/Card';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { SectionHeader } from '../../common/SectionHeader';
import { RecentMusclesCard } from '../../progress/overview/RecentMusclesCard';
import { WeeklyTotalsCard } from '../../progress/overview/WeeklyTotalsCard';
import { WeekSummaryCard } from '../../progress/overview/WeekSummaryCard';
import { RecentRecordRow } from '../../progress/records/RecentRecordRow';
import type { TrainingLog } from '../../progress/training-log';
import { AdherenceMeter } from '../AdherenceMeter';
import { ClientSessionCard } from './ClientSessionCard';
import { ClientTrainingState } from './ClientTrainingState';

const WEEK_COUNT = 12;
const RECORD_LIMIT = 3;

interface TrainingOverviewProps {
  clientId: string;
  log: TrainingLog;
  training: ClientTraining;
}

function TrainingOverview({ clientId, log, training }: TrainingOverviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { history, display } = log;
  const weekStart = getWeekStart(display.today, useFirstWeekday());
  const weeks = useMemo(() => sumSessionsByWeek(history.summaries, weekStart, WEEK_COUNT), [history, weekStart]);
  const currentWeek = weeks.at(-1);
  const lastSummary = history.summaries.at(-1);
  const records = listRecentRecords(history.currentRecords).slice(0, RECORD_LIMIT);
  return (
    <>
      {currentWeek && <WeekSummaryCard streak={training.streak} week={currentWeek} unit={display.unit} />}
      <Card>
        <AdherenceMeter adherence={training.adherence} />
      </Card>
      <ListGroup>
        <ListRow
          icon={CalendarDays}
          title={t('progress.history.title')}
          value={formatNumber(history.summaries.length)}
          onPress={() => navigation.navigate('ClientHistory', { clientId })}
        />
        <ListRow
          icon={Trophy}
          title={t('coach.client.recordsAndCharts')}
          onPress={() => navigation.navigate('ClientRecords', { clientId })}
        />
      </ListGroup>
      <SectionHeader title={t('coach.client.lastWorkout')} />
      {lastSummary && <ClientSessionCard summary={lastSummary} log={log} />}
      {records.length > 0 && (
        <ListGroup title={t('progress.overview.recentRecords')}>
          {records.map((record) => (
            <RecentRecordRow key={record.exerciseId} {...log} record={record} />
          ))}
        </ListGroup>
      )}
      <WeeklyTotalsCard weeks={weeks} unit={display.unit} />
      <RecentMusclesCard summaries={history.summaries} display={display} />
    </>
  );
}

export function ClientTrainingSection({ client }: { client: Client }) {
  return (
    <ClientTrainingState client={client}>
      {(log, training) => <TrainingOverview clientId={client.id} log={log} training={training} />}
    </ClientTrainingState>
  );
}
