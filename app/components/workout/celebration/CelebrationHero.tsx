import { countDaysBetween } from '@ironweek/core/dates/local-date';
import { isWeightKind } from '@ironweek/core/records/exercise-bests';
import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import { convertFromKg, POUNDS_PER_KG } from '@ironweek/core/units/weight';
import type { RankedRecord } from '@ironweek/core/workout/record-significance';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWeightFormat } from '../../../hooks/use-weight-format';
import { formatDate } from '../../../locales/date-formats';
import { shortenName } from '../../../locales/name-format';
import { formatNumber, formatSignedNumber } from '../../../locales/number-formats';
import { formatRecordGain, formatRecordParts } from '../../../locales/record-formats';
import { formatSessionTotals, formatSet } from '../../../locales/set-formats';
import type { WorkoutResult } from '../../../store/finish-workout';
import { spacing } from '../../../theme/tokens';
import { Divider } from '../../common/Divider';
import { Column, Row } from '../../common/Stack';
import { Stat } from '../../common/Stat';
import { Text } from '../../common/Text';
import { getExerciseName } from '../../exercises/exercise-name';
import { CountUpValue } from './CountUpValue';
import { Medal } from './Medal';

const MAX_DAYS_WITHOUT_YEAR = 330;

interface HeroProps {
  result: WorkoutResult;
  isAnimated: boolean;
}

type StatProps = ComponentProps<typeof Stat>;

function Comparison({ previous, change }: { previous: StatProps; change: StatProps }) {
  return (
    <Row gap="xl" align="stretch" style={styles.comparison}>
      <Stat align="center" {...previous} />
      <Divider isVertical />
      <Stat align="center" {...change} />
    </Row>
  );
}

function RecordHighlight({
  record,
  summary,
  isAnimated,
}: {
  record: RankedRecord;
  summary: SessionSummary;
  isAnimated: boolean;
}) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  const { kind, value, previousValue, previousDate } = record;
  const exercise = summary.exercises.find(({ exerciseId }) => exerciseId === record.exerciseId);
  const kindName = t(`workout.records.kind.${kind}`);
  const gain = formatRecordGain(record, unit);
  const weightStepKg = unit === 'lb' ? 1 / POUNDS_PER_KG : 1;

  return (
    <>
      <Text variant="value" weight="semibold" align="center" numberOfLines={2} style={styles.subject}>
        {getExerciseName(exercise ?? record)}
      </Text>
      <CountUpValue
        from={previousValue ?? 0}
        to={value}
        step={isWeightKind(kind) ? weightStepKg : 1}
        formatParts={(current) => formatRecordParts(kind, current, unit)}
        color={record.significance === 'major' ? 'record' : 'textPrimary'}
        isAnimated={isAnimated}
      />
      <Text color="textSecondary" align="center">
        {exercise && record.weightKg > 0 && record.reps > 0
          ? t('workout.celebration.fromSet', { kind: kindName, set: formatSet(record, exercise, unit) })
          : kindName}
      </Text>
      {gain && previousValue !== null && previousDate ? (
        <Comparison
          previous={{ ...formatRecordParts(kind, previousValue, unit), label: t('workout.celebration.previousBest') }}
          change={{
            ...gain,
            color: 'record',
            label: t('workout.celebration.since', {
              date: formatDate(
                previousDate,
                countDaysBetween(previousDate, record.date) < MAX_DAYS_WITHOUT_YEAR ? 'short' : 'withYear',
              ),
            }),
          }}
        />
      ) : (
        <Text color="record" weight="medium" align="center" style={styles.comparison}>
          {t('workout.celebration.firstRecord')}
        </Text>
      )}
    </>
  );
}

function TotalHighlight({ result: { summary, previousVolumeKg }, isAnimated }: HeroProps) {
  const { t } = useTranslation();
  const { unit, unitLabel, formatWeightValue } = useWeightFormat();
  const hasVolume = summary.volumeKg > 0;
  const formatParts = (total: number) =>
    hasVolume ? { value: formatWeightValue(total, 0), unit: unitLabel } : { value: formatNumber(total) };
  const changeKg = summary.volumeKg - (previousVolumeKg ?? 0);

  return (
    <>
      <Text variant="value" weight="semibold" align="center" style={styles.subject}>
        {t(hasVolume ? 'workout.celebration.totalVolume' : 'workout.celebration.totalSets')}
      </Text>
      <CountUpValue
        from={0}
        to={hasVolume ? summary.volumeKg : summary.setCount}
        step={1}
        formatParts={formatParts}
        color="textPrimary"
        isAnimated={isAnimated}
      />
      {previousVolumeKg && changeKg >= 1 ? (
        <Comparison
          previous={{ ...formatParts(previousVolumeKg), label: t('workout.celebration.lastTime') }}
          change={{
            value: formatSignedNumber(convertFromKg(changeKg, unit), 0),
            unit: unitLabel,
            color: 'success',
            label: t('workout.celebration.change'),
          }}
        />
      ) : null}
    </>
  );
}

/** The top of the celebration, which is also the shared image. */
export function CelebrationHero({ result, isAnimated }: HeroProps) {
  const { t } = useTranslation();
  const { unit } = useWeightFormat();
  const { summary, records } = result;
  const [topRecord] = records;
  return (
    <Column align="center" style={styles.hero}>
      <Text role="heading" variant="title" align="center" style={styles.aboveConfetti}>
        {topRecord
          ? t('workout.celebration.recordTitle', { count: records.length })
          : t('workout.celebration.completeTitle')}
      </Text>
      <Text
        color="textSecondary"
        align="center"
        style={[styles.totals, styles.aboveConfetti]}
      >{`${shortenName(summary.name ?? t('workout.defaultName'))} · ${formatSessionTotals(summary, unit)}`}</Text>
      <Medal
        variant={!topRecord ? 'complete' : topRecord.significance === 'major' ? 'record' : 'quietRecord'}
        isAnimated={isAnimated}
      />
      {topRecord ? (
        <RecordHighlight record={topRecord} summary={summary} isAnimated={isAnimated} />
      ) : (
        <TotalHighlight result={result} isAnimated={isAnimated} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  aboveConfetti: { zIndex: 1 },
  totals: { marginTop: spacing.xxs, marginBottom: spacing.lg },
  subject: { marginTop: spacing.md, maxWidth: 270 },
  comparison: { marginTop: spacing.lg },
});
