import type { ExerciseEntry } from '@ironweek/core/progress/exercise-history';
import { computeRepMaxes, type RepMax } from '@ironweek/core/progress/rep-maxes';
import { MAX_ESTIMATE_REPS } from '@ironweek/core/records/one-rep-max';
import { compact, maxBy } from 'es-toolkit/array';
import Trophy from '@lucide/icons/icons/trophy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatRelativeDate } from '../../../locales/date-formats';
import { formatWeight, formatWeightValue } from '../../../locales/number-formats';
import { formatRecordWithKind } from '../../../locales/record-formats';
import { LOAD_SIGNS } from '../../../locales/set-formats';
import { createStyles } from '../../../theme/create-styles';
import { sizes, spacing } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { PressableScale } from '../../common/PressableScale';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import type { TrainingLog } from '../training-log';

const COLUMNS = ['reps', 'best', 'estimate', 'date'] as const;

type SharedProps = Pick<TrainingLog, 'display' | 'onSelectSession'>;

interface RepMaxRowProps extends SharedProps {
  repMax: RepMax;
  loadSign: string;
  /** Whether the set has the highest estimate of the table. */
  isStrongest: boolean;
}

function formatRepRange(minReps: number, maxReps: number): string {
  return minReps === maxReps ? String(maxReps) : `${minReps}–${maxReps}`;
}

function RepMaxRow({ repMax, loadSign, isStrongest, display: { today, unit }, onSelectSession }: RepMaxRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { estimateKg } = repMax;
  const reps = formatRepRange(repMax.minReps, repMax.maxReps);
  const weight = loadSign + formatWeight(repMax.weightKg, unit);
  // A day with its year does not fit the column.
  const isThisYear = repMax.date.slice(0, 4) === today.slice(0, 4);
  const date = formatRelativeDate(repMax.date, today);
  const label = compact([
    t('progress.repMaxes.row', { count: repMax.maxReps, reps, weight, date }),
    estimateKg && formatRecordWithKind({ kind: 'est_1rm', value: estimateKg }, unit),
    isStrongest && t('progress.repMaxes.strongest'),
  ]).join(', ');
  const cellProps = { color: isStrongest ? 'record' : 'textSecondary', isFixedLayout: true } as const;
  return (
    <PressableScale aria-label={label} onPress={() => onSelectSession(repMax.sessionId)} style={styles.row}>
      <Text {...cellProps} style={styles.reps}>
        {reps}
      </Text>
      <Row gap="xs" style={styles.best}>
        <Text variant="label" color={isStrongest ? 'record' : 'textPrimary'} isFixedLayout>
          {weight}
        </Text>
        {isStrongest && <Icon icon={Trophy} color="record" size={14} />}
      </Row>
      <Text {...cellProps} style={styles.estimate}>
        {estimateKg ? formatWeightValue(estimateKg, unit, 1) : '–'}
      </Text>
      <Text {...cellProps} style={styles.date}>
        {isThisYear ? date : formatDate(repMax.date, 'monthShort')}
      </Text>
    </PressableScale>
  );
}

/** The best weight for 1 to 12 repetitions. Renders nothing for an exercise without loaded repetitions. */
export const RepMaxTable = memo(function RepMaxTable({
  entries,
  ...rowProps
}: SharedProps & { entries: readonly ExerciseEntry[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const repMaxes = computeRepMaxes(entries);
  const maxReps = repMaxes.at(-1)?.maxReps;
  if (!entries[0] || !maxReps) return null;

  const loadSign = LOAD_SIGNS[entries[0].exercise.loadType];
  const strongest = maxBy(repMaxes, ({ estimateKg }) => estimateKg ?? 0);
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {t('progress.repMaxes.title')}
      </Text>
      <Row aria-hidden style={styles.header}>
        {COLUMNS.map((column) => (
          <Text key={column} variant="overline" color="textMuted" isFixedLayout style={styles[column]}>
            {t(`progress.repMaxes.${column}`)}
          </Text>
        ))}
      </Row>
      {repMaxes.map((repMax) => (
        <RepMaxRow
          key={repMax.maxReps}
          repMax={repMax}
          loadSign={loadSign}
          isStrongest={repMax === strongest}
          {...rowProps}
        />
      ))}
      {maxReps < MAX_ESTIMATE_REPS && (
        <Row accessible style={styles.row}>
          <Text color="textMuted" isFixedLayout style={styles.reps}>
            {formatRepRange(maxReps + 1, MAX_ESTIMATE_REPS)}
          </Text>
          <Text color="textMuted" isFixedLayout>
            {t('progress.repMaxes.none')}
          </Text>
        </Row>
      )}
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: { paddingBottom: spacing.xs },
  header: { paddingVertical: spacing.sm },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  reps: { width: 54 },
  best: { flex: 1 },
  estimate: { width: 64, textAlign: 'right' },
  date: { width: '27%', textAlign: 'right' },
}));
