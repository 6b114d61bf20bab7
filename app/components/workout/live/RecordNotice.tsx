import type { PersonalRecord } from '@ironweek/core/records/schemas';
import type { WeightUnit } from '@ironweek/core/units/weight';
import type { WorkoutDraft } from '@ironweek/core/workout/draft';
import { findRecordWithinReach } from '@ironweek/core/workout/record-within-reach';
import Target from '@lucide/icons/icons/target';
import Trophy from '@lucide/icons/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsBefore } from '../../../hooks/use-clock';
import { useExerciseLookup } from '../../../hooks/use-exercise-lookup';
import { useInjuryWarning } from '../../../hooks/use-injury-warning';
import { useWeightFormat } from '../../../hooks/use-weight-format';
import { i18n } from '../../../locales/i18n';
import {
  formatRecordDifference,
  formatRecordWithinReach,
  formatRecordWithKind,
  joinValueParts,
} from '../../../locales/record-formats';
import { blendColors } from '../../../theme/color-math';
import { createStyles } from '../../../theme/create-styles';
import { radii, sizes } from '../../../theme/tokens';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import type { Logger } from '../logger/logger';

const MIN_RECORD_NOTICE_MS = 8000;

function describeRecord(record: PersonalRecord, unit: WeightUnit): string {
  const { kind, value, previousValue } = record;
  const recordText = formatRecordWithKind(record, unit);
  if (previousValue === null) return recordText;
  const gain = joinValueParts(formatRecordDifference(kind, value, previousValue, unit));
  return i18n.t(value > previousValue ? 'workout.records.gain' : 'workout.records.reduction', {
    record: recordText,
    gain,
  });
}

/** The record of the last tick until its rest ends; after that, a record within reach of the next set. */
export function RecordNotice({ logger, draft }: { logger: Logger; draft: WorkoutDraft }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { unit } = useWeightFormat();
  const lookupExercise = useExerciseLookup();
  const { lastTick, rest } = draft;
  const { nextSet, priorRecords, recordsBySetKey } = logger.analyzeDraft(draft);
  const isTickRecent = useIsBefore(lastTick && Math.max(lastTick.atMs + MIN_RECORD_NOTICE_MS, rest?.endsAtMs ?? 0));
  const injuryWarning = useInjuryWarning(nextSet && lookupExercise(nextSet.exercise.exerciseId));

  const record = lastTick && isTickRecent && recordsBySetKey.get(lastTick.setKey);
  if (record) {
    return (
      <View style={[styles.notice, styles.record]}>
        <Icon icon={Trophy} color="record" size={sizes.iconSmall} />
        <Text weight="medium" isFixedLayout style={styles.text}>
          <Text color="record" weight="semibold" isFixedLayout style={styles.text}>
            {t(record.significance === 'first' ? 'workout.records.first' : 'workout.records.new')}
          </Text>
          {`  ${describeRecord(record, unit)}`}
        </Text>
      </View>
    );
  }

  // An exercise that already has a record in this workout gets no further hint.
  const hasRecord = [...recordsBySetKey.values()].some(({ exerciseId }) => exerciseId === nextSet?.exercise.exerciseId);
  const recordWithinReach =
    nextSet && !hasRecord && !injuryWarning && findRecordWithinReach(nextSet.exercise, nextSet.set, priorRecords);
  if (!recordWithinReach) return null;
  return (
    <View style={styles.notice}>
      <Icon icon={Target} color="record" size={sizes.iconSmall} />
      <Text weight="medium" isFixedLayout style={styles.text}>
        {formatRecordWithinReach(recordWithinReach, unit)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ scheme, colors, tintBorders, shadow }) => ({
  notice: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.xl,
    backgroundColor: colors.raised,
    boxShadow: shadow,
    pointerEvents: 'none',
  },
  record: {
    borderColor: tintBorders.record,
    backgroundColor: blendColors(colors.record, colors.card, scheme === 'dark' ? 0.12 : 0.075),
  },
  text: { flexShrink: 1, fontSize: 13 },
}));
