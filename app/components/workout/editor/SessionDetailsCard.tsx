import { getDeviceClockTime, getDeviceInstant, type LocalDate } from '@ironweek/core/dates/local-date';
import { MAX_SESSION_DURATION_MIN, MS_PER_MINUTE } from '@ironweek/core/workout/session-timing';
import { pick } from 'es-toolkit/object';
import NotebookPen from '@lucide/icons/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsBefore } from '../../../hooks/use-clock';
import { useToday } from '../../../store/today';
import { spacing } from '../../../theme/tokens';
import { DateField } from '../../common/DateField';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { NumberField } from '../../common/NumberField';
import { Column, Row } from '../../common/Stack';
import { TimeField } from '../../common/TimeField';
import { closePad, openSheet } from '../logger/field-actions';
import { editDraft, useDraftSelector, type Logger } from '../logger/logger';

interface SessionDetailsCardProps {
  logger: Logger;
  /** NaN while the field holds invalid text. */
  durationMs: number | null;
  onDurationChange: (durationMs: number | null) => void;
}

export function SessionDetailsCard({ logger, durationMs, onDurationChange }: SessionDetailsCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  const details = useDraftSelector(logger, (draft) => pick(draft, ['name', 'notes', 'date', 'startedAt']));
  const isStartInFuture = useIsBefore(details && Date.parse(details.startedAt));
  if (!details) return null;

  const startTime = getDeviceClockTime(new Date(details.startedAt));
  function setStart(date: LocalDate, clockTime: string) {
    editDraft(logger, (draft) => ({ ...draft, date, startedAt: getDeviceInstant(date, clockTime).toISOString() }));
  }

  return (
    <ListGroup>
      <ListRow
        icon={NotebookPen}
        title={details.name || t('workout.defaultName')}
        subtitle={details.notes || t('workout.logger.details')}
        onPress={() => void openSheet(logger, { name: 'details' })}
      />
      <Column gap="md" style={styles.fields}>
        <DateField
          label={t('workout.editor.date')}
          value={details.date}
          maxDate={today}
          onChange={(date) => setStart(date, startTime)}
        />
        <Row gap="md" align="flex-start">
          <TimeField
            label={t('workout.editor.startTime')}
            value={startTime}
            error={isStartInFuture ? t('workout.editor.futureStart') : undefined}
            onChange={(clockTime) => setStart(details.date, clockTime)}
            style={styles.field}
          />
          <NumberField
            label={t('workout.editor.duration')}
            unit={t('workout.editor.minutes')}
            kind="integer"
            // A tap on the logger keeps the keyboard open, and the number pad of iOS has no key that closes it.
            enterKeyHint="done"
            min={0}
            max={MAX_SESSION_DURATION_MIN}
            value={durationMs === null ? null : Math.round(durationMs / MS_PER_MINUTE)}
            onFocus={() => void closePad(logger)}
            onChange={(minutes) => onDurationChange(minutes === null ? null : minutes * MS_PER_MINUTE)}
            onInvalid={() => onDurationChange(NaN)}
            style={styles.field}
          />
        </Row>
      </Column>
    </ListGroup>
  );
}

const styles = StyleSheet.create({ fields: { padding: spacing.lg }, field: { flex: 1 } });
