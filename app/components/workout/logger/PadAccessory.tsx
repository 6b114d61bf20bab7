import { getPreviousSet, type SetLocation } from '@ironweek/core/workout/draft';
import { getFieldUnits, MAX_VALUE_BY_FIELD } from '@ironweek/core/workout/field-input';
import type { LoadingSetup } from '@ironweek/core/workout/loadable-weight';
import Square from '@lucide/icons/icons/square';
import Timer from '@lucide/icons/icons/timer';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useElapsedSec } from '../../../hooks/use-clock';
import { formatDistance } from '../../../locales/number-formats';
import { formatSet, formatSetField } from '../../../locales/set-formats';
import { useWorkoutPreferences } from '../../../store/workout-preferences';
import { Button } from '../../common/Button';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { formatFieldName, formatSetName } from '../set-labels';
import { setFieldValue } from './field-actions';
import type { FieldEdit, Logger } from './logger';
import { PlatesPerSide } from './PlatesPerSide';
import { RpePicker } from './RpePicker';

/** Writes the elapsed seconds to the edited field while it runs. */
function Stopwatch({ logger }: { logger: Logger }) {
  const { t } = useTranslation();
  const [startedAtMs, setStartedAtMs] = useState<number | null>(null);
  const elapsedSec = useElapsedSec(startedAtMs);
  const isRunning = startedAtMs !== null;
  useEffect(() => {
    if (isRunning) setFieldValue(logger, elapsedSec);
  }, [logger, isRunning, elapsedSec]);

  return (
    <Button
      variant="secondary"
      tone="accent"
      size="medium"
      icon={isRunning ? Square : Timer}
      label={t(isRunning ? 'workout.pad.stopStopwatch' : 'workout.pad.startStopwatch')}
      onPress={() => setStartedAtMs(isRunning ? null : Date.now())}
    />
  );
}

interface PadAccessoryProps {
  logger: Logger;
  edit: FieldEdit;
  location: SetLocation;
  setup: LoadingSetup;
}

/** The strip above the keys: the field's problem, the plates to load, the RPE scale, or last time's set. */
export function PadAccessory({ logger, edit: { field, problem }, location, setup }: PadAccessoryProps) {
  const { t } = useTranslation();
  const { rpeEnabled } = useWorkoutPreferences();
  const { exercise, set } = location;

  if (problem === 'range') {
    const maximum =
      field === 'distanceM'
        ? formatDistance(MAX_VALUE_BY_FIELD[field], getFieldUnits(exercise, setup.unit).distanceUnit)
        : formatSetField(field, MAX_VALUE_BY_FIELD[field], setup.unit);
    return (
      <Text role="alert" variant="label" color="error" isFixedLayout style={{ flex: 1 }}>
        {t('workout.pad.range', { maximum })}
      </Text>
    );
  }
  if (field === 'weightKg' && exercise.implement === 'barbell' && set.weightKg !== null)
    return <PlatesPerSide weightKg={set.weightKg} setup={setup} />;
  if (field === 'reps' && rpeEnabled && !problem) return <RpePicker logger={logger} set={set} />;

  const previousSet = getPreviousSet(location);
  const fieldLabel = t('workout.field.label', {
    set: formatSetName(location),
    field: formatFieldName(field, exercise, setup.unit),
  });
  return (
    <>
      <Column flex={1}>
        <Text
          role={problem ? 'alert' : undefined}
          variant="heading"
          color={problem ? 'accent' : 'textPrimary'}
          numberOfLines={1}
          isFixedLayout
        >
          {problem ? t(`workout.pad.missing.${field}`) : fieldLabel}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} isFixedLayout>
          {previousSet
            ? t('workout.pad.lastTime', { values: formatSet(previousSet, exercise, setup.unit) })
            : exercise.name}
        </Text>
      </Column>
      {field === 'durationSec' && logger.isLive && <Stopwatch key={set.key} logger={logger} />}
    </>
  );
}
